import { rewrite, rule, type Match, type Rule } from './rewrite';
import { term, toTerms, type Term } from './terms';

/** The hour that stands for each part of the day until the person picks their own. */
const HOURS = { morning: 8, noon: 13, afternoon: 15, evening: 18, night: 21 };
const DAYS_IN: Record<string, number> = { day: 1, daily: 1, nights: 1, week: 7, weekly: 7 };
const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

const WEEKDAY = WEEKDAYS.join('|');
const UNIT = 'tablet|capsule|patch|injection|item|dose|drop|spoon|mg|ml|measure';
const PERIOD = 'day|nights|week|month';
const PERIODIC = 'daily|weekly|monthly';

type Value = number | null | undefined;
const product = (a: Value, b: Value) => (a && b ? a * b : null);
const number = (value: Value) => term('number', value);
const partOfDay = (hour: number) => term('part', hour * 60);
const lastKind = ({ terms }: Match) => terms.at(-1)?.kind ?? '';
/** A month is no fixed number of days, so it gives null. */
const days = (match: Match, count: Value = 1) => product(count, DAYS_IN[lastKind(match)]);
const amount = (match: Match) => term('amount', match.numbers[0], lastKind(match));
const nothing = () => term('word');

const FRACTIONS = [
  // British notes write five days as 5/7, two weeks as 2/52 and a month as 1/12.
  rule('number / number', ({ numbers: [top, bottom] }) => {
    const period = { 7: 'day', 52: 'week', 12: 'month' }[bottom ?? 0];
    if (period) return [number(top), term(period)];
    return number(top && bottom && top < bottom && [2, 4].includes(bottom) ? top / bottom : null);
  }),
  rule('number -? half', ({ numbers: [count] }) => count === 1 && number(0.5)),
  rule('number -? quarter', ({ numbers: [count] }) => number(product(count, 0.25))),
  rule('number -? numeral and? number? a?', () => number(null)),
  rule('half a?', () => number(0.5)),
  rule('quarter a?', () => number(0.25)),
];

const MIXED_NUMBERS = [
  rule(`number ${UNIT} and number`, ({ terms, numbers: [whole, part], precedes }) =>
    whole && part === 0.5 && !precedes('mg|ml')
      ? [number(whole + part), ...terms.slice(1, 2)]
      : false,
  ),
  // "Every 8 (eight) hours" gives one number twice, and "50 000 units" one in two pieces.
  rule('number number', ({ numbers: [first, second], follows }) =>
    second === 0 ? number(null) : first === second && follows('every|for') && number(first),
  ),
  rule('number and|+? number', ({ numbers: [whole, part], follows, precedes }) => {
    if (follows('+') || precedes('+')) return false;
    return !!whole && !!part && Number.isInteger(whole) && part < 1 && !precedes('mg|measure')
      ? number(whole + part)
      : false;
  }),
];

/** 1-0-1 gives the morning, midday and night amounts. A fourth place adds the evening. */
function doseGrid({ numbers, terms, follows }: Match): Term[] {
  const { morning, noon, evening, night } = HOURS;
  const hours = numbers.length === 4 ? [morning, noon, evening, night] : [morning, noon, night];
  const largest = numbers.includes(0) || new Set(numbers).size === 1 ? 20 : 4;
  if (numbers.some((each) => each === null || each > largest)) return [nothing()];
  const unit = terms.find(({ kind }) => UNIT.split('|').includes(kind))?.kind;
  // In "5 ml 1-0-1" the ones only say when.
  const marksOnly = follows(UNIT) && numbers.every((each) => each === 0 || each === 1);
  return hours.flatMap((hour, place) => {
    const when = term('part', hour * 60, 'grid');
    if (!numbers[place]) return [];
    return marksOnly ? [when] : [term('amount', numbers[place], unit), when];
  });
}

function clock(match: Match): Term | false {
  const [time, minutes] = match.numbers;
  if (typeof time !== 'number') return false;
  const minute = minutes ?? Math.round((time % 1) * 100);
  const offset = { am: 0, pm: 12 }[lastKind(match)];
  const hour = offset === undefined ? Math.floor(time) : (Math.floor(time) % 12) + offset;
  return time < 24 && minute < 60 && term('clock', hour * 60 + Math.floor(minute));
}

/** "2 pm" is as likely to mean two in the evening, unless its neighbours make it a time. */
function isClockTime({ numbers: [hour], follows }: Match): boolean {
  const inList = follows('and|,|to|-|or') && follows('clock', 2);
  return (hour ?? 0) >= 5 || inList || follows(`at|clock|number|daily|${UNIT}`);
}

const TIMES_AND_RANGES = [
  rule(`number ml? -|+ number ml? -|+ number ml? -|+ number ${UNIT}?`, (match) =>
    match.precedes(PERIOD) ? false : doseGrid(match),
  ),
  rule(`number ml? -|+ number ml? -|+ number ${UNIT}?`, doseGrid),
  rule('number : number am|pm|hour?', clock),
  rule('number am|pm', (match) => isClockTime(match) && clock(match)),
  rule('number -|to|or number ml spoon', ({ terms, numbers: [count, size] }) =>
    terms[1]?.kind === '-' && size === 5 ? [number(product(count, size)), term('ml')] : false,
  ),
  rule(`number ${UNIT} to|or|- number ${UNIT}`, (match) => [number(null), term(lastKind(match))]),
  rule('number times -|to|or number times', () => [number(null), term('times')]),
  rule('number -|to|or number', () => number(null)),
  // A range that has lost its dash ("every 4 6 hours"), or "twenty five".
  rule('number number', ({ numbers: [first, second], follows, precedes }) => {
    const tensAndOnes = !!first && !!second && first >= 20 && first % 10 === 0 && second < 10;
    const range =
      follows('every') ||
      (precedes('times|hourly') && !follows('start|take') && second === (first ?? 0) + 1);
    return ((tensAndOnes && precedes(UNIT)) || range) && number(null);
  }),
  rule(`${WEEKDAY} -|to ${WEEKDAY}`, ({ terms }) => {
    const [from = 0, , to = 0] = terms.map(({ kind }) => WEEKDAYS.indexOf(kind));
    const length = ((to - from + 7) % 7) + 1;
    return Array.from({ length }, (_, step) => term('weekday', (from + step) % 7));
  }),
];

/** Numbers and periods that are about something other than taking a dose. */
const ASIDES = [
  rule(`dispense :? number? times? a|every? ${PERIODIC}|week`, nothing),
  rule(`dispense :? every? number ${PERIOD}`, nothing),
  rule(`number ${PERIOD} dispense`, ({ follows }) => !follows('for|x|every') && nothing()),
  rule(`dispense :? number ${UNIT}?`, nothing),
  rule(`${PERIODIC} dispensing`, nothing),
  rule('weekly|monthly dispense', ({ precedes }) => precedes('end|stop|word') && nothing()),
  // "1 tablet (5 mg total) daily": the total restates the amount and leaves the schedule alone.
  rule('number mg|ml|measure limit', ({ terms, follows }) =>
    follows(`number|${UNIT}`) ? terms.slice(0, 2) : false,
  ),
  rule(
    `limit stop? daily? dose|word? :? number ${UNIT}|times|x? every|a|in|/? number? ${PERIOD}|${PERIODIC}|hour?`,
    () => term('limit'),
  ),
  rule(`with|in word? number mg|ml|measure ${UNIT}?`, nothing),
  rule('for|x number dose', nothing),
  // "Blood test required" is not "when required".
  rule('errand need', nothing),
  rule('if word? word? need', () => term('needed')),
  rule('need', ({ follows, precedes }) =>
    term(follows('start') || precedes(follows('word') ? 'for' : 'end|for') ? 'needed' : 'word'),
  ),
  rule('if directed', () => term('directed')),
];

function everyHours(hours: Value): Term[] {
  if (hours && hours > 24) return [term('interval', hours % 24 === 0 ? hours / 24 : null)];
  const count = hours && 24 % hours === 0 ? 24 / hours : null;
  return [term('count', count, 'hour'), term('interval', 1)];
}

function timesPerPeriod(match: Match): Term[] {
  const [count = null] = match.numbers;
  if (days(match) === 1) return [term('count', count), term('interval', 1)];
  return [term('interval', count === 1 ? days(match) : null)];
}

const PHRASES = [
  rule(`upto number times|x every|a|/|in? a? ${PERIOD}|${PERIODIC}`, (match) =>
    timesPerPeriod({ ...match, numbers: [null] }),
  ),
  rule(`number times|x -? every|a|/|in? -? a? ${PERIOD}|${PERIODIC}`, timesPerPeriod),
  rule(`x number every|a|/? ${PERIODIC}`, timesPerPeriod),
  rule(`x number every|a|/ ${PERIOD}`, timesPerPeriod),
  rule('number day|nights every|a|/ week', () => term('except')),
  rule('number times', ({ numbers: [count] }) => (count === 1 ? [] : term('count', count))),
  rule('every number hour|hourly', ({ numbers: [hours] }) => everyHours(hours)),
  rule('number -? hourly', ({ numbers: [hours] }) => everyHours(hours === 1 ? null : hours)),
  rule('every hour', () => everyHours(1)),
  rule('every number? minute', () => term('count')),
  rule('number a? minute|hour', nothing),
  rule('every number night|nights|morning|evening', (match) => [
    term('interval', match.numbers[0]),
    term(lastKind(match).replace('nights', 'night')),
  ]),
  rule(`every number ${PERIOD}`, (match) => term('interval', days(match, match.numbers[0]))),
  rule(
    'every number',
    ({ numbers: [hours] }) => [4, 6, 8, 12].includes(hours ?? 0) && everyHours(hours),
  ),
  rule('every|a|/ day|week|month', (match) =>
    term(match.follows('for') ? 'duration' : 'interval', days(match)),
  ),
  // "4 weekly" is every four weeks after an amount. Alone, it could also be four each week.
  rule('number -? weekly|monthly', (match) => {
    if (match.follows('amount|number|every'))
      return term('interval', days(match, match.numbers[0]));
    return match.numbers[0] !== 1 && !match.follows('take') && term('interval');
  }),
  rule(PERIODIC, (match) => term('interval', days(match))),
  rule(`for|x? upto number ${PERIOD}`, nothing),
  rule(`for|x number ${PERIOD}`, (match) => term('duration', days(match, match.numbers[0]))),
  rule(`number ${PERIOD}`, (match) => term('span', days(match, match.numbers[0]))),

  rule('number x? number ml spoon?', ({ numbers: [count, size], terms }) =>
    terms.length > 3 || size === 5 ? term('amount', product(count, size), 'ml') : false,
  ),
  rule('number x? number mg|measure tablet|capsule|patch|item', amount),
  rule('number x? number mg|measure', ({ numbers: [count] }) => term('amount', count)),
  rule(`upto number ${UNIT}?`, () => term('ceiling')),
  rule('in? number divided dose?', ({ numbers: [count] }) => [
    term('count', count),
    term('divided'),
  ]),
  rule(`number a|-|x? ${UNIT}`, amount),
  rule('take a tablet|capsule', (match) => [term('take'), term('amount', 1, lastKind(match))]),
];

const MOMENTS = [
  ...Object.entries(HOURS).map(([part, hour]) => rule(part, () => partOfDay(hour))),
  rule('am', () => partOfDay(HOURS.morning)),
  rule('pm', () => partOfDay(HOURS.evening)),
  // "1 on" is omni nocte, every night.
  rule('on', ({ follows, precedes }) =>
    follows('number|amount') && precedes('end|stop|needed|duration|for|and|,')
      ? partOfDay(HOURS.night)
      : [],
  ),
  rule(WEEKDAY, (match) => term('weekday', WEEKDAYS.indexOf(lastKind(match)))),
  // "At 8" could be either end of the day.
  rule('at number', ({ numbers: [hour], precedes }) =>
    Number.isInteger(hour) && !precedes('in|at') ? term('clock') : [],
  ),
  rule('x number', nothing),
  rule('+', () => term('and')),
  rule('at|in|every|a|with|:|tablet|capsule', () => []),
];

const SWEEPS: Rule[][] = [FRACTIONS, MIXED_NUMBERS, TIMES_AND_RANGES, ASIDES, PHRASES, MOMENTS];

/**
 * Turns directions into phrases: `amount`, `count` (doses a day), `interval` (days), `part` and
 * `clock` (minutes after midnight), `weekday`, `duration` and `span` (days), among the other terms.
 */
export const toPhrases = (text: string): Term[] => SWEEPS.reduce(rewrite, toTerms(text));
