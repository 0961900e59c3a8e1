import { createWorker, OEM, PSM, type WorkerOptions } from 'tesseract.js';
import type { Engine } from '@/domain/prescriptions/image/recognisePhoto';

/** Tesseract, set up alike for the browser and for `npm run inspect`. Only its paths differ. */
export async function startTesseract(paths: Partial<WorkerOptions>) {
  let report: ((done: number) => void) | undefined;

  // createWorker never settles if the language file fails to load. It only calls errorHandler.
  const worker = await new Promise<Tesseract.Worker>((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      ...paths,
      cacheMethod: 'none',
      errorHandler: reject,
      logger: ({ status, progress }) => status === 'recognizing text' && report?.(progress),
    }).then(resolve, reject);
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });

  const engine: Engine = async (file, onProgress) => {
    report = onProgress;
    // Any bytes will do, though the library's types ask for Node's Buffer.
    const { data } = await worker.recognize(file as Buffer, {}, { text: false, blocks: true });
    const paragraphs = (data.blocks ?? []).flatMap((block) => block.paragraphs);
    return paragraphs
      .flatMap(({ lines }) => lines)
      .map(({ words }) =>
        words.map(({ text, confidence, bbox: { x0, y0, x1, y1 } }) => ({
          text,
          confidence,
          frame: { left: x0, top: y0, width: x1 - x0, height: y1 - y0 },
        })),
      );
  };
  return { engine, stop: () => worker.terminate() };
}
