import type { Mention } from './mentions';
import { isOnlyForm } from './names';

const INTRODUCES_ALIAS = /\b(?:generic|substituted?|equivalent) (?:for|to) ?:? ?$/i;

const strengthOf = ({ strength }: Mention) => strength?.text.toLowerCase().replaceAll(' ', '');

function isAliasOf(medicine: Mention, other: Mention, lines: string[]): boolean {
  const { row, start } = other.name;
  if (!other.strength || strengthOf(medicine) !== strengthOf(other)) return false;
  if (start === 0) return INTRODUCES_ALIAS.test(lines[row - 1] ?? '');
  return row - medicine.name.row <= 1 && /[([]/.test(lines[row]?.[start - 1] ?? '');
}

/** "Lustral 50 mg (sertraline 50 mg)" is one medicine. Offered as two, it could be taken twice. */
export function withoutAliases(lines: string[], mentions: Mention[]): Mention[] {
  const kept: Mention[] = [];
  for (const mention of mentions) {
    const last = kept.at(-1);
    if (!last || !isAliasOf(last, mention, lines)) kept.push({ ...mention });
    else if (last.strength?.row === mention.name.row && isOnlyForm(last.tail.text))
      last.tail = mention.tail;
  }
  return kept;
}
