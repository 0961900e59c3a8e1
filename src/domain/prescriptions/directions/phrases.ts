import type { Match } from './rewrite';
import { term } from './terms';

/** The hour that stands for each part of the day until the person picks their own. */
export const HOURS = { morning: 8, noon: 13, afternoon: 15, teatime: 17, evening: 18, night: 21 };
const DAYS_IN: Record<string, number> = { day: 1, daily: 1, nights: 1, week: 7, weekly: 7 };
export const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
];

export const PART = Object.keys(HOURS).join('|');
export const WEEKDAY = WEEKDAYS.join('|');
export const UNIT = 'tablet|capsule|patch|injection|item|dose|drop|spoon|mg|ml|measure';
export const PERIOD = 'day|nights|week|month';
export const PERIODIC = 'daily|weekly|monthly';

export type Value = number | null | undefined;
export const product = (a: Value, b: Value) => (a && b ? a * b : null);
export const number = (value: Value) => term('number', value);
export const partOfDay = (hour: number) => term('part', hour * 60);
export const lastKind = ({ terms }: Match) => terms.at(-1)?.kind ?? '';
/** A month is no fixed number of days, so it gives null. */
export const days = (match: Match, count: Value = 1) => product(count, DAYS_IN[lastKind(match)]);
export const amount = (match: Match) => term('amount', match.numbers[0], lastKind(match));
export const nothing = () => term('word');
