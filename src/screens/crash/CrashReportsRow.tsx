export function CrashReportsRow() {
  return null;
}
