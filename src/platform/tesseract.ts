import { createWorker, OEM, PSM, type Worker, type WorkerOptions } from 'tesseract.js';
import type { Engine } from '@/domain/prescriptions/image/engine';
import { toPgm, type Grey } from '@/domain/prescriptions/image/grey';

/** Tesseract, set up alike for the browser and for `npm run inspect`. Only its paths differ. */
export async function startTesseract(paths: Partial<WorkerOptions>) {
  // createWorker never settles if the language file fails to load. It only calls errorHandler.
  const worker = await new Promise<Worker>((resolve, reject) => {
    const options = { ...paths, cacheMethod: 'none', errorHandler: reject };
    createWorker('eng', OEM.LSTM_ONLY, options).then(resolve, reject);
  });
  await worker.setParameters({ user_defined_dpi: '300', debug_file: '/dev/null' });

  async function read(image: Grey, layout: PSM) {
    await worker.setParameters({ tessedit_pageseg_mode: layout });
    // Any bytes will do, though the library's types ask for Node's Buffer.
    const file = toPgm(image) as Buffer;
    const { data } = await worker.recognize(file, {}, { text: false, blocks: true });
    return (data.blocks ?? [])
      .flatMap(({ paragraphs }) => paragraphs)
      .flatMap(({ lines }) => lines)
      .map(({ words }) =>
        words.map(({ text, confidence, bbox: { x0, y0, x1, y1 } }) => ({
          text,
          confidence,
          frame: { left: x0, top: y0, width: x1 - x0, height: y1 - y0 },
        })),
      );
  }

  const engine: Engine = {
    readPage: (page) => read(page, PSM.SPARSE_TEXT),
    readLine: async (line) => (await read(line, PSM.SINGLE_LINE)).flat(),
  };
  return { engine, stop: () => worker.terminate() };
}
