import { type Adherence, adherenceOf } from '../doses/adherence';
import type { Dose } from '../doses/doses';
import { type Change, changesOf, doseSteps, isStepDuringPause } from '../medications/changes';
import type { Medication, Version } from '../medications/schema';
import { medicationName, versionAt } from '../medications/versions';
import { ascending } from '../order';
import type { DayRange } from '../time/days';
import { groupBy } from '../lists';

/** One medication over a range of days. */
export interface Course {
  medication: Medication;
  name: string;
  /** Cut to the range. */
  steps: (DayRange & { version: Version })[];
  changes: Change[];
  /** How it stood at the end of the range. */
  latest: Version;
  doses: Dose[];
  adherence: Adherence;
  /** As-needed and extra doses that were taken. */
  unscheduled: Dose[];
  /** Nothing was ever due, so it has no adherence. */
  isAsNeeded: boolean;
}

function courseOf(medication: Medication, doses: Dose[], range: DayRange): Course {
  const steps = doseSteps(medication, range).map(({ from, to, version }) => ({
    from: from < range.from ? range.from : from,
    to: to === null || to > range.to ? range.to : to,
    version,
  }));
  const latest = versionAt(medication, `${range.to}T23:59`);
  const isFixed = ({ schedule }: Version) => schedule.type === 'fixed';
  return {
    medication,
    name: medicationName(medication),
    steps,
    changes: changesOf(medication, range).filter((change) => !isStepDuringPause(change)),
    latest,
    doses,
    adherence: adherenceOf(doses),
    unscheduled: doses.filter(({ answer, status }) => answer?.unscheduled && status === 'taken'),
    isAsNeeded:
      ![latest, ...steps.map(({ version }) => version)].some(isFixed) &&
      doses.every(({ answer }) => answer?.unscheduled),
  };
}

/** The medications that were taken or paused in a range: by name, with as-needed ones last. */
export function buildCourses(
  medications: readonly Medication[],
  allDoses: readonly Dose[],
  range: DayRange,
): Course[] {
  const dosesById = groupBy(allDoses, (dose) => dose.medicationId);
  return medications
    .map((medication) => courseOf(medication, dosesById.get(medication.id) ?? [], range))
    .filter(
      ({ steps, doses, latest }) => steps.length + doses.length > 0 || latest.state === 'paused',
    )
    .sort(ascending(({ name, isAsNeeded }) => `${Number(isAsNeeded)}${name.toLowerCase()}`));
}
