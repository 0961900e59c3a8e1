import type { MedicationProposal } from '../medications/proposal';
import type { Regimen, ScheduleDays } from '../medications/schema';
import { ascending } from '../order';

type Printed = Pick<MedicationProposal, 'strength' | 'amount' | 'unit' | 'schedule'>;

const compact = (strength: string) => strength.toLowerCase().replaceAll(' ', '');

/** What was not read is never a difference, here or in the directions. */
export const strengthDiffers = ({ strength }: Printed, taken: Regimen) =>
  !!strength && !!taken.strength && compact(strength) !== compact(taken.strength);

function daysDiffer(everyDays: number, weekdays: number[], taken: ScheduleDays): boolean {
  const takenOn = taken.type === 'weekdays' ? taken.weekdays : [];
  if (weekdays.length > 0) {
    return weekdays.length !== takenOn.length || weekdays.some((day) => !takenOn.includes(day));
  }
  if (taken.type === 'weekdays') return everyDays * takenOn.length !== 7;
  return everyDays !== (taken.type === 'interval' ? taken.everyDays : 1);
}

/** Whether it says to take more or less, or on other days. The hours are the person's own. */
export function directionsDiffer({ amount, unit, schedule }: Printed, taken: Regimen): boolean {
  const current = taken.schedule;
  if (!schedule) return false;
  const differs = (printed: number | null, usual?: number) =>
    printed !== null && (unit ?? taken.unit) === taken.unit && printed !== usual;
  if (schedule.type === 'asNeeded') {
    return current.type !== 'asNeeded' || differs(amount, current.amount);
  }
  if (current.type !== 'fixed' || current.slots.length !== schedule.doses.length) return true;
  const slots = [...current.slots].sort(ascending(({ time }) => time));
  return (
    schedule.doses.some((dose, at) => differs(dose.amount, slots[at]?.amount)) ||
    daysDiffer(schedule.everyDays, schedule.weekdays, current.days)
  );
}
