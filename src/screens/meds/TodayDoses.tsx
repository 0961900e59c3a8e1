export function TodayDoses() {
  return null;
}
