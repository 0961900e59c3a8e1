export function ShareSummaryScreen() {
  return null;
}
