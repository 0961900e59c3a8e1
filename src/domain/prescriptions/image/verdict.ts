import type { SeenWord } from './engine';

export interface ProofreadWord extends SeenWord {
  sure: boolean;
}

export const CREDIBLE = 60;
export const CONFIDENT = 80;

/** For comparing only: a reading of "S00" or "Smg" does not contradict one of "500" or "5mg". */
const asDigits = (text: string) =>
  text.replace(/[SO](?=\d)|(?<=\d)[SO]|\bS(?=m[gl]\b|M[GL]\b)/g, (letter) =>
    letter === 'S' ? '5' : '0',
  );

export const figuresOf = (text: string) =>
  asDigits(text)
    .match(/[.,]?\d+(?:[.,/]\d+)*/g)
    ?.join(' ') ?? '';

/** Torn between a digit and the letter like it, Tesseract may print both: "5S" for 5. */
const withoutEchoes = (text: string) => text.replace(/S(?=5)|(?<=5)S|O(?=0)|(?<=0)O/g, '');

/**
 * Weighs the readings of one number. It is sure when enough of them agree and none objects.
 * `inkedPoints` holds the number of points that each look at the pixels found.
 */
export function verdict(word: SeenWord, again: SeenWord[], inkedPoints: number[]): ProofreadWord {
  const readings = [word, ...again];
  // One sighting of a point, in the ink or in a reading, rules out every reading without one.
  const sighted =
    inkedPoints.some(Boolean) ||
    readings.some(
      ({ text, confidence }) => confidence >= CREDIBLE && /\d[.,]\d/.test(asDigits(text)),
    );
  const points = Math.max(Math.min(...inkedPoints), Number(sighted));
  const credible = readings.filter(
    ({ text, confidence }) => confidence >= CREDIBLE && text.split(/[.,:;-]/).length > points,
  );
  const best = credible.find(({ text }) => text === asDigits(text));
  if (!best) return { ...word, sure: false };

  const agrees = (text: string) => figuresOf(text) === figuresOf(best.text);
  const agreeing = readings.filter(({ text }) => agrees(text));
  const confident = agreeing.some(({ confidence }) => confidence >= CONFIDENT);
  const sure =
    credible.every(({ text }) => agrees(text) || agrees(withoutEchoes(text))) &&
    agreeing.length >= (confident ? 2 : 3);
  return { ...best, sure };
}
