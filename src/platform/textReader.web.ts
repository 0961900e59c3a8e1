import { recognisePhoto } from '@/domain/prescriptions/image/recognisePhoto';
import { NO_TEXT } from '@/domain/prescriptions/recognised';
import type { TextReader } from '@/ports/textReader';
import { cancellable } from './cancellable';
import { whiteCanvas } from './canvas.web';
import { startTesseract } from './tesseract';
import { yieldToScreen } from './yieldToScreen';

/** Left to itself, Tesseract fetches these from a public server. */
const served = (path: string) => new URL(path, document.baseURI).href;

async function pixelsOf(imageUri: string) {
  const image = Object.assign(new Image(), { src: imageUri });
  await image.decode();
  const canvas = whiteCanvas(image);
  canvas.drawImage(image, 0, 0);
  return canvas.getImageData(0, 0, image.width, image.height);
}

export const textReader: TextReader = {
  sendsUsageMetrics: false,

  async recognize(imageUri, { signal, onProgress } = {}) {
    const pixels = await pixelsOf(imageUri).catch(() => null);
    if (!pixels) return NO_TEXT;

    const starting = startTesseract({
      workerPath: served('ocr/worker.min.js'),
      corePath: served('ocr/tesseract-core-simd-lstm.js'),
      langPath: served('ocr'),
      workerBlobURL: false,
    });
    const reading = starting.then(({ engine }) =>
      recognisePhoto(pixels, engine, async (done) => {
        signal?.throwIfAborted();
        onProgress?.(done);
        await yieldToScreen();
      }),
    );
    try {
      return await cancellable(reading, signal);
    } finally {
      // The worker holds the photo and its text, so it never outlives the reading.
      starting.then(({ stop }) => stop()).catch(() => undefined);
    }
  },
};
