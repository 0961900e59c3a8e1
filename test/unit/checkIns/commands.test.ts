import { deleteCheckIn, saveCheckIn } from '@/diary/checkIns';
import type { Diary } from '@/diary/storage/Diary';
import { ALL_DAYS } from '@/domain/time/days';
import { fakeDevice } from '../../fakes/device';
import { atEachWrite, openDiary } from '../../support/diary';

const stored = async (diary: Diary) => (await diary.history('checkIns', ALL_DAYS)).entries;
const daysIn = async (diary: Diary) => (await stored(diary)).map(({ day }) => day);
const save = (diary: Diary, day: string, editedDay?: string) =>
  diary.write((tx) => saveCheckIn(tx, { day, score: 6, note: '' }, editedDay));

it('takes today and 30 days back, and refuses a day either side', async () => {
  const { diary } = await openDiary(fakeDevice({ now: '2027-04-15T23:59' }));
  await save(diary, '2027-04-15');
  await save(diary, '2027-03-16');
  await expect(save(diary, '2027-04-16')).rejects.toThrow('in the future');
  await expect(save(diary, '2027-03-15')).rejects.toThrow('30 days back');
  expect(await daysIn(diary)).toEqual(['2027-03-16', '2027-04-15']);
});

it('goes by the date on the wall, which travel never shifts', async () => {
  const { device, diary } = await openDiary(
    fakeDevice({ now: '2027-04-16T00:30', zone: 'Pacific/Auckland' }),
  );
  await save(diary, '2027-04-16');
  device.clock.travelTo('America/Los_Angeles');
  await save(diary, '2027-04-16', '2027-04-16');
  expect(await daysIn(diary)).toEqual(['2027-04-16']);
});

it('replaces the whole check-in, and deletes only its own day', async () => {
  const { diary } = await openDiary();
  await diary.write((tx) =>
    saveCheckIn(tx, { day: '2027-04-15', score: 2, note: 'low', anxiety: 3 }),
  );
  await save(diary, '2027-04-14');
  await save(diary, '2027-04-15');
  await diary.write((tx) => deleteCheckIn(tx, '2027-04-14'));
  expect(await stored(diary)).toEqual([
    { day: '2027-04-15', score: 6, note: '', updatedAt: diary.now().at },
  ]);
});

it('moves a check-in to another month whole, wherever the power is cut', () =>
  atEachWrite(
    'cutPowerAfter',
    async () => {
      const opened = await openDiary();
      await save(opened.diary, '2027-04-01');
      return opened;
    },
    ({ diary }) => save(diary, '2027-03-31', '2027-04-01'),
    async ({ reopen }, { resolved }) => {
      const allowed = resolved ? [['2027-03-31']] : [['2027-03-31'], ['2027-04-01']];
      expect(allowed).toContainEqual(await daysIn(await reopen()));
    },
  ));
