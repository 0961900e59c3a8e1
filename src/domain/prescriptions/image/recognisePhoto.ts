import type { RecognisedText } from '../recognised';
import { toRows } from '../rows';
import { reconcile, type SeenCell, type SeenWord } from './agreement';
import { toGrey, toPgm, type Rgba } from './grey';
import { level, measurePrint } from './levelling';
import { anyInk, darkInk } from './lighting';

/** Finds the lines of words in an image file. Progress runs from 0 to 1. */
export type Engine = (
  file: Uint8Array<ArrayBuffer>,
  onProgress: (done: number) => void,
) => Promise<SeenWord[][]>;

/** The photo is read in different ways, because a misread digit is seldom misread twice alike. */
const LOOKS = [
  { light: darkInk, letterHeight: 26 },
  { light: anyInk, letterHeight: 19 },
];

/** In letter heights. A wider gap than this parts two columns. */
const COLUMN_GAP = 2;

function toCells(line: SeenWord[], letterHeight: number): SeenWord[][] {
  const cells: SeenWord[][] = [];
  let edge = -Infinity;
  for (const word of line) {
    const { left, width, height } = word.frame;
    if (left - edge > COLUMN_GAP * Math.max(letterHeight, height)) cells.push([]);
    cells.at(-1)?.push(word);
    edge = left + width;
  }
  return cells;
}

interface Options {
  onProgress?: (done: number) => void;
  /** Awaited between steps of pixel work. It can let a screen draw, or throw to give up. */
  pause?: () => Promise<void>;
}

/** Everything between a photo's pixels and its text, apart from the engine itself. */
export async function recognisePhoto(
  photo: Rgba,
  engine: Engine,
  { onProgress, pause }: Options = {},
): Promise<RecognisedText> {
  const grey = toGrey(photo);
  const seen: SeenCell[] = [];

  for (const [look, { light, letterHeight }] of LOOKS.entries()) {
    await pause?.();
    const even = light(grey);
    await pause?.();
    const print = measurePrint(even);
    if (!print) continue;
    await pause?.();
    const { page, toPhoto } = level(even, print, letterHeight);
    const lines = await engine(toPgm(page), (done) => onProgress?.((look + done) / LOOKS.length));
    for (const cell of lines.flatMap((line) => toCells(line, letterHeight))) {
      const words = cell.map((word) => ({ ...word, frame: toPhoto(word.frame) }));
      seen.push({ look, words, slope: Math.tan(print.angle) });
    }
  }

  const lines = reconcile(seen);
  const blocks = lines.map((line) => ({ text: line.text, lines: [line] }));
  const rows = toRows({ text: '', blocks });
  return { text: rows.map(({ text }) => text).join('\n'), blocks };
}
