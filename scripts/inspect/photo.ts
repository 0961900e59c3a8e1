import { stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { recognisePhoto } from '@/domain/prescriptions/image/recognisePhoto';
import { PHOTO_SIDE, refuseIfTooLarge } from '@/domain/prescriptions/photo';
import { startTesseract } from '@/platform/tesseract';
import { medicationsIn } from './prescriptions';

const LANGUAGE_FILE = require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz');

/** sharp stands in for the browser's canvas. From the pixels on, the code is the browser's own. */
export async function inspectPhoto(file: string) {
  refuseIfTooLarge((await stat(file)).size);
  const { data, info } = await sharp(file, { autoOrient: true })
    .resize(PHOTO_SIDE, PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });

  const { engine, stop } = await startTesseract({ langPath: dirname(LANGUAGE_FILE) });
  try {
    const page = await recognisePhoto({ width: info.width, height: info.height, data }, engine);
    if (process.env.SHOW_TEXT) console.error(page.text);
    return { file, medications: medicationsIn(page) };
  } finally {
    await stop();
  }
}
