import type { Medication, ScheduleDays } from '../medications/schema';
import type { Unit } from '../medications/terms';
import { type Day, daysBetween, weekdayOf } from '../time/days';
import { type LocalTime, timeOf, type TimeOfDay } from '../time/wallClock';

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

const END_OF_DAY = '24:00';

/** Where a moment falls in a day: at its start if earlier, and at its end if later. */
function timeOn(day: Day, moment: LocalTime): TimeOfDay {
  if (moment < day) return '00:00';
  return moment.startsWith(day) ? timeOf(moment) : END_OF_DAY;
}

/** The doses that a medication's versions make due on one day. A moved time is due once. */
export function scheduledOn(medication: Timed, day: Day): ScheduledDose[] {
  const { id: medicationId, versions, trackedFrom } = medication;
  const doses: ScheduledDose[] = [];
  const earliest = timeOn(day, trackedFrom);
  let until = END_OF_DAY;

  for (let index = versions.length - 1; until > earliest; index--) {
    const version = versions[index];
    if (!version) break;
    const { state, schedule, strength, unit } = version;
    const from = timeOn(day, version.from);
    if (from >= until) continue;
    if (state === 'active' && schedule.type === 'fixed' && isDoseDay(schedule.days, day)) {
      for (const { id: slot, time, amount } of schedule.slots) {
        if (time < from || time >= until || time < earliest) continue;
        if (doses.some((dose) => dose.slot === slot)) continue;
        doses.push({ medicationId, day, time, slot, strength, amount, unit });
      }
    }
    until = from;
  }
  return doses;
}
