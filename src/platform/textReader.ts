import type { TextReader } from '@/ports/textReader';

export const textReader: TextReader = { recognize: () => Promise.reject(new Error('Not built')) };
