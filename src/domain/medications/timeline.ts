import { Refusal } from '../refusal';
import type { Day } from '../time/days';
import { HOUR_MS, localTime, type Now } from '../time/wallClock';
import { isSameRegimen } from './regimen';
import type { ChangeNote, Medication, Version } from './schema';
import { startOf, versionAt } from './versions';

export type Versions = Medication['versions'];
/** Where a change begins. */
export type Moment = Pick<Version, 'from' | 'appliedAt'>;

export const CLOCK_BEHIND =
  'This medication has entries dated later than today. Check the date on this device. If it is right, remove those entries on the medication’s page.';

export const atOnce = (now: Now): Moment => ({ from: localTime(now), appliedAt: now.at });
export const onDay = (day: Day): Moment => ({ from: startOf(day), appliedAt: null });

/** Further ahead than travel or a corrected time can explain. */
export const wasMadeLater = ({ appliedAt }: Version, now: Now) =>
  appliedAt !== null && appliedAt > now.at + 24 * HOUR_MS;

/** Drops versions that never applied or that change nothing. */
export function tidied(versions: readonly Version[]): Versions {
  const [first, ...rest] = versions
    .filter((version, index) => version.from !== versions[index + 1]?.from)
    .filter((version, index, applied) => {
      const previous = applied[index - 1];
      return previous?.state !== version.state || !isSameRegimen(previous, version);
    });
  if (!first) throw new Error('A medication needs a version');
  return [first, ...rest];
}

/**
 * Readies versions for a change made now. After flying west the wall clock can be behind the last
 * change, which is then brought back to it so that the new one comes after.
 */
export function caughtUp(versions: Versions, now: Now): Versions {
  if (versions.some((version) => wasMadeLater(version, now))) throw new Refusal(CLOCK_BEHIND);
  const lastApplied = versions.findLastIndex(({ appliedAt }) => appliedAt !== null);
  return tidied(
    versions.map((version, index) =>
      index <= lastApplied && version.from > localTime(now)
        ? { ...version, ...atOnce(now) }
        : version,
    ),
  );
}

/** The same state and regimen from another moment, with a note of its own. */
export function continued(version: Version, moment: Moment, note: ChangeNote = {}): Version {
  const { state, strength, unit, schedule } = version;
  const reason = note.reason?.trim();
  return {
    from: moment.from,
    appliedAt: moment.appliedAt,
    ...{ state, strength, unit, schedule },
    ...(reason ? { reason } : {}),
    ...(note.visitId ? { visitId: note.visitId } : {}),
  };
}

/** Cuts the timeline at a moment. `at` begins there, and keeps any note it is not given anew. */
export function cutAt(versions: Versions, moment: Moment, note: ChangeNote = {}) {
  const inForce = versionAt({ versions }, moment.from);
  const own: ChangeNote = inForce.from === moment.from ? inForce : {};
  return {
    earlier: versions.filter(({ from }) => from < moment.from),
    at: continued(inForce, moment, {
      reason: note.reason?.trim() ? note.reason : own.reason,
      visitId: note.visitId ?? own.visitId,
    }),
    later: versions.filter(({ from }) => from > moment.from),
  };
}
