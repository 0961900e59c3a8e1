import { groupBy } from '../lists';
import type { Unit } from '../medications/terms';
import { currentVersion } from '../medications/versions';
import { ascending } from '../order';
import type { History } from '../records';
import { addDays, type Day, type DayRange, eachDay, monthOf } from '../time/days';
import { sliceRange } from '../time/sliceRange';
import { HOUR_MS, localTime, type Now, type TimeOfDay, toInstant } from '../time/wallClock';
import { type ScheduledDose, scheduledOn, type Timed } from './schedule';
import type { Answer } from './schema';

export const GRACE_MS = 3 * HOUR_MS;

/** Unreadable: its answer may be in a stored row that no longer opens. */
export type DoseStatus = 'pending' | 'taken' | 'skipped' | 'missed' | 'unreadable';

export interface Dose {
  medicationId: string;
  day: Day;
  time: TimeOfDay;
  slot: string;
  strength: string;
  amount: number | null;
  unit: Unit | null;
  status: DoseStatus;
  answer: Answer | null;
}

const byTime = ascending((dose: Dose) => dose.time);

const isAnswerTo = (answer: Answer, dose: ScheduledDose) =>
  answer.medicationId === dose.medicationId &&
  !answer.unscheduled &&
  (answer.slot === dose.slot || answer.time === dose.time);

function toDose(facts: ScheduledDose | Answer, status: DoseStatus, answer: Answer | null): Dose {
  const { medicationId, day, time, slot, strength, amount, unit } = facts;
  return { medicationId, day, time, slot, strength, amount, unit, status, answer };
}

function isPending(dose: ScheduledDose, medication: Timed, now: Now): boolean {
  const due = localTime(dose);
  const { state, from, appliedAt } = currentVersion(medication, now);
  // Flying west brings hours from before a stop round again. Their doses do not come with them.
  const isHalted = state !== 'active' && appliedAt !== null && due < from;
  if (isHalted && toInstant(due, now.zone) > appliedAt) return false;
  return dose.day > now.day || now.at < toInstant(due, now.zone) + GRACE_MS;
}

/** Indexes `answers` once, and returns a function that computes one day's doses in time order. */
function createDoseCalculator(medications: readonly Timed[], answers: History<Answer>, now: Now) {
  const medicationIds = new Set(medications.map(({ id }) => id));
  const answersByDay = groupBy(
    answers.entries.filter((answer) => medicationIds.has(answer.medicationId)),
    (answer) => answer.day,
  );

  const yesterday = addDays(now.day, -1);
  function getUnansweredStatus(dose: ScheduledDose, medication: Timed): DoseStatus {
    if (dose.day >= yesterday && isPending(dose, medication, now)) return 'pending';
    return answers.unreadable.includes(monthOf(dose.day)) ? 'unreadable' : 'missed';
  }

  return function computeDoses(day: Day): Dose[] {
    const dayAnswers: Answer[] = answersByDay.get(day) ?? [];
    const doses = dayAnswers.map((answer) => toDose(answer, answer.outcome, answer));
    for (const medication of medications) {
      for (const dose of scheduledOn(medication, day)) {
        if (dayAnswers.some((answer) => isAnswerTo(answer, dose))) continue;
        doses.push(toDose(dose, getUnansweredStatus(dose, medication), null));
      }
    }
    return doses.sort(byTime);
  };
}

/**
 * Every dose of these medications in a bounded range, oldest first. Pending and missed doses are
 * worked out on each read, so neither a month away nor a wrong clock leaves a mark.
 */
export function dosesIn(
  medications: readonly Timed[],
  answers: History<Answer>,
  range: DayRange,
  now: Now,
): Dose[] {
  if (medications.length === 0) return [];
  return eachDay(range).flatMap(createDoseCalculator(medications, answers, now));
}

const DAYS_PER_BATCH = 60;

/**
 * `dosesIn` for a range of any length: it awaits `pause` before each batch of days.
 * `answers.entries` must be sorted by day.
 */
export async function computeDosesInBatches(
  medications: readonly Timed[],
  answers: History<Answer>,
  range: DayRange,
  now: Now,
  pause: () => Promise<void>,
): Promise<Dose[]> {
  if (medications.length === 0) return [];
  const doses: Dose[] = [];
  for (let from = range.from; from <= range.to; from = addDays(from, DAYS_PER_BATCH)) {
    await pause();
    const lastDay = addDays(from, DAYS_PER_BATCH - 1);
    const batchRange = { from, to: lastDay < range.to ? lastDay : range.to };
    const batchAnswers = { ...answers, entries: sliceRange(answers.entries, batchRange) };
    for (const dose of dosesIn(medications, batchAnswers, batchRange, now)) doses.push(dose);
  }
  return doses;
}
