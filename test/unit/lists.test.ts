import fc from 'fast-check';
import { findLastIndexSorted } from '@/domain/lists';

it('finds the same index by binary search as by a linear scan', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20)), fc.nat(21), (numbers, limit) => {
      const sorted = numbers.toSorted((a, b) => a - b);
      const isBelowLimit = (value: number) => value < limit;
      expect(findLastIndexSorted(sorted, isBelowLimit)).toBe(sorted.findLastIndex(isBelowLimit));
    }),
    { seed: 1 },
  );
});
