import type { TemporaryFiles } from '@/ports/temporaryFiles';

/** The browser adapters keep plain data in memory alone, so a page leaves nothing behind. */
export const temporaryFiles: TemporaryFiles = { sweep: () => Promise.resolve() };
