import type { Medication, ScheduleDays } from '../medications/schema';
import type { Unit } from '../medications/terms';
import { type Day, daysBetween, weekdayOf } from '../time/days';
import type { TimeOfDay } from '../time/wallClock';

/** All that the dose calculation needs. It holds no name. */
export type Timed = Pick<Medication, 'id' | 'versions' | 'trackedFrom'>;

export interface ScheduledDose {
  medicationId: string;
  day: Day;
  time: TimeOfDay;
  slot: string;
  strength: string;
  amount: number;
  unit: Unit;
}

function isDoseDay(days: ScheduleDays, day: Day): boolean {
  if (days.type === 'daily') return true;
  if (days.type === 'weekdays') return days.weekdays.includes(weekdayOf(day));
  const elapsed = daysBetween(days.firstDay, day);
  if (elapsed < 0) return false;
  return days.type === 'interval'
    ? elapsed % days.everyDays === 0
    : elapsed % (days.daysOn + days.daysOff) < days.daysOn;
}

/** The doses that a medication's versions make due on one day. A moved time is due once. */
export function scheduledOn(medication: Timed, day: Day): ScheduledDose[] {
  const { id: medicationId, versions, trackedFrom } = medication;
  const dayStart = `${day}T00:00`;
  const doses: ScheduledDose[] = [];
  let until = `${day}T24:00`;

  for (let index = versions.length - 1; until > dayStart; index--) {
    const version = versions[index];
    if (!version) break;
    const { from, state, schedule, strength, unit } = version;
    if (from >= until) continue;
    if (state === 'active' && schedule.type === 'fixed' && isDoseDay(schedule.days, day)) {
      for (const { id: slot, time, amount } of schedule.slots) {
        const due = `${day}T${time}`;
        if (due < from || due >= until || due < trackedFrom) continue;
        if (doses.some((dose) => dose.slot === slot)) continue;
        doses.push({ medicationId, day, time, slot, strength, amount, unit });
      }
    }
    until = from;
  }
  return doses;
}
