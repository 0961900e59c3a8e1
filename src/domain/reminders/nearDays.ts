import { addDays, type Day } from '../time/days';

let known = { today: '', days: new Map<number, Day>() };

/** `addDays`, remembered for one day, since each plan made that day counts through the same ones. */
export function daysFrom(today: Day, count: number): Day {
  if (count === 0) return today;
  if (known.today !== today) known = { today, days: new Map() };
  let day = known.days.get(count);
  if (!day) known.days.set(count, (day = addDays(today, count)));
  return day;
}
