import { day, text, timeOfDay } from '../fields';
import { z } from '../zod';
import type { Course } from './edits';
import type { TypedRegimen } from './regimen';
import type { ScheduleDays } from './schema';
import { MEDICATION_LIMITS, UNITS } from './terms';
import {
  amountField,
  countField,
  everyField,
  fieldReader,
  orEmpty,
  periodField,
  reasonField,
} from './typedFields';

const MOST_DOSES_A_DAY = 48;

const typedCourse = z.object({
  strength: z.string(),
  amount: z.string(),
  unit: z.enum(UNITS).nullable(),
  mode: z.enum(['daily', 'someDays', 'asNeeded']).nullable(),
  times: z.array(z.object({ time: z.string(), amount: z.string() })),
  /** Each time has an amount of its own, in place of `amount`. */
  amountsDiffer: z.boolean(),
  pattern: z.enum(['weekdays', 'interval', 'cycle']),
  weekdays: z.array(z.number()),
  every: z.string(),
  period: periodField,
  daysOn: z.string(),
  daysOff: z.string(),
  /** Where an interval or a cycle is counted from. Null is the start date. */
  firstDay: z.string().nullable(),
  maxDosesPerDay: z.string(),
  minGapHours: z.string(),
  startDay: z.string(),
  endDay: z.string().nullable(),
});

type TypedCourse = z.infer<typeof typedCourse>;
type Read = ReturnType<typeof fieldReader>;

const timesField = z
  .array(timeOfDay)
  .min(1, 'Add a time')
  .max(MEDICATION_LIMITS.times, `Use at most ${MEDICATION_LIMITS.times} times a day`)
  .refine((times) => new Set(times).size === times.length, 'Each time can be listed once');

function readDays(typed: TypedCourse, read: Read): ScheduleDays {
  if (typed.mode === 'daily') return { type: 'daily' };
  if (typed.pattern === 'weekdays') {
    const chosen = z.array(z.number()).min(1, 'Choose at least one day');
    return { type: 'weekdays', weekdays: read(chosen, [...typed.weekdays].sort(), 'weekdays') };
  }
  const firstDay = read(day.nullable(), typed.firstDay, 'firstDay') ?? typed.startDay;
  if (typed.pattern === 'interval') {
    const everyDays = read(everyField(typed.period), typed.every, 'every');
    return { type: 'interval', everyDays, firstDay };
  }
  const days = countField(MEDICATION_LIMITS.days);
  return {
    type: 'cycle',
    daysOn: read(days, typed.daysOn, 'daysOn'),
    daysOff: read(days, typed.daysOff, 'daysOff'),
    firstDay,
  };
}

export const hasOwnAmounts = (typed: Pick<TypedCourse, 'mode' | 'amountsDiffer'>) =>
  typed.amountsDiffer && typed.mode !== 'asNeeded';

function readSchedule(typed: TypedCourse, read: Read): TypedRegimen['schedule'] {
  const common = hasOwnAmounts(typed) ? null : read(amountField(), typed.amount, 'amount');
  if (typed.mode === null) return read(z.never('Choose a schedule'), null, 'mode');
  if (typed.mode === 'asNeeded' && common !== null) {
    const most = orEmpty(countField(MOST_DOSES_A_DAY));
    return {
      type: 'asNeeded',
      amount: common,
      maxDosesPerDay: read(most, typed.maxDosesPerDay, 'maxDosesPerDay'),
      minGapHours: read(orEmpty(amountField()), typed.minGapHours, 'minGapHours'),
    };
  }
  const times = typed.times.map(({ time }) => time);
  read(timesField, times, 'times');
  const slots = typed.times.map(({ time, amount }, index) => ({
    time,
    amount: common ?? read(amountField(), amount, 'times', index, 'amount'),
  }));
  return { type: 'fixed', slots, days: readDays(typed, read) };
}

/** Reads only the fields that the chosen kind of schedule shows. */
export const courseSchema = typedCourse.transform((typed, context): Course => {
  const read = fieldReader(context);
  const lastDay = day.refine((end) => end >= typed.startDay, 'This is before the start date');
  return {
    regimen: {
      strength: read(text(MEDICATION_LIMITS.strength), typed.strength.trim(), 'strength'),
      unit: read(z.enum(UNITS, 'Choose a unit'), typed.unit, 'unit'),
      schedule: readSchedule(typed, read),
    },
    startDay: read(day, typed.startDay, 'startDay'),
    endDay: read(lastDay.nullable(), typed.endDay, 'endDay'),
  };
});

export const medicationFormSchema = z
  .object({
    name: text(MEDICATION_LIMITS.name).trim().min(1, 'Enter a name'),
    remindersOn: z.boolean(),
    supply: orEmpty(amountField({ allowZero: true })),
    notes: text(MEDICATION_LIMITS.notes),
    reason: reasonField,
  })
  .and(courseSchema);

export type MedicationFields = z.input<typeof medicationFormSchema>;
export type MedicationValues = z.output<typeof medicationFormSchema>;
