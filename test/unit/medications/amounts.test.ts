import fc from 'fast-check';
import { readAmount, readStrength, typedAmount } from '@/domain/medications/amounts';
import { createFormats } from '@/domain/time/formats';
import { BRITAIN } from '../../fakes/device';

it.each([
  ['0,25', 0.25],
  ['0.25', 0.25],
  ['.5', 0.5],
  [',5', 0.5],
  ['1/2', 0.5],
  ['½', 0.5],
  ['1 1/2', 1.5],
  ['1½', 1.5],
  ['1 ¾', 1.75],
  ['0.125', 0.125],
  ['3.1250', 3.125],
  [' 1000 ', 1000],
  ['２', 2],
  ['١٫٥', 1.5],
])('reads %j as %d', (typed, value) => {
  expect(readAmount(typed)).toEqual({ value });
});

it.each(['1,2,5', '', '0', '-1', '1-2', '1 2', '1/0', '11/2', '1e3', '2²', '5 mg', '100001'])(
  'refuses %j',
  (typed) => {
    expect(readAmount(typed)).toEqual({ problem: expect.stringMatching(/^Enter/) });
  },
);

it.each([
  ['1,000', '1,000 can be read two ways. Type 1000 or 1'],
  ['1.000', '1.000 can be read two ways. Type 1000 or 1'],
  ['10.000', '10.000 can be read two ways. Type 10000 or 10'],
  ['1,500', '1,500 can be read two ways. Type 1500 or 1,5'],
  ['3.125', '3.125 can be read two ways. Type 3125 or 3.1250'],
])('says why %j is ambiguous', (typed, problem) => {
  expect(readAmount(typed)).toEqual({ problem });
});

it.each(['de-DE', 'en-US', 'ar-EG', 'hi-IN'])('reads back what a field shows in %s', (tag) => {
  const formats = createFormats({ ...BRITAIN, tag });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2_000_000 }), (thousandths) => {
      const value = thousandths / 1000;
      expect(readAmount(typedAmount(value, formats))).toEqual({ value });
    }),
    { seed: 1 },
  );
});

it('reads a strength only where it is one plain quantity', () => {
  expect(readStrength('0,5MG')).toEqual({ value: 0.5, measure: 'mg' });
  expect(['1,000 mg', '10 mg/ml', '5/10 mg', '50', ''].map(readStrength)).toEqual(
    Array(5).fill(null),
  );
});
