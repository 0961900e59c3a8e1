import { soundsLikeDirections } from '../directions/readDirections';
import type { Span } from '../recognised';
import type { Mention } from './mentions';
import { CLOSING_HEADINGS, OTHER_FIELDS, startsWithAny, wordsOf } from './words';
import { isOnlyForm } from './names';

/** A piece of a medicine's directions, and where it is printed. */
export interface Passage extends Span {
  row: number;
  text: string;
}

const HEADING = /^\W*(?:sig|directions?|instructions?|dosage|dose|frequency) ?:\s*/i;
const CELL = /[^\t|]+/g;
const UNFINISHED =
  /\b(?:take|and|or|to|for|with|at|as|if|when|by|of|in|on|a|the|every|each|per|then|times|not|max|than)$|[,-]$/i;
/** The stickers that pharmacies add, which begin like directions. */
const STICKER = /^(?:take (?:with a|this|or use)|use (?:by|before|care)|may cause)/i;

function passage(row: number, start: number, raw: string): Passage {
  const lead = HEADING.exec(raw)?.[0] ?? /^[\s,:;*)\]–|-]*(?:\. )?/.exec(raw)?.[0] ?? '';
  const text = raw.slice(lead.length).trimEnd();
  return { row, text, start: start + lead.length, end: start + lead.length + text.length };
}

/** What follows a medicine on its own line, without the words that only describe its form. */
function ownPassage({ name, strength, tail }: Mention): Passage[] {
  const words = [...tail.text.matchAll(/\[[^\][]*\]|\S+/g)];
  const first = words.find(
    ([word]) => /^[\d.½¼¾]/.test(word) || !(word[0] === '[' || isOnlyForm(word)),
  );
  if (!first) return [];
  const text = tail.text.slice(first.index).replace(/(?:,| and)\s?$/, '');
  const own = passage(strength?.row ?? name.row, tail.start + first.index, text);
  return soundsLikeDirections(text) ? [own] : [];
}

/** The directions on the rows from `first` up to `last`, with the lines that they wrap onto. */
function passagesIn(lines: string[], first: number, last: number, lead?: Passage): Passage[] {
  const found: Passage[] = [];
  for (let row = first; row < last; row++) {
    const line = lines[row] ?? '';
    if (startsWithAny(line, CLOSING_HEADINGS)) break;
    const above = found.at(-1) ?? lead;
    for (const { 0: cell, index } of line.matchAll(CELL)) {
      const candidate = passage(row, index, cell);
      if (!candidate.text || startsWithAny(cell, OTHER_FIELDS) || STICKER.test(cell)) continue;
      const wraps =
        index === 0 &&
        above?.row === row - 1 &&
        (UNFINISHED.test(above.text) || /^(?:for|with|max|after|before)/i.test(cell));
      if (wraps || HEADING.test(cell) || soundsLikeDirections(cell)) found.push(candidate);
    }
  }
  return found;
}

export const firstWord = (text: string) => wordsOf(text)[0];

/** The directions of each mention, whether they are printed beside, below or above it. */
export function passagesFor(lines: string[], mentions: Mention[]): Passage[][] {
  const own = mentions.map(ownPassage);
  const top = mentions[0]?.name.row ?? 0;
  const aboveFirst = passagesIn(lines, Math.max(0, top - 4), top);
  const below = mentions.map(({ name, strength }, at) => {
    const next = mentions[at + 1]?.name.row ?? lines.length;
    return passagesIn(lines, (strength?.row ?? name.row) + 1, next, own[at]?.[0]);
  });
  const printedAbove = aboveFirst.length > 0 && !below.at(-1)?.length && !own[0]?.length;
  const near = printedAbove ? [aboveFirst, ...below] : below;

  // A line that begins with a medicine's name is about that one, and so are the lines after it.
  const owners = new Map(mentions.map(({ name }, at) => [firstWord(name.text), at]));
  near.forEach((passages, at) => {
    let owner = at;
    for (const each of passages) {
      owner = owners.get(firstWord(each.text)) ?? owner;
      own[owner]?.push(each);
    }
  });
  return own;
}
