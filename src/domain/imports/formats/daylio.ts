import { unescape } from 'html-escaper';
import { descending } from '../../order';
import { Refusal } from '../../refusal';
import { isCertain, isReadable, readDate, type WrittenDate } from '../cells/dates';
import { keyword, noteFrom } from '../cells/words';
import { FIVE_STEPS, moodsIn, scoreOn } from '../cells/scores';
import { readTime } from '../cells/times';
import { checkComplete, column, hasHeadings, placeOf, textColumn } from '../file/table';
import type { MoodName } from '../reading';
import type { TableFormat } from '../source';

/** Worst to best. */
const DEFAULT_MOODS = [
  ['awful', 'bad', 'meh', 'good', 'rad'],
  ['lausig', 'schlecht', 'ok', 'gut', 'super'],
  ['horrible', 'mauvais', 'mouais', 'bien', 'super'],
];
const MAX_MOOD_NAMES = 200;

const tags = (names: string) =>
  new RegExp(String.raw`</?(?:${names})(?: [\w-]+=(?:"[^"<>]*"|'[^'<>]*'))* ?/?>`, 'gi');
const FORMATTING = tags('b|i|u|s|em|strong|strike|del|span|font|a');
const LINE_BREAK = tags('br');
const BLOCK_EDGES = new RegExp(
  `(?:${tags('li|ul|ol|p|div|blockquote|h[1-6]').source}\n?){1,9}`,
  'gi',
);

/** Only the editor's own tags go, so that "<3" and "sleep <5 h" stay. */
const withoutHtml = (note: string) =>
  unescape(
    note
      .replace(FORMATTING, '')
      .replace(BLOCK_EDGES, '\n')
      .replace(LINE_BREAK, '\n')
      .replaceAll('&nbsp;', ' '),
  );

/** `shown` is the day and month as Daylio displays them. The oldest exports have no `full` date. */
function dateOf(full: string, shown: string, year: string): WrittenDate {
  const date = readDate(full);
  if (isCertain(date)) return date;
  const joined = readDate(`${shown} ${date.dayFirst?.slice(0, 4) ?? year}`);
  if (full !== '' || year === '') {
    const settlesIt =
      isCertain(joined) && [date.dayFirst, date.monthFirst].includes(joined.dayFirst);
    return settlesIt ? joined : date;
  }
  // A spreadsheet completes "18 May" with the year in which it was opened.
  return isReadable(joined) ? joined : readDate(shown.replace(/^\d{4}|\d{4}$|\d\d$/, year));
}

/** Most used first, each with its step in the default set that fits the file best. */
function namesOf(moods: ReadonlyMap<string, number>): MoodName[] {
  const names = new Map<string, { name: string; uses: number }>();
  for (const [name, uses] of moods) {
    const known = names.get(keyword(name)) ?? { name, uses: 0 };
    names.set(keyword(name), { ...known, uses: known.uses + uses });
  }
  const [defaults = []] = [...DEFAULT_MOODS].sort(
    descending((set) => set.filter((key) => names.has(key)).length),
  );
  return [...names]
    .map(([key, use]) => ({ key, ...use, usualStep: defaults.indexOf(key) + 1 || undefined }))
    .sort(descending(({ uses }) => uses));
}

export const daylio: TableFormat = {
  format: 'Daylio',

  recognises: (headings) =>
    hasHeadings(headings, 'full_date', 'mood') ||
    hasHeadings(headings, 'year', 'date', 'weekday', 'mood', 'activities'),

  readerFor(table) {
    checkComplete(table, placeOf(table.headings, 'mood'));
    const fullDate = column(table, 'full_date');
    const year = column(table, 'year');
    const dayAndMonth = column(table, 'date');
    const time = column(table, 'time');
    const mood = column(table, 'mood');
    const title = column(table, 'note_title');
    const note = textColumn(table, 'note');

    return (row) => {
      const seconds = readTime(time(row));
      return {
        row: row.number,
        date: dateOf(fullDate(row), dayAndMonth(row), year(row).slice(0, 4)),
        // The file is newest first, so within one minute the lower row is the earlier.
        order: seconds === undefined ? undefined : seconds + 1 / row.number,
        moods: moodsIn(mood(row)),
        note: noteFrom(withoutHtml(title(row)), withoutHtml(note(row))),
      };
    };
  },

  scoring(moods, { moodNames }) {
    if (moods.size > MAX_MOOD_NAMES) {
      throw new Refusal(
        `This file has more than ${MAX_MOOD_NAMES} mood names, which is the limit.`,
      );
    }
    const names = namesOf(moods);
    if (!moodNames && names.some(({ usualStep }) => !usualStep))
      return { about: 'moodNames', names };
    const steps = moodNames ?? new Map(names.map(({ key, usualStep }) => [key, usualStep]));
    return (mood) => scoreOn(FIVE_STEPS, steps.get(keyword(mood)));
  },
};
