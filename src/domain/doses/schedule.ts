import type { Medication, ScheduleDays } from '../medications/schema';
import type { Unit } from '../medications/terms';
import { startOf } from '../medications/versions';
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

/** Plays through the day's versions in order. Each one replaces the doses still ahead of it. */
function dosesOn({ id: medicationId, versions, trackedFrom }: Timed, day: Day): ScheduledDose[] {
  const midnight = startOf(day);
  const atMidnight = versions.findLastIndex(({ from }) => from <= midnight);
  let doses: ScheduledDose[] = [];

  for (let index = Math.max(atMidnight, 0); ; index++) {
    const version = versions[index];
    if (!version) break;
    const from = timeOn(day, version.from > trackedFrom ? version.from : trackedFrom);
    if (from === END_OF_DAY) break;

    const replaced = doses.filter(({ time }) => time >= from);
    doses = doses.filter(({ time }) => time < from);
    const { state, schedule, strength, unit } = version;
    if (state !== 'active' || schedule.type !== 'fixed' || !isDoseDay(schedule.days, day)) continue;

    for (const { id: slot, time: newTime, amount } of schedule.slots) {
      // Moved to a time that has gone by, it keeps its old time for this one day.
      const time = newTime >= from ? newTime : replaced.find((old) => old.slot === slot)?.time;
      if (time) doses.push({ medicationId, day, time, slot, strength, amount, unit });
    }
  }
  return doses.filter((dose) => dose === doses.findLast(({ slot }) => slot === dose.slot));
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
