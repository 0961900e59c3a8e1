import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { inRoot } from '../lib/run.mjs';

const TEXT_RECOGNITION = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];
const FONT = '@fontsource-variable/inter';

/**
 * @param {string} file
 * @param {string} folder
 */
const copyInto = (file, folder) =>
  cpSync(inRoot('node_modules', file), path.join(folder, path.basename(file)));

/**
 * Left to itself, tesseract.js would fetch these from a public host.
 * @param {string} site
 */
export function addTextRecognition(site) {
  for (const file of TEXT_RECOGNITION) copyInto(file, path.join(site, 'ocr'));
}

/**
 * Returns the font's style sheet, under the family name that it has on phones.
 * @param {string} site
 */
export function addFont(site) {
  const css = readFileSync(inRoot('node_modules', FONT, 'wght.css'), 'utf8');
  for (const [file] of css.matchAll(/files\/[\w-]+\.woff2/g)) {
    copyInto(`${FONT}/${file}`, path.join(site, 'fonts'));
  }
  return css.replaceAll('Inter Variable', 'Inter').replaceAll('./files/', './fonts/');
}
