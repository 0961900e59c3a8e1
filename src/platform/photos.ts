import type { Photos } from '@/ports/photos';

export const photos: Photos = { pick: () => Promise.reject(new Error('Not built')) };
export const sweepPhotos = () => Promise.resolve();
