import { findLastIndexSorted } from '../lists';
import type { Medication, ScheduleDays, Version } from '../medications/schema';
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

/** Returns the last version before `day` and all versions on it. `versions` is sorted by `from`. */
function getVersionsForDay(versions: readonly Version[], day: Day): Version[] {
  const firstIndex = findLastIndexSorted(versions, (version) => version.from < day);
  let endIndex = firstIndex + 1;
  while (versions[endIndex]?.from.startsWith(day)) endIndex++;
  return versions.slice(Math.max(firstIndex, 0), endIndex);
}

/** A slot rescheduled after its dose was due appears twice in `doses`. */
function keepLastDosePerSlot(doses: ScheduledDose[]): ScheduledDose[] {
  return doses.filter((dose) => dose === doses.findLast(({ slot }) => slot === dose.slot));
}

/** Applies the versions for `day` in order. Each supersedes the doses due from its start time. */
function computeDosesForDay(medication: Timed, day: Day): ScheduledDose[] {
  const { id: medicationId, versions, trackedFrom } = medication;
  const versionsForDay = getVersionsForDay(versions, day);
  let doses: ScheduledDose[] = [];

  for (const { from, state, schedule, strength, unit } of versionsForDay) {
    const startTime = timeOn(day, from > trackedFrom ? from : trackedFrom);
    const supersededDoses = doses.filter((dose) => dose.time >= startTime);
    doses = doses.filter((dose) => dose.time < startTime);
    if (state !== 'active' || schedule.type !== 'fixed' || !isDoseDay(schedule.days, day)) continue;

    for (const slot of schedule.slots) {
      // A slot rescheduled to before `startTime` keeps its previous time on `day`.
      const previousTime = supersededDoses.find((dose) => dose.slot === slot.id)?.time;
      const time = slot.time >= startTime ? slot.time : previousTime;
      if (time === undefined) continue;
      doses.push({ medicationId, day, time, slot: slot.id, strength, amount: slot.amount, unit });
    }
  }
  return versionsForDay.length > 1 ? keepLastDosePerSlot(doses) : doses;
}

/** A dose moved past midnight by less than this is still that evening's dose. */
const SAME_NIGHT = '06:00';

const followsInOneNight = (evening: TimeOfDay, time: TimeOfDay) =>
  minutesOf(END_OF_DAY) - minutesOf(evening) + minutesOf(time) < minutesOf(SAME_NIGHT);

/** The doses that a medication's versions make due on one day. A moved time is due once. */
export function scheduledOn(medication: Timed, day: Day): ScheduledDose[] {
  const doses = computeDosesForDay(medication, day);
  if (doses.every(({ time }) => time >= SAME_NIGHT) || medication.versions.length === 1)
    return doses;
  const lastNight = computeDosesForDay(medication, addDays(day, -1));
  return doses.filter(({ slot, time }) =>
    lastNight.every((earlier) => earlier.slot !== slot || !followsInOneNight(earlier.time, time)),
  );
}
