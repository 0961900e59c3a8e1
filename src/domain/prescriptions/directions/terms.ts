import { LONGEST_PHRASE, respell, termsFor } from './vocabulary';

/** A word of the vocabulary, a `number`, an unknown `word`, or a phrase that the grammar has built. */
export interface Term {
  kind: string;
  /** Null when the text gives no single number, as in "1-2". */
  value: number | null;
  unit?: string;
}

export const term = (kind: string, value: number | null = null, unit?: string): Term => ({
  kind,
  value,
  unit,
});

const TOKEN = /\b0ne\b|\btw0\b|\d+(?:[.,]\d+)*|(?<![\p{L}\d.])\.\d+|\p{L}+|\S/gu;
const DOTTED_SHORT_FORM = /\b[a-z](?:\.[a-z\d]){1,3}\b\.?/g;
const DATE = /\b\d\d?([/.])\d\d?\1\d{2,4}\b|\b\w{1,3}-\w{1,3}-\d{4}\b|\b\d{4}-\d\d-\d\d\b/g;
const FRACTIONS: Record<string, string> = { '½': ' 1/2', '¼': ' 1/4', '¾': ' 3/4' };

/** "1,000" is a thousand and "0,5" a half. "1.000" could be either kind of mark, so it has no value. */
function numberValue(digits: string): number | null {
  if (/^[1-9]\d{0,2}(,\d{3})+$/.test(digits)) return Number(digits.replaceAll(',', ''));
  if (/^[1-9]\d{0,2}\.\d00$/.test(digits)) return null;
  const value = Number(digits.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

const isNumber = (token: string) => /^\.?\d/.test(token);

export function toTerms(text: string): Term[] {
  const plain = text
    .toLowerCase()
    .replace(DATE, 'date')
    .replace(/[½¼¾]/g, (fraction) => FRACTIONS[fraction] ?? fraction)
    .replace(DOTTED_SHORT_FORM, (form) => form.replaceAll('.', ''));
  const words = (plain.match(TOKEN) ?? []).flatMap(respell);

  const terms: Term[] = [];
  for (let at = 0; at < words.length;) {
    const phrase = words.slice(at, at + LONGEST_PHRASE);
    while (phrase.length > 1 && !termsFor(phrase)) phrase.pop();
    const names = termsFor(phrase) ?? phrase.map((word) => (isNumber(word) ? word : 'word'));
    for (const name of names) {
      terms.push(isNumber(name) ? term('number', numberValue(name)) : term(name));
    }
    at += phrase.length;
  }
  return terms;
}
