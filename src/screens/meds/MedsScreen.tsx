export function MedsScreen() {
  return null;
}
