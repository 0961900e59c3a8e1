export function MedicationEditScreen() {
  return null;
}
