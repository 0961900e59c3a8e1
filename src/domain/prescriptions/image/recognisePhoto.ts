import { findStrengths } from '../label/strengths';
import { holdsMiddleOf, joinLines, type RecognisedLine, type RecognisedText } from '../recognised';
import { toRows } from '../rows';
import { withoutRules } from './blots';
import { readCloseUp, unreadParts } from './closeUps';
import type { Engine, SeenWord } from './engine';
import { negative, toGrey, type Grey, type Rgba } from './grey';
import { deskewImage, measurePrint } from './levelling';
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

async function findCells(page: Grey, engine: Engine) {
  const lines = await engine.readPage(page);
  for (const part of unreadParts(page, lines.flat(), LETTER_HEIGHT)) {
    lines.push(await readCloseUp(page, engine, part, { from: part.height, to: 40, stretch: 1 }));
  }
  return lines.flatMap(toCells);
}

/** Awaited between steps, with progress from 0 to 1. It can let a screen draw, or throw to give up. */
type Checkpoint = (done: number) => Promise<void> | void;

async function readDarkPrint(photo: Grey, engine: Engine, checkpoint: Checkpoint) {
  const even = await evenLighting(photo, () => checkpoint(0.05));
  await checkpoint(0.15);
  const print = measurePrint(even);
  if (!print) return [];
  const { page, toPhoto } = await deskewImage(even, print, LETTER_HEIGHT, () => checkpoint(0.2));
  await checkpoint(0.3);
  const cells = await findCells(withoutRules(page, LETTER_HEIGHT), engine);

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

const hasStrength = ({ text }: RecognisedLine) =>
  findStrengths(text).some(({ kind }) => kind === 'sure');

/** Decides between two readings of one place: the sure letters, and more for a strength. */
function legibility(line: RecognisedLine): number {
  const unsure = (line.unsure ?? []).reduce((sum, { start, end }) => sum + end - start, 0);
  return (line.text.length - unsure) * (hasStrength(line) ? 3 : 1);
}

/** Everything between a photo's pixels and its text, apart from the engine itself. */
export async function recognisePhoto(
  photo: Rgba,
  engine: Engine,
  checkpoint: Checkpoint = () => undefined,
): Promise<RecognisedText> {
  const grey = await toGrey(photo, () => checkpoint(0));
  let lines = await readDarkPrint(grey, engine, (done) => checkpoint(done * 0.8));

  // Cartons often print the strength in white on a colour.
  if (!lines.some(hasStrength)) {
    const light = await readDarkPrint(negative(grey), engine, (done) => checkpoint(0.8 + done / 5));
    const ranked = [...lines, ...light].sort((a, b) => legibility(b) - legibility(a));
    lines = ranked.filter(
      (line, at) => !ranked.slice(0, at).some(({ frame }) => holdsMiddleOf(frame, line.frame)),
    );
  }

  const blocks = lines.map((line) => ({ text: line.text, lines: [line] }));
  const rows = toRows({ text: '', blocks });
  return { text: rows.map(({ text }) => text).join('\n'), blocks };
}
