/** Mounted while the diary is open: follows the crash reports setting. */
export function CrashReporting() {
  return null;
}
