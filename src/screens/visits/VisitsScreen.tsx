export function VisitsScreen() {
  return null;
}
