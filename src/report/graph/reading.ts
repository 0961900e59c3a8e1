import { adherenceOf } from '@/domain/doses/adherence';
import type { Course } from '@/domain/summary/courses';
import { moodFigures, within } from '@/domain/summary/mood';
import { hoursText, moodText, namedChange, symptomWords } from '@/domain/summary/words';
import { dotted } from '@/domain/text/words';
import type { Day } from '@/domain/time/days';
import type { Formats } from '@/domain/time/formats';
import type { Unit } from './axis';
import type { Timeline } from './frame';
import type { MoodPoint } from './plot';

function courseLines(course: Course, point: MoodPoint, formats: Formats, today: Day): string[] {
  const { name, changes, doses, unscheduled, isAsNeeded } = course;
  const { skipped, missed } = adherenceOf(within(doses, point));
  const extra = within(unscheduled, point).length;
  const counts = [
    skipped > 0 && `${skipped} skipped`,
    missed > 0 && `${missed} missed`,
    extra > 0 && `${extra} ${isAsNeeded ? 'taken as needed' : 'extra'}`,
  ].filter(Boolean);
  return [
    ...within(changes, point).map((change) => namedChange(name, change, formats, today)),
    ...(counts.length > 0 ? [`${name}: ${counts.join(', ')}`] : []),
  ];
}

/** All that the graph shows at one point, in words. */
export function readPoint(timeline: Timeline, point: MoodPoint, unit: Unit, formats: Formats) {
  const today = timeline.range.to;
  const figures = moodFigures({ ...timeline.checkIns, entries: point.entries }, point);
  const { mood, sleep } = figures;
  const isDay = unit === 'day';
  const titles = {
    day: () => formats.relativeDate(point.from, today),
    week: () => formats.range(point, today),
    month: () => formats.month(point.from),
  };
  const gap = point.unreadable ? 'Could not be read' : 'No check-in';
  const level = mood && (isDay ? `Mood ${mood.mean} of 10` : moodText(figures, formats));
  return {
    title: titles[unit](),
    mood: level ?? gap,
    details: [
      dotted(
        sleep && `${isDay ? 'Slept' : 'Mean sleep'} ${hoursText(sleep.mean, formats)} h`,
        ...(isDay ? point.entries.flatMap(symptomWords) : []),
      ),
      dotted(
        ...within(timeline.visits, point)
          .map(({ label }) => label)
          .reverse(),
      ),
      ...timeline.courses.flatMap((course) => courseLines(course, point, formats, today)),
    ].filter(Boolean),
  };
}
