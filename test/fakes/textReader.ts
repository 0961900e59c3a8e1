export const fakeTextReader = (..._options: unknown[]) => ({});
