import { groupBy } from '@/domain/lists';
import {
  addDays,
  type Day,
  dayCount,
  type DayRange,
  daysBetween,
  eachDay,
  listMonthStarts,
  monthOf,
  weekdayOf,
} from '@/domain/time/days';
import type { Formats } from '@/domain/time/formats';
import { textWidth } from '../textSize';

export type Unit = 'day' | 'week' | 'month';

/** The days that one point stands for, and where they lie. */
export interface Period extends DayRange {
  days: number;
  left: number;
  width: number;
  x: number;
}

export type Axis = ReturnType<typeof timeAxis>;

const ALWAYS_DAILY = 100;
const NARROWEST_PERIOD = 2.5;

function unitFor(days: number, dayWidth: number): Unit {
  if (days <= ALWAYS_DAILY || dayWidth >= NARROWEST_PERIOD) return 'day';
  return 7 * dayWidth >= NARROWEST_PERIOD ? 'week' : 'month';
}

/** Lays a range of days between two edges, with room at the right for the days up to `last`. */
export function timeAxis(
  range: DayRange,
  last: Day,
  { left, right }: { left: number; right: number },
  firstWeekday: number,
) {
  const dayWidth = (right - left) / dayCount({ from: range.from, to: last });
  const unit = unitFor(dayCount(range), dayWidth);
  const weekShift = (weekdayOf(range.from) + 7 - firstWeekday) % 7;
  const days = eachDay(range).map((day, index) => ({ day, index }));
  const groups = groupBy(days, ({ day, index }) => {
    if (unit === 'week') return Math.floor((index + weekShift) / 7);
    return unit === 'day' ? day : monthOf(day);
  });

  const periodOf = new Map<Day, Period>();
  const periods = [...groups.values()].map((group) => {
    const [{ day: from, index }] = group;
    const [start, width] = [left + index * dayWidth, group.length * dayWidth];
    const to = group.at(-1)?.day ?? from;
    const period = { from, to, days: group.length, left: start, width, x: start + width / 2 };
    for (const { day } of group) periodOf.set(day, period);
    return period;
  });
  const startOf = (day: Day) => left + daysBetween(range.from, day) * dayWidth;

  return {
    range,
    unit,
    left,
    right,
    dayWidth,
    periods,
    startOf,
    middleOf: (day: Day) => startOf(day) + dayWidth / 2,
    endOf: (day: Day) => startOf(day) + dayWidth,
    /** Every period, with the entries that fall in it. */
    spread<Entry extends { day: Day }>(all: readonly Entry[]) {
      const byPeriod = groupBy(all, ({ day }) => periodOf.get(day));
      return periods.map((period): Period & { entries: Entry[] } => ({
        ...period,
        entries: byPeriod.get(period) ?? [],
      }));
    },
  };
}

const DAY_STEPS = [1, 2, 7, 14, 21];
const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 60, 120, 240];
const LABEL_GAP = 10;

/** Dates to print along the axis, as close together as their labels allow. */
export function ticksOf({ range, dayWidth }: Axis, formats: Formats, size: number) {
  const fits = (days: number, sample: string) =>
    days * dayWidth >= textWidth(sample, size) + LABEL_GAP;
  const dayText = (day: Day) => formats.date(day, day);
  const dayStep = DAY_STEPS.find((step) => fits(step, dayText(`${monthOf(range.to)}-28`)));
  if (dayStep) {
    return Array.from({ length: Math.ceil(dayCount(range) / dayStep) }, (_, index) => {
      const day = addDays(range.from, index * dayStep);
      return { day, text: dayText(day) };
    });
  }

  const monthText = (day: Day, step: number) => (step < 12 ? formats.month(day) : day.slice(0, 4));
  const step = MONTH_STEPS.find((each) => fits(30 * each, monthText(range.to, each))) ?? 600;
  return listMonthStarts(range)
    .filter((day) => day >= range.from)
    .filter((day) => (Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1) % step === 0)
    .map((day) => ({ day, text: monthText(day, step) }));
}
