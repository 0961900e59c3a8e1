export function VisitEditScreen() {
  return null;
}
