import { addDays, type Day } from '../time/days';
import { dayOf, type LocalTime, localTime, type Now } from '../time/wallClock';
import type { Medication, Version } from './schema';

/** Planned has a start date still ahead. History came from another app and is not tracked. */
export type MedicationStatus = Version['state'] | 'planned' | 'history';

export const startOf = (day: Day): LocalTime => `${day}T00:00`;

/** A change made before flying west holds, though the wall clock is now behind it. */
const hasBegun = (version: Version, now: Now) =>
  version.from <= localTime(now) || (version.appliedAt !== null && version.appliedAt <= now.at);

/** The version in force, or the first one while the start date is still ahead. */
export const currentVersion = ({ versions }: Pick<Medication, 'versions'>, now: Now): Version =>
  versions.findLast((version) => hasBegun(version, now)) ?? versions[0];

export const versionAt = ({ versions }: Pick<Medication, 'versions'>, at: LocalTime): Version =>
  versions.findLast((version) => version.from <= at) ?? versions[0];

/** For a dose that is logged now, or for an earlier time. */
export const versionTakenAt = (medication: Medication, at: LocalTime, now: Now): Version =>
  at < localTime(now) ? versionAt(medication, at) : currentVersion(medication, now);

export function medicationStatus(medication: Medication, now: Now): MedicationStatus {
  const version = currentVersion(medication, now);
  if (version.schedule.type === 'historyOnly') return 'history';
  return version.state === 'active' && !hasBegun(version, now) ? 'planned' : version.state;
}

/** Being taken, paused or about to start. */
export const isCurrent = (medication: Medication, now: Now) =>
  !medication.deleted && !['stopped', 'history'].includes(medicationStatus(medication, now));

/** The last day of what came before this version: for a stop, the end date. */
export const lastDayBefore = (version: Version): Day =>
  version.appliedAt === null ? addDays(dayOf(version.from), -1) : dayOf(version.from);

export const startDayOf = ({ versions }: Pick<Medication, 'versions'>) => dayOf(versions[0].from);

/** The last day, past or planned. Null while there is no end. */
export function endDayOf({ versions }: Pick<Medication, 'versions'>): Day | null {
  const last = versions.at(-1) ?? versions[0];
  if (last.schedule.type === 'historyOnly') return last.schedule.lastDay;
  return last.state === 'stopped' ? lastDayBefore(last) : null;
}

export const medicationName = ({ name, deleted }: Medication) =>
  deleted ? `${name} (deleted)` : name;
