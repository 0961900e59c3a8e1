import { ALL_DAYS, type Day, type DayRange, inRange } from '../time/days';
import type { Formats } from '../time/formats';
import { dayOf, type Now } from '../time/wallClock';
import { tidy } from './amounts';
import { amountsOf } from './regimen';
import type { Medication, Regimen, ScheduleDays, Version } from './schema';
import { currentVersion, lastDayBefore } from './versions';
import { doseChangeText, doseText, scheduleText, weighedDoses } from './words';

export interface Change {
  /** Schedule: other times, days or tablets that add up to the same dose. */
  kind: 'started' | 'dose' | 'schedule' | 'paused' | 'resumed' | 'stopped' | 'restarted';
  /** The day it begins. For a stop, the last day. */
  day: Day;
  /** Holds the reason and the visit. */
  version: Version;
  before: Version | undefined;
}

/** A stretch of days on one dose. Pauses and stops lie between steps. */
export interface DoseStep {
  from: Day;
  /** Null while there is no end. A change made during a day shares that day with the next step. */
  to: Day | null;
  version: Version;
}

export function shareOfDays(days: ScheduleDays): number {
  if (days.type === 'daily') return 1;
  if (days.type === 'weekdays') return days.weekdays.length / 7;
  return days.type === 'interval' ? 1 / days.everyDays : days.daysOn / (days.daysOn + days.daysOff);
}

/** The mean dose a day, or one as-needed dose. Only sizes with the same measure compare. */
export function doseSize(regimen: Regimen): { value: number; measure: string } {
  const { schedule, unit, strength } = regimen;
  const { sizes, measure } = weighedDoses(regimen) ?? {
    sizes: amountsOf(regimen),
    measure: `${unit} ${strength}`,
  };
  const share = schedule.type === 'fixed' ? shareOfDays(schedule.days) : 1;
  return { value: tidy(share * sizes.reduce((sum, size) => sum + size, 0)), measure };
}

export function isDoseChange(before: Regimen, after: Regimen): boolean {
  const key = (regimen: Regimen) =>
    JSON.stringify([
      regimen.schedule.type,
      doseSize(regimen),
      weighedDoses(regimen)?.sizes ?? amountsOf(regimen),
    ]);
  return key(before) !== key(after);
}

function kindOf(version: Version, before: Version | undefined): Change['kind'] {
  if (version.state === before?.state) return isDoseChange(before, version) ? 'dose' : 'schedule';
  if (version.state !== 'active') return version.state;
  if (!before) return 'started';
  return before.state === 'paused' ? 'resumed' : 'restarted';
}

/** Oldest first, planned ones included. An imported history tells of no changes. */
export function changesOf(
  { versions }: Pick<Medication, 'versions'>,
  range: DayRange = ALL_DAYS,
): Change[] {
  return versions
    .filter(({ schedule }) => schedule.type !== 'historyOnly')
    .map((version, index, tracked) => {
      const before = tracked[index - 1];
      const kind = kindOf(version, before);
      const day = kind === 'stopped' ? lastDayBefore(version) : dayOf(version.from);
      return { kind, day, version, before };
    })
    .filter(({ day }) => inRange(day, range));
}

/** A step that falls inside a pause changes nothing that is taken. The resume states its dose. */
export const isStepDuringPause = ({ kind, version }: Change) =>
  version.state === 'paused' && kind !== 'paused';

export function plannedChanges(medication: Pick<Medication, 'versions'>, now: Now): Change[] {
  const { from } = currentVersion(medication, now);
  return changesOf(medication).filter(({ version }) => version.from > from);
}

/** "Started at 50 mg", "50 → 100 mg", "Paused". */
export function changeText({ kind, version, before = version }: Change, formats: Formats): string {
  if (kind === 'dose') return doseChangeText(before, version, formats);
  if (kind === 'paused') return 'Paused';
  if (kind === 'stopped') return 'Stopped';
  if (kind === 'schedule') {
    const strength = before.strength === version.strength ? '' : ` (${version.strength})`;
    return `Changed to ${scheduleText(version, formats)}${version.strength ? strength : ''}`;
  }
  const verb = { started: 'Started', resumed: 'Resumed', restarted: 'Restarted' }[kind];
  return `${verb} at ${doseText(version, formats)}`;
}

/** The steps that touch a range, uncut and oldest first, planned ones included. */
export function doseSteps({ versions }: Medication, range: DayRange = ALL_DAYS): DoseStep[] {
  const steps: DoseStep[] = [];
  let open: DoseStep | undefined;
  for (const version of versions) {
    const { state, schedule } = version;
    if (open && state === 'active' && !isDoseChange(open.version, version)) continue;
    if (open) open.to = lastDayBefore(version);
    open = undefined;
    const from = dayOf(version.from);
    if (schedule.type === 'historyOnly') {
      if (version === versions[0]) steps.push({ from, to: schedule.lastDay, version });
    } else if (state === 'active') {
      open = { from, to: null, version };
      steps.push(open);
    }
  }
  return steps.filter(({ from, to }) => from <= range.to && (to === null || to >= range.from));
}

/** The highest dose reached by a day. More than one when they cannot be compared (mg and ml). */
export function highestDoses(medication: Medication, today: Day): Version[] {
  const highest = new Map<string, Version>();
  for (const { version } of doseSteps(medication, { ...ALL_DAYS, to: today })) {
    const { value, measure } = doseSize(version);
    const known = highest.get(measure);
    if (!known || value > doseSize(known).value) highest.set(measure, version);
  }
  return [...highest.values()];
}
