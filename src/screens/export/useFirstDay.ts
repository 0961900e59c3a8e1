import { startDayOf } from '@/domain/medications/versions';
import type { EntryKind } from '@/domain/records';
import { EARLIEST_EXPORT_DAY } from '@/domain/summary/scope';
import type { Day } from '@/domain/time/days';
import { useToday } from '../common/device';
import { useHistory, useRecords, useSnapshot } from '../common/diary';

/** Opens only the oldest month. */
function useFirstEntryDay(kind: EntryKind): Day | undefined {
  const month = useSnapshot(({ shelves }) => [...shelves[kind].keys()].sort()[0]);
  return useHistory(kind, { from: `${month}-01`, to: `${month}-31` })?.entries[0]?.day;
}

/** The first day on which the diary holds anything. */
export function useFirstDay(): Day {
  return [
    useFirstEntryDay('checkIns'),
    useFirstEntryDay('answers'),
    useFirstEntryDay('questionnaires'),
    useFirstEntryDay('prescriptions'),
    ...useRecords('visits').map(({ day }) => day),
    ...useRecords('medications').map(startDayOf),
  ].reduce<Day>(
    (first, day) => (day && day < first && day >= EARLIEST_EXPORT_DAY ? day : first),
    useToday(),
  );
}
