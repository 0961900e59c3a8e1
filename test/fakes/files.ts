export const fakeFiles = (..._options: unknown[]) => ({});
