import type { Answer } from '@/domain/doses/schema';
import { daysAround } from '@/domain/doses/upcoming';
import { pause, resume, stop } from '@/domain/medications/courseEdits';
import {
  type Course,
  editedVersions,
  type EditOptions,
  firstVersions,
  rewrittenAnswer,
} from '@/domain/medications/edits';
import type { TypedRegimen } from '@/domain/medications/regimen';
import { type Rewrite, rewriteDose } from '@/domain/medications/regimenEdits';
import type { ChangeNote, Medication, Regimen } from '@/domain/medications/schema';
import { countedSupply } from '@/domain/medications/supply';
import { type Step, withDoseFrom, withoutStep, withSteps } from '@/domain/medications/taper';
import {
  caughtUp,
  CLOCK_BEHIND,
  tidied,
  type Versions,
  wasMadeLater,
} from '@/domain/medications/timeline';
import { endDayOf, isCurrent, medicationStatus, startDayOf } from '@/domain/medications/versions';
import { Refusal } from '@/domain/refusal';
import { addDays, ALL_DAYS, type Day, type DayRange } from '@/domain/time/days';
import { dayOf, type LocalTime, localTime, type Now } from '@/domain/time/wallClock';
import { removeUnusedPrescriptions } from '../prescriptions/prescriptions';
import type { Transaction } from '../storage/Transaction';
import { countSupply, updateMedication } from './supply';

export interface MedicationInput
  extends Course, Pick<Medication, 'name' | 'notes' | 'remindersOn'> {
  /** How many are left now. Null keeps no count. */
  supply: number | null;
  /** A scanned prescription to link. */
  prescriptionId: string;
}

export const medicationDraftId = (id = 'new', purpose = '') => `medication:${id}:${purpose}`;

const answersOf = (id: string) => (answer: Answer) => answer.medicationId === id;

/** Only a wrong date, then or now, puts an answer on these days. */
export const daysBeyondReach = (now: Now): DayRange => ({
  from: addDays(daysAround(now).to, 1),
  to: ALL_DAYS.to,
});

export const isOwnAnswer = (id: string) => (answer: Answer) =>
  answer.medicationId === id && answer.importId === undefined;

/** With the device's date set far back, a change "from now" would rewrite all that came since. */
async function versionsToEdit(tx: Transaction, id: string): Promise<Versions> {
  const { entries } = await tx.history('answers', daysBeyondReach(tx.now));
  if (entries.some(isOwnAnswer(id))) throw new Refusal(CLOCK_BEHIND);
  return caughtUp(tx.get('medications', id).versions, tx.now);
}

async function editVersions(tx: Transaction, id: string, edit: (versions: Versions) => Versions) {
  updateMedication(tx, id, { versions: edit(await versionsToEdit(tx, id)) });
}

async function rewriteAnswers(tx: Transaction, id: string, rewrite: Rewrite) {
  const range = {
    from: dayOf(rewrite.from ?? ALL_DAYS.from),
    to: dayOf(rewrite.until ?? ALL_DAYS.to),
  };
  const answers = (await tx.history('answers', range)).entries.filter(answersOf(id));
  await tx.removeEntries('answers', range, answersOf(id));
  await tx.addEntries(
    'answers',
    answers.map((answer) => rewrittenAnswer(answer, rewrite)),
  );
}

/** Starts today with reminders on, unless told otherwise. A reason goes with the end date. */
export function addMedication(
  tx: Transaction,
  input: Pick<MedicationInput, 'name' | 'regimen'> & Partial<MedicationInput>,
  note?: ChangeNote,
): string {
  const { name, regimen, startDay = tx.now.day, endDay = null, supply = null } = input;
  const id = tx.newId();
  const entered = localTime(tx.now);
  if (!tx.all('medications').some((other) => isCurrent(other, tx.now))) tx.set('zone', tx.now.zone);
  tx.put('medications', {
    id,
    name,
    notes: input.notes ?? '',
    remindersOn: input.remindersOn ?? true,
    versions: firstVersions({ regimen, startDay, endDay }, tx.now, note),
    trackedFrom: entered,
    supply: supply === null ? null : countedSupply(supply, entered, id, []),
    prescriptionIds: input.prescriptionId ? [input.prescriptionId] : [],
    deleted: false,
    createdAt: tx.now.at,
    updatedAt: tx.now.at,
  });
  return id;
}

/** What is left out stays as it is. A new regimen applies from now, unless `options` say more. */
export async function editMedication(
  tx: Transaction,
  id: string,
  edit: Partial<MedicationInput>,
  options: EditOptions = {},
) {
  const stored = tx.get('medications', id);
  const { name = stored.name, notes = stored.notes, remindersOn = stored.remindersOn } = edit;
  const prescriptionIds = [...new Set(stored.prescriptionIds.concat(edit.prescriptionId ?? []))];
  const edited = { ...stored, name, notes, remindersOn, prescriptionIds, updatedAt: tx.now.at };

  const course = [edit.regimen, edit.startDay, edit.endDay];
  if (options.restart || course.some((part) => part !== undefined)) {
    const { versions, rewrite } = editedVersions(
      await versionsToEdit(tx, id),
      edit,
      tx.now,
      options,
    );
    edited.versions = versions;
    if (rewrite) await rewriteAnswers(tx, id, rewrite);
  }
  const now = localTime(tx.now);
  // Entered while the date was set ahead: putting the start right has to bring its doses along.
  if (startDayOf(edited) < startDayOf(stored) && now < stored.trackedFrom) edited.trackedFrom = now;
  if (options.restart && medicationStatus(stored, tx.now) === 'history') {
    edited.trackedFrom = now;
    // It is the person's own from here on, and undoing the import must leave it.
    delete edited.importId;
  }

  tx.put('medications', edited);
  if (edit.supply !== undefined) await countSupply(tx, id, edit.supply);
}

export async function moveLastDay(tx: Transaction, id: string, endDay: Day | null) {
  if (endDay !== endDayOf(tx.get('medications', id))) await editMedication(tx, id, { endDay });
}

/** Puts right a dose that was typed wrongly, for as long as it applied around `at`. */
export async function correctDose(tx: Transaction, id: string, at: LocalTime, dose: TypedRegimen) {
  const { versions, rewrite } = rewriteDose(tx.get('medications', id).versions, at, dose, tx.now);
  updateMedication(tx, id, { versions });
  await rewriteAnswers(tx, id, rewrite);
}

export const planSteps = (tx: Transaction, id: string, steps: readonly Step[], note?: ChangeNote) =>
  editVersions(tx, id, (versions) => withSteps(versions, steps, tx.now, note));

export const planDose = (tx: Transaction, id: string, day: Day, dose: Regimen, note?: ChangeNote) =>
  editVersions(tx, id, (versions) => withDoseFrom(versions, day, dose, tx.now, note));

export const removePlannedStep = (tx: Transaction, id: string, from: LocalTime) =>
  editVersions(tx, id, (versions) => {
    if (from <= localTime(tx.now)) throw new Refusal('This step has already begun.');
    return withoutStep(versions, from, tx.now);
  });

export const pauseMedication = (
  tx: Transaction,
  id: string,
  { resumeOn = null, ...note }: ChangeNote & { resumeOn?: Day | null } = {},
) => editVersions(tx, id, (versions) => pause(versions, tx.now, resumeOn, note));

export const resumeMedication = (tx: Transaction, id: string, note?: ChangeNote) =>
  editVersions(tx, id, (versions) => resume(versions, tx.now, note));

export const stopMedication = (tx: Transaction, id: string, note?: ChangeNote) =>
  editVersions(tx, id, (versions) => stop(versions, tx.now, note));

export async function deleteMedication(
  tx: Transaction,
  id: string,
  { keepHistory }: { keepHistory: boolean },
) {
  const medication = tx.get('medications', id);
  for (const draft of tx.all('drafts')) {
    if (draft.id.startsWith(medicationDraftId(id))) tx.remove('drafts', draft.id);
  }
  if (keepHistory) {
    if (isCurrent(medication, tx.now)) await stopMedication(tx, id);
    updateMedication(tx, id, { deleted: true, remindersOn: false, supply: null });
  } else {
    await tx.removeEntries('answers', ALL_DAYS, answersOf(id));
    tx.remove('medications', id);
    await removeUnusedPrescriptions(tx, medication.prescriptionIds);
  }
}

/** Removes the changes and answers that were made while the device's date was set ahead. */
export async function removeLaterEntries(tx: Transaction, id: string) {
  const [first, ...rest] = tx.get('medications', id).versions;
  const stray = rest.findIndex((version) => wasMadeLater(version, tx.now));
  const start = wasMadeLater(first, tx.now) ? { ...first, appliedAt: null } : first;
  updateMedication(tx, id, {
    versions: tidied([start, ...(stray < 0 ? rest : rest.slice(0, stray))]),
  });
  await tx.removeEntries('answers', daysBeyondReach(tx.now), isOwnAnswer(id));
}
