import type { Answer } from '../../doses/schema';
import { UNITS } from '../../medications/terms';
import { readNumber } from './scores';

// Three decimals are left as text: "1,000 mg" is one or a thousand, depending on the phone.
const AMOUNT = /^(\d{1,6}(?:[.,]\d\d?)?) ?([a-z]{0,12}?)(?:s|\(s\))?$/;

/** An amount and unit where the text is just that. Anything else is kept as it was written. */
export function readDosage(written: string): Pick<Answer, 'strength' | 'amount' | 'unit'> {
  const [, number = '', word] = AMOUNT.exec(written.toLowerCase()) ?? [];
  const amount = readNumber(number);
  const unit = word === 'pill' ? 'tablet' : UNITS.find((known) => known === word);
  return amount && (unit || !word)
    ? { strength: '', amount, unit: unit ?? null }
    : { strength: written, amount: null, unit: null };
}
