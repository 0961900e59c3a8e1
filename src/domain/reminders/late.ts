import { GRACE_MS } from '../doses/doses';
import { type EpochMs, type LocalTime, type Now, toInstant } from '../time/wallClock';
import { daysFrom } from './nearDays';
import { awaitsAnswer, remindAt, type Snooze } from './plan';
import { readId, single } from './reminder';
import type { Timetable } from './timetable';

/** The minute that a dose reminder is for. For a repeat, the latest so far. */
function lastDue(id: string, now: Now) {
  const { about, isRepeat } = readId(id);
  return isRepeat ? `${daysFrom(now.day, about <= now.time ? 0 : -1)}T${about}` : about;
}

/** Whether a reminder's time has just passed and it is still wanted. Android may yet deliver it. */
export function mayBeOnItsWay(timetable: Timetable, snoozes: readonly Snooze[], now: Now) {
  const isRecent = (at: EpochMs) => at <= now.at && now.at - at < GRACE_MS;
  return (id: string): boolean => {
    const { kind, about } = readId(id);
    if (kind === 'visit') {
      return timetable.visits.some((visit) => visit.id === about && isRecent(remindAt(visit, now)));
    }
    const due = lastDue(id, now);
    const wasDue =
      kind === 'snooze'
        ? snoozes.some((snooze) => snooze.due === due && isRecent(snooze.until))
        : kind === 'dose' && isRecent(toInstant(due, now.zone));
    return wasDue && awaitsAnswer(timetable, due);
  };
}

/** These fire at once, in place of late repeats that a new plan cancels. */
export function standInsFor(repeats: readonly string[], reminded: readonly LocalTime[], now: Now) {
  return [...new Set(repeats.map((id) => lastDue(id, now)))]
    .filter((due) => !reminded.includes(due))
    .map((due) => single('dose', due, now.at));
}
