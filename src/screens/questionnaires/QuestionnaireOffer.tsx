import type { Visit } from '@/domain/visits/schema';

export function QuestionnaireOffer(_props: { visit: Visit }) {
  return null;
}
