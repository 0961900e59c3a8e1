// Edits that could leave a dose that nobody prescribed, or take one away.
import {
  correctDose,
  pauseMedication,
  planSteps,
  removePlannedStep,
  resumeMedication,
  stopMedication,
} from '@/diary/medications/medications';
import { changesOf, changeText } from '@/domain/medications/changes';
import { toRegimen, type TypedRegimen } from '@/domain/medications/regimen';
import { type Taper, taperSteps } from '@/domain/medications/taper';
import { endDayOf } from '@/domain/medications/versions';
import { british, prescribe, tablets } from '../../support/prescribe';
import { reminded } from '../../support/reminded';

const START = '2027-02-01T07:00';
const TAPER: Taper = { vary: 'strength', by: 25, until: 50, everyDays: 14, firstDay: '2027-02-15' };

async function tapering(regimen: TypedRegimen, taper: Partial<Taper> = {}, endDay?: string) {
  const life = await prescribe(START, regimen, { endDay });
  const steps = taperSteps(toRegimen(regimen), { ...TAPER, ...taper }, british);
  await life.diary.write((tx) => planSteps(tx, life.id, steps));
  return life;
}

it('corrects a mistyped strength in the steps that were planned from it', async () => {
  const twoOf = (strength: string) => tablets(['08:00'], { strength, amount: 2 });
  const life = await tapering(twoOf('100 mg'), { vary: 'amount', by: 0.5, until: 1 });
  await life.edit({ regimen: twoOf('10 mg') }, { applies: 'correction' });
  expect(changesOf(life.medication()).map((change) => changeText(change, british))).toEqual([
    'Started at 20 mg',
    '20 → 15 mg',
    '15 → 10 mg',
  ]);
});

it('corrects a twice-daily step without touching the once-daily one before it', async () => {
  const life = await prescribe(START, tablets(['08:00']));
  await life.take('2027-02-01T08:00', '2027-02-02T07:00');
  await life.edit({ regimen: tablets(['08:00', '20:00']) });
  const right = tablets(['08:00', '20:00'], { strength: '25 mg' });
  await life.diary.write((tx) => correctDose(tx, life.id, '2027-02-02T07:00', right));
  const doses = await life.doses('2027-02-01', '2027-02-02');
  expect(doses.map(({ strength }) => strength)).toEqual(['50 mg', '25 mg', '25 mg']);
});

it.each(['correction', { from: '2027-02-01' }] as const)(
  'does not merge two doses into one as %j, which would double both',
  async (applies) => {
    const life = await prescribe(START, tablets(['08:00', '20:00']));
    const merged = life.edit({ regimen: tablets(['20:00'], { amount: 2 }) }, { applies });
    await expect(merged).rejects.toThrow('cannot reach into the past');
  },
);

it('does not split a dose under planned steps, which would double them', async () => {
  const life = await tapering(tablets(['08:00'], { strength: '100 mg' }));
  const split = life.edit({ regimen: tablets(['08:00', '20:00'], { strength: '50 mg' }) });
  await expect(split).rejects.toThrow('planned steps are for another number');
});

it('keeps an end date that was not a taper’s own', async () => {
  const life = await tapering(tablets(['08:00'], { strength: '100 mg' }), {}, '2027-06-01');
  expect(endDayOf(life.medication())).toBe('2027-06-01');
});

it('takes a taper’s stop away with its last step', async () => {
  const life = await tapering(tablets(['08:00']), { until: 0 });
  await life.diary.write((tx) => removePlannedStep(tx, life.id, '2027-02-15T00:00'));
  expect(endDayOf(life.medication())).toBeNull();
});

it('never raises the smaller dose of a day in a taper', () => {
  const slots = [
    { time: '08:00', amount: 25 },
    { time: '22:00', amount: 300 },
  ];
  const uneven = toRegimen({
    strength: '',
    unit: 'mg',
    schedule: { type: 'fixed', days: { type: 'daily' }, slots },
  });
  expect(() => taperSteps(uneven, { ...TAPER, vary: 'amount', until: 200 }, british)).toThrow(
    'raise one',
  );
});

it.each([
  ['22:00', '21:30', '21:00', ['02-01T22:00', '02-02T21:00']],
  ['23:00', '23:10', '00:00', ['02-03T00:00']],
  ['23:00', '12:00', '00:30', ['02-01T23:00', '02-03T00:30']],
])('has one dose a night when %s is moved, at %s, to %s', async (old, at, time, reminders) => {
  const app = await reminded(START, tablets([old]));
  app.clock.passUntil(`2027-02-01T${at}`);
  await app.edit({ regimen: tablets([time]) });
  expect(await app.day('2027-02-01')).toEqual([`${old} 50 mg pending`]);
  expect(await app.timesUntil('2027-02-03T12:00')).toEqual(reminders.map((due) => `2027-${due}`));
});

it('excludes a dose scheduled between a pause and a same-day resume', async () => {
  const fixture = await prescribe(START, tablets(['08:00', '20:00']));
  fixture.clock.passUntil('2027-02-01T07:30');
  await fixture.diary.write((tx) => pauseMedication(tx, fixture.id, { resumeOn: null }));
  fixture.clock.passUntil('2027-02-01T09:00');
  await fixture.diary.write((tx) => resumeMedication(tx, fixture.id));
  expect(await fixture.day('2027-02-01')).toEqual(['20:00 50 mg pending']);
});

it('excludes a dose scheduled between a stop and a same-day restart', async () => {
  const fixture = await prescribe(START, tablets(['08:00', '20:00']));
  fixture.clock.passUntil('2027-02-01T07:30');
  await fixture.diary.write((tx) => stopMedication(tx, fixture.id));
  fixture.clock.passUntil('2027-02-01T09:00');
  await fixture.edit({}, { restart: true });
  expect(await fixture.day('2027-02-01')).toEqual(['20:00 50 mg pending']);
});

it('does not apply a later strength change to a rescheduled dose that is past due', async () => {
  const fixture = await prescribe(START, tablets(['13:00']));
  fixture.clock.passUntil('2027-02-01T10:00');
  await fixture.edit({ regimen: tablets(['08:00']) });
  fixture.clock.passUntil('2027-02-01T14:00');
  await fixture.edit({ regimen: tablets(['08:00'], { strength: '100 mg' }) });
  expect(await fixture.day('2027-02-01')).toEqual(['13:00 50 mg pending']);
});
