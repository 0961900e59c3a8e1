import { fold } from '../../text/fold';
import { addDays, type Day } from '../../time/days';
import { splitTime, twoDigits } from './times';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A date cell with each way to read it. Only one in figures, such as 3/4/24, has two. */
export interface WrittenDate extends Partial<Record<DateOrder, Day>> {
  written: string;
  /** Since midnight, where the cell holds a time too. */
  seconds?: number;
}

type Readings = Pick<WrittenDate, DateOrder>;

// English, German, French and Spanish, folded.
const MONTH_NAMES = [
  'january januar janner janvier enero',
  'february februar fevrier febrero',
  'march marz maerz mrz mars marzo',
  'april avril abril',
  'may mai mayo',
  'june juni juin junio',
  'july juli juillet julio',
  'august aout agosto',
  'september septembre septiembre setiembre',
  'october oktober octobre octubre',
  'november novembre noviembre',
  'december dezember decembre diciembre',
];

/** Every name, whole or cut to three letters or more. "jui" fits two months, and gives NaN. */
const MONTHS = new Map<string, number>();
MONTH_NAMES.forEach((names, index) => {
  for (const name of names.split(' ')) {
    for (let length = 3; length <= name.length; length++) {
      const short = name.slice(0, length);
      MONTHS.set(short, (MONTHS.get(short) ?? index + 1) === index + 1 ? index + 1 : NaN);
    }
  }
});

const LONGEST_DATE = 100;
/** Spreadsheets count days from here, and show the count when a cell loses its format. */
const SERIAL_ORIGIN = '1899-12-30';
const IN_FIGURES = /^\D*(\d{1,4}) ?[./ -] ?(\d\d?) ?[./ -] ?(\d{1,4})\D*$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;

function calendarDay(yearText: string, month: number, date: number): Day | undefined {
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  const exists =
    year >= 1900 &&
    year < 2200 &&
    month >= 1 &&
    month <= 12 &&
    new Date(Date.UTC(year, month - 1, date)).getUTCDate() === date;
  return exists ? `${year}-${twoDigits(month)}-${twoDigits(date)}` : undefined;
}

const certain = (day: Day | undefined): Readings => ({ dayFirst: day, monthFirst: day });

function withMonthName(text: string): Day | undefined {
  // The last, since "mar" is also Tuesday in French and Spanish.
  const name = text.match(/[a-z]+/g)?.findLast((word) => MONTHS.has(word));
  const [first, second, third] = text.match(/\d+/g) ?? [];
  if (!name || !first || !second || third) return undefined;
  const [year, date] = first.length === 4 ? [first, second] : [second, first];
  return calendarDay(year, MONTHS.get(name) ?? NaN, Number(date));
}

function readingsOf(text: string): Readings {
  const [, first, second, third] = IN_FIGURES.exec(text) ?? COMPACT.exec(text) ?? [];
  if (first && third) {
    if (first.length === 4) return certain(calendarDay(first, Number(second), Number(third)));
    return {
      dayFirst: calendarDay(third, Number(second), Number(first)),
      monthFirst: calendarDay(third, Number(first), Number(second)),
    };
  }
  return certain(withMonthName(text));
}

export function readDate(written: string): WrittenDate {
  if (written === '' || written.length > LONGEST_DATE) return { written };
  const [, serial, fraction] = /^([34]\d{4})(?:[.,](\d+))?$/.exec(written) ?? [];
  if (serial) {
    const seconds = fraction
      ? Math.min(86_399, Math.round(Number(`0.${fraction}`) * 86_400))
      : undefined;
    return { written, seconds, ...certain(addDays(SERIAL_ORIGIN, Number(serial))) };
  }
  const { seconds, rest } = splitTime(fold(written));
  return { written, seconds, ...readingsOf(rest) };
}

export const isReadable = (date: WrittenDate) => (date.dayFirst ?? date.monthFirst) !== undefined;

export const isCertain = (date: WrittenDate) =>
  isReadable(date) && date.dayFirst === date.monthFirst;

/** A date that reads only one way keeps that reading, whatever the order. */
export const dayIn = (order: DateOrder, date: WrittenDate) =>
  date[order] ?? date.dayFirst ?? date.monthFirst;
