import { dayProblem } from '@/domain/checkIns/dates';
import type { CheckInAnswers } from '@/domain/checkIns/schema';
import { Refusal } from '@/domain/refusal';
import { type Day, oneDay } from '@/domain/time/days';
import type { Transaction } from './storage/Transaction';

export const deleteCheckIn = (tx: Transaction, day: Day) =>
  tx.removeEntries('checkIns', oneDay(day));

/** Creates or replaces the day's check-in. `editedDay` is where an edited one stood before. */
export async function saveCheckIn(tx: Transaction, answers: CheckInAnswers, editedDay?: Day) {
  const problem = dayProblem(answers.day, tx.now.day, editedDay);
  if (problem) throw new Refusal(`${problem}.`);

  if (editedDay !== undefined) await deleteCheckIn(tx, editedDay);
  await deleteCheckIn(tx, answers.day);
  await tx.addEntries('checkIns', [{ ...answers, updatedAt: tx.now.at }]);
}
