import type { Answer } from '../doses/schema';
import type { Day } from '../time/days';
import { localTime, type Now } from '../time/wallClock';
import { begin, restart, setEndDay, setStartDay } from './courseEdits';
import { amountFor, type TypedRegimen } from './regimen';
import { type Applies, editRegimen, type Rewrite } from './regimenEdits';
import type { ChangeNote } from './schema';
import { withoutStepsFrom } from './taper';
import { caughtUp, type Versions } from './timeline';
import { endDayOf, startDayOf } from './versions';

/** What is taken, from when and until when. */
export interface Course {
  regimen: TypedRegimen;
  startDay: Day;
  endDay: Day | null;
}

export interface EditOptions extends ChangeNote {
  applies?: Applies;
  /** Takes up a stopped or imported medication from now. */
  restart?: boolean;
  /** Drops the dose steps that are still ahead. */
  cancelsSteps?: boolean;
}

export const firstVersions = ({ regimen, startDay, endDay }: Course, now: Now, note?: ChangeNote) =>
  setEndDay(begin(regimen, startDay, { visitId: note?.visitId }), endDay, now, note);

/** What is left out of `edit` stays as it is. */
export function editedVersions(
  stored: Versions,
  { regimen, startDay, endDay }: Partial<Course>,
  now: Now,
  { applies, restart: restarts, cancelsSteps, ...note }: EditOptions = {},
): { versions: Versions; rewrite?: Rewrite } {
  let versions = caughtUp(stored, now);
  if (cancelsSteps) versions = withoutStepsFrom(versions, now.day, now);
  if (restarts) versions = restart(versions, now, regimen, note);

  // The course grows before the other edits and shrinks after them, so that none trips on another.
  const oldEnd = endDayOf({ versions });
  const endsLater = endDay === null || (endDay !== undefined && oldEnd !== null && endDay > oldEnd);
  if (endsLater) versions = setEndDay(versions, endDay, now, note);
  if (startDay !== undefined && startDay !== startDayOf({ versions: stored })) {
    versions = setStartDay(versions, startDay);
  }
  const edited = regimen ? editRegimen(versions, regimen, now, { applies, ...note }) : { versions };
  if (endDay === undefined || endsLater) return edited;
  return { ...edited, versions: setEndDay(edited.versions, endDay, now, note) };
}

/** An answer with the right dose, or the same answer if the rewrite does not cover it. */
export function rewrittenAnswer(answer: Answer, { from, until, before, after }: Rewrite): Answer {
  const due = localTime(answer);
  const isCovered =
    (from === null || due >= from) &&
    (until === null || due < until) &&
    answer.importId === undefined &&
    answer.strength === before.strength &&
    answer.unit === before.unit;
  if (!isCovered) return answer;
  // An amount typed for one dose is not the one that was wrong.
  const wasUsual = answer.amount === amountFor(before, answer.slot);
  const amount = (wasUsual ? amountFor(after, answer.slot) : undefined) ?? answer.amount;
  return { ...answer, strength: after.strength, unit: after.unit, amount };
}
