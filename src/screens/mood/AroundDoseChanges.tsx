import type { Medication } from '@/domain/medications/schema';

export function AroundDoseChanges(_props: { medication: Medication }) {
  return null;
}
