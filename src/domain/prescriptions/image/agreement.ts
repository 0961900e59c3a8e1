import { frameAround, joinLines, type Frame, type RecognisedLine } from '../recognised';

export interface SeenWord {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  frame: Frame;
}

/** A run of words with no wide gap in it, as one look at the photo saw it. */
export interface SeenCell {
  look: number;
  words: SeenWord[];
  slope: number;
}

const SMUDGE = 35;
const DOUBTFUL_WORD = 60;
const DOUBTFUL_NUMBER = 75;
const CERTAIN_ALONE = 92;

function overlap(a: Frame | undefined, b: Frame | undefined): number {
  if (!a || !b) return 0;
  const across = Math.min(a.left + a.width, b.left + b.width) - Math.max(a.left, b.left);
  const down = Math.min(a.top + a.height, b.top + b.height) - Math.max(a.top, b.top);
  const smaller = Math.min(a.width * a.height, b.width * b.height);
  return across > 0 && down > 0 ? (across * down) / smaller : 0;
}

const samePlace = (a: SeenWord, b: SeenWord) => overlap(a.frame, b.frame) > 0.5;

const figuresOf = (words: SeenWord[]) =>
  words.flatMap(({ text }) => text.match(/[.,]?\d+(?:[.,/]\d+)*/g) ?? []);

/** A number counts as read when more looks saw the same figures in its place than saw others. */
function isSure(word: SeenWord, otherLooks: SeenWord[][]): boolean {
  const figures = figuresOf([word]);
  if (figures.length === 0) return word.confidence >= DOUBTFUL_WORD;
  const sightings = otherLooks
    .map((words) => words.filter((other) => samePlace(word, other)))
    .filter((words) => figuresOf(words).length > 0);
  const agreeing = sightings.filter((words) =>
    ` ${figuresOf(words).join(' ')} `.includes(` ${figures.join(' ')} `),
  );
  const dissent = sightings.some(
    (words) => !agreeing.includes(words) && words.some((one) => one.confidence >= DOUBTFUL_WORD),
  );
  const confidence = Math.max(word.confidence, ...agreeing.flat().map((one) => one.confidence));
  return !dissent && confidence >= (agreeing.length > 0 ? DOUBTFUL_NUMBER : CERTAIN_ALONE);
}

const legibility = ({ words }: SeenCell) =>
  words.reduce((sum, { text, confidence }) => sum + text.length * (confidence - SMUDGE), 0);

/** Keeps the clearest reading of each part of the photo, and marks what the looks disagree on. */
export function reconcile(seen: SeenCell[]): RecognisedLine[] {
  const cells = seen
    .map((cell) => ({ ...cell, frame: frameAround(cell.words.map(({ frame }) => frame)) }))
    .sort((a, b) => legibility(b) - legibility(a));
  const kept = new Set<SeenCell>();

  return cells.flatMap((cell) => {
    const rivals = cells.filter(
      (other) =>
        other.look !== cell.look &&
        overlap(cell.frame, other.frame) > 0 &&
        other.words.some((word) => cell.words.some((own) => samePlace(own, word))),
    );
    if (legibility(cell) <= 0 || rivals.some((rival) => kept.has(rival))) return [];
    kept.add(cell);
    const otherLooks = rivals.map(({ words }) => words);
    const words = cell.words.map((word) => ({
      ...word,
      unsure: isSure(word, otherLooks) ? [] : [{ start: 0, end: word.text.length }],
    }));
    return { ...joinLines(words, ' '), slope: cell.slope };
  });
}
