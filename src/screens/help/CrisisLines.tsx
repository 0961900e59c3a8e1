export function CrisisLines() {
  return null;
}
