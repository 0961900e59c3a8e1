import type { Formats } from '../time/formats';
import { MEDICATION_LIMITS } from './terms';

type Reading = { value: number; problem?: undefined } | { value?: undefined; problem: string };

const LONGEST = 20;
const DECIMAL = /^(?:\d+|\d*[.,]\d+)$/;
const FRACTION = /^(?:(\d+) +)?(\d+) *\/ *(\d+)$/;
/** A thousand in one half of the world, and one in the other. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Drops the dust that sums of binary fractions leave behind. */
export const tidy = (amount: number) => Math.round(amount * 1e6) / 1e6;

const plainDigits = (typed: string) =>
  typed
    // Without the space, "1½" would unfold into eleven halves.
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(/[，-９\s]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('٫', '.')
    .replace('⁄', '/')
    .trim();

function valueOf(text: string): number | undefined {
  if (DECIMAL.test(text)) return Number(text.replace(',', '.'));
  const [, whole = 0, above, below] = FRACTION.exec(text) ?? [];
  // "11/2" is more likely a slip for "1 1/2" than five and a half.
  return Number(above) < Number(below) ? Number(whole) + Number(above) / Number(below) : undefined;
}

/** Reads a typed amount the same way in every locale, or says why it cannot. */
export function readAmount(typed: string, { allowZero = false } = {}): Reading {
  const text = typed.length > LONGEST ? '' : plainDigits(typed);
  if (AMBIGUOUS.test(text)) {
    const small = text.endsWith('0') ? text.replace(/[.,]?0+$/, '') : `${text}0`;
    return { problem: `${text} can be read two ways. Type ${text.replace(/\D/, '')} or ${small}` };
  }
  const exact = valueOf(text);
  if (exact === undefined) return { problem: 'Enter one number, such as 1, 0.5 or 1/2' };
  const value = tidy(exact);
  if (value === 0 && !allowZero) return { problem: 'Enter a number above 0' };
  if (value > MEDICATION_LIMITS.amount) {
    return { problem: `Enter at most ${MEDICATION_LIMITS.amount}` };
  }
  return { value };
}

/** An amount as text for a field, which `readAmount` reads back as the same number. */
export function typedAmount(amount: number, formats: Formats): string {
  const text = String(tidy(amount)).replace('.', formats.number(0.5).includes(',') ? ',' : '.');
  return AMBIGUOUS.test(text) ? `${text}0` : text;
}

/** A strength that is one plain quantity. "10 mg/ml" and "5/10 mg" are not. */
export function readStrength(strength: string): { value: number; measure: string } | null {
  const [, number = '', measure = ''] =
    /^([\d.,]+) ?(mg|mcg|[µμu]g|g|micrograms?|iu|units?)$/i.exec(strength.trim()) ?? [];
  const { value } = readAmount(number);
  if (value === undefined) return null;
  return { value, measure: /^iu$/i.test(measure) ? 'IU' : measure.toLowerCase() };
}
