import { addDays, type Day, type DayRange } from '../time/days';
import { CHECK_IN_LIMITS } from './terms';

export const checkInDays = (today: Day): DayRange => ({
  from: addDays(today, -CHECK_IN_LIMITS.daysBack),
  to: today,
});

/** Why a check-in cannot have this day. One being edited may always stay on `ownDay`. */
export function dayProblem(day: Day, today: Day, ownDay?: Day): string | undefined {
  if (day === ownDay) return undefined;
  if (day > today) return 'A check-in cannot be dated in the future';
  if (day < checkInDays(today).from)
    return `A check-in can be dated at most ${CHECK_IN_LIMITS.daysBack} days back`;
  return undefined;
}
