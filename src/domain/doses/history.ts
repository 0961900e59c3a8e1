import type { Medication } from '../medications/schema';
import { endDayOf } from '../medications/versions';
import type { History } from '../records';
import type { Day, DayRange } from '../time/days';
import { dayOf, localTime, type Now } from '../time/wallClock';
import { type Dose, dosesIn } from './doses';
import type { Answer } from './schema';

/** Today, or the last day of a medication that ended before it. */
export function lastHistoryDay(medication: Medication, now: Now): Day {
  const end = endDayOf(medication);
  return end !== null && end < now.day ? end : now.day;
}

/** What was answered or has come due, newest first. The range may be open at its start. */
export function doseHistory(
  medication: Medication,
  answers: History<Answer>,
  { from, to }: DayRange,
  now: Now,
): Dose[] {
  const tracked = dayOf(medication.trackedFrom);
  const answered = answers.entries.find(({ medicationId }) => medicationId === medication.id)?.day;
  const first = answered !== undefined && answered < tracked ? answered : tracked;
  return dosesIn([medication], answers, { from: first > from ? first : from, to }, now)
    .filter((dose) => dose.status !== 'pending' || localTime(dose) <= localTime(now))
    .reverse();
}
