import { scheduledOn, type Timed } from '../doses/schedule';
import type { ScheduleDays } from '../medications/schema';
import { daysBetween, weekdayOf } from '../time/days';
import { dayOf, type LocalTime, type Now, type TimeOfDay, toInstant } from '../time/wallClock';
import { daysFrom } from './nearDays';
import { type Reminder, repeats, single } from './reminder';

const WEEK = 7;

/** For each time of day, the weekdays on which a repeat fires. */
type Coverage = ReadonlyMap<TimeOfDay, ReadonlySet<number>>;

function periodOf(days: ScheduleDays): number {
  if (days.type === 'interval') return days.everyDays;
  if (days.type === 'cycle') return days.daysOn + days.daysOff;
  return days.type === 'daily' ? 1 : WEEK;
}

/** The doses to come. Days are counted from today, which is 0. */
export function dosesAhead(courses: readonly Timed[], answered: ReadonlySet<LocalTime>, now: Now) {
  const dayAt = (count: number) => daysFrom(now.day, count);
  const countTo = (local: LocalTime) => (local > now.day ? daysBetween(now.day, dayOf(local)) : 0);
  const today = weekdayOf(now.day);
  const weekdayAt = (count: number) => (today + count) % WEEK;
  const hasPassed = (count: number, time: TimeOfDay) =>
    count === 0 && toInstant(`${now.day}T${time}`, now.zone) <= now.at;

  const outlooks = courses.map((course) => {
    const { versions, trackedFrom } = course;
    const last = versions.at(-1) ?? versions[0];
    const pattern =
      last.state === 'active' && last.schedule.type === 'fixed' ? last.schedule.days : null;
    const firstDay = pattern && 'firstDay' in pattern ? pattern.firstDay : now.day;
    const current = versions.findLastIndex(({ from }) => from < now.day);
    const known: TimeOfDay[][] = [];
    return {
      /** From this day on its doses recur every `period` days, or with a period of 0 are over. */
      settled: 1 + Math.max(countTo(last.from) + 1, countTo(trackedFrom), countTo(firstDay)),
      period: pattern ? periodOf(pattern) : 0,
      stride: pattern?.type === 'interval' ? pattern.everyDays : 1,
      times: versions
        .slice(Math.max(0, current))
        .flatMap(({ schedule }) => (schedule.type === 'fixed' ? schedule.slots : []))
        .map(({ time }) => time),
      timesOn: (count: number) =>
        (known[count] ??= scheduledOn(course, dayAt(count)).map(({ time }) => time)),
    };
  });

  /** The weekdays and times at which every firing from now on has an unanswered dose. */
  function repeatable(): Coverage {
    const lastAnswered = Math.max(0, ...[...answered].map(countTo));
    const isWanted = (count: number, time: TimeOfDay) =>
      !answered.has(`${dayAt(count)}T${time}`) &&
      outlooks.some(({ timesOn }) => timesOn(count).includes(time));

    const coverage = new Map<TimeOfDay, Set<number>>();
    for (const { settled, period, timesOn } of outlooks) {
      if (period !== 1 && period !== WEEK) continue;
      const certainFrom = Math.max(settled, lastAnswered + 1);
      for (let sample = settled; sample < settled + WEEK; sample++) {
        for (const time of timesOn(period === 1 ? settled : sample)) {
          if (coverage.get(time)?.has(weekdayAt(sample))) continue;
          let count = sample % WEEK;
          while (count < certainFrom && (isWanted(count, time) || hasPassed(count, time))) {
            count += WEEK;
          }
          if (count < certainFrom) continue;
          coverage.set(time, (coverage.get(time) ?? new Set<number>()).add(weekdayAt(sample)));
        }
      }
    }
    return coverage;
  }

  /** The first `limit` unanswered minutes that no repeat covers, however far off they are. */
  function minutes(limit: number, coverage: Coverage = new Map()): LocalTime[] {
    let found: LocalTime[] = [];
    for (const { settled, period, stride, times, timesOn } of outlooks) {
      if (times.every((time) => coverage.get(time)?.size === WEEK)) continue;
      const furthest = found[limit - 1];
      const tooFar = furthest ? countTo(furthest) + 1 : Infinity;
      const own: LocalTime[] = [];
      // After this many days the pattern and the weekdays line up again, with nothing new to find.
      const fullRound = period * WEEK;
      let end = settled + fullRound;
      for (let count = 0; count < Math.min(end, tooFar) && own.length < limit;) {
        for (const time of timesOn(count)) {
          if (coverage.get(time)?.has(weekdayAt(count))) continue;
          end = Math.max(end, count + fullRound + 1);
          const due = `${dayAt(count)}T${time}`;
          if (!answered.has(due) && !hasPassed(count, time)) own.push(due);
        }
        count += count >= settled && timesOn(count).length > 0 ? stride : 1;
      }
      found = [...new Set([...found, ...own])].sort().slice(0, limit);
    }
    return found;
  }

  /** Every repeat that can be used, and the first `limit` singles for what those leave out. */
  function reminders(limit: number): Reminder[] {
    const coverage = repeatable();
    return [
      ...[...coverage].flatMap(([time, weekdays]) => repeats('dose', time, [...weekdays], now)),
      ...minutes(limit, coverage).map((due) => single('dose', due, toInstant(due, now.zone))),
    ];
  }

  return { minutes, reminders };
}
