import type { Mention } from './mentions';

const ENDED = 'stop|stopped|discontinued?|ceased?|inactive|expired|on hold|do not take|no longer';
const ENDED_HEADING = new RegExp(
  String.raw`^\W*(?:${ENDED}|allergies|(?:past|previous) med\w+)\b`,
  'i',
);
const OTHER_HEADING =
  /^\W*(?:start|continue|change|current|active|new|your|med|rx|none|nkda|nil|no known)/i;
const HEADING_END = /(?::|med\w+|drugs|allergies|ed|inactive) *$/i;
const SAID_BEFORE = new RegExp(
  String.raw`\b(?:${ENDED})\b(?:\W|taking|takes|with|the|your|tab|cap)*$`,
  'i',
);
const SAID_AFTER = /\b(?:discontinued|stopped|inactive|on hold)\b/i;
const CONTEXT = 40;

/**
 * For each mention, the words that say it is not to be taken, or nothing. A list can hold stopped
 * medicines beside current ones, and only the person knows for sure, so they are flagged and kept.
 */
export function cautionsFor(lines: string[], mentions: Mention[]): string[] {
  let heading = '';
  const headings = lines.map((line) => {
    if (OTHER_HEADING.test(line)) heading = '';
    if (line.length <= CONTEXT && ENDED_HEADING.test(line) && HEADING_END.test(line))
      heading = line;
    return heading;
  });

  return mentions.map(({ name, tail }) => {
    const lead = lines[name.row]?.slice(Math.max(0, name.start - CONTEXT), name.start) ?? '';
    const before = (SAID_BEFORE.exec(lead)?.[0] ?? headings[name.row])?.trim();
    const after = SAID_AFTER.exec(tail.text)?.[0];
    return before || after ? [before, name.text, after].filter(Boolean).join(' ') : '';
  });
}
