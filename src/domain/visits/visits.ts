import { ascending } from '../order';
import { fold } from '../text/fold';
import { localTime, type Now, toInstant } from '../time/wallClock';
import type { Visit } from './schema';

export type VisitStatus = 'upcoming' | 'awaiting_record' | 'recorded' | 'cancelled';

export const hasPassed = (visit: Visit, now: Now) =>
  visit.day === now.day ? toInstant(localTime(visit), now.zone) <= now.at : visit.day < now.day;

export const isRecorded = ({
  discussion,
  feelingScore,
}: Pick<Visit, 'discussion' | 'feelingScore'>) => discussion.trim() !== '' || feelingScore !== null;

/** Worked out on each read, so that a wrong clock leaves no mark. */
export function visitStatus(visit: Visit, now: Now): VisitStatus {
  if (visit.cancelled) return 'cancelled';
  if (isRecorded(visit)) return 'recorded';
  return hasPassed(visit, now) ? 'awaiting_record' : 'upcoming';
}

export const visitTitle = ({ label }: Visit) => label.trim() || 'Visit';

/** The visits that were not cancelled, oldest first. */
export const heldVisits = (visits: readonly Visit[]) =>
  visits.filter(({ cancelled }) => !cancelled).sort(ascending(localTime));

export const nextVisit = (visits: readonly Visit[], now: Now) =>
  heldVisits(visits.filter((visit) => visitStatus(visit, now) === 'upcoming'))[0];

/** The newest visit that awaits its record, unless a later one with its label has been recorded. */
export function visitToRecord(visits: readonly Visit[], now: Now): Visit | undefined {
  const held = heldVisits(visits);
  const index = held.findLastIndex((visit) => visitStatus(visit, now) === 'awaiting_record');
  const visit = held[index];
  const isOvertaken = (later: Visit) => visit && isRecorded(later) && haveSameLabel(later, visit);
  return held.slice(index + 1).some(isOvertaken) ? undefined : visit;
}

/** "St. Mary's" and "st mary’s" are one clinic. */
const labelKey = (label: string) => fold(label).replace(/[\s.,]/g, '');

export const haveSameLabel = (a: Visit, b: Visit) =>
  a.label === b.label || labelKey(a.label) === labelKey(b.label);

/** The last visit with the same label that has taken place: the psychiatrist's, not the therapist's. */
export function previousVisit(visits: readonly Visit[], visit: Visit, now: Now): Visit | undefined {
  return heldVisits(visits).findLast(
    (other) =>
      localTime(other) < localTime(visit) && hasPassed(other, now) && haveSameLabel(other, visit),
  );
}

/** The last few labels in use, newest first. */
export function recentLabels(visits: readonly Visit[]): string[] {
  const labels = heldVisits(visits)
    .map(({ label }) => label)
    .filter(Boolean);
  return [...new Set(labels.reverse())].slice(0, 3);
}
