import fc from 'fast-check';
import { zipSync } from 'fflate';
import { applyImport, undoImport } from '@/diary/imports';
import { readContents } from '@/diary/storage/contents';
import { contentsSchema } from '@/domain/contentsSchema';
import { unpaced } from '@/domain/imports/pace';
import type { Reading, Replies } from '@/domain/imports/reading';
import { CHECK_IN_COLUMNS } from '@/domain/rawExport/checkIns';
import { csvPieces } from '@/domain/rawExport/csv';
import { Refusal } from '@/domain/refusal';
import { openDiary } from '../../support/diary';
import { IMPORT_FILES } from '../../support/importFiles';
import { outcomeOf } from './read';

const OWN = {
  day: '2026-03-02',
  score: 3,
  note: '=mine',
  anxiety: 2,
  sideEffects: ['Tremor'],
  updatedAt: 0,
};
const ownCsv = [...csvPieces([{ ...OWN, score: 4 }], CHECK_IN_COLUMNS)]
  .map(({ text }) => text)
  .join('');
const archive = Uint8Array.from(Buffer.from(IMPORT_FILES.MyTherapy));
const FILES = [
  ...Object.values(IMPORT_FILES),
  ownCsv,
  zipSync({ archive }, { mtime: '2026-01-20T12:00' }),
].map((file) => Buffer.from(file));
const INSERTS = [
  '',
  '"',
  ',',
  ';',
  '\n',
  '\r',
  '\0',
  '0',
  '9',
  '-',
  ':',
  '/',
  'null',
  '[]',
  '1e99',
  '__proto__',
];

const edit = fc.record({
  at: fc.nat(),
  removed: fc.constantFrom(0, 1, 1, 2, 7, 40, 9999),
  inserted: fc.oneof(
    fc.constantFrom(...INSERTS).map((text) => Buffer.from(text)),
    fc.uint8Array({ maxLength: 3 }),
  ),
});

const mutatedFile = fc
  .tuple(fc.constantFrom(...FILES), fc.array(edit, { minLength: 1, maxLength: 4 }))
  .map(([file, edits]) =>
    edits.reduce((bytes, { at, removed, inserted }) => {
      const start = at % (bytes.length + 1);
      return Buffer.concat([bytes.subarray(0, start), inserted, bytes.subarray(start + removed)]);
    }, file),
  );

async function readWithReplies(file: Uint8Array, replies: Replies = {}): Promise<Reading> {
  const outcome = await outcomeOf(file, replies);
  if (!('about' in outcome)) return outcome;
  if (replies[outcome.about]) throw new Error('The same question came twice');
  const moodNames =
    outcome.about === 'moodNames' ? new Map(outcome.names.map(({ key }) => [key, 3])) : undefined;
  return readWithReplies(file, {
    dateOrder: 'monthFirst',
    scale: { worst: 0, best: 5 },
    moodNames,
  });
}

it('5,000 mutated files are each refused with nothing written, or imported whole and undone', async () => {
  const { diary, reopen } = await openDiary();
  await diary.write((tx) => tx.addEntries('checkIns', [OWN]));
  const before = await readContents(diary);
  const counts = { imported: 0, refused: 0 };

  for (const file of fc.sample(mutatedFile, { seed: 6, numRuns: 5000, unbiased: true })) {
    try {
      const reading = await readWithReplies(file);
      const { id, added } = await diary.write((tx) =>
        applyImport(tx, reading, { replace: true }, unpaced),
      );
      const { checkIns, answers } = contentsSchema.parse(await readContents(diary));
      const imported = checkIns.filter(({ importId }) => importId === id);
      expect(added).toMatchObject({ checkIns: imported.length, doses: answers.length });
      await diary.write((tx) => undoImport(tx, id));
      counts.imported++;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      counts.refused++;
    }
    expect(await readContents(diary)).toEqual(before);
  }

  expect(await readContents(await reopen())).toEqual(before);
  expect(Math.min(counts.imported, counts.refused)).toBeGreaterThan(1000);
});
