import { frameAround, type Frame } from '../recognised';
import { findBlots } from './blots';
import type { Engine, SeenWord } from './engine';
import { paint, sample, type Grey } from './grey';

export interface ProofreadWord extends SeenWord {
  sure: boolean;
}

const DOUBTFUL_WORD = 60;
const DOUBTFUL_NUMBER = 80;

/** A number is read again at other sizes, because a digit is seldom misread twice alike. */
const CLOSE_UPS = [
  { height: 40, stretch: 1.3 },
  { height: 30, stretch: 1.1 },
];

const figuresOf = ({ text }: SeenWord) => text.match(/[.,]?\d+(?:[.,/]\d+)*/g)?.join(' ') ?? '';

const sharedWidth = (a: Frame, b: Frame) =>
  Math.min(a.left + a.width, b.left + b.width) - Math.max(a.left, b.left);

/** Tesseract reads "2.5mg" as "25mg" with full confidence, but the point is still in the pixels. */
function missesAPoint({ text, frame }: SeenWord, blots: Frame[]): boolean {
  const { left, top, width, height } = frame;
  const points = blots.filter(
    (blot) =>
      blot.left > left - height * 0.35 &&
      blot.left + blot.width < left + width &&
      blot.top > top + height * 0.55 &&
      blot.top < top + height &&
      Math.max(blot.width, blot.height) < height * 0.35 &&
      Math.min(blot.width, blot.height) > height * 0.06,
  );
  return points.length > (text.match(/[.,:;-]/g)?.length ?? 0);
}

/** Settles the words of one page. A number is sure when two readings agree and none objects. */
export function proofreader(page: Grey, engine: Engine) {
  const blots = findBlots(page);

  async function readAgain(word: SeenWord, around: Frame, view: (typeof CLOSE_UPS)[number]) {
    const size = word.frame.height;
    const [left, top] = [around.left - size * 0.35, around.top - size * 0.2];
    const down = view.height / size;
    const across = down * view.stretch;
    const closeUp = paint(
      Math.ceil((around.width + size * 0.7) * across),
      Math.ceil((around.height + size * 0.4) * down),
      (x, y) => sample(page, left + x / across, top + y / down),
    );
    const found = (await engine.readLine(closeUp)).filter(({ frame }) => {
      const onPage = { ...frame, left: left + frame.left / across, width: frame.width / across };
      return sharedWidth(onPage, word.frame) > Math.min(onPage.width, word.frame.width) / 2;
    });
    return {
      text: found.map(({ text }) => text).join(' '),
      confidence: found.find(figuresOf)?.confidence ?? 0,
      frame: word.frame,
    };
  }

  async function settle(word: SeenWord, neighbours: SeenWord[]): Promise<ProofreadWord> {
    if (!figuresOf(word)) return { ...word, sure: word.confidence >= DOUBTFUL_WORD };
    // Phone and prescription numbers are never used, so they are not worth the time.
    if (/\d{6}|\d{3}-\d{4}/.test(word.text)) return { ...word, sure: false };

    const around = frameAround(neighbours.map(({ frame }) => frame)) ?? word.frame;
    const readings = [word];
    for (const view of CLOSE_UPS) readings.push(await readAgain(word, around, view));
    const credible = readings.filter(
      (reading) => reading.confidence >= DOUBTFUL_WORD && !missesAPoint(reading, blots),
    );
    const [best = word] = credible;
    const agrees = (reading: SeenWord) => figuresOf(reading) === figuresOf(best);
    const sure =
      credible.every(agrees) &&
      credible.some(({ confidence }) => confidence >= DOUBTFUL_NUMBER) &&
      readings.filter(agrees).length > 1;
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
