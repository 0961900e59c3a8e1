import { useCallback, useMemo } from 'react';
import { computeDosesInBatches, type Dose, dosesIn } from '@/domain/doses/doses';
import type { Medication } from '@/domain/medications/schema';
import { buildCourses, type Course } from '@/domain/summary/courses';
import { addDays, type Day, type DayRange, lastDays } from '@/domain/time/days';
import type { Now } from '@/domain/time/wallClock';
import { useDiary, useHistory, useRecords } from '../common/diary';
import { useAsync } from '../common/useAsync';
import { useFrozenOnBlur } from './useFrozenOnBlur';

/** Doses of this many days are computed during render. It covers every span except All. */
export const RECENT_DAY_COUNT = 90;

const NO_DOSES: readonly Dose[] = [];

/** No dose from `from` to `to` may be pending, because a clock tick does not recompute them. */
function useOlderDoses(medications: readonly Medication[], { from, to }: DayRange) {
  const diary = useDiary();
  const answers = useHistory('answers', { from, to });
  return useAsync(
    useCallback(
      async (pause) =>
        answers && computeDosesInBatches(medications, answers, { from, to }, diary.now(), pause),
      [medications, answers, from, to, diary],
    ),
  );
}

/**
 * Returns undefined while the doses are loading. `range` ends today, and either lies within the
 * recent days or starts on `firstDay`. Older doses are always precomputed in the background.
 */
export function useCourses(
  range: DayRange,
  firstDay: Day | undefined,
  now: Now,
): Course[] | undefined {
  const firstRecentDay = lastDays(RECENT_DAY_COUNT, now.day).from;
  const includesOlderDays = range.from < firstRecentDay;
  const recentRange = useMemo(
    () => (includesOlderDays ? { ...range, from: firstRecentDay } : range),
    [includesOlderDays, range, firstRecentDay],
  );
  const olderRange = { from: firstDay ?? firstRecentDay, to: addDays(firstRecentDay, -1) };

  const medications = useFrozenOnBlur(useRecords('medications'));
  const recentAnswers = useFrozenOnBlur(useHistory('answers', recentRange));
  // Preloads the remaining recent months for the longer spans.
  useHistory('answers', { from: firstRecentDay, to: now.day });
  const allOlderDoses = useOlderDoses(medications, olderRange);
  const olderDoses = useFrozenOnBlur(includesOlderDays ? allOlderDoses : NO_DOSES);

  return useMemo(() => {
    if (!recentAnswers || !olderDoses) return undefined;
    const recentDoses = dosesIn(medications, recentAnswers, recentRange, now);
    return buildCourses(medications, olderDoses.concat(recentDoses), range);
  }, [medications, recentAnswers, recentRange, olderDoses, range, now]);
}
