import { logDose, undoAnswers } from '@/diary/medications/answers';
import { addRefill } from '@/diary/medications/supply';
import { runsOutBy, supplyOf, supplyRange, supplyText } from '@/domain/medications/supply';
import { dayCount, eachDay } from '@/domain/time/days';
import { asNeeded, british, prescribe, tablets } from '../../support/prescribe';

async function stocked(supply: number, regimen = tablets(['08:00']), endDay: string | null = null) {
  const life = await prescribe('2027-02-01T07:00', regimen, { supply, endDay });
  const range = () => supplyRange([life.medication()], life.diary.now());
  async function outlook() {
    const answers = await life.diary.history('answers', range());
    const found = supplyOf(life.medication(), answers, life.diary.now());
    if (!found) throw new Error('No count is kept');
    return found;
  }
  return { ...life, range, outlook, left: async () => (await outlook()).left };
}

it('takes off taken doses alone, fractions included', async () => {
  const life = await stocked(30, tablets(['08:00'], { amount: 0.5 }));
  for (const day of ['01', '02', '04']) await life.take(`2027-02-${day}T08:00`);
  await life.answer('2027-02-03T08:00', 'skipped');
  const slip = await life.take('2027-02-06T08:00');
  await life.diary.write((tx) => undoAnswers(tx, slip));
  expect(await life.left()).toBe(28.5);
});

it('says how long it lasts and when it runs out', async () => {
  const life = await stocked(10);
  await life.take('2027-02-01T08:00');
  const outlook = await life.outlook();
  expect(outlook).toEqual({ left: 9, daysLeft: 9, runsOutOn: '2027-02-11', isLow: true });
  expect(supplyText(outlook, british)).toBe('9 left, about 9 days');
  expect([runsOutBy(outlook, '2027-02-10'), runsOutBy(outlook, '2027-02-11')]).toEqual([
    false,
    true,
  ]);
});

it('asks for no refill when the course ends first', async () => {
  const life = await stocked(5, tablets(['08:00']), '2027-02-05');
  expect(await life.outlook()).toMatchObject({ runsOutOn: null, isLow: false });
});

it('tells a dose before a count from one after it in the same minute', async () => {
  const life = await stocked(10, asNeeded(null, null));
  const log = () => life.diary.write((tx) => logDose(tx, life.id));
  await log();
  await life.edit({ supply: 20 });
  expect(await life.left()).toBe(20);
  await log();
  expect(await life.left()).toBe(19);
});

it('does not charge a refill for doses taken with none left', async () => {
  const life = await stocked(1);
  for (const day of ['01', '02', '03']) await life.take(`2027-02-${day}T08:00`);
  life.clock.passUntil('2027-02-03T12:00');
  await life.diary.write((tx) => addRefill(tx, life.id, 28));
  expect(await life.left()).toBe(28);
});

it('stays right for months while reading only the last few', async () => {
  const life = await stocked(40);
  let expected = 40;
  for (const day of eachDay({ from: '2027-02-01', to: '2027-08-31' })) {
    await life.take(`${day}T08:00`);
    expected--;
    if (day.endsWith('15')) {
      await life.diary.write((tx) => addRefill(tx, life.id, 30));
      expected += 30;
    }
    expect(await life.left()).toBe(expected);
    expect(dayCount(life.range())).toBeLessThan(70);
  }
});

it('goes on counting after doses were answered with the date a year ahead', async () => {
  const life = await stocked(30);
  await life.take('2027-02-01T08:00');
  for (const day of ['2028-02-01', '2028-02-02']) await life.take(`${day}T08:00`);
  life.clock.setTo('2027-02-02T07:00');
  await life.take('2027-02-02T08:00');
  expect(await life.left()).toBe(28);
});
