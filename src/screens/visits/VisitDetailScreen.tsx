export function VisitDetailScreen() {
  return null;
}
