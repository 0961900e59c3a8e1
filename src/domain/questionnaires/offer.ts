import { addDays, type DayRange, inRange } from '../time/days';
import type { Now } from '../time/wallClock';
import type { Visit } from '../visits/schema';
import { visitStatus } from '../visits/visits';

/** The questions ask about the last two weeks, so earlier answers would be stale by the visit. */
const DAYS_BEFORE = 7;

/** The days whose questionnaires count for a visit, or nothing when it is not time to offer one. */
export function offerDays(visit: Visit, now: Now): DayRange | undefined {
  const days = { from: addDays(visit.day, -DAYS_BEFORE), to: visit.day };
  return visitStatus(visit, now) === 'upcoming' && inRange(now.day, days) ? days : undefined;
}
