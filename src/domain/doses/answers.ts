import { addDays, type Day, type DayRange } from '../time/days';
import { HOUR_MS, type LocalTime, localTime, type Now } from '../time/wallClock';
import type { Dose } from './doses';
import type { Answer } from './schema';

export const CATCH_UP_DAYS = 30;
export const CHANGE_HOURS = 24;

/** The days whose doses can still be recorded. */
export const catchUpRange = (today: Day): DayRange => ({
  from: addDays(today, -CATCH_UP_DAYS),
  to: today,
});

export const canAnswer = (dose: Dose, now: Now) =>
  dose.answer === null && dose.day >= catchUpRange(now.day).from;

export const canChange = (answer: Answer, now: Now) =>
  answer.importId === undefined && now.at - answer.answeredAt <= CHANGE_HOURS * HOUR_MS;

/** When it was taken, or failing that, when it was due. */
export const takenMoment = (answer: Answer): LocalTime => answer.takenAt ?? localTime(answer);

/** Nobody knows when a dose recorded later was taken, so it gets no time. */
export function answerTo(dose: Dose, outcome: 'taken' | 'skipped', now: Now): Answer {
  const { medicationId, day, time, slot, strength, amount, unit } = dose;
  const answer = { medicationId, day, time, slot, strength, amount, unit, outcome };
  if (dose.status !== 'pending') return { ...answer, answeredAt: now.at, recordedLater: true };
  return { ...answer, answeredAt: now.at, ...(outcome === 'taken' && { takenAt: localTime(now) }) };
}

export function lastTaken(medicationId: string, answers: readonly Answer[]): Answer | undefined {
  let last: Answer | undefined;
  for (const answer of answers) {
    if (answer.medicationId !== medicationId || answer.outcome !== 'taken') continue;
    if (!last || takenMoment(answer) >= takenMoment(last)) last = answer;
  }
  return last;
}
