import { takenMoment } from '../doses/answers';
import type { Answer } from '../doses/schema';
import { pendingDoses } from '../doses/upcoming';
import { ascending } from '../order';
import type { History } from '../records';
import { counted } from '../text/words';
import { addDays, type Day, type DayRange, daysBetween } from '../time/days';
import type { Formats } from '../time/formats';
import { dayOf, type LocalTime, type Now } from '../time/wallClock';
import { tidy } from './amounts';
import type { Medication, Supply } from './schema';
import { currentVersion, isCurrent } from './versions';

const LOW_DAYS = 10;
const LOW_AS_NEEDED_DOSES = 3;

export interface SupplyOutlook {
  left: number;
  /** The first day with a dose that it does not cover. Null when none is in sight. */
  runsOutOn: Day | null;
  daysLeft: number | null;
  isLow: boolean;
}

/** The answers that `supplyOf` needs. It starts a day early, for a dose taken after midnight. */
export function supplyRange(medications: readonly Medication[], now: Now): DayRange {
  const days = medications.flatMap(({ supply }) => (supply ? dayOf(supply.counted.at) : []));
  return { from: addDays([...days, now.day].sort()[0] ?? now.day, -1), to: addDays(now.day, 2) };
}

/** What was taken from a moment on, as negative amounts. */
const usedSince = (since: LocalTime, medicationId: string, answers: readonly Answer[]) =>
  answers
    .filter((answer) => answer.medicationId === medicationId && answer.outcome === 'taken')
    .map((answer) => ({ at: takenMoment(answer), amount: -(answer.amount ?? 0) }))
    .filter(({ at }) => at >= since);

/** Never below zero: a dose taken with none left came from somewhere else, not from a refill. */
function balance(supply: Supply, id: string, answers: readonly Answer[], before?: LocalTime) {
  return [...supply.refills, ...usedSince(supply.counted.at, id, answers)]
    .filter(({ at }) => before === undefined || at < before)
    .sort(ascending(({ at }) => at))
    .reduce((left, { amount }) => Math.max(0, tidy(left + amount)), supply.counted.amount);
}

/** A fresh count. Doses already recorded in this same minute are not taken off it again. */
export function countedSupply(left: number, at: LocalTime, id: string, answers: readonly Answer[]) {
  const amount = usedSince(at, id, answers).reduce((sum, used) => sum - used.amount, left);
  return { counted: { at, amount: tidy(amount) }, refills: [] } satisfies Supply;
}

/** The same supply as a count at a later moment, so that older answers need not be read. */
export function rolledSupply(
  supply: Supply,
  at: LocalTime,
  id: string,
  answers: readonly Answer[],
) {
  return {
    counted: { at, amount: balance(supply, id, answers, at) },
    refills: supply.refills.filter((refill) => refill.at >= at),
  } satisfies Supply;
}

/** Null when no count is kept, or the medication is no longer taken. */
export function supplyOf(
  medication: Medication,
  answers: History<Answer>,
  now: Now,
): SupplyOutlook | null {
  if (!medication.supply || !isCurrent(medication, now)) return null;
  const left = balance(medication.supply, medication.id, answers.entries);

  let remaining = left;
  let firstDay = addDays(now.day, 1);
  for (const { day, amount } of pendingDoses(medication, answers, now)) {
    if (day <= now.day) firstDay = now.day;
    remaining = tidy(remaining - (amount ?? 0));
    if (remaining >= 0) continue;
    const daysLeft = Math.max(0, daysBetween(firstDay, day));
    return { left, runsOutOn: day, daysLeft, isLow: daysLeft <= LOW_DAYS };
  }
  const { schedule } = currentVersion(medication, now);
  const isLow = schedule.type === 'asNeeded' && left <= LOW_AS_NEEDED_DOSES * schedule.amount;
  return { left, runsOutOn: null, daysLeft: null, isLow };
}

/** A dose on that day counts, since a new prescription is seldom in hand the same day. */
export const runsOutBy = ({ runsOutOn }: SupplyOutlook, day: Day) =>
  runsOutOn !== null && runsOutOn <= day;

/** "9 left, about 9 days". */
export function supplyText({ left, daysLeft }: SupplyOutlook, formats: Formats): string {
  if (left === 0) return 'None left';
  const count = `${formats.number(left)} left`;
  if (daysLeft === null) return count;
  return `${count}, ${daysLeft === 0 ? 'less than a day' : `about ${counted(daysLeft, 'day')}`}`;
}
