import type { Unit } from '../../medications/terms';

const QUANTITY =
  /(?:\b(?:qty|quantity|disp|dispense|mitte)\b[ .:#]{0,4}|(?<!\b(?:rx|no|store) ?)#)(\d{1,3})(?![\d/-]|[.,]\d| ?(?:day|week|month|bottle|box|pack|x|op\b))/gi;
const PACK = /(?:^|\t|\()(\d{1,3}) (?:[a-z-]+ ){0,3}(?:tablet|capsule|tab|cap)s?\)?$/gim;
/** Fewer than this, with no "Qty" beside it, may be a dose or a number in a list. */
const SMALLEST_PACK = 7;

/** How many were dispensed. `beforeName` is what precedes the name, as in "28 Sertraline". */
export function readSupply(text: string, beforeName: string): number | null {
  const counts = (pattern: RegExp, source: string) =>
    [...source.matchAll(pattern)].map(([, count]) => Number(count));
  const packs = [...counts(PACK, text), ...counts(/^(\d{1,3}) (?:x )?$/gi, beforeName)];
  const found = new Set([
    ...counts(QUANTITY, text),
    ...packs.filter((count) => count >= SMALLEST_PACK),
  ]);
  return (found.size === 1 && [...found][0]) || null;
}

/** What a bare "take one" counts. */
export function readForm(text: string): Unit | null {
  const patterns: [Unit, RegExp][] = [
    ['tablet', /\b(?:tab|tablet|caplet)s?\b/i],
    ['capsule', /\b(?:cap|capsule)s?\b/i],
    ['patch', /\bpatch(?:es)?\b/i],
  ];
  const found = patterns.filter(([, pattern]) => pattern.test(text));
  return (found.length === 1 && found[0]?.[0]) || null;
}
