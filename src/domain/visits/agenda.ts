import type { CheckIn } from '../checkIns/schema';
import { ascending } from '../order';
import { linesOf } from '../text/words';
import { type LocalTime, localTime, type Now, toLocalTime } from '../time/wallClock';
import type { Visit } from './schema';
import { hasPassed, haveSameLabel } from './visits';

export interface AgendaItem {
  text: string;
  ticked: boolean;
  /** The earlier visit where it was left unticked. */
  carriedFrom?: Visit;
}

/**
 * What to raise at a visit: its own lines, then those that earlier visits with the same label left
 * unticked. A line goes on from visit to visit until it is ticked or let go.
 */
export function agendaOf(visits: readonly Visit[], visit: Visit, now: Now): AgendaItem[] {
  const own = new Set(linesOf(visit.prepNotes));
  const item = (text: string) => ({ text, ticked: visit.ticked.includes(text) });
  const carried = [...leftOverFor(visits, visit, now)]
    .filter(([text]) => !own.has(text) && !visit.letGo.includes(text))
    .map(([text, carriedFrom]) => ({ ...item(text), carriedFrom }));
  return [...[...own].map(item), ...carried];
}

function leftOverFor(visits: readonly Visit[], visit: Visit, now: Now) {
  const leftOver = new Map<string, Visit>();
  const earlier = visits
    .filter((other) => localTime(other) < localTime(visit) && haveSameLabel(other, visit))
    .sort(ascending(localTime));
  const anotherComesFirst = earlier.some((other) => !other.cancelled && !hasPassed(other, now));
  if (visit.cancelled || anotherComesFirst) return leftOver;

  for (const other of earlier) {
    for (const line of linesOf(other.prepNotes)) leftOver.set(line, other);
    for (const line of [...other.ticked, ...other.letGo]) leftOver.delete(line);
  }
  return leftOver;
}

/** The marked check-ins made after one visit and before the next. Either end may be open. */
export function markedBetween(
  checkIns: readonly CheckIn[],
  previous: Visit | undefined,
  visit: Visit | undefined,
  zone: string,
): CheckIn[] {
  // On a visit's own day, the moment of saving tells which side of it a check-in falls.
  const madeAt = ({ day, updatedAt }: CheckIn): LocalTime => {
    const saved = toLocalTime(updatedAt, zone);
    return saved.startsWith(day) ? saved : `${day}T23:59`;
  };
  return checkIns.filter(
    (checkIn) =>
      checkIn.raise &&
      (!previous || madeAt(checkIn) >= localTime(previous)) &&
      (!visit || madeAt(checkIn) < localTime(visit)),
  );
}
