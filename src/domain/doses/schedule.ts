import type { Medication, ScheduleDays } from '../medications/schema';
import type { Unit } from '../medications/terms';
import { addDays, type Day, daysBetween, weekdayOf } from '../time/days';
import { type LocalTime, minutesOf, timeOf, type TimeOfDay } from '../time/wallClock';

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

function dosesOn({ id: medicationId, versions, trackedFrom }: Timed, day: Day): ScheduledDose[] {
  const doses: ScheduledDose[] = [];
  /** Their times had gone by when their version began. */
  const passed: { dose: ScheduledDose; until: TimeOfDay }[] = [];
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
        if (doses.some((dose) => dose.slot === slot)) continue;
        const dose = { medicationId, day, time, slot, strength, amount, unit };
        if (time < from || time < earliest) passed.push({ dose, until });
        else if (time < until) doses.push(dose);
        else {
          // Moved to a time that had gone by, it keeps its old time for this one day.
          const moved = passed.find((each) => each.dose.slot === slot && time < each.until);
          if (moved) doses.push({ ...moved.dose, time });
        }
      }
    }
    until = from;
  }
  return doses;
}

/** A dose moved past midnight by less than this is still that evening's dose. */
const SAME_NIGHT = '06:00';

const followsInOneNight = (evening: TimeOfDay, time: TimeOfDay) =>
  minutesOf(END_OF_DAY) - minutesOf(evening) + minutesOf(time) < minutesOf(SAME_NIGHT);

/** The doses that a medication's versions make due on one day. A moved time is due once. */
export function scheduledOn(medication: Timed, day: Day): ScheduledDose[] {
  const doses = dosesOn(medication, day);
  if (doses.every(({ time }) => time >= SAME_NIGHT) || medication.versions.length === 1)
    return doses;
  const lastNight = dosesOn(medication, addDays(day, -1));
  return doses.filter(({ slot, time }) =>
    lastNight.every((earlier) => earlier.slot !== slot || !followsInOneNight(earlier.time, time)),
  );
}
