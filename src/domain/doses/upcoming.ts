import { startOf, versionAt } from '../medications/versions';
import { ascending } from '../order';
import type { History } from '../records';
import { addDays, type Day, type DayRange } from '../time/days';
import { localTime, MINUTE_MS, type Now, toInstant } from '../time/wallClock';
import { type Dose, dosesIn } from './doses';
import type { Timed } from './schedule';
import type { Answer } from './schema';

/** Days from today. Most questions are settled by the first stretch or two. */
const STRETCHES = [2, 14, 45, 120, 400];

/** Covers last night's dose, and those answered before flying west over the date line. */
export const daysAround = (now: Now): DayRange => ({
  from: addDays(now.day, -1),
  to: addDays(now.day, 2),
});

function mayHaveDosesFrom(medication: Timed, day: Day) {
  const inForce = versionAt(medication, startOf(day));
  return medication.versions.some(
    ({ from, state, schedule }) =>
      from >= inForce.from && state === 'active' && schedule.type === 'fixed',
  );
}

/** In order, for a little over a year. `answers` must cover `daysAround`. */
export function* pendingDoses(medication: Timed, answers: History<Answer>, now: Now) {
  let { from } = daysAround(now);
  for (const days of STRETCHES) {
    if (!mayHaveDosesFrom(medication, from)) return;
    const to = addDays(now.day, days);
    const doses = dosesIn([medication], answers, { from, to }, now);
    yield* doses.filter(({ status }) => status === 'pending');
    from = addDays(to, 1);
  }
}

const isAhead = (dose: Dose, now: Now) => toInstant(localTime(dose), now.zone) + MINUTE_MS > now.at;

/** The first unanswered dose whose time has not passed. */
export function nextDose(medications: readonly Timed[], answers: History<Answer>, now: Now) {
  const firsts = medications.flatMap((medication) => {
    for (const dose of pendingDoses(medication, answers, now)) if (isAhead(dose, now)) return dose;
    return [];
  });
  return firsts.sort(ascending(localTime)).at(0);
}

/** The unanswered doses from now until the same time `days` later. */
export function comingDoses(
  medications: readonly Timed[],
  answers: History<Answer>,
  now: Now,
  days: number,
): Dose[] {
  const to = addDays(now.day, days);
  return dosesIn(medications, answers, { from: now.day, to }, now).filter(
    (dose) =>
      dose.status === 'pending' &&
      localTime(dose) >= localTime(now) &&
      localTime(dose) < localTime({ day: to, time: now.time }),
  );
}
