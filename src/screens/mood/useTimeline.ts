import { useMemo } from 'react';
import { ALL_DAYS, type Day, lastDays } from '@/domain/time/days';
import { hasPassed, heldVisits, nextVisit } from '@/domain/visits/visits';
import { within } from '@/domain/summary/mood';
import type { Timeline } from '@/report/graph/frame';
import { useFormats, useNow } from '../common/device';
import { useHistory, useRecords } from '../common/diary';
import { RECENT_DAY_COUNT, useCourses } from './useCourses';
import { useFrozenOnBlur } from './useFrozenOnBlur';

export const SPANS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: RECENT_DAY_COUNT, label: `${RECENT_DAY_COUNT} days` },
  { value: 'all', label: 'All' },
] as const;

export type Span = (typeof SPANS)[number]['value'];

const ALL_ROWS: Timeline['rows'] = ['sleep', 'ratings', 'sideEffects'];

function useFirstDay(today: Day): Day | undefined {
  const checkIns = useHistory('checkIns', ALL_DAYS);
  const shortest = lastDays(SPANS[0].value, today).from;
  const [firstDamaged] = checkIns?.unreadable ?? [];
  const [first = shortest] = [
    shortest,
    checkIns?.entries[0]?.day,
    firstDamaged && `${firstDamaged}-01`,
  ].sort();
  return checkIns && first;
}

/** `timeline` is undefined until its check-ins are loaded, and has no courses until their doses are. */
export function useTimeline(span: Span, withRatings: boolean) {
  const formats = useFormats();
  const now = useFrozenOnBlur(useNow());
  const firstDay = useFrozenOnBlur(useFirstDay(now.day));
  const from = span === 'all' ? firstDay : lastDays(span, now.day).from;
  const range = useMemo(() => ({ from: from ?? now.day, to: now.day }), [from, now.day]);
  const checkIns = useFrozenOnBlur(useHistory('checkIns', range));
  const allVisits = useFrozenOnBlur(useRecords('visits'));
  const courses = useCourses(range, firstDay, now);

  const timeline = useMemo((): Timeline | undefined => {
    if (!from || !checkIns) return undefined;
    const next = nextVisit(allVisits, now);
    const past = heldVisits(within(allVisits, range)).filter((visit) => hasPassed(visit, now));
    const visits = [...(next ? [next] : []), ...past.reverse()].map((visit) => ({
      day: visit.day,
      label: `${visit === next ? 'Next' : 'Visit'} ${formats.date(visit.day, now.day)}`,
      ahead: visit === next,
    }));
    return { range, checkIns, courses: courses ?? [], visits, rows: withRatings ? ALL_ROWS : [] };
  }, [from, range, checkIns, courses, allVisits, withRatings, now, formats]);

  return { timeline, isLoadingDoses: courses === undefined };
}
