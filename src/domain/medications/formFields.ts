import { addDays, type Day, daysBetween } from '../time/days';
import type { Formats } from '../time/formats';
import type { Now } from '../time/wallClock';
import { typedAmount } from './amounts';
import type { Course } from './edits';
import type { MedicationFields } from './form';
import type { MedicationProposal } from './proposal';
import {
  amountsOf,
  commonAmount,
  haveSameFields,
  isSameRegimen,
  toRegimen,
  type TypedRegimen,
} from './regimen';
import type { Medication, Regimen, ScheduleDays } from './schema';
import { currentVersion, endDayOf, startDayOf } from './versions';

type SomeFields = Partial<MedicationFields>;

const typed = (amount: number | null | undefined, formats: Formats) =>
  typeof amount === 'number' ? typedAmount(amount, formats) : '';

export const blankFields = (today: Day): MedicationFields => ({
  name: '',
  strength: '',
  amount: '1',
  unit: 'tablet',
  mode: 'daily',
  times: [{ time: '08:00', amount: '' }],
  amountsDiffer: false,
  pattern: 'weekdays',
  weekdays: [],
  every: '',
  period: 'days',
  daysOn: '',
  daysOff: '',
  firstDay: null,
  maxDosesPerDay: '',
  minGapHours: '',
  startDay: today,
  endDay: null,
  remindersOn: true,
  supply: '',
  notes: '',
  reason: '',
});

function daysFields(days: ScheduleDays): SomeFields {
  if (days.type === 'daily') return { mode: 'daily' };
  const some = { mode: 'someDays', pattern: days.type } as const;
  if (days.type === 'weekdays') return { ...some, weekdays: days.weekdays };
  const { firstDay } = days;
  if (days.type === 'interval') return { ...intervalFields(days.everyDays), firstDay };
  return { ...some, firstDay, daysOn: String(days.daysOn), daysOff: String(days.daysOff) };
}

const intervalFields = (days: number): SomeFields => ({
  mode: 'someDays',
  pattern: 'interval',
  ...(days % 7 === 0
    ? { every: String(days / 7), period: 'weeks' }
    : { every: String(days), period: 'days' }),
});

/**
 * The same days, counted from the latest round. Going from two weeks to three then means three
 * weeks after the last injection, and not some multiple of three after the very first.
 */
function countedFromLatest(days: ScheduleDays, today: Day): ScheduleDays {
  if (!('firstDay' in days) || days.firstDay > today) return days;
  const round = days.type === 'interval' ? days.everyDays : days.daysOn + days.daysOff;
  return { ...days, firstDay: addDays(today, -(daysBetween(days.firstDay, today) % round)) };
}

function regimenFields(regimen: Regimen, today: Day, formats: Formats): SomeFields {
  const { strength, unit, schedule } = regimen;
  const dose = { strength, unit, amount: typed(amountsOf(regimen)[0], formats) };
  if (schedule.type === 'historyOnly') return { ...dose, mode: null };
  if (schedule.type === 'asNeeded') {
    return {
      ...dose,
      mode: 'asNeeded',
      maxDosesPerDay: typed(schedule.maxDosesPerDay, formats),
      minGapHours: typed(schedule.minGapHours, formats),
    };
  }
  return {
    ...dose,
    ...daysFields(countedFromLatest(schedule.days, today)),
    times: schedule.slots.map(({ time, amount }) => ({ time, amount: typed(amount, formats) })),
    amountsDiffer: commonAmount(regimen) === undefined,
  };
}

export function fieldsOf(
  medication: Medication,
  { supplyLeft, restart }: { supplyLeft?: number; restart?: boolean },
  now: Now,
  formats: Formats,
): MedicationFields {
  const { name, notes, remindersOn } = medication;
  const version = currentVersion(medication, now);
  const startDay = startDayOf(medication);
  return {
    ...blankFields(now.day),
    firstDay: startDay < now.day ? now.day : null,
    ...regimenFields(version, now.day, formats),
    ...(restart ? { firstDay: now.day } : { startDay, endDay: endDayOf(medication) }),
    name,
    notes,
    remindersOn: remindersOn || version.schedule.type === 'historyOnly',
    supply: typed(supplyLeft, formats),
  };
}

function proposedSchedule(
  { schedule, amount }: MedicationProposal,
  known: MedicationFields | undefined,
  formats: Formats,
): SomeFields {
  if (!schedule) return known ? {} : { mode: null, times: [] };
  if (schedule.type === 'asNeeded') return { mode: 'asNeeded' };
  const { doses, everyDays, weekdays } = schedule;
  // A label says "twice a day". The times that the person chose for that still hold.
  const own = known?.mode !== 'asNeeded' && known?.times.length === doses.length ? known.times : [];
  const times = doses.map((dose, index) => ({
    time: own[index]?.time ?? dose.time,
    amount: typed(dose.amount ?? amount, formats),
  }));
  const amountsDiffer = new Set(times.map((time) => time.amount)).size > 1;
  const interval = everyDays > 1 ? intervalFields(everyDays) : daysFields({ type: 'daily' });
  return {
    ...(weekdays.length > 0 ? daysFields({ type: 'weekdays', weekdays }) : interval),
    times,
    amountsDiffer,
    amount: amountsDiffer ? '' : (times[0]?.amount ?? ''),
  };
}

/**
 * Lays what a scan read over a new form or a known medication's. An amount that was not read stays
 * empty: two of the old tablets may not be two of the new.
 */
export function proposedFields(
  proposal: MedicationProposal,
  known: MedicationFields | undefined,
  today: Day,
  formats: Formats,
): MedicationFields {
  const base = known ?? { ...blankFields(today), name: proposal.name, unit: null };
  const strength = proposal.strength || base.strength;
  const isNewStock = proposal.supply !== null && (!base.supply || strength !== base.strength);
  return {
    ...base,
    strength,
    amount: typed(proposal.amount, formats),
    amountsDiffer: false,
    unit: proposal.unit ?? base.unit,
    ...proposedSchedule(proposal, known, formats),
    endDay: proposal.endDate ?? base.endDay,
    supply: isNewStock ? typed(proposal.supply, formats) : base.supply,
  };
}

function withUntouchedDays(regimen: TypedRegimen, { schedule: old }: Regimen, today: Day) {
  const { schedule } = regimen;
  const isUntouched =
    schedule.type === 'fixed' &&
    old.type === 'fixed' &&
    haveSameFields(schedule.days, countedFromLatest(old.days, today));
  return isUntouched ? { ...regimen, schedule: { ...schedule, days: old.days } } : regimen;
}

/** The parts that differ from the medication as the form found it. The rest is left alone. */
export function changedCourse(course: Course, found: Medication, then: Now): Partial<Course> {
  const { startDay, endDay } = course;
  const before = currentVersion(found, then);
  const regimen = withUntouchedDays(course.regimen, before, then.day);
  return {
    ...(!isSameRegimen(before, toRegimen(regimen, before)) && { regimen }),
    ...(startDay !== startDayOf(found) && { startDay }),
    ...(endDay !== endDayOf(found) && { endDay }),
  };
}
