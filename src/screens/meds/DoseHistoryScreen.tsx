export function DoseHistoryScreen() {
  return null;
}
