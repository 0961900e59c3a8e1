import { RATING_NAMES } from '@/domain/checkIns/terms';
import { doseText } from '@/domain/medications/words';
import type { Course } from '@/domain/summary/courses';
import { moodFigures } from '@/domain/summary/mood';
import { ratingsIn, sideEffectsIn } from '@/domain/summary/symptoms';
import { datedChange, loggedText, meanText } from '@/domain/summary/words';
import { counted, listed } from '@/domain/text/words';
import type { Formats } from '@/domain/time/formats';
import type { Timeline } from './frame';

/** Past this many, visits and changes are counted and not listed. */
const MOST_LISTED = 4;

function courseSentence(course: Course, formats: Formats): string {
  const { name, latest, changes, adherence, unscheduled } = course;
  const { taken, skipped, missed } = adherence;
  return [
    `${name} ${doseText(latest, formats)}`.trim(),
    ...(changes.length > MOST_LISTED
      ? [counted(changes.length, 'change')]
      : changes.map((change) => datedChange(change, formats).replace('→', 'to'))),
    course.isAsNeeded
      ? `${counted(unscheduled.length, 'dose')} taken`
      : `${taken} taken, ${skipped} skipped, ${missed} missed`,
  ].join(', ');
}

/** The graph in words, for someone who cannot see it. */
export function describeTimeline(timeline: Timeline, formats: Formats): string {
  const { range, checkIns, courses, visits, rows } = timeline;
  const figures = moodFigures(checkIns, range);
  const { mood, sleep, weeks } = figures;
  const sentences = [
    `${formats.date(range.from)} to ${formats.date(range.to)}`,
    mood &&
      `${loggedText(figures)}. Mean mood ${meanText(mood, formats)} of 10, lowest ${mood.min}, highest ${mood.max}`,
    weeks &&
      `First week ${meanText(weeks.first, formats)}, last week ${meanText(weeks.last, formats)}`,
    rows.includes('sleep') && sleep && `Mean sleep ${meanText(sleep, formats)} hours`,
    ...(rows.includes('ratings') ? ratingsIn(checkIns.entries) : []).map(
      ({ rating, level, days }) => `${RATING_NAMES[rating]}, ${level}, on ${counted(days, 'day')}`,
    ),
    ...(rows.includes('sideEffects') ? sideEffectsIn(checkIns.entries) : []).map(
      ({ name, days }) => `${name} on ${counted(days.size, 'day')}`,
    ),
    visits.length > MOST_LISTED
      ? counted(visits.length, 'visit')
      : listed(visits.map(({ label }) => label)),
    ...courses.map((course) => courseSentence(course, formats)),
  ];
  return `${sentences.filter(Boolean).join('. ')}.`;
}
