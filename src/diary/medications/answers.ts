import {
  answerTo,
  canAnswer,
  canChange,
  CATCH_UP_DAYS,
  catchUpRange,
  CHANGE_HOURS,
} from '@/domain/doses/answers';
import { type Dose, dosesIn } from '@/domain/doses/doses';
import type { Answer } from '@/domain/doses/schema';
import { amountsOf } from '@/domain/medications/regimen';
import { versionTakenAt } from '@/domain/medications/versions';
import { Refusal } from '@/domain/refusal';
import { oneDay } from '@/domain/time/days';
import { dayOf, type LocalTime, localTime, type Now, timeOf } from '@/domain/time/wallClock';
import type { Transaction } from '../storage/Transaction';
import { rollSupplies } from './supply';

/** A `Dose` will do. The slot finds it even after its time was moved. */
export type DoseKey = Pick<Dose, 'medicationId' | 'day' | 'time'> & { slot?: string };
type AnswerKey = Pick<Answer, 'medicationId' | 'day' | 'slot'>;
type Outcome = 'taken' | 'skipped';

const TOO_OLD = `A dose can be recorded for ${CATCH_UP_DAYS} days.`;

const isKnownBy = (key: AnswerKey) => (answer: Answer) =>
  answer.medicationId === key.medicationId && answer.slot === key.slot;

async function record(tx: Transaction, keys: readonly DoseKey[], outcome: Outcome, when: Now) {
  const recorded: Answer[] = [];
  for (const { medicationId, day, time, slot } of keys) {
    const medications = tx.all('medications').filter(({ id }) => id === medicationId);
    const answers = await tx.history('answers', oneDay(day));
    const doses = dosesIn(medications, answers, oneDay(day), when).filter(
      ({ answer }) => !answer?.unscheduled,
    );
    const dose =
      doses.find((each) => each.time === time) ?? doses.find((each) => each.slot === slot);
    if (!dose || !canAnswer(dose, when)) continue;
    const answer = answerTo(dose, outcome, when);
    await tx.addEntries('answers', [answer]);
    recorded.push(answer);
  }
  if (recorded.length === 0) return recorded;
  await rollSupplies(tx);
  // A restored diary has medications, and no zone to notice a change from.
  if (tx.setting('zone') === undefined) tx.set('zone', when.zone);
  return recorded;
}

/** Returns the new answers. A dose that already has one keeps it. */
export function answerDoses(tx: Transaction, doses: readonly DoseKey[], outcome: Outcome) {
  if (doses.some(({ day }) => day < catchUpRange(tx.now.day).from)) throw new Refusal(TOO_OLD);
  return record(tx, doses, outcome, tx.now);
}

/** As of when Taken was pressed. It passes over doses that are answered, gone or too old. */
export const takeFromReminder = (tx: Transaction, doses: readonly DoseKey[], pressed: Now) =>
  record(tx, doses, 'taken', pressed);

/** Removes an answer that may still be changed, and returns it. */
async function withdraw(tx: Transaction, key: AnswerKey): Promise<Answer | undefined> {
  const answer = (await tx.history('answers', oneDay(key.day))).entries.find(isKnownBy(key));
  if (answer && !canChange(answer, tx.now)) {
    throw new Refusal(`An answer can be changed for ${CHANGE_HOURS} hours.`);
  }
  await tx.removeEntries('answers', oneDay(key.day), isKnownBy(key));
  return answer;
}

export async function undoAnswers(tx: Transaction, answers: readonly AnswerKey[]) {
  for (const key of answers) await withdraw(tx, key);
}

function checkTakenAt(at: LocalTime, now: Now) {
  if (at > localTime(now)) throw new Refusal('That time has not come yet.');
  if (dayOf(at) < catchUpRange(now.day).from) throw new Refusal(TOO_OLD);
}

/** The time belongs to a taken dose and the reason to a skipped one. */
export async function changeAnswer(
  tx: Transaction,
  key: AnswerKey,
  change: { outcome: Outcome; takenAt?: LocalTime; reason?: string },
) {
  const old = await withdraw(tx, key);
  if (!old) throw new Refusal('This dose has no answer to change.');
  const { takenAt: oldTakenAt, reason: oldReason, ...facts } = old;
  const { outcome, takenAt = oldTakenAt, reason = oldReason } = change;
  const answer: Answer = { ...facts, outcome };

  if (outcome === 'skipped' && reason?.trim()) answer.reason = reason.trim();
  if (outcome === 'taken' && takenAt) answer.takenAt = takenAt;
  if (answer.takenAt && answer.takenAt !== oldTakenAt) checkTakenAt(answer.takenAt, tx.now);
  await tx.addEntries('answers', [answer]);
}

/** An as-needed or extra dose, taken now unless `at` is earlier. */
export async function logDose(
  tx: Transaction,
  medicationId: string,
  dose: { at?: LocalTime; amount?: number } = {},
): Promise<Answer> {
  const { at = localTime(tx.now) } = dose;
  checkTakenAt(at, tx.now);
  const medication = tx.get('medications', medicationId);
  const isEarlier = at < localTime(tx.now);
  const version = versionTakenAt(medication, at, tx.now);
  const answer: Answer = {
    medicationId,
    day: dayOf(at),
    time: timeOf(at),
    slot: tx.newId(),
    unscheduled: true,
    outcome: 'taken',
    strength: version.strength,
    amount: dose.amount ?? amountsOf(version)[0] ?? null,
    unit: version.unit,
    answeredAt: tx.now.at,
    takenAt: at,
    ...(isEarlier && { recordedLater: true }),
  };
  await tx.addEntries('answers', [answer]);
  await rollSupplies(tx);
  return answer;
}
