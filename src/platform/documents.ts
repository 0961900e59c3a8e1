import type { Documents } from '@/ports/documents';

export const documents: Documents = { share: () => Promise.reject(new Error('Not built')) };
export const sweepDocuments = () => Promise.resolve();
