import { type MedicationFields, medicationFormSchema } from '@/domain/medications/form';
import {
  blankFields,
  changedCourse,
  fieldsOf,
  proposedFields,
} from '@/domain/medications/formFields';
import type { MedicationProposal } from '@/domain/medications/proposal';
import { toRegimen } from '@/domain/medications/regimen';
import { doseText, scheduleText } from '@/domain/medications/words';
import { british, prescribe, tablets } from '../../support/prescribe';

const TODAY = '2027-04-15';
const filled = (fields: Partial<MedicationFields>): MedicationFields => ({
  ...blankFields(TODAY),
  name: 'Quetiapine',
  strength: '50 mg',
  ...fields,
});
const at = (...times: string[]) => times.map((time, index) => ({ time, amount: `${index + 1}` }));

const problems = (fields: MedicationFields) =>
  medicationFormSchema
    .safeParse(fields)
    .error?.issues.map(({ path }) => path.join('.'))
    .sort();

it.each<[Partial<MedicationFields>, string, string]>([
  [{}, '1 tablet at 08:00, every day', '50 mg'],
  [{ amount: '½' }, '0.5 tablets at 08:00, every day', '25 mg'],
  [{ times: at('20:00', '08:00') }, '1 tablet at 08:00 and 20:00, every day', '50 mg twice a day'],
  [
    { times: at('08:00', '22:00'), amountsDiffer: true },
    '1 tablet at 08:00 and 2 tablets at 22:00, every day',
    '50 + 100 mg',
  ],
  [
    { mode: 'someDays', weekdays: [0, 1] },
    '1 tablet at 08:00, on Mon and Sun',
    '50 mg on Mon and Sun',
  ],
  [
    { mode: 'someDays', pattern: 'interval', every: '4', period: 'weeks', unit: 'injection' },
    '1 injection at 08:00, every 4 weeks',
    '50 mg every 4 weeks',
  ],
  [
    { mode: 'someDays', pattern: 'cycle', daysOn: '21', daysOff: '7' },
    '1 tablet at 08:00, 21 days on and 7 off',
    '50 mg 21 days on and 7 off',
  ],
  [
    { mode: 'asNeeded', maxDosesPerDay: '3', minGapHours: '4,5' },
    '1 tablet as needed',
    '50 mg as needed',
  ],
  [
    { strength: '20 mg/5 ml', amount: '2,5', unit: 'ml' },
    '2.5 ml at 08:00, every day',
    '2.5 ml of 20 mg/5 ml',
  ],
  [{ amount: '75', unit: 'mg' }, '75 mg at 08:00, every day', '75 mg'],
])('saves %j, reads it back, and reopens it unchanged', async (fields, sentence, dose) => {
  const { regimen } = medicationFormSchema.parse(filled(fields));
  expect(scheduleText(toRegimen(regimen), british)).toBe(sentence);
  expect(doseText(toRegimen(regimen), british)).toBe(dose);

  const life = await prescribe(`${TODAY}T07:00`, regimen);
  const now = life.diary.now();
  const reopened = medicationFormSchema.parse(fieldsOf(life.medication(), {}, now, british));
  expect(changedCourse(reopened, life.medication(), now)).toEqual({});
});

it.each<[Partial<MedicationFields>, string[] | undefined]>([
  [{ name: ' ', amount: '1,2,5', supply: 'lots' }, ['amount', 'name', 'supply']],
  [{ name: 'x'.repeat(81), strength: 'x'.repeat(41) }, ['name', 'strength']],
  [{ name: '💊'.repeat(80), supply: '0' }, undefined],
  [{ times: [] }, ['times']],
  [{ times: at('08:00', '08:00') }, ['times']],
  [{ times: at(...[1, 2, 3, 4, 5, 6, 7].map((hour) => `0${hour}:00`)) }, ['times']],
  [{ times: [{ time: '08:00', amount: '' }], amountsDiffer: true }, ['times.0.amount']],
  [{ mode: 'someDays' }, ['weekdays']],
  [{ mode: 'someDays', pattern: 'interval', every: '1.5' }, ['every']],
  [{ mode: 'asNeeded', times: [], every: 'hidden' }, undefined],
  [{ endDay: '2027-04-14' }, ['endDay']],
])('finds in %j the problems %j', (fields, expected) => {
  expect(problems(filled(fields))).toEqual(expected);
});

it('counts a changed interval from the latest dose, not from the first', async () => {
  const days = { type: 'interval', everyDays: 14, firstDay: '2027-03-01' } as const;
  const life = await prescribe('2027-03-01T07:00', tablets(['08:00'], { days }));
  life.clock.passUntil('2027-03-16T12:00');
  const now = life.diary.now();
  const fields = fieldsOf(life.medication(), {}, now, british);
  const editFor = (every: string) =>
    changedCourse(medicationFormSchema.parse({ ...fields, every }), life.medication(), now);

  expect(editFor('2')).toEqual({});
  await life.edit(editFor('3'));
  const doses = await life.doses('2027-03-01', '2027-04-10');
  expect(doses.map(({ day }) => day)).toEqual(['2027-03-01', '2027-03-15', '2027-04-05']);
});

describe('a scanned medication', () => {
  const unread: MedicationProposal = {
    prescriptionId: 'photo',
    name: 'Sertraline',
    strength: '100 mg',
    instructions: 'as directed',
    amount: null,
    unit: null,
    schedule: null,
    supply: null,
    endDate: null,
  };

  it('gets no default for what was not read', () => {
    expect(problems(proposedFields(unread, undefined, TODAY, british))).toEqual([
      'amount',
      'mode',
      'unit',
    ]);
  });

  it('does not carry the old number of tablets over to a new strength', () => {
    const known = filled({ amount: '2' });
    expect(problems(proposedFields(unread, known, TODAY, british))).toEqual(['amount']);
  });

  it('keeps the times that the person chose', () => {
    const doses = ['08:00', '20:00'].map((time) => ({ time, amount: 1 }));
    const schedule = { type: 'fixed' as const, doses, everyDays: 1, weekdays: [] };
    const known = filled({ times: at('09:30', '22:00') });
    const fields = proposedFields({ ...unread, schedule }, known, TODAY, british);
    const { regimen } = medicationFormSchema.parse(fields);
    expect(scheduleText(toRegimen(regimen), british)).toBe(
      '1 tablet at 09:30 and 22:00, every day',
    );
  });
});
