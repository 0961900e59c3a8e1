import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';
import { File } from 'expo-file-system';
import { NO_TEXT, type RecognisedLine } from '@/domain/prescriptions/recognised';
import type { TextReader } from '@/ports/textReader';

function toLine({ text, frame, cornerPoints }: TextLine): RecognisedLine {
  if (!cornerPoints) return { text, frame };
  const [topLeft, topRight] = cornerPoints;
  const [across, down] = [topRight.x - topLeft.x, topRight.y - topLeft.y];
  // Print on its side or upside down has no rows to rebuild, so it keeps ML Kit's own order.
  return across > Math.abs(down) ? { text, frame, slope: down / across } : { text };
}

async function read(imageUri: string) {
  // ML Kit downloads a web address, and crashes iOS when given a bare or missing path.
  if (!imageUri.startsWith('file://') || !new File(imageUri).exists) return NO_TEXT;
  const { text, blocks } = await TextRecognition.recognize(imageUri);
  return { text, blocks: blocks.map(({ text, lines }) => ({ text, lines: lines.map(toLine) })) };
}

export const textReader: TextReader = {
  sendsUsageMetrics: true,

  async recognize(imageUri, { signal } = {}) {
    // ML Kit cannot be stopped. Giving up sooner would let the file go before it has been opened.
    const page = await read(imageUri).catch(() => NO_TEXT);
    if (signal?.aborted) throw new Error('Cancelled');
    return page;
  },
};
