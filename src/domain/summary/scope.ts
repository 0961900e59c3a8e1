import { ALL_DAYS, type Day, type DayRange, lastDays } from '../time/days';
import type { Now } from '../time/wallClock';
import type { Visit } from '../visits/schema';
import {
  hasPassed,
  haveSameLabel,
  heldVisits,
  nextVisit,
  previousVisit,
  visitStatus,
} from '../visits/visits';

/** What a summary covers: the time leading up to a visit, or dates that the person chose. */
export interface Scope {
  purpose: 'visit' | 'export';
  range: DayRange;
  visit?: Visit;
  previous?: Visit;
  /** Where it lies before the range: check-ins marked since then have not had their visit yet. */
  markedFrom?: Day;
}

const DAYS_WITHOUT_EARLIER_VISIT = 30;

/** A visit that began minutes ago still counts: the person may be in the waiting room. */
export const visitAtHand = (visits: readonly Visit[], now: Now) =>
  heldVisits(visits).findLast(
    (visit) => visit.day === now.day && visitStatus(visit, now) === 'awaiting_record',
  ) ?? nextVisit(visits, now);

/** With none booked, the reader is known only if there has only ever been one clinician. */
function lastVisitOfOnlyClinician(visits: readonly Visit[], now: Now) {
  const past = heldVisits(visits).filter((visit) => hasPassed(visit, now));
  const last = past.at(-1);
  return last && past.every((visit) => haveSameLabel(visit, last)) ? last : undefined;
}

/** From the last visit with the same label to this one, or to today if that comes first. */
export function visitScope(visits: readonly Visit[], visit: Visit | undefined, now: Now): Scope {
  const previous = visit
    ? previousVisit(visits, visit, now)
    : lastVisitOfOnlyClinician(visits, now);
  const to = visit && visit.day < now.day ? visit.day : now.day;
  if (previous) return { purpose: 'visit', range: { from: previous.day, to }, visit, previous };

  const range = lastDays(DAYS_WITHOUT_EARLIER_VISIT, to);
  const lastSeen = heldVisits(visits).findLast((other) => other.day < to)?.day ?? ALL_DAYS.from;
  return {
    purpose: 'visit',
    range,
    visit,
    markedFrom: lastSeen < range.from ? lastSeen : undefined,
  };
}

export const EARLIEST_EXPORT_DAY = '1950-01-01';

/** Why chosen dates cannot be exported, beside the field at fault. */
export function rangeProblems({ from, to }: DayRange): Partial<Record<keyof DayRange, string>> {
  if (from < EARLIEST_EXPORT_DAY) return { from: 'Choose a date in 1950 or later' };
  return to < from ? { to: 'Choose a date on or after the first' } : {};
}
