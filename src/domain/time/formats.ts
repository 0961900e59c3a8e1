import { type Day, type DayRange, daysBetween } from './days';
import type { TimeOfDay } from './wallClock';

export interface LocaleSettings {
  /** BCP 47, such as `en-GB`. */
  tag: string;
  /** ISO 3166, such as `GB`. */
  region: string | null;
  /** Null leaves the choice to the locale. */
  uses24HourClock: boolean | null;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export type Formats = ReturnType<typeof createFormats>;

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Dates, times and numbers in the device's locale. The year is left out when it is `today`'s. */
export function createFormats(locale: LocaleSettings) {
  // Made on first use: each formatter costs milliseconds, and Today needs few of them.
  function pattern(options: Intl.DateTimeFormatOptions) {
    let formatter: Intl.DateTimeFormat | undefined;
    return (utc: string) => {
      formatter ??= new Intl.DateTimeFormat(locale.tag, { ...options, timeZone: 'UTC' });
      return formatter.format(Date.parse(utc));
    };
  }

  function datePattern(options: Intl.DateTimeFormatOptions) {
    const bare = pattern(options);
    const withYear = pattern({ ...options, year: 'numeric' });
    return (day: Day, today?: Day) => (today?.startsWith(day.slice(0, 4)) ? bare : withYear)(day);
  }

  const date = datePattern({ day: 'numeric', month: 'short' });
  const weekdayDate = datePattern({ weekday: 'short', day: 'numeric', month: 'short' });
  const uses24HourClock =
    locale.uses24HourClock ??
    !new Intl.DateTimeFormat(locale.tag, { hour: 'numeric' }).resolvedOptions().hour12;
  const clock = pattern(
    uses24HourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  );
  const numbers = new Map<number | undefined, Intl.NumberFormat>();

  return {
    locale: { ...locale, uses24HourClock },
    /** 15 Apr */
    date,
    /** Thu 15 Apr */
    weekdayDate,
    /** Thursday 15 April */
    longDate: datePattern({ weekday: 'long', day: 'numeric', month: 'long' }),
    /** Apr 2027 */
    month: pattern({ month: 'short', year: 'numeric' }),
    /** Thu */
    weekday: pattern({ weekday: 'short' }),
    /** Yesterday, Today, Tomorrow, or Thu 15 Apr */
    relativeDate: (day: Day, today: Day) =>
      NEAR_DAYS[daysBetween(today, day)] ?? weekdayDate(day, today),
    /** For the middle of a sentence: yesterday, today, tomorrow, or on Thu 15 Apr */
    onDate: (day: Day, today: Day) =>
      NEAR_DAYS[daysBetween(today, day)]?.toLowerCase() ?? `on ${weekdayDate(day, today)}`,
    /** 17 Mar – 15 Apr */
    range({ from, to }: DayRange, today?: Day) {
      if (from === to) return date(to, today);
      const oneYear = to.startsWith(from.slice(0, 4));
      return `${date(from, to)} – ${date(to, oneYear ? today : undefined)}`;
    },
    time: (time: TimeOfDay) => clock(`2000-01-01T${time}:00Z`),
    /** Never grouped: "1.000 mg" would be read as one milligram in half the world. */
    number(value: number, decimals?: number) {
      const formatter =
        numbers.get(decimals) ??
        new Intl.NumberFormat(locale.tag, {
          useGrouping: false,
          minimumFractionDigits: decimals ?? 0,
          maximumFractionDigits: decimals ?? 6,
        });
      numbers.set(decimals, formatter);
      return formatter.format(value);
    },
  };
}
