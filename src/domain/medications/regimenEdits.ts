import { Refusal } from '../refusal';
import type { Day } from '../time/days';
import { dayOf, type LocalTime, localTime, type Now } from '../time/wallClock';
import { isDoseChange } from './changes';
import {
  amountsOf,
  haveSameAmounts,
  haveSameDose,
  isSameRegimen,
  toRegimen,
  type TypedRegimen,
  withDoseOf,
  withEditedTiming,
} from './regimen';
import type { ChangeNote, Regimen, Version } from './schema';
import { atOnce, cutAt, type Moment, onDay, tidied, type Versions } from './timeline';
import { startOf, versionAt } from './versions';

/** From now on, from the start of a day, or for as long as the dose has been typed wrongly. */
export type Applies = 'now' | 'correction' | { from: Day };

/** A stretch of the past whose answers now have the wrong dose. Null is open-ended. */
export interface Rewrite {
  from: LocalTime | null;
  until: LocalTime | null;
  before: Regimen;
  after: Regimen;
}

/** Later steps keep their doses, a pause or an end stays, and all of them follow the new times. */
function changeAt(
  versions: Versions,
  moment: Moment,
  typed: TypedRegimen,
  note?: ChangeNote,
): Versions {
  const { earlier, at, later } = cutAt(versions, moment, note);
  const edited = toRegimen(typed, at);
  if (isSameRegimen(at, edited)) return versions;

  const nextStep = later.find((version) => !haveSameDose(version, at));
  const carried = later.map((version) => {
    const retimed = { ...version, schedule: withEditedTiming(version, at, edited) };
    const hasOwnDose = nextStep !== undefined && version.from >= nextStep.from;
    return hasOwnDose || haveSameDose(at, edited)
      ? retimed
      : { ...retimed, ...withDoseOf(edited, retimed) };
  });
  return tidied([...earlier, { ...at, ...edited }, ...carried]);
}

/** A step from the start of a day that is still ahead. */
function planStep(versions: Versions, day: Day, typed: TypedRegimen, note?: ChangeNote) {
  if (startOf(day) < versions[0].from) throw new Refusal('That day is before the start date.');
  if (versionAt({ versions }, startOf(day)).state === 'stopped') {
    throw new Refusal('That day is after the end date. Change the end date first.');
  }
  return changeAt(versions, onDay(day), typed, note);
}

/** The dose before it carries on instead. */
export function removeStep(versions: Versions, from: LocalTime): Versions {
  const index = versions.findIndex((version) => version.from === from);
  const [previous, step] = [versions[index - 1], versions[index]];
  return previous && step ? changeAt(versions, step, previous) : versions;
}

/** Where the dose of `version` began, and where the next dose does. */
function doseRunOf(versions: Versions, version: Version) {
  const differs = (other: Version) => !haveSameDose(other, version) || isDoseChange(other, version);
  const before = versions.findLastIndex((other) => other.from < version.from && differs(other));
  const next = versions.find((other) => other.from > version.from && differs(other));
  return { first: versions[before + 1] ?? version, until: next?.from ?? null };
}

/** A planned step changes one part of a dose and inherits the rest, typing slips included. */
function withInherited(step: Version, wrong: Regimen, right: Regimen): Version {
  return {
    ...step,
    strength: step.strength === wrong.strength ? right.strength : step.strength,
    unit: step.unit === wrong.unit ? right.unit : step.unit,
    schedule: haveSameAmounts(step, wrong) ? withDoseOf(right, step).schedule : step.schedule,
  };
}

/** Gives the dose in force at `at` other figures: for all of its run, or from `day` on. */
export function rewriteDose(
  versions: Versions,
  at: LocalTime,
  typed: TypedRegimen,
  now: Now,
  { day, ...note }: ChangeNote & { day?: Day } = {},
): { versions: Versions; rewrite: Rewrite } {
  const before = versionAt({ versions }, at);
  const after = toRegimen(typed, before);
  const { first, until } = doseRunOf(versions, before);
  if (day !== undefined && day < dayOf(first.from)) {
    throw new Refusal('The present dose began after that day. Choose a later day.');
  }

  const moment = day !== undefined && startOf(day) > first.from ? onDay(day) : first;
  const cut = cutAt(versions, moment, note);
  const correctsPlan = day === undefined && until !== null && until > localTime(now);
  const rewritten = [cut.at, ...cut.later].map((version) => {
    if (until === null || version.from < until)
      return { ...version, ...withDoseOf(after, version) };
    return correctsPlan ? withInherited(version, before, after) : version;
  });
  return {
    versions: tidied([...cut.earlier, ...rewritten]),
    rewrite: { from: moment === versions[0] ? null : moment.from, until, before, after },
  };
}

/** A dose that is split or merged means another daily total at the old times, past or planned. */
function checkRedivision(versions: Versions, at: LocalTime, typed: TypedRegimen, applies: Applies) {
  const before = versionAt({ versions }, at);
  const after = toRegimen(typed, before);
  const added = amountsOf(after).length - amountsOf(before).length;
  if (added === 0 || haveSameDose(before, after)) return;
  const isMerge = added < 0 && !haveSameAmounts(before, after);
  if (applies === 'correction' ? isMerge : applies !== 'now') {
    throw new Refusal(
      'A change in the number of doses a day cannot reach into the past. Let it apply from now.',
    );
  }
  if (versions.some((later) => later.from > before.from && !haveSameDose(later, before))) {
    throw new Refusal(
      'The planned steps are for another number of doses a day. Cancel them, then plan them again.',
    );
  }
}

/** Only a strength, unit or amount reaches into the past. Times and days never do. */
export function editRegimen(
  versions: Versions,
  typed: TypedRegimen,
  now: Now,
  { applies = 'now', ...note }: ChangeNote & { applies?: Applies },
): { versions: Versions; rewrite?: Rewrite } {
  const day = typeof applies === 'object' ? applies.from : undefined;
  if (day !== undefined && day > now.day) {
    checkRedivision(versions, startOf(day), typed, 'now');
    return { versions: planStep(versions, day, typed, note) };
  }
  checkRedivision(versions, localTime(now), typed, applies);

  const current = versionAt({ versions }, localTime(now));
  const past =
    applies === 'now' || haveSameDose(current, toRegimen(typed, current))
      ? { versions }
      : rewriteDose(
          versions,
          localTime(now),
          typed,
          now,
          day === undefined ? {} : { day, ...note },
        );
  // Before the start and after the end there are no doses for a new version to keep apart.
  const isIdle = current.from > localTime(now) || current.state === 'stopped';
  return {
    ...past,
    versions: isIdle
      ? changeAt(past.versions, current, typed)
      : changeAt(past.versions, atOnce(now), typed, note),
  };
}
