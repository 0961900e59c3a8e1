import fc from 'fast-check';
import { addDays, dayCount, eachDay, lastDays, weekdayOf } from '@/domain/time/days';

it('includes both ends of a range, and leap days', () => {
  expect(eachDay({ from: '2028-02-28', to: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
  expect(lastDays(30, '2027-04-15')).toEqual({ from: '2027-03-17', to: '2027-04-15' });
  expect(eachDay({ from: '2027-03-09', to: '2027-03-08' })).toEqual([]);
});

it('counts weekdays from Sunday', () => {
  expect(['2027-03-14', '2027-04-15'].map(weekdayOf)).toEqual([0, 4]);
});

it('lists the same days as stepping one at a time', () => {
  fc.assert(
    fc.property(fc.nat(4000), fc.nat(100), (offset, length) => {
      const from = addDays('2020-01-01', offset);
      const range = { from, to: addDays(from, length) };
      expect(eachDay(range)).toEqual(
        Array.from({ length: length + 1 }, (_, n) => addDays(from, n)),
      );
      expect(dayCount(range)).toBe(length + 1);
    }),
    { seed: 2 },
  );
});
