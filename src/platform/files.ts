import type { Files } from '@/ports/files';

export const files: Files = {
  pick: () => Promise.reject(new Error('Not built')),
  create: () => Promise.reject(new Error('Not built')),
};
export const sweepFiles = () => Promise.resolve();
