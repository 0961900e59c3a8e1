export const fakeCrashReports = (..._options: unknown[]) => ({});
