import type { CrashReports } from '@/ports/crashReports';

export function fakeCrashReports() {
  const listeners = new Set<(error: unknown) => void>();
  const crashReports = {
    available: true as boolean,
    /** How often the reporter was loaded. */
    starts: 0,
    isOn: false,
    reported: [] as unknown[],
    /** An event handler or a timer throws. */
    throwUncaught: (error: unknown) => [...listeners].at(-1)?.(error),

    start(): () => void {
      crashReports.starts++;
      crashReports.isOn = true;
      return () => void (crashReports.isOn = false);
    },
    report(error: unknown) {
      if (crashReports.isOn) crashReports.reported.push(error);
    },
    onUncaught(listener: (error: unknown) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return crashReports satisfies CrashReports;
}
