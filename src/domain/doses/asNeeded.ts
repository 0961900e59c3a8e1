import type { Medication } from '../medications/schema';
import { currentVersion } from '../medications/versions';
import { counted } from '../text/words';
import type { Formats } from '../time/formats';
import { type EpochMs, HOUR_MS, type Now, toInstant } from '../time/wallClock';
import { takenMoment } from './answers';
import type { Answer } from './schema';

const WINDOW_MS = 24 * HOUR_MS;

/** Limits are about hours that really passed, so a dose logged on the spot keeps its instant. */
const instantsTaken = ({ id }: Medication, answers: readonly Answer[], zone: string) =>
  answers
    .filter((answer) => answer.medicationId === id && answer.outcome === 'taken')
    .map((answer) =>
      answer.unscheduled && !answer.recordedLater && answer.importId === undefined
        ? answer.answeredAt
        : toInstant(takenMoment(answer), zone),
    );

const countUpTo = (end: EpochMs, instants: readonly EpochMs[]) =>
  instants.filter((at) => at > end - WINDOW_MS && at <= end).length;

export const takenIn24Hours = (medication: Medication, answers: readonly Answer[], now: Now) =>
  countUpTo(now.at, instantsTaken(medication, answers, now.zone));

export const hoursText = (hours: number, formats: Formats) =>
  `${formats.number(hours)} ${hours === 1 ? 'hour' : 'hours'}`;

/** How one more dose at `at` would go past the limits that the person entered. */
export function limitWarnings(
  medication: Medication,
  answers: readonly Answer[],
  at: EpochMs,
  now: Now,
  formats: Formats,
): string[] {
  const { schedule } = currentVersion(medication, now);
  if (schedule.type !== 'asNeeded') return [];
  const { maxDosesPerDay: most, minGapHours: gap } = schedule;
  const others = instantsTaken(medication, answers, now.zone);
  const warnings: string[] = [];

  // A dose logged afterwards also counts towards the 24 hours that follow it.
  const all = [...others, at];
  const ends = all.filter((end) => end >= at && end < at + WINDOW_MS);
  const count = Math.max(...ends.map((end) => countUpTo(end, all)));
  if (most !== null && count > most) {
    warnings.push(
      `This makes ${counted(count, 'dose')} in 24 hours. The maximum you entered is ${most}.`,
    );
  }
  if (gap !== null && others.some((other) => Math.abs(at - other) < gap * HOUR_MS)) {
    warnings.push(
      `This is less than ${hoursText(gap, formats)} from another dose, the minimum gap you entered.`,
    );
  }
  return warnings;
}
