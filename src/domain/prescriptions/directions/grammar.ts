import { FRACTIONS, MIXED_NUMBERS } from './fractions';
import {
  amount,
  days,
  HOURS,
  lastKind,
  nothing,
  number,
  PART,
  partOfDay,
  PERIOD,
  PERIODIC,
  product,
  UNIT,
  WEEKDAY,
  WEEKDAYS,
  type Value,
} from './phrases';
import { rewrite, rule, type Match, type Rule } from './rewrite';
import { term, toTerms, type Term } from './terms';
import { bareClock, clock, doseGrid, hourInPart, isClockTime } from './timesOfDay';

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
  rule(`dispense :? number? times? a|every|at? ${PERIODIC}|week on|every? a? ${WEEKDAY}?`, nothing),
  rule(`dispense :? every? number ${PERIOD}`, nothing),
  rule(`number ${PERIOD} dispense`, ({ follows }) => !follows('for|x|every') && nothing()),
  rule(`dispense :? number ${UNIT}?`, nothing),
  rule('daily dispensing', ({ follows }) => !follows(`number|times|x|${UNIT}`) && nothing()),
  rule('weekly|monthly dispensing', nothing),
  rule(`errand every number? ${PERIOD}`, nothing),
  rule(`since|dispense|dispensing|errand on|every|since? ${WEEKDAY}`, nothing),
  rule('since', nothing),
  // Tea is a meal after an amount, and otherwise a drink.
  rule('tea', ({ follows }) => term(follows(`number|${UNIT}`) ? 'teatime' : 'word')),
  rule('weekly|monthly dispense', ({ precedes }) => precedes('end|stop|word') && nothing()),
  // "1 tablet (5 mg total) daily": the total restates the amount and leaves the schedule alone.
  rule('number mg|ml|measure word? limit', ({ terms, follows }) =>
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
  rule('not if? need|needed', nothing),
  // "Dose increased" is a note on the past, unless it goes on to say how.
  rule('dose adjusted', ({ precedes }) => precedes('end|stop') && nothing()),
  rule('adjusted', () => term('adjust')),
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

const dividedDoses = ({ numbers: [count] }: Match) => [term('count', count), term('divided')];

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
  rule('number minute|hour', nothing),
  // "1/2 an hour before bed" is a wait, and "1 an hour before bed" a dose.
  rule('number a hour', ({ numbers: [count], precedes }) =>
    (count ?? 0) < 1 || !precedes(`word|meals|${PART}`) ? nothing() : number(count),
  ),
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
  // In "one at night, weekly pouches" the week belongs to the word after it.
  rule(
    'weekly word|item',
    ({ follows }) => (follows(PART) || follows(PART, 2)) && term('interval'),
  ),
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
  rule('in? number divided dose?', dividedDoses),
  rule('in number dose', (match) => match.numbers[0] !== 1 && dividedDoses(match)),
  rule(`number a|-|x? ${UNIT}`, amount),
  rule('take a tablet|capsule', (match) => [term('take'), term('amount', 1, lastKind(match))]),
];

const CLAUSE_END = 'end|stop|needed|duration|for|and|,';

const MOMENTS = [
  ...Object.entries(HOURS).map(([part, hour]) => rule(part, () => partOfDay(hour))),
  rule('am', () => partOfDay(HOURS.morning)),
  rule('pm', () => partOfDay(HOURS.evening)),
  // "1 on" is omni nocte, every night.
  rule('on', ({ follows, precedes }) => {
    const ends = precedes(CLAUSE_END) || (precedes('number|amount') && precedes(PART, 2));
    return follows('number|amount|and') && ends ? partOfDay(HOURS.night) : [];
  }),
  rule(WEEKDAY, (match) => term('weekday', WEEKDAYS.indexOf(lastKind(match)))),
  rule(`at number in|at ${PART}`, hourInPart),
  rule('at number', ({ numbers: [time] }) => bareClock(time)),
  rule(
    'and|, number',
    ({ numbers: [time], follows, precedes }) =>
      follows('clock') &&
      precedes(`${CLAUSE_END}|interval`) &&
      (time ?? 0) >= 5 && [term('and'), ...bareClock(time)],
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
