import { Refusal } from '../refusal';
import { addDays, type Day } from '../time/days';
import { localTime, type Now } from '../time/wallClock';
import { toRegimen, type TypedRegimen } from './regimen';
import type { ChangeNote, Version } from './schema';
import { atOnce, continued, cutAt, type Moment, onDay, tidied, type Versions } from './timeline';
import { endDayOf, startDayOf, startOf, versionAt } from './versions';

export function begin(typed: TypedRegimen, day: Day, note?: ChangeNote): Versions {
  return [continued({ ...onDay(day), state: 'active', ...toRegimen(typed) }, onDay(day), note)];
}

/** Planned steps change state too, so that none of them ends a pause or brings one back. */
function switchState(
  versions: Versions,
  moment: Moment,
  [from, to]: [Version['state'], Version['state']],
  note?: ChangeNote,
): Versions {
  const { earlier, at, later } = cutAt(versions, moment, note);
  if (at.state !== from) return versions;
  const switched = [at, ...later].map((version) =>
    version.state === from ? { ...version, state: to } : version,
  );
  return tidied([...earlier, ...switched]);
}

export function pause(versions: Versions, now: Now, resumeOn: Day | null, note?: ChangeNote) {
  if (versions[0].from > localTime(now)) {
    throw new Refusal('This medication has not started yet. Change its start date instead.');
  }
  if (resumeOn !== null && resumeOn <= now.day) {
    throw new Refusal('Choose a day after today to resume on.');
  }
  const paused = switchState(versions, atOnce(now), ['active', 'paused'], note);
  return resumeOn === null ? paused : switchState(paused, onDay(resumeOn), ['paused', 'active']);
}

export const resume = (versions: Versions, now: Now, note?: ChangeNote) =>
  switchState(versions, atOnce(now), ['paused', 'active'], note);

/** At once. Whatever was planned goes with it. */
export function stop(versions: Versions, now: Now, note?: ChangeNote): Versions {
  const { earlier, at } = cutAt(versions, atOnce(now));
  if (at.state === 'stopped') return tidied(versions.filter(({ from }) => from <= at.from));
  return tidied([...earlier, { ...continued(at, at, note), state: 'stopped' }]);
}

/** Takes up a stopped or imported medication from now. The time between has no doses. */
export function restart(versions: Versions, now: Now, typed?: TypedRegimen, note?: ChangeNote) {
  const { earlier, at } = cutAt(versions, atOnce(now));
  const regimen = toRegimen(typed ?? at, at);
  if (regimen.schedule.type === 'historyOnly') throw new Refusal('Choose a schedule first.');

  if (at.schedule.type === 'historyOnly' && at.state !== 'stopped') {
    const end = onDay(addDays(at.schedule.lastDay, 1));
    if (end.from < at.from) earlier.push({ ...continued(at, end), state: 'stopped' });
  } else if (at.state !== 'stopped') {
    return versions;
  }
  return tidied([...earlier, { ...continued(at, at, note), ...regimen, state: 'active' }]);
}

export function setStartDay(versions: Versions, day: Day): Versions {
  const [first, ...rest] = versions;
  if (day === startDayOf({ versions })) return versions;
  if (rest.some(({ from }) => from <= startOf(day))) {
    throw new Refusal('The start date has to come before this medication’s other changes.');
  }
  return [{ ...first, ...onDay(day) }, ...rest];
}

/** That day's doses are the last. Null takes the end away. */
export function setEndDay(versions: Versions, day: Day | null, now: Now, note?: ChangeNote) {
  const last = versions.at(-1) ?? versions[0];
  const hasEnded = versionAt({ versions }, localTime(now)).state === 'stopped';
  if (day === endDayOf({ versions }) && (day === null || hasEnded)) return versions;
  // Taking away an end that has passed would fill the days since with missed doses.
  const goesOn = hasEnded && (day === null || day >= now.day);
  const oldEnd = !goesOn && last.state === 'stopped' && versions.length > 1 ? last : undefined;
  const open = goesOn
    ? restart(versions, now, undefined, note)
    : tidied(versions.filter((version) => version !== oldEnd));
  if (day === null) return open;

  if (day < startDayOf({ versions })) throw new Refusal('The end date is before the start date.');
  const { earlier, at } = cutAt(open, onDay(addDays(day, 1)), {
    reason: note?.reason?.trim() ? note.reason : oldEnd?.reason,
    visitId: note?.visitId ?? oldEnd?.visitId,
  });
  if (earlier.length < open.length) {
    throw new Refusal(
      'This medication has a change after that end date. Choose a later date, or remove the planned change first.',
    );
  }
  return tidied([...earlier, { ...at, state: 'stopped' }]);
}
