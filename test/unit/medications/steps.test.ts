import {
  pauseMedication,
  planDose,
  planSteps,
  removePlannedStep,
  resumeMedication,
  stopMedication,
} from '@/diary/medications/medications';
import { toRegimen, type TypedRegimen } from '@/domain/medications/regimen';
import type { ScheduleDays } from '@/domain/medications/schema';
import { type Taper, taperSteps } from '@/domain/medications/taper';
import { doseText } from '@/domain/medications/words';
import { british, prescribe, tablets } from '../../support/prescribe';

const at = (strength: string, times = ['08:00']) => tablets(times, { strength });
const TAPER: Taper = { vary: 'strength', by: 25, everyDays: 14, until: 0, firstDay: '2027-03-01' };

const spell = (start: TypedRegimen, taper: Partial<Taper>) =>
  taperSteps(toRegimen(start), { ...TAPER, ...taper }, british).map(
    ({ regimen }) => regimen && doseText(regimen, british),
  );

describe('the taper helper', () => {
  it('goes down to a stop, or up to a dose, and never past it', () => {
    expect(spell(at('100 mg'), {})).toEqual(['75 mg', '50 mg', '25 mg', null]);
    expect(spell(at('25 mg'), { by: 50, until: 150 })).toEqual(['75 mg', '125 mg', '150 mg']);
    expect(spell(at('0,3 mg'), { by: 0.1 })).toEqual(['0.2 mg', '0.1 mg', null]);
    expect(spell(at('1.25 mg'), { by: 0.125, until: 1 })).toEqual(['1.125 mg', '1 mg']);
  });

  it('drops a time whose amount reaches nothing', () => {
    const slots = [
      { time: '08:00', amount: 1 },
      { time: '20:00', amount: 2 },
    ];
    const start: TypedRegimen = {
      ...at('10 mg'),
      schedule: { type: 'fixed', slots, days: { type: 'daily' } },
    };
    expect(spell(start, { vary: 'amount', by: 0.5 })).toEqual(['5 + 15 mg', '10 mg', '5 mg', null]);
  });

  it('refuses what it cannot spell out', () => {
    expect(() => spell(at('10 mg/ml'), {})).toThrow('not one plain figure');
    expect(() => spell(at('100 mg'), { by: 0.001 })).toThrow('more than 60 steps');
    expect(() => spell(at('100 mg'), { until: 100 })).toThrow('the dose already');
  });
});

describe('a planned taper', () => {
  async function tapering() {
    const life = await prescribe('2027-02-20T07:00', at('100 mg'));
    const steps = taperSteps(toRegimen(at('100 mg')), TAPER, british);
    await life.diary.write((tx) => planSteps(tx, life.id, steps));
    /** The doses on the day before the first step, and on the first day of each. */
    const plan = () =>
      Promise.all(
        ['02-28', '03-01', '03-15', '03-29', '04-12'].map(async (day) =>
          (await life.day(`2027-${day}`)).join().replaceAll(' mg pending', ''),
        ),
      );
    return { ...life, plan };
  }

  it('changes on its days and then ends', async () => {
    const life = await tapering();
    expect(await life.plan()).toEqual(['08:00 100', '08:00 75', '08:00 50', '08:00 25', '']);
    expect(await life.day('2027-04-11')).toEqual(['08:00 25 mg pending']);
  });

  it('keeps its doses and follows new times', async () => {
    const life = await tapering();
    await life.edit({ regimen: at('90 mg', ['21:00']) });
    expect(await life.plan()).toEqual(['21:00 90', '21:00 75', '21:00 50', '21:00 25', '']);
  });

  it('keeps a time that a step added, and still follows a moved one', async () => {
    const life = await tapering();
    await life.edit(
      { regimen: at('25 mg', ['08:00', '20:00']) },
      { applies: { from: '2027-03-29' } },
    );
    await life.edit({ regimen: at('100 mg', ['09:00']) });
    expect((await life.plan()).slice(2)).toEqual(['09:00 50', '09:00 25,20:00 25', '']);
  });

  it('ends no pause, and goes on after one', async () => {
    const life = await tapering();
    await life.diary.write((tx) => pauseMedication(tx, life.id, { resumeOn: '2027-03-10' }));
    expect(await life.plan()).toEqual(['', '', '08:00 50', '08:00 25', '']);
    expect(await life.day('2027-03-10')).toEqual(['08:00 75 mg pending']);
    life.clock.passUntil('2027-02-25T07:00');
    await life.diary.write((tx) => resumeMedication(tx, life.id));
    expect(await life.plan()).toEqual(['08:00 100', '08:00 75', '08:00 50', '08:00 25', '']);
  });

  it('restarts nothing after a stop', async () => {
    const life = await tapering();
    await life.diary.write((tx) => stopMedication(tx, life.id));
    expect(await life.doses('2027-02-20', '2027-12-31')).toEqual([]);
  });

  it('gains and loses single steps', async () => {
    const life = await tapering();
    await life.diary.write((tx) => removePlannedStep(tx, life.id, '2027-03-15T00:00'));
    await life.diary.write((tx) => planDose(tx, life.id, '2027-02-28', toRegimen(at('90 mg'))));
    expect(await life.plan()).toEqual(['08:00 90', '08:00 75', '08:00 75', '08:00 25', '']);
  });

  it.each([
    [0, ['08:00 100', '08:00 50', '08:00 50', '', '']],
    [50, ['08:00 100', '08:00 50', '08:00 50', '08:00 50', '08:00 50']],
  ])('gives way to a new one down to %d', async (until, expected) => {
    const life = await tapering();
    const steps = taperSteps(
      toRegimen(at('100 mg')),
      { ...TAPER, by: 50, everyDays: 21, until },
      british,
    );
    await life.diary.write((tx) => planSteps(tx, life.id, steps));
    expect(await life.plan()).toEqual(expected);
  });

  it('is not cut short by an end date, nor carried past its own', async () => {
    const life = await tapering();
    await expect(life.edit({ endDay: '2027-03-10' })).rejects.toThrow(
      'a change after that end date',
    );
    await expect(
      life.edit({ regimen: at('5 mg') }, { applies: { from: '2027-05-01' } }),
    ).rejects.toThrow('after the end date');
  });
});

it.each([
  [{ type: 'weekdays', weekdays: [1, 4] }, [1, 4, 8, 11, 15]],
  [{ type: 'interval', everyDays: 7, firstDay: '2027-03-03' }, [3, 10]],
  [{ type: 'cycle', daysOn: 2, daysOff: 5, firstDay: '2027-02-28' }, [1, 7, 8, 14, 15]],
] satisfies [ScheduleDays, number[]][])('%j falls on %j March', async (days, dates) => {
  const life = await prescribe('2027-03-01T07:00', tablets(['08:00'], { days }), {
    zone: 'America/Denver',
  });
  const doses = await life.doses('2027-02-01', '2027-03-15');
  expect(doses.map(({ day }) => Number(day.slice(8)))).toEqual(dates);
});
