import fc from 'fast-check';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { applyImport } from '@/diary/imports';
import { addMedication } from '@/diary/medications/medications';
import { buildRawExport, type RawExportKind } from '@/diary/rawExport';
import { addContents, readContents } from '@/diary/storage/contents';
import type { CheckIn } from '@/domain/checkIns/schema';
import { unpaced } from '@/domain/imports/pace';
import type { TypedRegimen } from '@/domain/medications/regimen';
import type { DiaryContents } from '@/domain/records';
import { addDays } from '@/domain/time/days';
import { createFormats } from '@/domain/time/formats';
import { BRITAIN } from '../../fakes/device';
import { openDiary } from '../../support/diary';
import { visitOn } from '../../support/visits';
import { readingOf } from './read';

type Opened = Awaited<ReturnType<typeof openDiary>>;

async function diaryWith(contents: Partial<DiaryContents>) {
  const opened = await openDiary();
  await opened.diary.write((tx) => addContents(tx, contents));
  return opened;
}

async function exported(kind: RawExportKind, { diary, device }: Opened) {
  const file = await buildRawExport(kind, device.files, {
    diary,
    formats: createFormats(BRITAIN),
    pace: unpaced,
  });
  return file.read(0, file.size);
}

async function tablesOf(opened: Opened) {
  const files = Object.entries(unzipSync(await exported('tables', opened)));
  const rowsIn = (bytes: Uint8Array) =>
    Papa.parse<Record<string, string>>(Buffer.from(bytes).toString(), {
      header: true,
      skipEmptyLines: true,
    }).data;
  return Object.fromEntries(files.map(([name, bytes]) => [name, rowsIn(bytes)]));
}

/** One of everything, with `text` wherever a person can type. */
async function diarySaying(text: string) {
  const day = '2027-04-15';
  const opened = await diaryWith({
    checkIns: [{ day, score: 4, note: text, sideEffects: [text], updatedAt: 0 }],
    visits: [
      visitOn(day, {
        label: text,
        prepNotes: text,
        ticked: [text],
        discussion: text,
        feelingNote: text,
        nextSteps: text,
      }),
    ],
    questions: [{ id: 'q', text, askedAt: `${day}T08:00` }],
    questionnaires: [
      {
        id: 'g',
        kind: 'gad7',
        day,
        answers: [1, 1, 1, 1, 1, 1, 3],
        difficulty: null,
        completedAt: 0,
      },
    ],
    prescriptions: [{ id: 'p', day, capturedAt: 0, issuedOn: null, text }],
    settings: { safetyPlan: { signs: text, contacts: [{ name: text, phone: text }] } },
  });
  await opened.diary.write(async (tx) => {
    const dose = { strength: text, unit: 'tablet' } as const;
    const schedule = {
      type: 'fixed',
      slots: [{ time: '09:00', amount: 1 }],
      days: { type: 'daily' },
    } satisfies TypedRegimen['schedule'];
    const medicationId = addMedication(tx, {
      name: text,
      notes: text,
      regimen: { ...dose, schedule },
    });
    await tx.addEntries('answers', [
      {
        ...dose,
        medicationId,
        day,
        time: '09:00',
        slot: 's',
        outcome: 'skipped',
        amount: 1,
        answeredAt: 0,
        reason: text,
      },
    ]);
  });
  return opened;
}

it('brings every field of every check-in back from the CSV, with no question', async () => {
  const awkward = fc.constantFrom(
    ...'\'"=+-@,;\t\r\n \0\uFEFF＝',
    '\r\n',
    '<br>',
    '&amp;',
    '😔',
    'sep=;',
    'date,mood',
  );
  const text = fc.oneof(fc.string({ unit: awkward }), fc.string({ unit: 'grapheme' }));
  const severity = fc.integer({ min: 0, max: 3 });
  const fields = fc.record(
    {
      score: fc.integer({ min: 1, max: 5 }),
      note: text,
      updatedAt: fc.integer({ min: 0, max: 2e12 }),
      sleepHours: fc.integer({ min: 0, max: 96 }).map((quarters) => quarters / 4),
      anxiety: severity,
      elevatedMood: severity,
      irritability: severity,
      sideEffects: fc.array(text, { maxLength: 3 }),
      raise: fc.boolean(),
    },
    { requiredKeys: ['score', 'note', 'updatedAt'] },
  );
  const checkIns: CheckIn[] = fc
    .sample(fields, { seed: 6, numRuns: 2500 })
    .map((each, index) => ({ ...each, day: addDays('2019-01-01', index) }));

  const reading = await readingOf(await exported('checkIns', await diaryWith({ checkIns })));
  const { diary, reopen } = await openDiary();
  const { id } = await diary.write((tx) => applyImport(tx, reading, { replace: false }, unpaced));
  expect((await readContents(await reopen())).checkIns).toEqual(
    checkIns.map((each) => ({ ...each, importId: id })),
  );
});

it('writes every record to JSON as it is stored', async () => {
  const opened = await diarySaying('"quoted"\nline');
  const more = Array.from({ length: 2100 }, (_, index) => ({
    day: addDays('2019-01-01', index),
    score: 5,
    note: '',
    updatedAt: 0,
  }));
  await opened.diary.write((tx) => tx.addEntries('checkIns', more));
  expect(JSON.parse(Buffer.from(await exported('json', opened)).toString())).toEqual({
    app: 'Mental Care Diary',
    exportedAt: '2027-04-15T07:02:00.000Z',
    ...(await readContents(opened.diary)),
  });
});

it('writes a table of each kind, with missed doses, and its check-ins can be imported', async () => {
  const opened = await diarySaying('plain');
  opened.device.clock.passUntil('2027-04-17T08:00');
  const tables = await tablesOf(opened);
  expect(Object.values(tables).map((rows) => rows.length)).toEqual([1, 2, 1, 1, 1, 1, 1, 1, 1, 1]);
  expect(tables['doses.csv']).toMatchObject([
    { date: '2027-04-15', medication: 'plain', status: 'skipped', reason: 'plain' },
    { date: '2027-04-16', medication: 'plain', status: 'missed', amount: '1' },
  ]);
  expect(tables['questionnaires.csv']).toMatchObject([{ total: '9', item_7: '3', item_8: '' }]);
  expect((await readingOf(await exported('tables', opened))).checkIns).toMatchObject([
    { score: 4 },
  ]);
});

it.each([
  '=SUM(A1)',
  '+SUM(A1)',
  '-SUM(A1)',
  '@SUM(A1)',
  '\t=SUM(A1)',
  ' \n=SUM(A1)\nmore',
  '＝SUM(A1)',
])('lets no cell run %j as a formula', async (formula) => {
  const cells = Object.values(await tablesOf(await diarySaying(formula)))
    .flat()
    .flatMap(Object.values);
  const starts = cells.filter((cell) => cell.includes('SUM')).map((cell) => cell[0]);
  expect(starts.length).toBeGreaterThanOrEqual(20);
  expect(new Set(starts)).toEqual(new Set(["'", '[']));
});

it('leaves no plain copy behind when the disk fills', async () => {
  const opened = await diarySaying('plain');
  opened.device.files.onAppend = () => {
    throw new Error('ENOSPC');
  };
  await expect(exported('json', opened)).rejects.toThrow('ENOSPC');
  expect(opened.device.files.leftovers()).toEqual([]);
});
