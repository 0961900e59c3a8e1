import { soundsLikeDirections } from '../directions/readDirections';
import { withoutAliases } from './aliases';
import { isOnlyForm, nameAtEnd, nameAtStart, withReleaseForm, type Name } from './names';
import { findStrengths, type Strength } from './strengths';
import {
  CLOSING_HEADINGS,
  FORMS,
  mentionsAny,
  OTHER_FIELDS,
  startsWithAny,
  TRADE_WORDS,
} from './words';

/** A place where a page names a medicine. */
export interface Mention {
  name: Name & { row: number };
  strength: (Strength & { row: number; text: string }) | null;
  /** The rest of the last line of the mention, up to the next mention. */
  tail: { text: string; start: number };
}

/** Another name for the medicine on the label, or one that must not be taken. */
const NOT_PRESCRIBED =
  /\b(?:(?:generic|substituted?|subst?|equivalent|equiv|eq|compare|same)\.? (?:for|to|as)|instead of|replaces|known as|common brands?|allerg(?:y|ies|ic))\b/i;
const ALLERGIES = /^\W*allerg.*?(?:med\w{1,8} ?:|$)/i;
const COMPOSITION = /\b(?:contains?|composition|excipients?)\b/i;
const NAME_FIELD = /^\W*(?:drug|medication|medicine|product)(?: name)? ?:/i;
const STRENGTH_FIELD = /^\W*(?:strength|dose|dosage)\b\W*/i;
const LIST_MARK = /^\W*(?:rx\W+)?(?:\d{1,3}\W+)?/i;
const FORM_FIRST = /^(?:tab|tablet|cap|capsule|syp|syr|syrup|inj)\b/i;
const CARTON_LINES = 4;

const from = (line: string, start: number) => ({ start, end: line.length });

/** The name on a line that holds nothing else, as on a carton or after "Drug:". */
function loneName(line: string): Name | null {
  const start = (NAME_FIELD.exec(line) ?? LIST_MARK.exec(line))?.[0].length ?? 0;
  const name = nameAtStart(line, from(line, start));
  if (!name || mentionsAny(line, TRADE_WORDS) || startsWithAny(line, OTHER_FIELDS)) return null;
  return isOnlyForm(line.slice(name.end)) ? name : null;
}

/** The name for a strength that starts a line. A brand above its generic name keeps both. */
function nameAbove(lines: string[], below: number): Mention['name'] | null {
  for (let row = below - 1; row >= Math.max(0, below - CARTON_LINES); row--) {
    const [line = '', above = ''] = [lines[row], lines[row - 1]];
    if (isOnlyForm(line) || !/\p{L}{4}/u.test(line) || NOT_PRESCRIBED.test(line)) continue;
    const name = loneName(line);
    if (!name) return null;
    const description = lines.slice(row, below).join(' ').slice(name.end);
    const brand = (/[®™]/.test(above) || /^[(a-z]/.test(line)) && loneName(above);
    const found = brand
      ? { ...brand, text: `${brand.text} (${name.text})`, row: row - 1 }
      : { ...name, row };
    return { ...found, text: withReleaseForm(found.text, description) };
  }
  return null;
}

/** Words that may stand between a name and its strength. */
const LINK =
  /(?<=\b(?:on|continue|start|increase|decrease|reduce)[a-z]{0,3} [a-z -]{3,30}) (?:to|at|from) $| (?:was |is )?(?:increased|decreased|reduced) (?:to|from) $| \d{1,3} ?[x×] $/i;
const REASON = /(?<!prescription |script |rx |refill )\bfor $/i;
const TWO_INGREDIENTS = /[-/+] ?[\d.]+ ?mg$/i;

function nameBeside(line: string, start: number, strength: Strength): Name | null {
  const link = LINK.exec(line.slice(start, strength.start))?.[0] ?? '';
  const name = nameAtEnd(line, { start, end: strength.start - link.length });
  const lead = line.slice(start, name?.start);
  if (!name || REASON.test(lead)) return null;
  // A volume set apart is the glass of water on a sticker alongside.
  if (strength.kind === 'volume' && /[\t(]/.test(line.slice(name.end, strength.start))) return null;
  const partner =
    / and $/i.test(lead) &&
    TWO_INGREDIENTS.test(line.slice(strength.start, strength.end)) &&
    nameAtEnd(line, { start, end: name.start - ' and '.length });
  return partner ? { ...name, start: partner.start, text: `${partner.text}/${name.text}` } : name;
}

function nameFor(lines: string[], row: number, strength: Strength, start: number, end: number) {
  const line = lines[row] ?? '';
  const [before, after] = [line.slice(start, strength.start), line.slice(strength.end, end)];
  const inLine = nameBeside(line, start, strength);
  if (inLine) return { ...inLine, row };

  const leads = start === 0 && isOnlyForm(before.replace(STRENGTH_FIELD, ''));
  const linked = /^ of /i.test(after);
  const next = nameAtStart(line, { start: strength.end + (linked ? ' of '.length : 0), end });
  if (next && strength.kind === 'sure' && (leads || linked)) return { ...next, row };
  return leads ? nameAbove(lines, row) : null;
}

function mentionsWithStrength(lines: string[], row: number): Mention[] {
  const line = lines[row] ?? '';
  const allergiesEnd = ALLERGIES.exec(line)?.[0].length ?? 0;
  const strengths = findStrengths(line, lines[row + 1]).filter(
    ({ start }) => start >= allergiesEnd,
  );
  const found: Omit<Mention, 'tail'>[] = [];

  strengths.forEach((span, at) => {
    const start = strengths[at - 1]?.end ?? 0;
    const name = nameFor(lines, row, span, start, strengths[at + 1]?.start ?? line.length);
    const sentence =
      line
        .slice(start, span.start)
        .split(/[.;] (?=[A-Z])/)
        .at(-1) ?? '';
    if (!name || NOT_PRESCRIBED.test(sentence)) return;
    const strength = { ...span, row, text: line.slice(span.start, span.end) };

    // "Olanzapine 6 mg / Fluoxetine 25 mg" is one medicine with two ingredients.
    const last = found.at(-1);
    if (last?.strength?.end === start && /^ ?[/+] ?$/.test(line.slice(start, name.start))) {
      last.name = { ...last.name, text: `${last.name.text}/${name.text}` };
      last.strength = {
        ...(strength.kind === 'sure' ? last.strength : strength),
        start: last.strength.start,
        end: strength.end,
        text: `${last.strength.text}/${strength.text}`,
      };
    } else found.push({ name, strength });
  });

  return found.map(({ name, strength }, at) => {
    // A volume is more likely the dose than the strength, so it stays with the directions.
    const edge = (strength?.kind === 'volume' ? strength.start : strength?.end) ?? 0;
    const next = found[at + 1];
    const start = Math.max(edge, name.row === row ? name.end : 0);
    const end = next && Math.min(next.name.start, next.strength?.start ?? Infinity);
    const tail = { start, text: line.slice(start, end) };
    const description = `${tail.text} ${next ? '' : (lines[row + 1] ?? '')}`.replace(/\bMr\b/, '');
    return { name: { ...name, text: withReleaseForm(name.text, description) }, strength, tail };
  });
}

/** With no strength to go by, it takes a "Drug:" field, or a form and directions. */
function mentionWithoutStrength(lines: string[], row: number): Mention[] {
  const line = lines[row] ?? '';
  const field = NAME_FIELD.exec(line);
  const start = (field ?? LIST_MARK.exec(line))?.[0].length ?? 0;
  const name = nameAtStart(line, from(line, start));
  if (!name || startsWithAny(line, CLOSING_HEADINGS)) return [];

  // Indian brands carry a number with no unit: "Tab Nexito 10 0-0-1".
  const rest = line.slice(name.end);
  const number = /^ (?:\d{2,4}|[5-9]|\d+\.\d+)(?=\s|$)(?! (?:drop|tab|cap|time))/i.exec(rest)?.[0];
  const tail = rest.slice(number?.length);
  const formFirst = FORM_FIRST.test(line.slice(start));
  const hasForm =
    formFirst || startsWithAny(tail, FORMS) || (isOnlyForm(tail) && mentionsAny(tail, FORMS));
  const directed = [tail, lines[row + 1] ?? ''].some(soundsLikeDirections);
  if (!field && !(hasForm && directed) && !(formFirst && number)) return [];
  return [
    {
      name: { ...name, text: name.text + (number ?? ''), row },
      strength: null,
      tail: { text: tail, start: line.length - tail.length },
    },
  ];
}

export function findMentions(lines: string[]): Mention[] {
  const measured = lines.flatMap((_, row) => mentionsWithStrength(lines, row));
  const taken = new Set<number>();
  for (const { name, strength } of measured) {
    for (let row = name.row; row <= (strength?.row ?? name.row); row++) taken.add(row);
  }
  const unmeasured = lines.flatMap((_, row) =>
    taken.has(row) ? [] : mentionWithoutStrength(lines, row),
  );
  const inOrder = [...measured, ...unmeasured].sort((a, b) => a.name.row - b.name.row);
  const all = withoutAliases(lines, inOrder);

  // The small print of a carton weighs the salt and the fillers. It counts only if nothing else does.
  const smallPrint = lines.map(
    (line, row) => COMPOSITION.test(line) || /contains ?:?$/i.test(lines[row - 1] ?? ''),
  );
  const headline = all.filter(({ name }) => !smallPrint[name.row]);
  return headline.length > 0 ? headline : all;
}
