import { findLastIndexSorted } from '../lists';
import type { Day, DayRange } from './days';

/** Returns the entries in a range, by binary search. `sortedEntries` is in ascending day order. */
export function sliceRange<Entry extends { day: Day }>(
  sortedEntries: readonly Entry[],
  { from, to }: DayRange,
): Entry[] {
  const startIndex = findLastIndexSorted(sortedEntries, ({ day }) => day < from) + 1;
  const endIndex = findLastIndexSorted(sortedEntries, ({ day }) => day <= to) + 1;
  return sortedEntries.slice(startIndex, endIndex);
}
