import { useMemo, useState } from 'react';
import { coursesIn } from '@/domain/summary/courses';
import { ALL_DAYS, type Day, lastDays } from '@/domain/time/days';
import { hasPassed, heldVisits, nextVisit } from '@/domain/visits/visits';
import { within } from '@/domain/summary/mood';
import type { Timeline } from '@/report/graph/frame';
import { useIsInFront } from '@/ui/useIsInFront';
import { useFormats, useNow } from '../common/device';
import { useHistory, useRecords } from '../common/diary';

export const SPANS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 'all', label: 'All' },
] as const;

export type Span = (typeof SPANS)[number]['value'];

const ALL_ROWS: Timeline['rows'] = ['sleep', 'ratings', 'sideEffects'];

/** The tab stays mounted behind others. It holds still there, so that a save never waits for it. */
function useHeld<Value>(value: Value): Value {
  const inFront = useIsInFront();
  const [held, setHeld] = useState<{ value: Value }>();
  if (inFront === (held !== undefined)) setHeld(inFront ? undefined : { value });
  return inFront || !held ? value : held.value;
}

/** Also opens the older months behind the first graph, so that a longer range is ready when asked. */
function useFirstDay(today: Day): Day | undefined {
  const checkIns = useHistory('checkIns', ALL_DAYS);
  const shortest = lastDays(SPANS[0].value, today).from;
  const [firstDamaged] = checkIns?.unreadable ?? [];
  const [first = shortest] = [
    shortest,
    checkIns?.entries[0]?.day,
    firstDamaged && `${firstDamaged}-01`,
  ].sort();
  useHistory('answers', { from: first, to: today });
  return checkIns && first;
}

/** Undefined until the range's check-ins are open. The medications follow once their doses are. */
export function useTimeline(span: Span, withRatings: boolean): Timeline | undefined {
  const formats = useFormats();
  const now = useHeld(useNow());
  const firstDay = useFirstDay(now.day);
  const from = useHeld(span === 'all' ? firstDay : lastDays(span, now.day).from);
  const range = useMemo(() => ({ from: from ?? now.day, to: now.day }), [from, now.day]);
  const checkIns = useHeld(useHistory('checkIns', range));
  const answers = useHeld(useHistory('answers', range));
  const medications = useHeld(useRecords('medications'));
  const allVisits = useHeld(useRecords('visits'));

  const courses = useMemo(
    () => (answers ? coursesIn(medications, answers, range, now) : []),
    [medications, answers, range, now],
  );

  return useMemo(() => {
    if (!from || !checkIns) return undefined;
    const next = nextVisit(allVisits, now);
    const past = heldVisits(within(allVisits, range)).filter((visit) => hasPassed(visit, now));
    const visits = [...(next ? [next] : []), ...past.reverse()].map((visit) => ({
      day: visit.day,
      label: `${visit === next ? 'Next' : 'Visit'} ${formats.date(visit.day, now.day)}`,
      ahead: visit === next,
    }));
    return { range, checkIns, courses, visits, rows: withRatings ? ALL_ROWS : [] };
  }, [from, range, checkIns, courses, allVisits, withRatings, now, formats]);
}
