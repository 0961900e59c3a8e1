import { changeAnswer, logDose, takeFromReminder, undoAnswers } from '@/diary/medications/answers';
import { findLastTaken } from '@/diary/medications/lastTaken';
import { adherenceOf } from '@/domain/doses/adherence';
import { limitWarnings, takenIn24Hours } from '@/domain/doses/asNeeded';
import { oneDay } from '@/domain/time/days';
import { HOUR_MS, toInstant } from '@/domain/time/wallClock';
import { asNeeded, british, prescribe, tablets } from '../../support/prescribe';

const DAY = '2027-02-04';
const DUE = `${DAY}T08:00`;

async function daily() {
  const life = await prescribe(`${DAY}T07:00`, tablets(['08:00']));
  return { ...life, key: { medicationId: life.id, day: DAY, time: '08:00', slot: '1' } };
}

it('records one answer for two taps, and keeps the first', async () => {
  const life = await daily();
  await Promise.all([life.answer(DUE, 'skipped'), life.answer(DUE), life.answer(DUE)]);
  await life.diary.write((tx) => takeFromReminder(tx, [life.key], tx.now));
  expect((await life.answers()).entries).toMatchObject([{ outcome: 'skipped' }]);
});

it('stamps an answer from a reminder with the time it was pressed', async () => {
  const life = await daily();
  life.clock.passUntil(`${DAY}T08:03`);
  const pressed = life.diary.now();
  life.clock.passUntil('2027-04-01T19:00');
  const gone = { ...life.key, medicationId: 'gone' };
  await life.diary.write((tx) => takeFromReminder(tx, [life.key, life.key, gone], pressed));
  const { entries } = await life.answers();
  expect(entries).toMatchObject([{ takenAt: `${DAY}T08:03`, answeredAt: pressed.at }]);
  expect(entries[0]).not.toHaveProperty('recordedLater');
});

it('lets an answer be changed for 24 hours from when it was first given', async () => {
  const life = await daily();
  const change = (to: Parameters<typeof changeAnswer>[2]) =>
    life.diary.write((tx) => changeAnswer(tx, life.key, to));
  await life.take(DUE, `${DAY}T08:30`);
  await expect(change({ outcome: 'taken', takenAt: `${DAY}T08:31` })).rejects.toThrow(
    'not come yet',
  );

  life.clock.passUntil('2027-02-05T08:30');
  await change({ outcome: 'skipped', reason: 'Nausea' });
  const [answer] = (await life.answers()).entries;
  expect([answer?.outcome, answer?.reason, answer?.takenAt]).toEqual([
    'skipped',
    'Nausea',
    undefined,
  ]);

  life.clock.passUntil('2027-02-05T08:31');
  await expect(change({ outcome: 'taken' })).rejects.toThrow('24 hours');
  await expect(life.diary.write((tx) => undoAnswers(tx, [life.key]))).rejects.toThrow('24 hours');
});

it('lets a missed dose be answered for 30 days, as recorded later', async () => {
  const life = await daily();
  life.clock.passUntil('2027-03-07T12:00');
  await expect(life.answer(DUE)).rejects.toThrow('30 days');
  const [answer] = await life.answer('2027-02-05T08:00');
  expect([answer?.recordedLater, answer?.takenAt]).toEqual([true, undefined]);
});

it('never lets an extra dose stand in for a scheduled one', async () => {
  const life = await daily();
  life.clock.passUntil(DUE);
  await life.diary.write((tx) => logDose(tx, life.id));
  expect(await life.day(DAY)).toEqual(['08:00 50 mg taken', '08:00 50 mg pending']);
  expect(adherenceOf(await life.doses(DAY)).percent).toBeNull();
});

it('finds the last dose taken by opening one month at a time', async () => {
  const life = await daily();
  await life.take(DUE);
  life.clock.passUntil('2027-09-01T07:00');
  const diary = await life.reopen();
  const find = () => findLastTaken(life.medication(), diary.snapshot.shelves.answers, '2027-09-01');
  expect(find()).toEqual({ unopened: '2027-02' });
  await diary.history('answers', oneDay(DAY));
  expect(find().last?.takenAt).toBe(DUE);
});

describe('as-needed limits', () => {
  async function twoLogged() {
    const life = await prescribe(`${DAY}T07:00`, asNeeded(2, 6));
    for (const time of ['10:00', '16:00']) {
      life.clock.passUntil(`${DAY}T${time}`);
      await life.diary.write((tx) => logDose(tx, life.id));
    }
    const { entries } = await life.answers();
    return {
      ...life,
      count: () => takenIn24Hours(life.medication(), entries, life.diary.now()),
      warnings: (at = life.diary.now().at) =>
        limitWarnings(life.medication(), entries, at, life.diary.now(), british).map(
          (warning) => /maximum|gap/.exec(warning)?.[0],
        ),
    };
  }

  it('count the last 24 hours and not the calendar day', async () => {
    const life = await twoLogged();
    life.clock.passUntil(`${DAY}T21:59`);
    expect(life.warnings()).toEqual(['maximum', 'gap']);
    life.clock.passUntil('2027-02-05T09:59');
    expect([life.count(), life.warnings()]).toEqual([2, ['maximum']]);
    life.clock.passUntil('2027-02-05T10:00');
    expect([life.count(), life.warnings()]).toEqual([1, []]);
  });

  it('go by hours that really passed, whatever the zone', async () => {
    const life = await twoLogged();
    life.clock.pass(HOUR_MS);
    life.clock.travelTo('Asia/Tokyo');
    expect(life.warnings()).toEqual(['maximum', 'gap']);
  });

  it('look both ways from a dose logged afterwards', async () => {
    const life = await twoLogged();
    expect(life.warnings(toInstant(DUE, 'Europe/London'))).toEqual(['maximum', 'gap']);
  });
});
