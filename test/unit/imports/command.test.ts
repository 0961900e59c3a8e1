import { saveCheckIn } from '@/diary/checkIns';
import { applyImport, previewImport, undoImport } from '@/diary/imports';
import { answerDoses } from '@/diary/medications/answers';
import { addMedication, editMedication } from '@/diary/medications/medications';
import { readContents } from '@/diary/storage/contents';
import type { Diary } from '@/diary/storage/Diary';
import { contentsSchema } from '@/domain/contentsSchema';
import { dosesIn } from '@/domain/doses/doses';
import { unpaced } from '@/domain/imports/pace';
import { endDayOf, startDayOf } from '@/domain/medications/versions';
import { atEachWrite, openDiary } from '../../support/diary';
import { IMPORT_FILES, lines } from '../../support/importFiles';
import { readingOf } from './read';

const moods = (...rows: string[]) => lines('Date,Mood,Note', ...rows);
const doses = (...rows: string[]) => lines('Time;Name;Dosage;Taken', ...rows);
const regimen = {
  strength: '50 mg',
  unit: 'tablet' as const,
  schedule: {
    type: 'fixed' as const,
    slots: [{ time: '09:00', amount: 1 }],
    days: { type: 'daily' as const },
  },
};

async function bring(diary: Diary, file: string, replace = false) {
  const reading = await readingOf(file);
  return (await diary.write((tx) => applyImport(tx, reading, { replace }, unpaced))).id;
}

async function preview(diary: Diary, file: string) {
  const reading = await readingOf(file);
  return diary.write((tx) => previewImport(tx, reading, unpaced));
}

const undo = (diary: Diary, id: string) => diary.write((tx) => undoImport(tx, id));
const checkIn = (diary: Diary, day: string, note: string) =>
  diary.write((tx) => saveCheckIn(tx, { day, score: 2, note, sleepHours: 5 }, day));
const notesIn = async (diary: Diary) =>
  (await readContents(diary)).checkIns.map(({ note }) => note);

async function dosesUpToToday(diary: Diary) {
  const { medications, answers } = await readContents(diary);
  const range = { from: '2026-01-01', to: diary.now().day };
  return dosesIn(medications, { entries: answers, unreadable: [] }, range, diary.now()).map(
    ({ day, time, status }) => `${day} ${time} ${status}`,
  );
}

describe('check-ins', () => {
  const file = moods('2019-06-01,8,old', '2027-04-14,9,theirs', '2027-04-16,7,tomorrow');

  it('keeps existing days and leaves out future ones, and a preview writes nothing', async () => {
    const { diary, device, reopen } = await openDiary();
    await checkIn(diary, '2027-04-14', 'mine');
    const { writes } = device.disk;
    expect(await preview(diary, file)).toMatchObject({
      checkIns: { fresh: [{ day: '2019-06-01' }], differing: [{ stored: { note: 'mine' } }] },
      future: 1,
    });
    expect(device.disk.writes).toBe(writes);
    await bring(diary, file);
    expect(await notesIn(await reopen())).toEqual(['old', 'mine']);
  });

  it('replaces when asked, keeping what the file has no place for, and undo puts it all back', async () => {
    const { diary, reopen } = await openDiary();
    await checkIn(diary, '2027-04-14', 'mine');
    const before = await readContents(diary);
    const id = await bring(diary, file, true);
    expect((await readContents(diary)).checkIns[1]).toMatchObject({
      score: 9,
      note: 'theirs',
      sleepHours: 5,
    });
    await undo(await reopen(), id);
    expect(await readContents(await reopen())).toEqual(before);
  });

  it('keeps on undo what was edited since', async () => {
    const { diary } = await openDiary();
    await checkIn(diary, '2027-04-14', 'mine');
    const id = await bring(diary, file, true);
    await checkIn(diary, '2019-06-01', 'old, edited');
    await checkIn(diary, '2027-04-14', 'theirs, edited');
    await undo(diary, id);
    expect(await notesIn(diary)).toEqual(['old, edited', 'theirs, edited']);
    await expect(undo(diary, id)).rejects.toThrow('already been undone');
  });

  it('gets back to the person’s own entry when the older of two imports is undone first', async () => {
    const { diary } = await openDiary();
    await checkIn(diary, '2027-04-14', 'mine');
    const first = await bring(diary, file, true);
    const second = await bring(diary, moods('2019-06-01,7,newer', '2027-04-14,7,newest'), true);
    await undo(diary, first);
    expect(await notesIn(diary)).toEqual(['newer', 'newest']);
    await undo(diary, second);
    expect(await notesIn(diary)).toEqual(['mine']);
  });
});

describe('doses', () => {
  it('come as history, with no reminder and no miss but the file’s own', async () => {
    const { diary } = await openDiary();
    await bring(diary, IMPORT_FILES.MyTherapy);
    expect(await dosesUpToToday(diary)).toEqual([
      '2026-01-13 22:00 taken',
      '2026-01-14 22:00 skipped',
      '2026-01-15 22:00 missed',
      '2026-01-16 14:05 taken',
    ]);
    const { medications } = await readContents(diary);
    expect(
      medications.map((each) => [each.name, each.remindersOn, startDayOf(each), endDayOf(each)]),
    ).toEqual([
      ['Lithium 400 mg, slow', false, '2026-01-13', '2026-01-15'],
      ['Promethazine', false, '2026-01-16', '2026-01-16'],
    ]);
  });

  it('from a later, overlapping export join the same medication, even after a rename', async () => {
    const { diary } = await openDiary();
    await bring(diary, doses('2026-02-01 08:00;Iron 5mg;1;x', '2026-02-02 08:00;Iron 5mg;1;'));
    await diary.write((tx) =>
      editMedication(tx, tx.all('medications')[0]!.id, { name: 'Ferrous' }),
    );
    const before = await readContents(diary);

    const later = doses('2026-02-02 08:00;iron 5 mg;1;x', '2026-02-03 08:00;iron 5 mg;1;x');
    const id = await bring(diary, later, true);
    expect(await dosesUpToToday(diary)).toEqual(
      ['01', '02', '03'].map((date) => `2026-02-${date} 08:00 taken`),
    );
    expect((await readContents(diary)).medications.map(endDayOf)).toEqual(['2026-02-03']);
    await undo(diary, id);
    expect(await readContents(diary)).toEqual(before);
  });

  it('never double those of a medication that the diary tracks', async () => {
    const { diary, device } = await openDiary();
    const medicationId = await diary.write((tx) =>
      addMedication(tx, { name: 'Sertraline', regimen }),
    );
    device.clock.passUntil('2027-04-16T13:00');
    await diary.write((tx) =>
      answerDoses(tx, [{ medicationId, day: '2027-04-15', time: '09:00' }], 'taken'),
    );

    const file = doses(...[14, 15, 16].map((date) => `2027-04-${date} 08:30;SERTRALINE 50 mg;1;x`));
    expect((await preview(diary, file)).tracked).toBe(2);
    await bring(diary, file, true);
    expect(await dosesUpToToday(diary)).toEqual([
      '2027-04-14 08:30 taken',
      '2027-04-15 09:00 taken',
      '2027-04-16 09:00 missed',
    ]);
  });

  it('leave their medication on undo once it has been given a schedule', async () => {
    const { diary } = await openDiary();
    const id = await bring(diary, doses('2026-02-01 08:00;Iron;1;x', '2026-02-01 08:00;Zinc;1;x'));
    await diary.write((tx) =>
      editMedication(tx, tx.all('medications')[0]!.id, { regimen }, { restart: true }),
    );
    await undo(diary, id);
    expect((await readContents(diary)).medications).toMatchObject([{ name: 'Iron' }]);
    expect(await dosesUpToToday(diary)).toEqual(['2027-04-15 09:00 pending']);
  });
});

it.each(Object.entries(IMPORT_FILES))(
  'stores valid records from %s, and nothing the second time',
  async (_, file) => {
    const { diary, reopen } = await openDiary();
    await bring(diary, file);
    const once = await readContents(await reopen());
    expect(contentsSchema.parse(once)).toEqual(once);
    await expect(bring(await reopen(), file, true)).rejects.toThrow('already in your diary');
    expect(await readContents(await reopen())).toEqual(once);
  },
);

it('writes nothing when it is cancelled at its last step', async () => {
  const { diary, reopen } = await openDiary();
  const before = await readContents(diary);
  const reading = await readingOf(IMPORT_FILES.MyTherapy);
  const cancel = (done: number) =>
    done === 1 ? Promise.reject(new Error('Cancelled')) : undefined;
  await expect(
    diary.write((tx) => applyImport(tx, reading, { replace: false }, cancel)),
  ).rejects.toThrow('Cancelled');
  expect(await readContents(await reopen())).toEqual(before);
});

describe.each(['cutPowerAfter', 'fill'] as const)('%s each write', (fault) => {
  const checkIns = moods('2019-06-01,8,old', '2027-04-14,9,theirs');
  async function summaryOf(diary: Diary) {
    const { answers, medications, imports } = await readContents(diary);
    return [await notesIn(diary), answers.length, medications.length, imports.length].join(' ');
  }

  it.each([
    ['an import of check-ins', (diary: Diary) => bring(diary, checkIns, true), 'old,theirs 2 2 2'],
    ['an import of doses', (diary: Diary) => bring(diary, IMPORT_FILES.MyTherapy), 'mine 6 4 2'],
    ['an undo', undo, 'mine 0 0 0'],
  ])('of %s leaves the old diary or the new one', (_, job, after) =>
    atEachWrite(
      fault,
      async () => {
        const opened = await openDiary();
        await checkIn(opened.diary, '2027-04-14', 'mine');
        return { ...opened, id: await bring(opened.diary, IMPORT_FILES.MedTimer) };
      },
      ({ diary, id }) => job(diary, id),
      async ({ reopen }, { resolved }) => {
        expect(resolved ? [after] : ['mine 2 2 1', after]).toContain(
          await summaryOf(await reopen()),
        );
      },
    ),
  );
});
