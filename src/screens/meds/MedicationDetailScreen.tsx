export function MedicationDetailScreen() {
  return null;
}
