import { whenText } from '../medications/words';
import type { Day } from '../time/days';
import type { Formats } from '../time/formats';
import { dayOf, timeOf } from '../time/wallClock';
import type { Dose, DoseStatus } from './doses';
import type { Answer } from './schema';

export const DOSE_STATUS_NAMES: Record<DoseStatus, string> = {
  taken: 'Taken',
  skipped: 'Skipped',
  missed: 'Missed',
  pending: 'Pending',
  unreadable: 'Unreadable',
};

/** "Taken 08:04", "Skipped", "Missed". */
export function doseStatusText({ status, answer }: Dose, formats: Formats): string {
  if (answer?.outcome === 'missed') return 'Missed';
  const name = DOSE_STATUS_NAMES[status];
  return answer?.takenAt ? `${name} ${formats.time(timeOf(answer.takenAt))}` : name;
}

/** "yesterday at 08:04", or just "yesterday" when the time was not recorded. */
export const takenWhenText = ({ day, takenAt }: Answer, today: Day, formats: Formats) =>
  takenAt
    ? whenText({ day: dayOf(takenAt), time: timeOf(takenAt) }, today, formats)
    : formats.onDate(day, today);
