import type { Dose } from './doses';

export interface Adherence {
  taken: number;
  skipped: number;
  missed: number;
  /** Taken out of all three, as a whole percentage. Null when nothing was due. */
  percent: number | null;
}

/** As-needed and extra doses were never due, so they count for nothing here. */
export function adherenceOf(doses: readonly Dose[]): Adherence {
  const counts = { taken: 0, skipped: 0, missed: 0, pending: 0, unreadable: 0 };
  for (const dose of doses) {
    if (!dose.answer?.unscheduled) counts[dose.status]++;
  }
  const { taken, skipped, missed } = counts;
  const due = taken + skipped + missed;
  return { taken, skipped, missed, percent: due === 0 ? null : Math.round((100 * taken) / due) };
}
