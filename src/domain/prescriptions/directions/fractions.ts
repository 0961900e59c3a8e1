import { nothing, number, product, UNIT } from './phrases';
import { rule } from './rewrite';
import { term } from './terms';

export const FRACTIONS = [
  // British notes write five days as 5/7, two weeks as 2/52 and a month as 1/12.
  rule('number / number', ({ numbers: [top, bottom] }) => {
    const period = { 7: 'day', 52: 'week', 12: 'month' }[bottom ?? 0];
    if (period) return [number(top), term(period)];
    const proper = top && bottom && top < bottom && [2, 4].includes(bottom);
    return term('number', proper ? top / bottom : null, 'fraction');
  }),
  // A Roman one stands where an amount belongs.
  rule('i', ({ follows, precedes }) =>
    follows('start|take|:|and|,|morning|noon|evening|night') && !precedes('word|need|am|take|end')
      ? number(1)
      : nothing(),
  ),
  rule('number -? half', ({ numbers: [count] }) => count === 1 && number(0.5)),
  rule('number -? quarter', ({ numbers: [count] }) => number(product(count, 0.25))),
  rule('number -? numeral and? number? a?', () => number(null)),
  rule('half a?', () => number(0.5)),
  rule('quarter a?', () => number(0.25)),
];

export const MIXED_NUMBERS = [
  rule(`number ${UNIT} and number`, ({ terms, numbers: [whole, part], precedes }) =>
    whole && part === 0.5 && !precedes('mg|ml')
      ? [number(whole + part), ...terms.slice(1, 2)]
      : false,
  ),
  // "Every 8 (eight) hours" gives one number twice, and "50 000 units" one in two pieces.
  rule('number number', ({ numbers: [first, second], follows }) =>
    second === 0 ? number(null) : first === second && follows('every|for|limit') && number(first),
  ),
  rule('number and|+? number', ({ terms, numbers: [whole, part], follows, precedes }) => {
    if (follows('+') || precedes('+|mg|measure')) return false;
    if (!whole || !part || !Number.isInteger(whole) || part >= 1) return false;
    // "2 1/2" adds up, but "two half tablets" and "2 0.5 tablets" may multiply.
    return number(terms.length === 3 || terms[1]?.unit === 'fraction' ? whole + part : null);
  }),
];
