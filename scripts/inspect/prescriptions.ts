import { readFile } from 'node:fs/promises';
import { readDirections } from '@/domain/prescriptions/directions/readDirections';
import { readPrescription } from '@/domain/prescriptions/readPrescription';
import type { RecognisedText } from '@/domain/prescriptions/recognised';
import { refuseIfTooLong } from '@/domain/prescriptions/textLimit';
import { Refusal } from '@/domain/refusal';
import { linesOf } from '@/domain/text/words';

export const medicationsIn = (page: RecognisedText) =>
  readPrescription(page).candidates.map(({ name, strength }) => ({
    name,
    strength: strength || null,
  }));

/** A row that cannot be read gets an `error` of its own, so that output stays in step with input. */
async function eachRow(file: string, read: (text: string) => object): Promise<object[]> {
  return linesOf(await readFile(file, 'utf8')).map((line) => {
    let id: unknown = null;
    try {
      const row = JSON.parse(line) as { id?: unknown; text?: unknown } | null;
      id = row?.id ?? null;
      if (typeof row?.text !== 'string') throw new Refusal('This row has no "text".');
      return { id, ...read(row.text) };
    } catch (error) {
      if (error instanceof SyntaxError) return { id, error: 'This row is not JSON.' };
      if (error instanceof Refusal) return { id, error: error.message };
      throw error;
    }
  });
}

export const inspectDirections = (file: string) =>
  eachRow(file, (text) => {
    refuseIfTooLong(text);
    const { amount, timesPerDay, everyNDays, asNeeded } = readDirections(text);
    return { doseAmount: amount, timesPerDay, everyNDays, asNeeded };
  });

export const inspectLabels = (file: string) =>
  eachRow(file, (text) => ({ medications: medicationsIn({ text, blocks: [] }) }));
