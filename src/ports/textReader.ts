import type { RecognisedText } from '@/domain/prescriptions/recognised';

interface ReadingOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (done: number) => void;
}

export interface TextReader {
  /** Whether the recogniser tells its maker that it was used. The person is told beforehand. */
  sendsUsageMetrics: boolean;
  /** A photo that cannot be read gives no text. Rejects if cancelled or the reader cannot load. */
  recognize(imageUri: string, options?: ReadingOptions): Promise<RecognisedText>;
}
