import type { CheckIn } from '../checkIns/schema';
import { RATING_NAMES, RATINGS, SEVERITY_NAMES } from '../checkIns/terms';
import { type Change, changeText } from '../medications/changes';
import { counted, dotted } from '../text/words';
import type { Day } from '../time/days';
import type { Formats } from '../time/formats';
import type { MoodFigures, Spread } from './mood';

export const NO_FIGURE = '—';

export const meanText = ({ mean }: Spread, formats: Formats) => formats.number(mean, 1);

/** "2–8", or "7" when every value is the same. */
export const spanText = ({ min, max }: Spread, formats: Formats) =>
  [...new Set([min, max].map((value) => hoursText(value, formats)))].join('–');

/** Imported sleep can be exact to the minute, which would print as 7.333333. */
export const hoursText = (hours: number, formats: Formats) =>
  formats.number(Math.round(hours * 10) / 10);

export const percentText = ({ percent }: { percent: number | null }) =>
  percent === null ? NO_FIGURE : `${percent}%`;

/** "26 of 30 days logged". */
export const loggedText = ({ logged, days, unreadable }: MoodFigures) =>
  `${logged} of ${counted(days, 'day')} logged${unreadable > 0 ? `, ${unreadable} more unreadable` : ''}`;

/** "50 → 100 mg on 26 Mar", "Stopped on 28 Mar". */
export const datedChange = (change: Change, formats: Formats, today?: Day) =>
  `${changeText(change, formats)} on ${formats.date(change.day, today)}`;

/** "Sertraline 50 → 100 mg on 26 Mar", "Zopiclone stopped on 28 Mar". */
export const namedChange = (name: string, change: Change, formats: Formats, today?: Day) =>
  `${name} ${datedChange(change, formats, today).replace(/^[A-Z]/, (first) => first.toLowerCase())}`;

/** "Anxiety mild", "Nausea": what a check-in holds besides its mood, sleep and note. */
export const symptomWords = (checkIn: CheckIn): string[] => [
  ...RATINGS.flatMap((rating) => {
    const severity = SEVERITY_NAMES[checkIn[rating] ?? -1];
    return severity ? `${RATING_NAMES[rating]} ${severity.toLowerCase()}` : [];
  }),
  ...(checkIn.sideEffects ?? []),
];

/** "Mean 4.7 · range 2–8 · 26 of 30 days logged". */
export function moodText(figures: MoodFigures, formats: Formats): string {
  const { mood } = figures;
  return dotted(
    mood && `Mean ${meanText(mood, formats)}`,
    mood && mood.min < mood.max && `range ${spanText(mood, formats)}`,
    loggedText(figures),
  );
}
