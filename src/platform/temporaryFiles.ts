import type { TemporaryFiles } from '@/ports/temporaryFiles';

export const temporaryFiles: TemporaryFiles = {
  async sweep() {
    await Promise.all([
      import('./documents').then(({ sweepDocuments }) => sweepDocuments()),
      import('./files').then(({ sweepFiles }) => sweepFiles()),
      import('./photos').then(({ sweepPhotos }) => sweepPhotos()),
    ]);
  },
};
