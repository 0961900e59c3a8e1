import { computeDosesInBatches, dosesIn } from '@/domain/doses/doses';
import { ascending } from '@/domain/order';
import { lastDays } from '@/domain/time/days';
import { nowAt } from '@/domain/time/wallClock';
import { crowdedDiary, TODAY } from '../../support/sampleDiaries';

const { medications, answers: entries } = crowdedDiary(400, 3);
const answers = { entries: entries.toSorted(ascending(({ day }) => day)), unreadable: [] };
const range = lastDays(400, TODAY);
const now = nowAt(Date.parse(`${TODAY}T08:05Z`), 'UTC');

it('computes the same doses in batches as in one pass', async () => {
  const doses = await computeDosesInBatches(medications, answers, range, now, async () => {});

  expect(doses.length).toBeGreaterThan(400);
  expect(doses).toEqual(dosesIn(medications, answers, range, now));
});

it('stops when a pause between batches rejects', async () => {
  const pause = jest
    .fn()
    .mockResolvedValueOnce(undefined)
    .mockRejectedValue(new Error('Cancelled'));

  await expect(computeDosesInBatches(medications, answers, range, now, pause)).rejects.toThrow(
    'Cancelled',
  );
  expect(pause).toHaveBeenCalledTimes(2);
});
