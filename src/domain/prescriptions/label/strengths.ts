import type { Span } from '../recognised';

export interface Strength extends Span {
  /**
   * `sure`: only medicines are measured so. `weak`: so are groceries. `volume`: a dose or a bottle,
   * which points to a medicine without being its strength. `garbled`: more than one reading.
   */
  kind: 'sure' | 'weak' | 'volume' | 'garbled';
}

// Recognition swaps these letters for digits. They are matched so as to be refused, never repaired.
const DIGIT = String.raw`[\dOoIlSB|]`;
const NUMBER = String.raw`[.,]?${DIGIT}{1,7}(?:[.,·']${DIGIT}{1,6}){0,2}`;
const SURE_UNIT = 'mgs?|mcg|[µμu]g|milligrams?|micrograms?|meq';
const UNIT = String.raw`(?:${SURE_UNIT}|grams?|gm?|units?|unt|i\.?u|mmol|mls?|%)(?![a-z])`;
/** Two ingredients may go without a unit when a form or a dose follows: "400/80 tab". */
const BARE_PAIR = String.raw`(?<=\d/\d{2,4})(?= (?:(?:one|two|\d) )?(?:tab|cap|puff|p\.?o\b|[btq]\.?i\.?d\b|q\d))`;
const PER = 'ml|g|dose|actuation|actuat|act|spray|puff|hours?|hrs?|h';

const STRENGTH = new RegExp(
  String.raw`(?:(?<![\p{L}\d])|(?<=\p{L}{4})(?=[\d.,]))` +
    String.raw`${NUMBER}(?: ?(?:${UNIT})? ?(?:[-–/+]|to|or) ?${NUMBER}){0,3}(?:[ -]?${UNIT}|${BARE_PAIR})` +
    String.raw`(?: ?(?:/|per|in) ?(?:${NUMBER} ?)?(?:${PER})(?![a-z]))?`,
  'giu',
);

/** What follows a level in blood or food: a volume, a share of a day's needs or a normal range. */
const LABORATORY =
  /^ ?(?:\/ ?(?:d[l1i]|l|kg|min|mol|mmol|m2)\b|%|\d+ ?%|\(?[\d.]+ ?- ?\d[\d.]+\)?$|\(?(?:ref|normal|therapeutic)(?:erence)?\b)/i;

/** The rest of a denominator that was misread or has wrapped, or the "/day" of a daily total. */
const UNFINISHED = /^ ?(?:\/ ?(?:\d|\S{0,2}m|d(?:ay)?\b)|per (?:\d+ ?)?ml)/i;

/** Two rising numbers this close are a range, as in 25-50 mg. 5-325 mg is two ingredients. */
const WIDEST_RANGE = 5;

function isRange(text: string, before: string): boolean {
  if (/to|or/i.test(text)) return true;
  const [, low, high] = /([\d.]+)[a-z ]*[-–] ?([\d.]+)/i.exec(text)?.map(Number) ?? [];
  const twoIngredients = /\p{L}{4}(?: ?[-/+&] ?| and )\p{L}{4}/u.test(before);
  return !!low && !!high && low < high && high <= low * WIDEST_RANGE && !twoIngredients;
}

function isGarbled(text: string, before: string, after: string): boolean {
  const figures = text.replace(new RegExp(`${UNIT}|per|in|${PER}`, 'gi'), ' ');
  return (
    /[\p{L}|]/u.test(figures) ||
    // "05 mg" has lost its point, and "0 mg" its first digit.
    /(?<![\d.,·'])0(?![.,·]\d)/.test(figures) ||
    // In "Tab.5 mg" the point may belong to either side, and in "Buspironel0 mg" so may the l.
    (/\p{L}$/u.test(before) && (/^[.,]/.test(text) || /[OIlS]$/.test(before))) ||
    UNFINISHED.test(after.replace(/^ \/ \p{L}{4}/u, '')) ||
    // "Reduced from 100 mg" names the dose that no longer applies.
    /\bfrom $/i.test(before) ||
    isRange(text, before)
  );
}

function kindOf(text: string, before: string, after: string): Strength['kind'] {
  const medicinal = new RegExp(`${SURE_UNIT}|(?:units?|unt) ?/`, 'i').test(text);
  if (!medicinal && /^[^a-z%]*ml/i.test(text)) return 'volume';
  if (isGarbled(text, before, after)) return medicinal ? 'garbled' : 'volume';
  return medicinal ? 'sure' : 'weak';
}

const CONTEXT = 40;

/** "1 0 mg", "0. 5 mg" and "2:5 mg" are one number in two pieces. */
const BROKEN_OFF = /(?<![\p{L}\d/.-]|vitamin \w |omega )(?:\d+ ?[.,]? |\d+[^\s\p{L}\d(]|\. )$/iu;

/** `below` is the next line, where a strength at the end of this one may go on. */
export function findStrengths(line: string, below = ''): Strength[] {
  return [...line.matchAll(STRENGTH)].flatMap(({ 0: text, index: start }): Strength | [] => {
    const end = start + text.length;
    const before = line.slice(Math.max(0, start - CONTEXT), start);
    const after = line.slice(end, end + CONTEXT);
    // With no digit at all, "SO MG" is a misread strength, but "log" and "big" are words.
    const isWord = !/\d/.test(text) && !/^[OIlSB]{1,3} ?(?:mg|MG|mcg|MCG)/.test(text);
    if (isWord || LABORATORY.test(after)) return [];
    const kind = kindOf(text, before, `${after} ${below.slice(0, CONTEXT)}`);
    const piece = BROKEN_OFF.exec(before)?.[0];
    if (!piece) return { start, end, kind };
    return {
      start: start - piece.length,
      end,
      kind: ['sure', 'garbled'].includes(kind) ? 'garbled' : 'volume',
    };
  });
}
