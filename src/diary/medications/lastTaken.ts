import { catchUpRange, lastTaken } from '@/domain/doses/answers';
import type { Answer } from '@/domain/doses/schema';
import type { Medication } from '@/domain/medications/schema';
import { startDayOf } from '@/domain/medications/versions';
import type { Day, Month } from '@/domain/time/days';
import { dayOf } from '@/domain/time/wallClock';
import { monthsIn, type Shelf } from '../storage/snapshot';

/** Walks back from a day until it finds a taken dose, or a month that has to be opened first. */
export function findLastTaken(
  medication: Medication,
  shelf: Shelf<Answer>,
  to: Day,
): { last?: Answer | null; unopened?: Month } {
  const [first = to] = [startDayOf(medication), dayOf(medication.trackedFrom)].sort();
  for (const month of monthsIn(shelf, { from: catchUpRange(first).from, to }).reverse()) {
    const page = shelf.get(month);
    if (!page) return { unopened: month };
    const last = lastTaken(
      medication.id,
      page.entries.filter(({ day }) => day <= to),
    );
    // An older dose would pass for the last one if a later month cannot be read.
    if (last ?? page.damaged) return { last };
  }
  return { last: null };
}
