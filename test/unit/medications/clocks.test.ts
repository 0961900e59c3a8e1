import { addMedication, removeLaterEntries, stopMedication } from '@/diary/medications/medications';
import { adherenceOf } from '@/domain/doses/adherence';
import type { Dose } from '@/domain/doses/doses';
import { todaysDoses } from '@/domain/doses/today';
import { comingDoses } from '@/domain/doses/upcoming';
import { medicationStatus } from '@/domain/medications/versions';
import { eachDay } from '@/domain/time/days';
import { HOUR_MS, localTime, toInstant } from '@/domain/time/wallClock';
import { prescribe, tablets } from '../../support/prescribe';

const instants = (doses: Dose[], zone: string) =>
  doses.map((dose) => `${new Date(toInstant(localTime(dose), zone)).toISOString().slice(0, 16)}Z`);

it.each(['00:00', '07:59', '08:00', '08:01', '20:00', '23:59'])(
  'has 28 doses in the 14 days from %s',
  async (time) => {
    const life = await prescribe(`2027-04-15T${time}`, tablets(['08:00', '20:00']));
    const ahead = comingDoses([life.medication()], await life.answers(), life.diary.now(), 14);
    expect(ahead).toHaveLength(28);
  },
);

it('keeps wall-clock times when the clocks go forward', async () => {
  const zone = 'Europe/Berlin';
  const life = await prescribe('2027-03-22T07:00', tablets(['08:00', '20:00']), { zone });
  const doses = await life.doses('2027-03-22', '2027-04-04');
  expect(doses.map(({ time }) => time)).toEqual(Array(14).fill(['08:00', '20:00']).flat());
  expect(instants(doses, zone)).toEqual(
    expect.arrayContaining(['2027-03-27T07:00Z', '2027-03-28T06:00Z']),
  );
});

it('makes a repeated time due once, the first time', async () => {
  const zone = 'America/New_York';
  const life = await prescribe('2027-11-05T12:00', tablets(['01:30', '09:00']), { zone });
  expect(instants(await life.doses('2027-11-07'), zone)).toEqual([
    '2027-11-07T05:30Z',
    '2027-11-07T14:00Z',
  ]);
  await life.take('2027-11-07T01:30');
  life.clock.pass(HOUR_MS);
  expect(life.diary.now().time).toBe('01:30');
  expect(await life.day('2027-11-07')).toEqual(['01:30 50 mg taken', '09:00 50 mg pending']);
});

it('moves a time that does not exist forward by the gap', async () => {
  const zone = 'America/New_York';
  const life = await prescribe('2027-03-13T12:00', tablets(['02:30']), { zone });
  expect(instants(await life.doses('2027-03-14'), zone)).toEqual(['2027-03-14T07:30Z']);
  life.clock.passUntil('2027-03-14T06:29');
  expect(await life.day('2027-03-14')).toEqual(['02:30 50 mg pending']);
  life.clock.passUntil('2027-03-14T06:30');
  expect(await life.day('2027-03-14')).toEqual(['02:30 50 mg missed']);
});

it('follows the device to another zone and leaves history where it was', async () => {
  const life = await prescribe('2027-02-08T12:00', tablets(['22:00']), {
    zone: 'America/New_York',
  });
  await life.take('2027-02-08T22:00', '2027-02-08T22:05');
  life.clock.travelTo('America/Los_Angeles');
  life.clock.passUntil('2027-02-09T15:00');
  const tuesday = await life.doses('2027-02-09');
  expect(instants(tuesday, 'America/Los_Angeles')).toEqual(['2027-02-10T06:00Z']);
  expect(await life.doses('2027-02-08')).toMatchObject([
    { status: 'taken', answer: { takenAt: '2027-02-08T22:05' } },
  ]);
});

it('gives each day of a planned step one dose', async () => {
  const zone = 'America/Denver';
  const life = await prescribe('2027-03-01T07:00', tablets(['21:00'], { strength: '25 mg' }), {
    zone,
    endDay: '2027-03-14',
  });
  await life.diary.write((tx) =>
    addMedication(tx, { name: 'Lamotrigine', regimen: tablets(['21:00']), startDay: '2027-03-15' }),
  );
  life.clock.passUntil('2027-03-14T12:00');
  const doses = await life.doses('2027-03-14', '2027-03-15');
  expect(doses.map(({ strength }) => strength)).toEqual(['25 mg', '50 mg']);
  expect(instants(doses, zone)).toEqual(['2027-03-15T03:00Z', '2027-03-16T03:00Z']);
});

it('counts 189 missed doses after three weeks away', async () => {
  const regimen = tablets(['08:00', '14:00', '20:00']);
  const life = await prescribe('2027-02-01T07:00', regimen);
  await life.diary.write((tx) => ['B', 'C'].map((name) => addMedication(tx, { name, regimen })));
  life.clock.passUntil('2027-02-22T07:00');
  expect(adherenceOf(await life.doses('2027-01-01', '2027-02-22')).missed).toBe(189);
});

it('tracks nothing from before a medication was entered', async () => {
  const life = await prescribe('2027-02-10T09:00', tablets(['08:00', '20:00']), {
    startDay: '2027-01-01',
  });
  expect((await life.doses('2027-01-01', '2027-02-10')).map(localTime)).toEqual([
    '2027-02-10T20:00',
  ]);
});

it('shows doses from either side of midnight while they are near', async () => {
  const life = await prescribe('2027-02-10T12:00', tablets(['00:30', '23:00']));
  const shownAt = async (at: string) => {
    life.clock.passUntil(at);
    const { groups } = todaysDoses([life.medication()], await life.answers(), life.diary.now());
    return groups.map((group) => localTime(group).slice(8));
  };
  expect(await shownAt('2027-02-10T13:00')).toEqual(['10T23:00']);
  expect(await shownAt('2027-02-10T23:45')).toEqual(['10T23:00', '11T00:30']);
  expect(await shownAt('2027-02-11T01:59')).toEqual(['10T23:00', '11T00:30', '11T23:00']);
  expect(await shownAt('2027-02-11T02:00')).toEqual(['11T00:30', '11T23:00']);
});

describe('after flying west', () => {
  it('a stop comes after the change made before the flight', async () => {
    const life = await prescribe('2027-02-01T07:00', tablets(['15:00', '21:00']));
    life.clock.passUntil('2027-02-03T18:00');
    await life.edit({ regimen: tablets(['15:00', '21:00'], { strength: '100 mg' }) });
    life.clock.travelTo('America/Los_Angeles');
    await life.diary.write((tx) => stopMedication(tx, life.id));
    expect(await life.doses('2027-02-03', '2027-03-01')).toEqual([]);
    expect(await life.day('2027-02-02')).toEqual(['15:00 50 mg missed', '21:00 50 mg missed']);
  });

  it('a stopped medication stays stopped and offers no dose again', async () => {
    const life = await prescribe('2027-02-01T07:00', tablets(['15:00']));
    life.clock.passUntil('2027-02-01T19:00');
    await life.diary.write((tx) => stopMedication(tx, life.id));
    life.clock.travelTo('America/Los_Angeles');
    expect(medicationStatus(life.medication(), life.diary.now())).toBe('stopped');
    expect(await life.day('2027-02-01')).toEqual(['15:00 50 mg missed']);
  });
});

describe('a wrong date', () => {
  async function twentyTaken() {
    const life = await prescribe('2027-02-01T07:00', tablets(['08:00']));
    for (const day of eachDay({ from: '2027-02-01', to: '2027-02-20' })) {
      await life.take(`${day}T08:00`);
    }
    return life;
  }

  it('set a year ahead leaves no mark', async () => {
    const life = await twentyTaken();
    life.clock.setTo('2028-02-20T09:00');
    await life.reopen();
    expect(adherenceOf(await life.doses('2028-01-22', '2028-02-20')).percent).toBe(0);
    life.clock.setTo('2027-02-20T09:00');
    expect(adherenceOf(await life.doses('2027-01-22', '2027-02-20'))).toEqual({
      taken: 20,
      skipped: 0,
      missed: 0,
      percent: 100,
    });
    expect(await life.day('2027-02-21')).toEqual(['08:00 50 mg pending']);
  });

  it.each(['2027-02-05T09:00', '2026-02-20T09:00'])('of %s cannot erase history', async (wrong) => {
    const life = await twentyTaken();
    const { versions } = life.medication();
    life.clock.setTo(wrong);
    await expect(life.edit({ regimen: tablets(['10:00']) })).rejects.toThrow('Check the date');
    await expect(life.diary.write((tx) => stopMedication(tx, life.id))).rejects.toThrow(
      'Check the date',
    );
    await life.edit({ notes: 'With food' });
    expect(life.medication()).toMatchObject({ versions, notes: 'With food' });
  });

  it('does not lock the medication until that date comes', async () => {
    const life = await twentyTaken();
    await life.take('2028-02-20T08:00');
    await life.edit({ regimen: tablets(['10:00']) });
    life.clock.setTo('2027-02-20T09:00');
    await life.diary.write((tx) => removeLaterEntries(tx, life.id));
    await life.diary.write((tx) => stopMedication(tx, life.id));
    expect(await life.doses('2027-01-01', '2028-12-31')).toHaveLength(20);
  });

  it('at entry is put right by changing the start date', async () => {
    const life = await prescribe('2028-02-01T07:00', tablets(['08:00']));
    life.clock.setTo('2027-02-01T07:05');
    await life.edit({ startDay: '2027-02-01' });
    expect(await life.day('2027-02-01')).toEqual(['08:00 50 mg pending']);
  });
});
