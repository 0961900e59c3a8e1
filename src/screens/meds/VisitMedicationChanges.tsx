import type { Visit } from '@/domain/visits/schema';

export function VisitMedicationChanges(_props: { visit: Visit }) {
  return null;
}
