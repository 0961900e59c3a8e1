import { Refusal } from '../refusal';
import { addDays, type Day } from '../time/days';
import type { Formats } from '../time/formats';
import { type LocalTime, localTime, type Now } from '../time/wallClock';
import { readStrength, tidy, typedAmount } from './amounts';
import { plannedChanges } from './changes';
import { setEndDay, stop } from './courseEdits';
import { amountsOf, mapAmounts, type TypedRegimen, withDoseOf } from './regimen';
import { editRegimen, removeStep } from './regimenEdits';
import type { ChangeNote, Regimen } from './schema';
import { MEDICATION_LIMITS } from './terms';
import { tidied, type Versions } from './timeline';
import { currentVersion, startOf, versionAt } from './versions';

const NO_CHANGE = 'That is the dose already.';
const TOO_EARLY = 'A step cannot begin before today.';

/** From this day on. No regimen means none is taken any more. */
export interface Step<Taken = TypedRegimen> {
  day: Day;
  regimen: Taken | null;
}

/** "By 25 every 14 days until 0". It goes up or down, whichever way `until` lies. */
export interface Taper {
  vary: 'strength' | 'amount';
  by: number;
  everyDays: number;
  until: number;
  firstDay: Day;
}

/** The dose that a first step on this day would start from. */
export const doseBefore = (medication: { versions: Versions }, day: Day, now: Now) =>
  day > now.day
    ? versionAt(medication, `${addDays(day, -1)}T23:59`)
    : currentVersion(medication, now);

/** One step of strength and amounts, which leaves that day's times and all other steps alone. */
export function withDoseFrom(
  versions: Versions,
  day: Day,
  dose: Regimen,
  now: Now,
  note?: ChangeNote,
) {
  if (day < now.day) throw new Refusal(TOO_EARLY);
  const isToday = day === now.day;
  const timed = versionAt({ versions }, isToday ? localTime(now) : startOf(day));
  const applies = isToday ? 'now' : { from: day };
  const edited = editRegimen(versions, withDoseOf(dose, timed), now, { ...note, applies });
  if (edited.versions === versions) throw new Refusal(NO_CHANGE);
  return edited.versions;
}

/** Spells out a taper or titration. The last step is smaller if that is all that is left. */
export function taperSteps(start: Regimen, taper: Taper, formats: Formats): Step<Regimen>[] {
  const { vary, by, everyDays, until, firstDay } = taper;
  const strength = vary === 'strength' ? readStrength(start.strength) : null;
  if (vary === 'strength' && !strength) {
    throw new Refusal('The strength is not one plain figure, such as 50 mg. Change the amount.');
  }
  const figures = strength ? [strength.value] : amountsOf(start);
  if (Math.min(...figures) < until && until < Math.max(...figures)) {
    throw new Refusal(
      'That would raise one of the day’s doses and lower another. Add each step singly.',
    );
  }
  const count = Math.max(...figures.map((from) => Math.ceil(tidy(Math.abs(until - from) / by))));
  if (!(count > 0)) throw new Refusal(NO_CHANGE);
  if (count > MEDICATION_LIMITS.steps) {
    throw new Refusal(`That makes more than ${MEDICATION_LIMITS.steps} steps.`);
  }

  function regimenAfter(steps: number): Regimen | null {
    if (steps === count && until === 0) return null;
    const move = (from: number) =>
      tidy(from > until ? Math.max(until, from - by * steps) : Math.min(until, from + by * steps));
    const { unit, schedule } = start;
    if (strength) {
      const figure = typedAmount(move(strength.value), formats);
      return { strength: `${figure} ${strength.measure}`, unit, schedule };
    }
    const moved = mapAmounts(schedule, move);
    if (moved.type === 'fixed') moved.slots = moved.slots.filter(({ amount }) => amount > 0);
    return { strength: start.strength, unit, schedule: moved };
  }

  return Array.from({ length: count }, (_, index) => ({
    day: addDays(firstDay, index * everyDays),
    regimen: regimenAfter(index + 1),
  }));
}

const withoutTaperEnd = (versions: Versions, now: Now) =>
  plannedChanges({ versions }, now).at(-1)?.version.endsTaper
    ? setEndDay(versions, null, now)
    : versions;

/** A taper's stop goes with its last remaining step, or it would end the full dose abruptly. */
export function withoutStep(versions: Versions, from: LocalTime, now: Now): Versions {
  const rest = removeStep(versions, from);
  const goesOn = plannedChanges({ versions: rest }, now).some(({ kind }) => kind === 'dose');
  return goesOn ? rest : withoutTaperEnd(rest, now);
}

export function withoutStepsFrom(versions: Versions, day: Day, now: Now): Versions {
  const planned = versions.filter(
    ({ from, appliedAt }) => appliedAt === null && from >= startOf(day) && from > startOf(now.day),
  );
  return withoutTaperEnd(
    planned.reduce((rest, { from }) => removeStep(rest, from), versions),
    now,
  );
}

/** Replaces the steps planned from the first of these on. A step dated today applies from now. */
export function withSteps(versions: Versions, steps: readonly Step[], now: Now, note?: ChangeNote) {
  const [first] = steps;
  if (!first) return versions;
  if (first.day < now.day) throw new Refusal(TOO_EARLY);
  if (currentVersion({ versions }, now).state === 'stopped') {
    throw new Refusal('This medication is stopped. Restart it first.');
  }

  let planned = withoutStepsFrom(versions, first.day, now);
  if (steps.some(({ regimen }) => !regimen)) planned = setEndDay(planned, null, now);

  for (const { day, regimen } of steps) {
    const isToday = day === now.day;
    if (!regimen) {
      if (isToday) return stop(planned, now, note);
      const ended = setEndDay(planned, addDays(day, -1), now, note);
      return tidied(
        ended.map((each) => (each === ended.at(-1) ? { ...each, endsTaper: true } : each)),
      );
    }
    const applies = isToday ? 'now' : { from: day };
    planned = editRegimen(planned, regimen, now, { ...note, applies }).versions;
  }
  return planned;
}
