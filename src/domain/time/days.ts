import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A calendar day as the person sees it, `YYYY-MM-DD`. Days sort as text. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const ALL_DAYS: DayRange = { from: '0000-01-01', to: '9999-12-31' };

const DAY_MS = 86_400_000;

export const oneDay = (day: Day): DayRange => ({ from: day, to: day });

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const inRange = (day: Day, { from, to }: DayRange) => day >= from && day <= to;

export const addDays = (day: Day, count: number): Day =>
  dayjs.utc(day).add(count, 'day').toISOString().slice(0, 10);

/** Negative when `to` comes first. Both are read as UTC, where every day has the same length. */
export const daysBetween = (from: Day, to: Day) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const dayCount = ({ from, to }: DayRange) => daysBetween(from, to) + 1;

/** 0 is Sunday. */
export const weekdayOf = (day: Day) => new Date(day).getUTCDay();

/** The `count` days that end with `last`. */
export const lastDays = (count: number, last: Day): DayRange => ({
  from: addDays(last, 1 - count),
  to: last,
});

/** The first day of each month that `range` touches. */
export function listMonthStarts({ from, to }: DayRange): Day[] {
  const monthStarts: Day[] = [];
  const endTime = Date.parse(to);
  const date = new Date(`${monthOf(from)}-01`);
  while (date.getTime() <= endTime) {
    monthStarts.push(date.toISOString().slice(0, 10));
    date.setUTCMonth(date.getUTCMonth() + 1);
  }
  return monthStarts;
}

function countDaysInMonth(monthStart: Day): number {
  const date = new Date(monthStart);
  // Day 0 of the next month is the last day of this one.
  date.setUTCMonth(date.getUTCMonth() + 1, 0);
  return date.getUTCDate();
}

/** Does date arithmetic per month and not per day, because `range` can span decades. */
export function eachDay(range: DayRange): Day[] {
  const days: Day[] = [];
  for (const monthStart of listMonthStarts(range)) {
    const month = monthOf(monthStart);
    const monthLength = countDaysInMonth(monthStart);
    for (let date = 1; date <= monthLength; date++) {
      const day = `${month}-${String(date).padStart(2, '0')}`;
      if (day > range.to) return days;
      if (day >= range.from) days.push(day);
    }
  }
  return days;
}
