export const fakeNotifier = (..._options: unknown[]) => ({});
