import { shareOfDays } from '../medications/changes';
import type { Medication } from '../medications/schema';
import { currentVersion } from '../medications/versions';
import type { History } from '../records';
import { addDays, type Day } from '../time/days';
import { HOUR_MS, localTime, type Now, type TimeOfDay, toInstant } from '../time/wallClock';
import { catchUpRange } from './answers';
import { type Dose, dosesIn, GRACE_MS } from './doses';
import type { Answer } from './schema';

/** The doses of one time on one day. */
export interface DoseGroup {
  day: Day;
  time: TimeOfDay;
  doses: Dose[];
}

const kept = (medications: readonly Medication[]) => medications.filter(({ deleted }) => !deleted);

const msUntil = (due: { day: Day; time: TimeOfDay }, now: Now) =>
  toInstant(localTime(due), now.zone) - now.at;

/** Today's doses, and those just either side of midnight while they are near. */
export function todaysDoses(
  medications: readonly Medication[],
  answers: History<Answer>,
  now: Now,
) {
  const range = { from: addDays(now.day, -1), to: addDays(now.day, 1) };
  const doses = dosesIn(kept(medications), answers, range, now).filter(
    (dose) =>
      dose.answer?.importId === undefined &&
      (dose.day === now.day || Math.abs(msUntil(dose, now)) < GRACE_MS),
  );

  const groups: DoseGroup[] = [];
  for (const dose of doses.filter(({ answer }) => !answer?.unscheduled)) {
    const last = groups.at(-1);
    if (last && localTime(last) === localTime(dose)) last.doses.push(dose);
    else groups.push({ day: dose.day, time: dose.time, doses: [dose] });
  }
  return { groups, unscheduled: doses.filter(({ answer }) => answer?.unscheduled) };
}

export const isDueNow = (group: DoseGroup, now: Now) =>
  msUntil(group, now) <= 0 && group.doses.some(({ status }) => status === 'pending');

/**
 * The groups to show unfolded. One that was just answered stays, so that a second tap cannot land
 * on the evening's doses.
 */
export function groupsInFocus(groups: readonly DoseGroup[], now: Now): DoseGroup[] {
  const atHand = groups.filter((group) =>
    group.doses.some(({ answer }) =>
      answer ? now.at - answer.answeredAt < HOUR_MS : msUntil(group, now) <= HOUR_MS,
    ),
  );
  if (atHand.length > 0) return atHand;
  return groups.filter(({ doses }) => doses.some(({ answer }) => !answer)).slice(0, 1);
}

/** The days from `from` to yesterday with a dose that has no answer, oldest first. */
export function daysToCatchUp(
  medications: readonly Medication[],
  answers: History<Answer>,
  from: Day,
  now: Now,
): Day[] {
  const doses = dosesIn(kept(medications), answers, { from, to: addDays(now.day, -1) }, now);
  const open = doses.filter(({ status, answer }) => status === 'missed' && !answer);
  return [...new Set(open.map(({ day }) => day))];
}

const WEEK = 7;

/** The last dose of a weekly or rarer schedule, such as a depot injection, while it has no answer. */
export function overdueDose(medication: Medication, answers: History<Answer>, now: Now) {
  const { schedule } = currentVersion(medication, now);
  if (schedule.type !== 'fixed' || shareOfDays(schedule.days) > 1 / WEEK) return undefined;
  const last = dosesIn([medication], answers, catchUpRange(now.day), now).at(-1);
  return last?.status === 'missed' && last.day < now.day ? last : undefined;
}
