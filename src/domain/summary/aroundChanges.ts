import type { CheckIn } from '../checkIns/schema';
import { type Change, changesOf, isStepDuringPause } from '../medications/changes';
import type { Medication } from '../medications/schema';
import { addDays, ALL_DAYS, type Day, type DayRange } from '../time/days';
import { sliceRange } from '../time/sliceRange';
import { moodOf, sleepOf, type Spread } from './mood';

export const WEEKS_EACH_SIDE = 4;
/** A mean of fewer days says more about chance than about the person. */
const FEWEST_DAYS = 7;

interface Sides<Value> {
  before: Value;
  after: Value;
}

export type ChangeWindow = Sides<DayRange> & { change: Change };

const firstDayAfter = ({ kind, day }: Change) => (kind === 'stopped' ? addDays(day, 1) : day);

/** The weeks on each side of each change, oldest first. They end at the neighbouring change. */
export function changeWindows(medication: Medication, today: Day): ChangeWindow[] {
  const changes = changesOf(medication, { ...ALL_DAYS, to: today }).filter(
    (change) => change.kind !== 'schedule' && !isStepDuringPause(change),
  );
  const days = changes.map(firstDayAfter);
  return changes.map((change, index) => {
    const day = firstDayAfter(change);
    const [earliest, latest] = [
      addDays(day, -7 * WEEKS_EACH_SIDE),
      addDays(day, 7 * WEEKS_EACH_SIDE),
    ];
    const [previous = earliest, next = latest] = [days[index - 1], days[index + 1]];
    return {
      change,
      before: { from: previous > earliest ? previous : earliest, to: addDays(day, -1) },
      after: { from: day, to: addDays(next < latest ? next : latest, -1) },
    };
  });
}

/** Mean mood and sleep on each side. Either is null unless both sides have enough days. */
export function compareAround(window: ChangeWindow, sortedCheckIns: readonly CheckIn[]) {
  function sides(spread: typeof moodOf): Sides<Spread> | null {
    const before = spread(sliceRange(sortedCheckIns, window.before));
    const after = spread(sliceRange(sortedCheckIns, window.after));
    const isEnough = before && after && Math.min(before.count, after.count) >= FEWEST_DAYS;
    return isEnough ? { before, after } : null;
  }
  return { change: window.change, mood: sides(moodOf), sleep: sides(sleepOf) };
}
