import { frameAround, type Frame } from '../recognised';
import { findBlots } from './blots';
import { readCloseUp } from './closeUps';
import type { Engine, SeenWord } from './engine';
import type { Grey } from './grey';
import { CONFIDENT, CREDIBLE, figuresOf, verdict, type ProofreadWord } from './verdict';

const SPECK = 8;
/** Blur takes more from a point than from a digit. */
const PALE_POINT = 190;

/** A number is read again at other sizes, because a digit is seldom misread twice alike. */
const CLOSE_UPS = [
  { to: 40, stretch: 1.75 },
  { to: 32, stretch: 1.45 },
];
/** These are tried only while the number is still in doubt. */
const FURTHER_CLOSE_UPS = [
  { to: 26, stretch: 1.15 },
  { to: 48, stretch: 0.9 },
];

/** I and l look alike, but no name begins with an l and a consonant: "lmipramine". */
const withLettersMended = (text: string) =>
  text.replace(/^l(?=[bcdflmnprstv][a-z]{4})/, 'I').replace(/^HCI$/, 'HCl');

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
      // A widened point draws spaces around it that the page does not have.
      text: found
        .map(({ text }) => text)
        .join(' ')
        .replace(/(?<=\d) ?\. ?(?=\d)/, '.'),
      confidence:
        (found.find(({ text }) => figuresOf(text)) ?? found.find(({ text }) => text === word.text))
          ?.confidence ?? 0,
      frame: word.frame,
    };
  }

  /** A faint unit would put a sure number in doubt, so it gets a second look. */
  async function settleLetters(word: SeenWord, around: Frame): Promise<ProofreadWord> {
    let sure = word.confidence >= CREDIBLE;
    for (const view of /^(?:mg|mcg|ml)$/i.test(word.text) ? CLOSE_UPS : []) {
      if (sure) break;
      const { text, confidence } = await readAgain(word, around, view);
      sure = text === word.text && confidence >= CONFIDENT;
    }
    return { ...word, text: withLettersMended(word.text), sure };
  }

  async function settle(word: SeenWord, neighbours: SeenWord[]): Promise<ProofreadWord> {
    const around = frameAround(neighbours.map(({ frame }) => frame)) ?? word.frame;
    if (!figuresOf(word.text)) return settleLetters(word, around);
    // Specks, and phone and prescription numbers, are not worth the time.
    if (word.frame.height < SPECK || /\d{7}|\d{3}-\d{4}/.test(word.text)) {
      return { ...word, sure: false };
    }

    const points = inks.map((blots) => pointsIn(word.frame, blots));
    const again: SeenWord[] = [];
    for (const view of CLOSE_UPS) again.push(await readAgain(word, around, view));
    for (const view of FURTHER_CLOSE_UPS) {
      if (!verdict(word, again, points).sure) again.push(await readAgain(word, around, view));
    }
    return verdict(word, again, points);
  }

  return async (words: SeenWord[]) => {
    const settled: ProofreadWord[] = [];
    for (const [at, word] of words.entries()) {
      settled.push(await settle(word, words.slice(Math.max(0, at - 1), at + 2)));
    }
    return settled;
  };
}
