import type { CrashReports } from '@/ports/crashReports';
import type { Reporter } from './sentry';
import { catchUncaught } from './uncaughtErrors';

const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;

let reporter: Promise<Reporter | undefined> | undefined;
const listeners = new Set<(error: unknown) => void>();
let stopCatching: (() => void) | undefined;

export const crashReports: CrashReports = {
  available: Boolean(dsn),

  start(queue) {
    const consent = new AbortController();
    if (dsn) {
      reporter = import('./sentry')
        .then(({ startSentry }) => startSentry(dsn, queue, consent.signal))
        // The diary never suffers for a reporter that fails.
        .catch(() => undefined);
    }
    return () => consent.abort();
  },

  report: (error) => void reporter?.then((report) => report?.(error)),

  onUncaught(listener) {
    if (listeners.size === 0)
      stopCatching = catchUncaught((error) => [...listeners].at(-1)?.(error));
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) stopCatching?.();
    };
  },
};
