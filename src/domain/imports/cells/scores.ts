import { fold } from '../../text/fold';
import type { Scale } from '../reading';
import type { Scorer } from '../source';

export const ONE_TO_TEN: Scale = { worst: 1, best: 10 };
export const FIVE_STEPS: Scale = { worst: 1, best: 5 };

/** Binary fractions can leave an exact half a hair short. */
export const roundHalfUp = (value: number) => Math.round(value + 1e-9);

/** With a decimal point or comma. */
export function readNumber(written: string): number | undefined {
  const plain = fold(written).trim().replace(',', '.').replace('−', '-');
  return /^[+-]?(?:\d{1,9}(?:\.\d*)?|\.\d+)(?:e[+-]?\d\d?)?$/.test(plain)
    ? Number(plain)
    : undefined;
}

/** A value's place on its scale, as a score from 1 to 10. */
export function scoreOn({ worst, best }: Scale, value: number | undefined): number | undefined {
  const share = ((value ?? NaN) - worst) / (best - worst);
  return share >= 0 && share <= 1 ? roundHalfUp(1 + 9 * share) : undefined;
}

export const numbersOn =
  (scale: Scale): Scorer =>
  (mood) =>
    scoreOn(scale, readNumber(mood));

/** The moods of a cell that holds one or none. */
export const moodsIn = (cell: string) => (cell === '' ? [] : [cell]);
