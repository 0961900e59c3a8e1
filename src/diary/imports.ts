import type { CheckIn } from '@/domain/checkIns/schema';
import type { Answer } from '@/domain/doses/schema';
import { historyMedication, historyVersions, importedUnder } from '@/domain/imports/medications';
import { eachPaced, type Pace, stage } from '@/domain/imports/pace';
import { type ImportPlan, planImport, spanOf, toWrite } from '@/domain/imports/plan';
import type { ImportedDose, Reading } from '@/domain/imports/reading';
import type { ImportRecord } from '@/domain/imports/schema';
import { Refusal } from '@/domain/refusal';
import { ALL_DAYS, type DayRange } from '@/domain/time/days';
import type { Transaction } from './storage/Transaction';

/** What a file would add to the diary as it stands. It writes nothing. */
export async function previewImport(
  tx: Transaction,
  reading: Reading,
  pace: Pace,
): Promise<ImportPlan> {
  const [checkInDays, doseDays] = [spanOf(reading.checkIns), spanOf(reading.doses)];
  const stored = {
    checkIns: checkInDays ? (await tx.history('checkIns', checkInDays)).entries : [],
    answers: doseDays ? (await tx.history('answers', doseDays)).entries : [],
    medications: tx.all('medications'),
  };
  return planImport(reading, stored, tx.now.day, pace);
}

/** The days that each medication has answers for. */
async function answeredSpans(tx: Transaction) {
  const spans = new Map<string, DayRange>();
  for (const { medicationId, day } of (await tx.history('answers', ALL_DAYS)).entries) {
    spans.set(medicationId, { from: spans.get(medicationId)?.from ?? day, to: day });
  }
  return spans;
}

/** Dates each imported medication by its doses. One with none left goes, unless it was edited. */
async function fitMedications(tx: Transaction) {
  const spans = await answeredSpans(tx);
  for (const medication of tx.all('medications')) {
    if (medication.importId === undefined) continue;
    const span = spans.get(medication.id);
    const isEdited = medication.notes !== '' || medication.prescriptionIds.length > 0;
    if (span) {
      const versions = historyVersions(span, medication.versions[0]);
      tx.put('medications', { ...medication, versions });
    } else if (!isEdited) {
      tx.remove('medications', medication.id);
    }
  }
}

async function addDoses(tx: Transaction, doses: ImportedDose[], importId: string, pace: Pace) {
  const medications = [...tx.all('medications')];
  const ids = new Map<string, string>();
  function idFor(name: string) {
    let medication = importedUnder(name, medications);
    if (!medication) {
      medication = historyMedication({ id: tx.newId(), importId, name }, tx.now);
      medications.push(medication);
      tx.put('medications', medication);
    }
    ids.set(name, medication.id);
    return medication.id;
  }

  const answers: Answer[] = [];
  await eachPaced(doses, pace, ({ medication, ...dose }) => {
    answers.push({ ...dose, medicationId: ids.get(medication) ?? idFor(medication), importId });
  });
  await tx.addEntries('answers', answers);
  await fitMedications(tx);
}

/** Adds what the diary lacks. Entries that differ stay, unless `replace` is chosen. */
export async function applyImport(
  tx: Transaction,
  reading: Reading,
  { replace }: { replace: boolean },
  pace: Pace,
): Promise<ImportRecord> {
  const plan = await previewImport(tx, reading, stage(pace, 0, 0.4));
  const checkIns = toWrite(plan.checkIns, replace);
  const doses = toWrite(plan.doses, replace);
  const span = spanOf([...checkIns, ...doses]);
  if (!span) throw new Refusal('Everything in this file is already in your diary.');

  const replacedCheckIns = replace ? plan.checkIns.differing.map(({ stored }) => stored) : [];
  const replacedAnswers = replace ? plan.doses.differing.map(({ stored }) => stored) : [];
  const importId = tx.newId();

  if (checkIns.length > 0) {
    const replacedOn = new Map(replacedCheckIns.map((checkIn) => [checkIn.day, checkIn]));
    await tx.removeEntries('checkIns', span, ({ day }) => replacedOn.has(day));
    await tx.addEntries(
      'checkIns',
      checkIns.map(({ updatedAt = tx.now.at, ...fields }) => ({
        // Sleep and ratings stay where the other app has no place for them.
        ...replacedOn.get(fields.day),
        ...fields,
        updatedAt,
        importId,
      })),
    );
  }
  if (doses.length > 0) {
    const replaced = new Set(replacedAnswers);
    await tx.removeEntries('answers', span, (answer) => replaced.has(answer));
    await addDoses(tx, doses, importId, stage(pace, 0.4, 0.8));
  }

  const record: ImportRecord = {
    id: importId,
    day: tx.now.day,
    importedAt: tx.now.at,
    format: reading.format,
    added: { checkIns: checkIns.length, doses: doses.length, ...span },
    replacedCheckIns,
    replacedAnswers,
  };
  await tx.addEntries('imports', [record]);
  await pace(1);
  return record;
}

const checkInKey = ({ day }: CheckIn) => day;
const answerKey = ({ medicationId, day, slot }: Answer) => medicationId + day + slot;

/** A later import's list of what it replaced, as it would be had `importId` never happened. */
function without<Entry extends { importId?: string }>(
  importId: string,
  itsReplaced: readonly Entry[],
  laterReplaced: readonly Entry[],
  keyOf: (entry: Entry) => string,
): Entry[] {
  const originals = new Map(itsReplaced.map((entry) => [keyOf(entry), entry]));
  return laterReplaced.flatMap((entry) =>
    entry.importId === importId ? (originals.get(keyOf(entry)) ?? []) : entry,
  );
}

/** Takes out what an import added and puts back what it replaced. What was edited since stays. */
export async function undoImport(tx: Transaction, importId: string) {
  const imports = (await tx.history('imports', ALL_DAYS)).entries;
  const record = imports.find(({ id }) => id === importId);
  if (!record) throw new Refusal('This import has already been undone.');
  const { replacedCheckIns, replacedAnswers = [], added: span = ALL_DAYS } = record;
  const isFromIt = (entry: { importId?: string }) => entry.importId === importId;

  await tx.removeEntries('checkIns', span, isFromIt);
  const keptDays = new Set((await tx.history('checkIns', span)).entries.map(checkInKey));
  await tx.addEntries(
    'checkIns',
    replacedCheckIns.filter(({ day }) => !keptDays.has(day)),
  );

  await tx.removeEntries('answers', span, isFromIt);
  const keptDoses = new Set((await tx.history('answers', span)).entries.map(answerKey));
  const medicationIds = new Set(tx.all('medications').map(({ id }) => id));
  await tx.addEntries(
    'answers',
    replacedAnswers.filter(
      (answer) => medicationIds.has(answer.medicationId) && !keptDoses.has(answerKey(answer)),
    ),
  );
  await fitMedications(tx);

  await tx.removeEntries('imports', ALL_DAYS);
  await tx.addEntries(
    'imports',
    imports
      .filter((other) => other !== record)
      .map((other) => ({
        ...other,
        replacedCheckIns: without(importId, replacedCheckIns, other.replacedCheckIns, checkInKey),
        replacedAnswers: without(importId, replacedAnswers, other.replacedAnswers ?? [], answerKey),
      })),
  );
}
