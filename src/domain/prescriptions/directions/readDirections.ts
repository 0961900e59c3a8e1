import { TEXT_LIMIT } from '../textLimit';
import {
  has,
  isAny,
  isMoment,
  isTiming,
  sameUnit,
  toClauses,
  valuesOf,
  withBareAmounts,
  withoutWarnings,
  type Clause,
} from './clauses';
import { toPhrases } from './grammar';
import { changesOverTime } from './steps';
import type { Term } from './terms';

/** What directions say. Null always means that the text supports no single value. */
export interface Directions {
  amount: number | null;
  /** A unit term of the vocabulary, such as `tablet` or `ml`. */
  unit: string | null;
  timesPerDay: number | null;
  everyNDays: number | null;
  asNeeded: boolean;
  /** The doses of a day, when the text places every one of them. */
  moments: Moment[];
  /** Doses are spread round the clock, as in "every 8 hours". */
  evenlySpaced: boolean;
  /** Sunday is 0. Empty when no day is named. */
  weekdays: number[];
  durationDays: number | null;
}

interface Moment {
  minuteOfDay: number | null;
  amount: number | null;
}

const UNREAD: Directions = {
  amount: null,
  unit: null,
  timesPerDay: null,
  everyNDays: null,
  asNeeded: false,
  moments: [],
  evenlySpaced: false,
  weekdays: [],
  durationDays: null,
};

const isHourly = (terms: Term[]) => terms.some(({ unit }) => unit === 'hour');
const single = (values: (number | null)[]) => (new Set(values).size === 1 && values[0]) || null;

/** "In the evening at bedtime" and "every morning at 7am" name one moment twice. A long list does not. */
const SAME_MOMENT_MINUTES = 3 * 60;

function momentsOf({ terms, amount }: Clause): Moment[] {
  const named: Term[] = [];
  // "0-0-1 after dinner": words after a grid describe its doses and add none.
  const hasGrid = terms.some(({ unit }) => unit === 'grid');
  const leeway = valuesOf(terms, 'part').length > 3 ? 0 : SAME_MOMENT_MINUTES;
  terms.forEach((current, at) => {
    if (!isMoment(current) || (hasGrid && current.unit !== 'grid')) return;
    const before = terms[at - 1];
    const repeats =
      isMoment(before) &&
      (isAny(before, 'part') || isAny(current, 'part')) &&
      Math.abs((before?.value ?? 0) - (current.value ?? before?.value ?? 0)) <= leeway;
    if (repeats && isAny(before, 'clock')) return;
    if (repeats) named.pop();
    named.push(current);
  });
  return named.map(({ value }) => ({ minuteOfDay: value, amount: amount?.value ?? null }));
}

function distinctMoments(clauses: Clause[]): Moment[] {
  const byMinute = new Map<number | Moment, Moment>();
  for (const moment of clauses.flatMap(momentsOf)) {
    // Two hours that could not be placed are still two doses.
    const key = moment.minuteOfDay ?? moment;
    const { amount } = byMinute.get(key) ?? moment;
    byMinute.set(key, { ...moment, amount: single([amount, moment.amount]) });
  }
  return [...byMinute.values()];
}

/** "Once a day or twice a day", "qd-bid". */
function offersChoice(terms: Term[]): boolean {
  return terms.some((current, at) => {
    const [before, after] = [terms[at - 1], terms[at + 1]];
    if (!isTiming(before)) return false;
    if (isAny(current, 'to', '-', '/')) return isAny(after, 'count');
    if (!isAny(current, 'or')) return false;
    return isTiming(after) || (isAny(after, 'amount') && isTiming(terms[at + 2]));
  });
}

/** "In the morning to help you sleep at night": the later moment may be a reason and no dose. */
function endsWithReason(terms: Term[]): boolean {
  const last = terms.findLastIndex((one, at) => isMoment(one) && !isMoment(terms[at - 1]));
  return last > terms.findIndex(isMoment) && isAny(terms[last - 1], 'word', 'for');
}

function dosesPerDay(terms: Term[], clauses: Clause[]): number | null {
  const counts = valuesOf(terms, 'count');
  const named = distinctMoments(clauses).length;
  const timed = clauses.filter((clause) => clause.terms.some(isTiming));

  if (timed.length === 0 || offersChoice(terms)) return null;
  if (timed.length > 1 && !timed.every((clause) => clause.terms.some(isMoment))) {
    const each = timed.map((clause) => dosesPerDay(clause.terms, [clause]));
    if (has(terms, 'weekday')) return single(each);
    if (timed.slice(1).every(({ added }) => added)) {
      return each.reduce((sum, count) => sum && count && sum + count);
    }
    return single(timed.map(({ amount }) => amount?.value ?? null)) && single(each);
  }
  const extra = terms.some(
    (one, at) => isAny(one, 'and') && isAny(terms[at - 1], 'interval') && isMoment(terms[at + 1]),
  );
  if (counts.length > 0) {
    const count = single(counts);
    if (extra && count !== 4) return count && count + named;
    // "Every 4 hours, at most 8 a day" does not go on round the clock.
    if (has(terms, 'limit') && isHourly(terms) && (count ?? 0) > 4) return null;
    const withMealsToo = has(terms, 'meals') && named === 1 && count !== 4;
    return count && named <= count && !withMealsToo ? count : null;
  }
  if (has(terms, 'divided', 'ceiling') || (named > 1 && endsWithReason(terms))) return null;
  const othersUnnamed = extra || (has(terms, 'meals') && has(terms, 'and'));
  return othersUnnamed && named === 1 ? null : Math.max(named, 1);
}

/** "Two daily, morning and night" may be two in all, and read as two each it would be doubled. */
function mayBeDailyTotal(clause: Clause): boolean {
  const perDay = isAny(clause.terms.find(isTiming), 'interval') && clause.amount?.value !== 1;
  return perDay && (dosesPerDay(clause.terms, [clause]) ?? 1) > 1;
}

/** "One at night and one more if needed" is neither a plain schedule nor plainly as needed. */
function isPartlyAsNeeded(terms: Term[], clauses: Clause[]): boolean {
  const [regular, second] = clauses.filter(({ amount }) => amount);
  const extra = terms.findIndex((one) => isAny(one, 'extra'));
  const openings = [second && regular?.terms, extra >= 0 && terms.slice(0, extra)];
  return openings.some((opening) => opening && opening.some(isTiming) && !has(opening, 'needed'));
}

function daysBetween(terms: Term[], weekdays: number[]): number | null {
  const intervals = valuesOf(terms, 'interval');
  if (has(terms, 'except') || weekdays.length > 1) return null;
  if (weekdays.length === 1) {
    const longer = intervals.filter((days) => days !== 1);
    return longer.length > 0 ? single(longer) : 7;
  }
  if (intervals.length > 0) return single(intervals);
  return terms.some(isMoment) ? 1 : null;
}

/** No count of doses or days on a prescription is larger. */
const LARGEST_COUNT = 999;

const whole = (value: number | null) =>
  value && Number.isInteger(value) && value <= LARGEST_COUNT ? value : null;

export function readDirections(text: string): Directions {
  if (text.length > TEXT_LIMIT) return UNREAD;
  const terms = withBareAmounts(withoutWarnings(toPhrases(text)));
  const clauses = toClauses(terms);
  if (changesOverTime(terms, clauses)) return UNREAD;

  const amounts = clauses.flatMap(({ amount }) => amount ?? []);
  const [first] = amounts;
  const shared = has(terms, 'divided') || clauses.some(mayBeDailyTotal);
  const comparable = !!first && !shared && amounts.every((a) => sameUnit(first, a));
  const dose = {
    ...UNREAD,
    amount: comparable ? single(amounts.map(({ value }) => value)) : null,
    unit: (comparable && amounts.find(({ unit }) => unit)?.unit) || null,
    durationDays: whole(single(valuesOf(terms, 'duration'))),
  };

  if (has(terms, 'needed')) {
    return isPartlyAsNeeded(terms, clauses) ? UNREAD : { ...dose, asNeeded: true };
  }

  const timesPerDay = whole(dosesPerDay(terms, clauses));
  const moments = distinctMoments(clauses);
  const weekdays = valuesOf(terms, 'weekday').flatMap((day) => day ?? []);
  const everyWeek = valuesOf(terms, 'interval').every((days) => days === null || days <= 7);
  return {
    ...dose,
    timesPerDay,
    everyNDays: whole(daysBetween(terms, weekdays)),
    moments: (moments.length === timesPerDay ? moments : []).map((moment) =>
      comparable ? moment : { ...moment, amount: null },
    ),
    evenlySpaced: isHourly(terms),
    weekdays: everyWeek && !has(terms, 'except') ? weekdays.sort((a, b) => a - b) : [],
  };
}

/** Whether a piece of a page says anything about how to take a medicine. */
export function soundsLikeDirections(text: string): boolean {
  const terms = withoutWarnings(toPhrases(text));
  return (
    isAny(terms[0], 'take', 'then') ||
    terms.some(isTiming) ||
    has(terms, 'needed', 'directed', 'taper', 'adjust', 'duration', 'except')
  );
}
