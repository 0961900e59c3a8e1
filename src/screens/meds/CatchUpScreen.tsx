export function CatchUpScreen() {
  return null;
}
