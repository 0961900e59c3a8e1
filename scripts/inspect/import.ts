import '@/platform/textDecoder';
import { readFile, stat } from 'node:fs/promises';
import { interpret } from '@/domain/imports/interpret';
import { openFile } from '@/domain/imports/openFile';
import { unpaced } from '@/domain/imports/pace';
import { describeUnusable, type Reading } from '@/domain/imports/reading';
import { checkSize } from '@/domain/imports/refusals';
import { Refusal } from '@/domain/refusal';

const contentsOf = ({ checkIns, doses }: Reading) =>
  doses.length > 0
    ? {
        doses: doses.map(({ medication, day, time, outcome }) => ({
          medication,
          date: day,
          time,
          status: outcome,
        })),
      }
    : { checkIns: checkIns.map(({ day, score, note }) => ({ date: day, score, note })) };

async function outcomeOf(file: string): Promise<object> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  try {
    checkSize((await stat(file)).size);
    const source = await openFile(await readFile(file), timeZone, unpaced);
    const result = await interpret(source, {}, timeZone, unpaced);
    if ('about' in result) return { asks: result.about };
    for (const row of result.unusable)
      console.error(`${file}: ${describeUnusable({ ...row, written: '' })}`);
    return contentsOf(result);
  } catch (error) {
    if (error instanceof Refusal) return { refuses: error.message };
    if (error instanceof Error && 'syscall' in error)
      return { refuses: `This file cannot be opened (${error.message}).` };
    throw error;
  }
}

/** What the app would take from a file. Rows that it cannot use are named on standard error. */
export async function inspectImport(file: string): Promise<object> {
  return { file, ...(await outcomeOf(file)) };
}
