import { addDays, type Day } from '../time/days';
import { dayOf, localTime, type Now } from '../time/wallClock';
import type { Medication, Version } from './schema';

/** A change made before flying west holds, though the wall clock is now behind it. */
const hasBegun = (version: Version, now: Now) =>
  version.from <= localTime(now) || (version.appliedAt !== null && version.appliedAt <= now.at);

/** The version in force, or the first one while the start date is still ahead. */
export const currentVersion = ({ versions }: Medication, now: Now): Version =>
  versions.findLast((version) => hasBegun(version, now)) ?? versions[0];

/** The last day of what came before this version: for a stop, the end date. */
export const lastDayBefore = (version: Version): Day =>
  version.appliedAt === null ? addDays(dayOf(version.from), -1) : dayOf(version.from);

export const medicationName = ({ name, deleted }: Medication) =>
  deleted ? `${name} (deleted)` : name;
