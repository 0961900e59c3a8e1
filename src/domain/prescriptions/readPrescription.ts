import type { Unit } from '../medications/terms';
import type { Day } from '../time/days';
import { readDirections, soundsLikeDirections } from './directions/readDirections';
import { cautionsFor } from './label/cautions';
import { readEndDate, readIssueDate } from './label/dates';
import { findMentions, type Mention } from './label/mentions';
import { looksLikeOtherPage } from './label/pageKind';
import { passagesFor, type Passage } from './label/passages';
import { withoutRepeats } from './label/repeats';
import { readForm, readSupply } from './label/supply';
import { FORMS, mentionsAny } from './label/words';
import {
  frameAround,
  type Frame,
  type RecognisedLine,
  type RecognisedText,
  type Span,
} from './recognised';
import { toRows, withPlainCharacters } from './rows';
import { refuseIfTooLong } from './textLimit';

export type CandidateField = 'name' | 'strength' | 'instructions';

/** A medication that a page seems to name. A field that was not read for certain is empty. */
export interface Candidate extends Record<CandidateField, string> {
  /** For each field in doubt, the words that it came from. They may be none. */
  doubts: Partial<Record<CandidateField, string>>;
  form: Unit | null;
  supply: number | null;
  endDate: Day | null;
  /** Where it is on the photo. */
  frame: Frame | null;
}

export interface Reading {
  candidates: Candidate[];
  issuedOn: Day | null;
}

interface Entry extends Mention {
  passages: Passage[];
  instructions: string;
  /** Words that say it is not to be taken. */
  caution: string;
  /** The page from this mention to the next one, or all of it if there is no other. */
  section: string;
}

/** Few medicines are measured so, and many levels of a medicine in the blood. */
const BLOOD_LEVEL = /(?:mcg|[µμu]g) ?\/ ?ml/i;
const PRICE = /\s[£€$₹]?\d{1,5}\.\d\d$/;

/** "50 mg" makes a medicine on its own. Grams, or anything on a receipt, need more to go on. */
function isMedicine(entry: Entry, lead: string, otherPage: boolean) {
  const { strength, instructions, tail, section } = entry;
  const { amount, timesPerDay, asNeeded } = readDirections(instructions);
  const timed = timesPerDay !== null || asNeeded;
  const hasForm = mentionsAny(`${lead} ${tail.text}`, FORMS);
  if (otherPage || PRICE.test(tail.text)) {
    return timed && (amount !== null || hasForm || soundsLikeDirections(tail.text));
  }
  if (strength?.kind === 'volume') return timed;
  if (strength?.text.endsWith('%')) return hasForm || (timed && mentionsAny(section, FORMS));
  if (BLOOD_LEVEL.test(strength?.text ?? '')) return timed || mentionsAny(lead + section, FORMS);
  return timed || hasForm || strength?.kind !== 'weak';
}

function toCandidate(entry: Entry, lead: string, rows: RecognisedLine[]): Candidate {
  const { name, strength, passages, instructions, section } = entry;
  const unsureIn = ({ row, start, end }: Span & { row: number }) =>
    (rows[row]?.unsure ?? [])
      .filter((span) => span.start < end && span.end > start)
      .map((span) => rows[row]?.text.slice(span.start, span.end))
      .join(' ');

  const doubts: Candidate['doubts'] = {};
  if (entry.caution || unsureIn(name)) doubts.name = entry.caution || name.text;
  if (!strength || !['sure', 'weak'].includes(strength.kind) || unsureIn(strength)) {
    doubts.strength = strength?.text ?? '';
  }
  if (passages.some((passage) => /\d/.test(unsureIn(passage)))) doubts.instructions = instructions;

  const places = [name, strength ?? name, ...passages];
  return {
    name: name.text,
    strength: doubts.strength === undefined && strength ? strength.text : '',
    instructions: doubts.instructions ? '' : instructions,
    doubts,
    form: readForm(`${lead} ${section}`),
    supply: readSupply(section, lead),
    endDate: readEndDate(section),
    frame: frameAround(places.map(({ row }) => rows[row]?.frame)) ?? null,
  };
}

const LEAD_LENGTH = 16;

export function readPrescription(page: RecognisedText): Reading {
  refuseIfTooLong(page.text);
  const rows = toRows(page)
    .filter(({ text }) => text.trim())
    .map(withPlainCharacters);
  const lines = rows.map(({ text }) => text);
  const text = lines.join('\n');
  let length = 0;
  const rowStarts = lines.map((line) => (length += line.length + 1) - line.length - 1);
  const offsetOf = ({ name }: Mention) => (rowStarts[name.row] ?? 0) + name.start;

  const mentions = findMentions(lines);
  const cautions = cautionsFor(lines, mentions);
  const otherPage = looksLikeOtherPage(text);
  const candidates = passagesFor(lines, mentions).flatMap((passages, at) => {
    const [mention, next] = [mentions[at], mentions[at + 1]];
    if (!mention) return [];
    const { row, start } = mention.name;
    const lead = lines[row]?.slice(Math.max(0, start - LEAD_LENGTH), start) ?? '';
    const entry = {
      ...mention,
      passages,
      caution: cautions[at] ?? '',
      instructions: passages.map((passage) => passage.text.replace(/\s+/g, ' ')).join(' '),
      section:
        text.slice(mentions.length > 1 ? offsetOf(mention) : 0, next && rowStarts[next.name.row]) ||
        mention.tail.text,
    };
    return isMedicine(entry, lead, otherPage) ? toCandidate(entry, lead, rows) : [];
  });
  return { candidates: withoutRepeats(candidates), issuedOn: readIssueDate(text) };
}
