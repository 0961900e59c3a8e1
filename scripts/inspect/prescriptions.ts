import { readFile } from 'node:fs/promises';
import { readDirections } from '@/domain/prescriptions/directions/readDirections';
import { readPrescription } from '@/domain/prescriptions/readPrescription';
import type { RecognisedText } from '@/domain/prescriptions/recognised';
import { refuseIfTooLong } from '@/domain/prescriptions/textLimit';
import { Refusal } from '@/domain/refusal';

export const medicationsIn = (page: RecognisedText) =>
  readPrescription(page).candidates.map(({ name, strength }) => ({
    name,
    strength: strength || null,
  }));

const NOT_JSON = 'This row is not JSON. Give one whole object on each line.';

/** A row that cannot be read gets an `error` of its own, so that output stays in step with input. */
async function eachRow(file: string, read: (text: string) => object): Promise<object[]> {
  const rows = (await readFile(file, 'utf8')).split(/\r\n?|\n/).map((json) => json.trim());
  return rows.flatMap((json, at) => {
    if (!json) return [];
    const line = at + 1;
    let id: unknown = null;
    try {
      const row = JSON.parse(json) as { id?: unknown; text?: unknown } | null;
      id = row?.id ?? null;
      if (typeof row?.text !== 'string') throw new Refusal('This row has no "text".');
      return { id, ...read(row.text) };
    } catch (error) {
      if (error instanceof SyntaxError) return { id, line, error: NOT_JSON };
      if (error instanceof Refusal) return { id, line, error: error.message };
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
