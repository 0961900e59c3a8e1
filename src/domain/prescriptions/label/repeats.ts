import { hasReleaseForm } from './names';
import { firstWord } from './passages';
import { NAME_ENDINGS, wordsOf } from './words';

type Printed = Record<'name' | 'strength' | 'instructions', string>;

/** A name may be cut short when repeated, but "Insulin aspart" is not "Insulin glargine". */
function namesDiffer(a: string, b: string): boolean {
  const hasOwnWord = (name: string, other: string) => {
    const shared = new Set(wordsOf(other));
    return wordsOf(name).some(
      (word) => !shared.has(word) && (word.length === 1 || !NAME_ENDINGS.has(word)),
    );
  };
  return hasOwnWord(a, b) && hasOwnWord(b, a);
}

function differ(a: Printed, b: Printed): boolean {
  if (namesDiffer(a.name, b.name)) return true;
  if (!a.instructions || !b.instructions) return false;
  return a.instructions !== b.instructions || hasReleaseForm(a.name) !== hasReleaseForm(b.name);
}

/** Labels print a medicine twice. This keeps one, with the directions if either has them. */
export function withoutRepeats<Item extends Printed>(candidates: Item[]): Item[] {
  const kept = new Map<string, Item>();
  const measured = new Map(candidates.map((each) => [each.strength && firstWord(each.name), each]));
  for (const candidate of candidates) {
    const { name, strength, instructions } = candidate;
    const fuller = !strength && !instructions && measured.get(firstWord(name));
    if (fuller && !differ(fuller, candidate)) continue;
    const key = `${firstWord(name)} ${(strength || name).toLowerCase().replaceAll(' ', '')}`;
    const earlier = kept.get(key);
    if (earlier && differ(earlier, candidate))
      kept.set(`${key} ${name} ${instructions}`, candidate);
    else if (!earlier || (!earlier.instructions && instructions)) kept.set(key, candidate);
  }
  return [...kept.values()];
}
