import { ascending } from '../order';
import { counted, dotted, listed } from '../text/words';
import { addDays, type Day } from '../time/days';
import type { Formats } from '../time/formats';
import type { TimeOfDay } from '../time/wallClock';
import { readStrength, tidy } from './amounts';
import { amountsOf, commonAmount } from './regimen';
import type { Regimen, ScheduleDays } from './schema';
import type { Unit } from './terms';

const PLURALS: Record<Unit, string> = {
  tablet: 'tablets',
  capsule: 'capsules',
  mg: 'mg',
  ml: 'ml',
  drop: 'drops',
  injection: 'injections',
  patch: 'patches',
};
const A_SUNDAY = '2023-01-01';

export const unitsText = (unit: Unit) => PLURALS[unit];

/** "1 tablet", "0.5 tablets", "5 ml". */
const amountText = (amount: number, unit: Unit, formats: Formats) =>
  `${formats.number(amount)} ${amount === 1 ? unit : PLURALS[unit]}`;

/** "100 mg · 1 tablet", for a dose or an answer. */
export const doseAmountText = (
  { strength, amount, unit }: { strength: string; amount: number | null; unit: Unit | null },
  formats: Formats,
) =>
  dotted(
    strength,
    amount !== null && (unit ? amountText(amount, unit, formats) : formats.number(amount)),
  );

/** "today at 20:00", "on Thu 15 Apr at 08:00". */
export const whenText = (
  { day, time }: { day: Day; time: TimeOfDay },
  today: Day,
  formats: Formats,
) => `${formats.onDate(day, today)} at ${formats.time(time)}`;

/** The week in the locale's order. 0 is Sunday. */
export const weekdaysOf = (formats: Formats) =>
  [0, 1, 2, 3, 4, 5, 6]
    .sort(ascending((weekday) => (weekday + 7 - formats.locale.firstWeekday) % 7))
    .map((weekday) => ({ weekday, name: formats.weekday(addDays(A_SUNDAY, weekday)) }));

function daysText(days: ScheduleDays, formats: Formats): string {
  if (days.type === 'cycle') return `${counted(days.daysOn, 'day')} on and ${days.daysOff} off`;
  if (days.type === 'weekdays' && days.weekdays.length < 7) {
    const chosen = weekdaysOf(formats).filter(({ weekday }) => days.weekdays.includes(weekday));
    return `on ${listed(chosen.map(({ name }) => name))}`;
  }
  if (days.type !== 'interval' || days.everyDays === 1) return 'every day';
  if (days.everyDays % 7 !== 0) return `every ${days.everyDays} days`;
  return days.everyDays === 7 ? 'every week' : `every ${days.everyDays / 7} weeks`;
}

/** "1 tablet at 08:00 and 20:00, every day", "1 tablet as needed". */
export function scheduleText(regimen: Regimen, formats: Formats): string {
  const { schedule, unit } = regimen;
  if (schedule.type === 'historyOnly') return 'Imported history';
  if (schedule.type === 'asNeeded')
    return `${amountText(schedule.amount, unit, formats)} as needed`;
  const isUniform = commonAmount(regimen) !== undefined;
  const doses = schedule.slots.map(({ time, amount }, index) =>
    isUniform && index > 0
      ? formats.time(time)
      : `${amountText(amount, unit, formats)} at ${formats.time(time)}`,
  );
  return `${listed(doses)}, ${daysText(schedule.days, formats)}`;
}

/** Each of a day's doses by weight, where strength and unit allow just one reading. */
export function weighedDoses(regimen: Regimen): { sizes: number[]; measure: string } | null {
  const amounts = amountsOf(regimen);
  if (amounts.length === 0) return null;
  if (regimen.unit === 'mg') return { sizes: amounts, measure: 'mg' };
  // The strength of a liquid does not say how much one drop or millilitre holds.
  const strength = ['ml', 'drop'].includes(regimen.unit) ? null : readStrength(regimen.strength);
  if (!strength) return null;
  return { sizes: amounts.map((each) => tidy(each * strength.value)), measure: strength.measure };
}

function sizeParts(regimen: Regimen, formats: Formats): [figures: string, measure: string] {
  const { strength, unit, schedule } = regimen;
  if (schedule.type === 'historyOnly') return [strength, ''];
  const common = commonAmount(regimen);
  const weighed = weighedDoses(regimen);
  const figures = (weighed?.sizes ?? amountsOf(regimen))
    .slice(0, common === undefined ? undefined : 1)
    .map((size) => formats.number(size))
    .join(' + ');
  if (weighed) return [figures, weighed.measure];
  const units = common === 1 ? unit : PLURALS[unit];
  return [figures, strength ? `${units} of ${strength}` : units];
}

function frequencyText(regimen: Regimen, formats: Formats): string {
  const { schedule } = regimen;
  if (schedule.type !== 'fixed') return schedule.type === 'asNeeded' ? 'as needed' : '';
  const days = daysText(schedule.days, formats);
  const times = commonAmount(regimen) === undefined ? 1 : schedule.slots.length;
  return spaced(
    times > 1 ? `${times === 2 ? 'twice' : `${times} times`} a day` : '',
    days === 'every day' ? '' : days,
  );
}

const spaced = (...parts: string[]) => parts.filter(Boolean).join(' ');

/** "Sertraline 100 mg". */
export const nameWithStrength = (name: string, { strength }: { strength: string }) =>
  spaced(name, strength);

/** The dose as a prescriber says it: "100 mg", "10 mg twice a day", "50 + 100 mg". */
export const doseText = (regimen: Regimen, formats: Formats) =>
  spaced(...sizeParts(regimen, formats), frequencyText(regimen, formats));

/** "50 → 100 mg", "10 mg → 10 mg twice a day". */
export function doseChangeText(before: Regimen, after: Regimen, formats: Formats): string {
  const [figures, measure] = sizeParts(before, formats);
  const sharesWords =
    measure === sizeParts(after, formats)[1] &&
    frequencyText(before, formats) === frequencyText(after, formats);
  return `${sharesWords ? figures : doseText(before, formats)} → ${doseText(after, formats)}`;
}
