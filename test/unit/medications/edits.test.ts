import { logDose } from '@/diary/medications/answers';
import {
  correctDose,
  deleteMedication,
  pauseMedication,
  resumeMedication,
  stopMedication,
} from '@/diary/medications/medications';
import { adherenceOf } from '@/domain/doses/adherence';
import { changesOf, changeText, doseSteps, highestDoses } from '@/domain/medications/changes';
import { endDayOf, medicationName, medicationStatus } from '@/domain/medications/versions';
import { eachDay } from '@/domain/time/days';
import { british, prescribe, tablets } from '../../support/prescribe';

const HUNDRED = tablets(['08:00'], { strength: '100 mg' });

async function twoWeeksTaken() {
  const life = await prescribe('2027-02-01T07:00', tablets(['08:00']));
  for (const day of eachDay({ from: '2027-02-01', to: '2027-02-14' }))
    await life.take(`${day}T08:00`);
  life.clock.passUntil('2027-02-14T18:00');
  const strengths = async () =>
    (await life.doses('2027-02-01', '2027-02-16')).map(({ strength }) => parseInt(strength));
  return { ...life, strengths };
}

const run = (count: number, strength: number) => Array<number>(count).fill(strength);

describe('a new dose', () => {
  it('applies from now and leaves history alone', async () => {
    const life = await twoWeeksTaken();
    await life.edit({ regimen: HUNDRED }, { reason: ' Little effect ', visitId: 'visit' });
    expect(await life.strengths()).toEqual([...run(14, 50), 100, 100]);
    expect(adherenceOf(await life.doses('2027-02-01', '2027-02-28')).percent).toBe(100);

    const changes = changesOf(life.medication());
    expect(changes.map((change) => changeText(change, british))).toEqual([
      'Started at 50 mg',
      '50 → 100 mg',
    ]);
    expect(changes[1]?.version).toMatchObject({ reason: 'Little effect', visitId: 'visit' });
  });

  it.each([
    ['correction', run(16, 100)],
    [{ from: '2027-02-01' }, run(16, 100)],
    [{ from: '2027-02-10' }, [...run(9, 50), ...run(7, 100)]],
    [{ from: '2027-02-16' }, [...run(15, 50), 100]],
  ] as const)('as %j covers just those doses', async (applies, expected) => {
    const life = await twoWeeksTaken();
    await life.edit({ regimen: HUNDRED }, { applies });
    expect(await life.strengths()).toEqual(expected);
  });

  it('is corrected without touching the step before or after it', async () => {
    const life = await twoWeeksTaken();
    const slip = tablets(['08:00'], { strength: '1000 mg' });
    await life.edit({ regimen: slip }, { applies: { from: '2027-02-10' } });
    await life.edit({ regimen: HUNDRED }, { applies: 'correction' });
    const first = tablets(['08:00'], { strength: '25 mg' });
    await life.diary.write((tx) => correctDose(tx, life.id, '2027-02-01T00:00', first));
    expect(await life.strengths()).toEqual([...run(9, 25), ...run(7, 100)]);
    await expect(life.edit({ regimen: slip }, { applies: { from: '2027-02-05' } })).rejects.toThrow(
      'began after that day',
    );
  });

  it('corrects usual amounts, and neither past times nor an amount typed for one dose', async () => {
    const life = await twoWeeksTaken();
    await life.diary.write((tx) => logDose(tx, life.id, { amount: 0.5 }));
    await life.edit(
      { regimen: tablets(['09:00', '21:00'], { amount: 2 }) },
      { applies: 'correction' },
    );
    const doses = await life.doses('2027-02-13', '2027-02-14');
    expect(doses.map(({ time, amount }) => `${time} ${amount}`)).toEqual([
      '08:00 2',
      '08:00 2',
      '18:00 0.5',
      '21:00 2',
    ]);
  });
});

it.each([
  [['10:00', '20:00'], ['20:00']],
  [['10:00', '22:00'], ['22:00']],
  [['21:00'], ['21:00']],
  [['10:00'], []],
  [
    ['08:00', '14:00', '20:00'],
    ['14:00', '20:00'],
  ],
  [
    ['10:00', '15:00', '21:00'],
    ['15:00', '21:00'],
  ],
])('after the first of 08:00 and 20:00 is taken, times of %j leave %j due', async (times, due) => {
  const life = await prescribe('2027-02-17T07:00', tablets(['08:00', '20:00']));
  await life.take('2027-02-17T08:00', '2027-02-17T09:00');
  await life.edit({ regimen: tablets(times) });
  expect(await life.day('2027-02-17')).toEqual([
    '08:00 50 mg taken',
    ...due.map((time) => `${time} 50 mg pending`),
  ]);
});

describe('an end', () => {
  it('by Stop is at once, and by date includes that day', async () => {
    const life = await prescribe('2027-02-01T07:00', tablets(['08:00', '20:00']), {
      endDay: '2027-02-02',
    });
    expect(await life.doses('2027-02-01', '2027-02-28')).toHaveLength(4);
    await life.take('2027-02-01T08:00', '2027-02-01T09:00');
    await life.diary.write((tx) => stopMedication(tx, life.id));
    expect(await life.doses('2027-02-01', '2027-02-28')).toHaveLength(1);
    expect(endDayOf(life.medication())).toBe('2027-02-01');
  });

  it('outlasts an edit', async () => {
    const life = await prescribe('2027-02-01T07:00', tablets(['08:00']), { endDay: '2027-02-03' });
    await life.edit({ regimen: tablets(['09:00'], { strength: '100 mg' }) });
    expect(await life.doses('2027-02-01', '2027-02-28')).toHaveLength(3);
  });

  it.each([
    [{ endDay: null }, {}],
    [{ endDay: '2027-03-31' }, {}],
    [{}, { restart: true }],
  ])('that has passed leaves no missed doses when undone by %j %j', async (edit, options) => {
    const life = await prescribe('2027-02-01T09:00', tablets(['08:00']), { endDay: '2027-02-01' });
    life.clock.passUntil('2027-02-10T07:00');
    await life.edit(edit, options);
    expect(await life.doses('2027-02-01', '2027-02-10')).toMatchObject([{ status: 'pending' }]);
    expect(doseSteps(life.medication()).map(({ from }) => from)).toEqual([
      '2027-02-01',
      '2027-02-10',
    ]);
  });

  it('is not undone by editing the stopped medication', async () => {
    const life = await twoWeeksTaken();
    await life.diary.write((tx) => stopMedication(tx, life.id, { reason: 'Nausea' }));
    life.clock.passUntil('2027-02-15T07:00');
    await life.edit(
      { regimen: tablets(['09:00'], { strength: '100 mg' }) },
      { applies: 'correction' },
    );
    expect(await life.strengths()).toEqual(run(14, 100));
    expect(changesOf(life.medication()).at(-1)).toMatchObject({
      kind: 'stopped',
      day: '2027-02-14',
      version: { reason: 'Nausea' },
    });
  });
});

it('has no doses, missed or due, between a pause and resuming', async () => {
  const life = await twoWeeksTaken();
  await life.diary.write((tx) => pauseMedication(tx, life.id));
  life.clock.passUntil('2027-02-18T07:00');
  await life.edit({ regimen: HUNDRED });
  expect(await life.doses('2027-02-15', '2027-03-31')).toEqual([]);
  expect(highestDoses(life.medication(), '2027-02-18')).toMatchObject([{ strength: '50 mg' }]);

  life.clock.passUntil('2027-02-20T07:00');
  await life.diary.write((tx) => resumeMedication(tx, life.id));
  expect(await life.doses('2027-02-15', '2027-02-20')).toMatchObject([
    { day: '2027-02-20', strength: '100 mg' },
  ]);
});

it('deletes with or without the dose history', async () => {
  const life = await twoWeeksTaken();
  await life.diary.write((tx) => deleteMedication(tx, life.id, { keepHistory: true }));
  expect(medicationName(life.medication())).toBe('Sertraline (deleted)');
  expect(await life.strengths()).toEqual(run(14, 50));

  await life.diary.write((tx) => deleteMedication(tx, life.id, { keepHistory: false }));
  const { records, shelves } = (await life.reopen()).snapshot;
  expect([records.medications.length, shelves.answers.size]).toEqual([0, 0]);
});

it('starts tracking an imported medication from now', async () => {
  const life = await prescribe('2026-06-01T07:00', {
    ...HUNDRED,
    schedule: { type: 'historyOnly', lastDay: '2026-12-31' },
  });
  await life.diary.write((tx) => tx.put('medications', { ...life.medication(), importId: 'file' }));
  life.clock.passUntil('2027-02-01T07:00');
  expect(medicationStatus(life.medication(), life.diary.now())).toBe('history');

  await life.edit({ regimen: HUNDRED, endDay: null }, { restart: true });
  expect(await life.doses('2026-06-01', '2027-02-01')).toMatchObject([{ status: 'pending' }]);
  expect(doseSteps(life.medication())).toMatchObject([
    { from: '2026-06-01', to: '2026-12-31' },
    { from: '2027-02-01', to: null },
  ]);
  expect(life.medication().importId).toBeUndefined();
});
