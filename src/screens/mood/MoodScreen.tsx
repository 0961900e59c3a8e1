export function MoodScreen() {
  return null;
}
