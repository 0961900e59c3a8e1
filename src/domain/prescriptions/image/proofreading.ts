import { frameAround, type Frame } from '../recognised';
import { findBlots } from './blots';
import { readCloseUp } from './closeUps';
import type { Engine, SeenWord } from './engine';
import type { Grey } from './grey';

export interface ProofreadWord extends SeenWord {
  sure: boolean;
}

const CREDIBLE = 60;
const CONFIDENT = 80;
const SPECK = 8;
/** Blur takes more from a point than from a digit. */
const PALE_POINT = 190;

/** A number is read again at other sizes, because a digit is seldom misread twice alike. */
const CLOSE_UPS = [
  { to: 40, stretch: 1.75 },
  { to: 32, stretch: 1.45 },
];

/** For comparing only: a reading of "S00" does not contradict one of "500". */
const asDigits = (text: string) =>
  text.replace(/[SO](?=\d)|(?<=\d)[SO]/g, (letter) => (letter === 'S' ? '5' : '0'));

const figuresOf = ({ text }: SeenWord) =>
  asDigits(text)
    .match(/[.,]?\d+(?:[.,/]\d+)*/g)
    ?.join(' ') ?? '';

const sharedWidth = (a: Frame, b: Frame) =>
  Math.min(a.left + a.width, b.left + b.width) - Math.max(a.left, b.left);

/** Tesseract reads "2.5mg" as "25mg" with full confidence, but the point is still in the pixels. */
function pointsIn({ left, top, width, height }: Frame, blots: Frame[]): number {
  const inside = blots.filter(
    (blot) =>
      blot.left > left - height * 0.35 &&
      blot.left < left + width &&
      blot.top > top - height * 0.2 &&
      blot.top < top + height,
  );
  const isSmall = (blot: Frame) => Math.max(blot.width, blot.height) < height * 0.35;
  // A piece that has broken off a digit lies under it, where a point has a column to itself.
  const standsAlone = (dot: Frame) =>
    inside.every((blot) => isSmall(blot) || sharedWidth(blot, dot) < dot.width / 2);
  return inside.filter(
    (blot) => isSmall(blot) && blot.top > top + height * 0.55 && standsAlone(blot),
  ).length;
}

/** Settles the words of one page. A number is sure when two readings agree and none objects. */
export function proofreader(page: Grey, engine: Engine) {
  const inks = [findBlots(page), findBlots(page, PALE_POINT)];

  async function readAgain(word: SeenWord, around: Frame, view: (typeof CLOSE_UPS)[number]) {
    const words = await readCloseUp(page, engine, around, { ...view, from: word.frame.height });
    const found = words.filter(
      ({ frame }) => sharedWidth(frame, word.frame) > Math.min(frame.width, word.frame.width) / 2,
    );
    return {
      text: found.map(({ text }) => text).join(' '),
      confidence: found.find(figuresOf)?.confidence ?? 0,
      frame: word.frame,
    };
  }

  async function settle(word: SeenWord, neighbours: SeenWord[]): Promise<ProofreadWord> {
    if (!figuresOf(word)) return { ...word, sure: word.confidence >= CREDIBLE };
    // Specks, and phone and prescription numbers, are not worth the time.
    if (word.frame.height < SPECK || /\d{7}|\d{3}-\d{4}/.test(word.text)) {
      return { ...word, sure: false };
    }

    const around = frameAround(neighbours.map(({ frame }) => frame)) ?? word.frame;
    const readings = [word];
    for (const view of CLOSE_UPS) readings.push(await readAgain(word, around, view));
    const counts = inks.map((blots) => pointsIn(word.frame, blots));
    // One sighting of a point, in the ink or in a reading, rules out every reading without one.
    const sighted =
      counts.some(Boolean) ||
      readings.some(({ text, confidence }) => confidence >= CREDIBLE && /\d[.,]\d/.test(text));
    const points = Math.max(Math.min(...counts), Number(sighted));
    const credible = readings.filter(
      ({ text, confidence }) => confidence >= CREDIBLE && text.split(/[.,:;-]/).length > points,
    );
    const best = credible.find(({ text }) => text === asDigits(text)) ?? word;
    const agreeing = readings.filter((reading) => figuresOf(reading) === figuresOf(best));
    const confident = agreeing.some(({ confidence }) => confidence >= CONFIDENT);
    const sure =
      credible.includes(best) &&
      credible.every((reading) => agreeing.includes(reading)) &&
      agreeing.length >= (confident ? 2 : readings.length);
    return { ...best, sure };
  }

  return async (words: SeenWord[]) => {
    const settled: ProofreadWord[] = [];
    for (const [at, word] of words.entries()) {
      settled.push(await settle(word, words.slice(Math.max(0, at - 1), at + 2)));
    }
    return settled;
  };
}
