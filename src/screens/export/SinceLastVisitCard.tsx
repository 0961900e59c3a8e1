import type { Visit } from '@/domain/visits/schema';

export function SinceLastVisitCard(_props: { visit: Visit }) {
  return null;
}
