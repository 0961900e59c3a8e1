export const fakePhotos = (..._options: unknown[]) => ({});
