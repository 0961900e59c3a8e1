import type { CheckIn } from '../checkIns/schema';
import { type Rating, RATINGS } from '../checkIns/terms';
import { descending } from '../order';
import { fold } from '../text/fold';
import type { Day } from '../time/days';

export interface SideEffectCount {
  name: string;
  days: Set<Day>;
  first: Day;
  last: Day;
}

/** The most recent first, and of those, the most frequent. */
export function sideEffectsIn(checkIns: readonly CheckIn[]): SideEffectCount[] {
  const counts = new Map<string, SideEffectCount>();
  for (const { day, sideEffects = [] } of checkIns) {
    for (const name of sideEffects) {
      const key = fold(name);
      const count = counts.get(key) ?? { name, days: new Set<Day>(), first: day, last: day };
      count.days.add(day);
      count.last = day;
      counts.set(key, count);
    }
  }
  return [...counts.values()]
    .sort(descending(({ days }) => days.size))
    .sort(descending(({ last }) => last));
}

/** Mild anxiety is too common to tell a doctor much. Even mild elevation or irritability may. */
const COUNTED_FROM: Record<Rating, { severity: number; words: string }> = {
  anxiety: { severity: 2, words: 'moderate or severe' },
  elevatedMood: { severity: 1, words: 'any' },
  irritability: { severity: 1, words: 'any' },
};

/** Each rating that was answered at all, counted out of the days it was answered. */
export const ratingsIn = (checkIns: readonly CheckIn[]) =>
  RATINGS.flatMap((rating) => {
    const { severity, words } = COUNTED_FROM[rating];
    const answered = checkIns.filter((checkIn) => checkIn[rating] !== undefined);
    const reached = answered.filter((checkIn) => (checkIn[rating] ?? 0) >= severity);
    if (answered.length === 0) return [];
    const last = reached.at(-1)?.day;
    return { rating, level: words, answered: answered.length, days: reached.length, last };
  });
