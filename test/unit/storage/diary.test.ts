import { saveCheckIn } from '@/diary/checkIns';
import { WrongKeyError } from '@/diary/storage/catalog';
import { Diary, DiaryClosedError } from '@/diary/storage/Diary';
import type { Transaction } from '@/diary/storage/Transaction';
import { ALL_DAYS, eachDay } from '@/domain/time/days';
import { fakeClock } from '../../fakes/clock';
import { damageRow, openDiary } from '../../support/diary';
import { visitOn } from '../../support/visits';

const INDEX_ROW = '00000000-0000-4000-8000-000000000000';

const checkIn = (day: string) => ({ day, score: 5, note: '', updatedAt: 0 });
const add =
  (...days: string[]) =>
  (tx: Transaction) =>
    tx.addEntries('checkIns', days.map(checkIn));
const daysIn = async (diary: Diary) =>
  (await diary.history('checkIns', ALL_DAYS)).entries.map(({ day }) => day);

it('opens only the last month or two, and older ones when asked', async () => {
  const { diary, reopen } = await openDiary();
  const days = eachDay({ from: '2024-01-01', to: '2027-04-15' });
  await diary.write(add(...[...days].reverse()));

  const reopened = await reopen();
  const opened = [...reopened.snapshot.shelves.checkIns].filter(([, page]) => page);
  expect(opened.map(([month]) => month).sort()).toEqual(['2027-03', '2027-04']);
  expect(await daysIn(reopened)).toEqual(days);
});

it('keeps what an unopened month holds when adding to it', async () => {
  const { diary, reopen } = await openDiary();
  await diary.write(add('2025-06-20'));
  await (await reopen()).write(add('2025-06-02'));
  expect(await daysIn(await reopen())).toEqual(['2025-06-02', '2025-06-20']);
});

it('loses none of many writes made at once, or during a long read', async () => {
  const { diary, reopen } = await openDiary();
  const old = eachDay({ from: '2023-01-02', to: '2027-03-31' });
  await diary.write(add(...old));

  const busy = await reopen();
  const fresh = eachDay({ from: '2027-04-01', to: '2027-04-15' });
  await Promise.all([daysIn(busy), ...['2023-01-01', ...fresh].map((day) => busy.write(add(day)))]);
  expect(await daysIn(busy)).toEqual(['2023-01-01', ...old, ...fresh]);
  expect(await daysIn(await reopen())).toEqual(await daysIn(busy));
});

it('shows and stores nothing of a change that throws or is not committed', async () => {
  const { device, diary, reopen } = await openDiary();
  const before = diary.snapshot;
  const halfDone = diary.write(async (tx) => {
    tx.put('visits', visitOn('2027-04-16'));
    await saveCheckIn(tx, checkIn('2027-04-16'));
  });
  await expect(halfDone).rejects.toThrow();
  device.disk.failNextWrite();
  await expect(diary.write(add('2027-04-15'))).rejects.toThrow();
  expect(diary.snapshot).toBe(before);

  await diary.write(add('2027-04-14'));
  const reopened = await reopen();
  expect(await daysIn(reopened)).toEqual(['2027-04-14']);
  expect(reopened.snapshot.records.visits).toEqual([]);
});

it('keeps a damaged month as it is, reports it, and puts new entries in a fresh row', async () => {
  const { device, diary, reopen } = await openDiary();
  await diary.write(add('2027-03-30', '2027-04-01'));
  await damageRow(device, 'checkIns/2027-04');
  const stored = device.database.rows().filter(({ id }) => id !== INDEX_ROW);

  const damaged = await reopen();
  await damaged.write(add('2027-04-14'));
  await damaged.write((tx) =>
    tx.removeEntries('checkIns', { from: '2027-04-01', to: '2027-04-30' }),
  );
  await damaged.write(add('2027-04-15'));

  const reopened = await reopen();
  expect(device.database.rows()).toEqual(expect.arrayContaining(stored));
  expect(reopened.snapshot.damaged).toEqual(['checkIns/2027-04']);
  expect(await reopened.history('checkIns', ALL_DAYS)).toEqual({
    entries: [checkIn('2027-03-30'), checkIn('2027-04-15')],
    unreadable: ['2027-04'],
  });
});

it('rebuilds a damaged index from the rows, and writes nothing over it', async () => {
  const { device, diary, reopen } = await openDiary();
  await diary.write(async (tx) => {
    await add('2026-01-05')(tx);
    tx.put('visits', visitOn('2027-04-16'));
    tx.setPhoto('photo', Uint8Array.of(10, 0, 255));
  });
  device.database.damage(INDEX_ROW);
  const stored = device.database.rows();

  await (await reopen()).write(add('2027-04-15'));
  const reopened = await reopen();
  expect(await daysIn(reopened)).toEqual(['2026-01-05', '2027-04-15']);
  expect(reopened.snapshot.records.visits).toEqual([visitOn('2027-04-16')]);
  expect([...(await reopened.photo('photo'))!]).toEqual([10, 0, 255]);
  expect(device.database.rows()).toEqual(expect.arrayContaining(stored));
});

it('does not pass off rows that its key cannot open as an empty diary', async () => {
  const ids = [INDEX_ROW, 'a', 'b'];
  const rows = {
    ids: async () => ids,
    read: async (wanted: readonly string[]) =>
      new Map(wanted.filter((id) => ids.includes(id)).map((id) => [id, null])),
    commit: async () => undefined,
  };
  await expect(Diary.open(rows, fakeClock(), () => 'new')).rejects.toThrow(WrongKeyError);
});

it('finishes waiting writes when it closes, and then holds nothing', async () => {
  const { diary, reopen } = await openDiary();
  await Promise.all([diary.write(add('2027-04-15')), diary.close()]);
  expect(() => diary.snapshot).toThrow(DiaryClosedError);
  await expect(diary.write(add('2027-04-14'))).rejects.toThrow(DiaryClosedError);
  expect(await daysIn(await reopen())).toEqual(['2027-04-15']);
});
