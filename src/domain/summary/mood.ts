import type { CheckIn } from '../checkIns/schema';
import type { History } from '../records';
import {
  addDays,
  type Day,
  dayCount,
  type DayRange,
  eachDay,
  inRange,
  lastDays,
  monthOf,
} from '../time/days';

export interface Spread {
  /** To one decimal place. */
  mean: number;
  min: number;
  max: number;
  count: number;
}

/** Absent values are left out, and never count as zero. Null when none is there. */
export function spreadOf(values: readonly (number | undefined)[]): Spread | null {
  let [sum, min, max, count] = [0, Infinity, -Infinity, 0];
  for (const value of values) {
    if (value === undefined) continue;
    sum += value;
    min = Math.min(min, value);
    max = Math.max(max, value);
    count++;
  }
  return count === 0 ? null : { mean: Math.round((10 * sum) / count) / 10, min, max, count };
}

export const moodOf = (checkIns: readonly CheckIn[]) =>
  spreadOf(checkIns.map(({ score }) => score));

export const sleepOf = (checkIns: readonly CheckIn[]) =>
  spreadOf(checkIns.map(({ sleepHours }) => sleepHours));

export const within = <Entry extends { day: Day }>(entries: readonly Entry[], range: DayRange) =>
  entries.filter(({ day }) => inRange(day, range));

/** Days whose check-in may be in a stored row that no longer opens. */
function unreadableDays({ entries, unreadable }: History<CheckIn>, range: DayRange): number {
  if (unreadable.length === 0) return 0;
  const logged = new Set(entries.map(({ day }) => day));
  return eachDay(range).filter((day) => unreadable.includes(monthOf(day)) && !logged.has(day))
    .length;
}

const WEEK = 7;

function firstAndLastWeek(checkIns: readonly CheckIn[], range: DayRange) {
  if (dayCount(range) < 2 * WEEK) return null;
  const first = moodOf(within(checkIns, lastDays(WEEK, addDays(range.from, WEEK - 1))));
  const last = moodOf(within(checkIns, lastDays(WEEK, range.to)));
  return first && last && { first, last };
}

export type MoodFigures = ReturnType<typeof moodFigures>;

export function moodFigures(checkIns: History<CheckIn>, range: DayRange) {
  const unreadable = unreadableDays(checkIns, range);
  return {
    mood: moodOf(checkIns.entries),
    sleep: sleepOf(checkIns.entries),
    weeks: firstAndLastWeek(checkIns.entries, range),
    logged: checkIns.entries.length,
    /** The days of the range, less the unreadable ones. */
    days: dayCount(range) - unreadable,
    unreadable,
  };
}
