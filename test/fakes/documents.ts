export const fakeDocuments = (..._options: unknown[]) => ({});
