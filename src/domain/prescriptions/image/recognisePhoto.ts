import { findStrengths } from '../label/strengths';
import { joinLines, type Frame, type RecognisedLine, type RecognisedText } from '../recognised';
import { toRows } from '../rows';
import { withoutRules } from './blots';
import type { Engine, SeenWord } from './engine';
import { negative, toGrey, type Grey, type Rgba } from './grey';
import { level, measurePrint } from './levelling';
import { evenLighting } from './lighting';
import { proofreader } from './proofreading';

/** In pixels: the size that Tesseract reads best. */
const LETTER_HEIGHT = 24;
/** In letter heights. A wider gap than this parts two columns. */
const COLUMN_GAP = 2;
/** Below this confidence for every word, a cell is a smudge and not text. */
const SMUDGE = 40;
const STRAY_MARK = /^[|{}[\]_~\\]*$/;

function toCells(line: SeenWord[]): SeenWord[][] {
  const cells: SeenWord[][] = [];
  let edge = -Infinity;
  for (const word of line.filter(({ text, frame }) => !STRAY_MARK.test(text) && frame.height > 0)) {
    const { left, width, height } = word.frame;
    if (left - edge > COLUMN_GAP * Math.max(LETTER_HEIGHT, height)) cells.push([]);
    cells.at(-1)?.push(word);
    edge = left + width;
  }
  return cells;
}

/** Awaited between steps, with progress from 0 to 1. It can let a screen draw, or throw to give up. */
type Checkpoint = (done: number) => Promise<void> | void;

async function readDarkPrint(photo: Grey, engine: Engine, checkpoint: Checkpoint) {
  await checkpoint(0.05);
  const even = evenLighting(photo);
  await checkpoint(0.15);
  const print = measurePrint(even);
  if (!print) return [];
  const { page, toPhoto } = level(even, print, LETTER_HEIGHT);
  await checkpoint(0.3);
  const cells = (await engine.readPage(withoutRules(page, LETTER_HEIGHT))).flatMap(toCells);

  const proofread = proofreader(page, engine);
  const lines: RecognisedLine[] = [];
  for (const [at, cell] of cells.entries()) {
    await checkpoint(0.6 + (0.4 * at) / cells.length);
    const words = await proofread(cell);
    if (words.every(({ confidence }) => confidence < SMUDGE)) continue;
    const pieces = words.map(({ text, frame, sure }) => ({
      text,
      frame: toPhoto(frame),
      unsure: sure ? [] : [{ start: 0, end: text.length }],
    }));
    lines.push({ ...joinLines(pieces, ' '), slope: Math.tan(print.angle) });
  }
  return lines;
}

function holdsMiddleOf(outer: Frame | undefined, inner: Frame | undefined) {
  if (!outer || !inner) return false;
  const x = inner.left + inner.width / 2 - outer.left;
  const y = inner.top + inner.height / 2 - outer.top;
  return x > 0 && x < outer.width && y > 0 && y < outer.height;
}

/** Everything between a photo's pixels and its text, apart from the engine itself. */
export async function recognisePhoto(
  photo: Rgba,
  engine: Engine,
  checkpoint: Checkpoint = () => undefined,
): Promise<RecognisedText> {
  const grey = toGrey(photo);
  let lines = await readDarkPrint(grey, engine, (done) => checkpoint(done * 0.8));

  // Cartons often print the strength in white on a colour.
  if (!lines.some(({ text }) => findStrengths(text).some(({ kind }) => kind === 'sure'))) {
    const light = await readDarkPrint(negative(grey), engine, (done) => checkpoint(0.8 + done / 5));
    const clear = light.filter(({ text, unsure }) => text.length > 3 && !unsure?.length);
    const apart = lines.filter(
      (line) => !clear.some(({ frame }) => holdsMiddleOf(frame, line.frame)),
    );
    lines = [...apart, ...clear];
  }

  const blocks = lines.map((line) => ({ text: line.text, lines: [line] }));
  const rows = toRows({ text: '', blocks });
  return { text: rows.map(({ text }) => text).join('\n'), blocks };
}
