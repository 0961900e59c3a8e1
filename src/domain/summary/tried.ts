import { changesOf, highestDoses } from '../medications/changes';
import type { Medication, Version } from '../medications/schema';
import { medicationName, startDayOf } from '../medications/versions';
import { descending } from '../order';
import { ALL_DAYS, type Day } from '../time/days';

/** From a start to a stop. `to` is null while it goes on. */
interface Spell {
  from: Day;
  to: Day | null;
  reason?: string;
}

export interface Tried {
  name: string;
  spells: Spell[];
  highest: Version[];
}

function spellsOf(medication: Medication, today: Day): Spell[] {
  const { schedule } = medication.versions[0];
  const spells: Spell[] =
    schedule.type === 'historyOnly' ? [{ from: startDayOf(medication), to: schedule.lastDay }] : [];
  for (const { kind, day, version } of changesOf(medication, { ...ALL_DAYS, to: today })) {
    const open = spells.at(-1);
    if (open?.to !== null) {
      if (version.state === 'active') spells.push({ from: day, to: null });
    } else if (kind === 'stopped') {
      open.to = day;
      open.reason = version.reason;
    }
  }
  return spells;
}

/** Every medication that was ever begun, the latest start first. */
export const triedOf = (medications: readonly Medication[], today: Day): Tried[] =>
  [...medications]
    .sort(descending(startDayOf))
    .map((medication) => ({
      name: medicationName(medication),
      spells: spellsOf(medication, today),
      highest: highestDoses(medication, today),
    }))
    .filter(({ spells }) => spells.length > 0);
