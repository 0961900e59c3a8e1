import {
  addMedication,
  deleteMedication,
  editMedication,
  pauseMedication,
  planSteps,
  resumeMedication,
  stopMedication,
} from '@/diary/medications/medications';
import type { Transaction } from '@/diary/storage/Transaction';
import type { TypedRegimen } from '@/domain/medications/regimen';
import { DAY, HOUR, midnightOf, MINUTE, type Wall, wallText } from '../fakes/wallTime';
import { type Days, type Medication, type Model, strengthAt } from './model';
import type { Random } from './random';

// Each change is made twice: by the app's own command, and then, unless that refuses, to the model.

export const MEDICATION_NAMES = ['Sertraline', 'Lithium', 'Quetiapine', 'Lamotrigine', 'Diazepam'];

export interface Scene {
  tx: Transaction;
  model: Model;
  random: Random;
  now: Wall;
  /** The times of day at which this person takes most things. */
  routine: number[];
}

type Edit = (medication: Medication, scene: Scene) => Promise<void>;

export const dayText = (wall: Wall) => wallText(wall).slice(0, 10);
export const timeText = (wall: Wall) => wallText(wall).slice(11);

const inDays = (least: number, most: number, { now, random }: Scene) =>
  midnightOf(now) + random.between(least, most) * DAY;

function regimenOf(
  { times, days, start }: Pick<Medication, 'times' | 'days' | 'start'>,
  mg: number,
): TypedRegimen {
  const slots = times.map(({ time }) => ({ time: timeText(time), amount: 1 }));
  const isCounted = days.type === 'interval' || days.type === 'cycle';
  return {
    strength: `${mg} mg`,
    unit: 'tablet',
    schedule:
      slots.length === 0
        ? { type: 'asNeeded', amount: 1, maxDosesPerDay: null, minGapHours: null }
        : { type: 'fixed', slots, days: isCounted ? { ...days, firstDay: dayText(start) } : days },
  };
}

function withNewTime(times: Medication['times'], scene: Scene): Medication['times'] {
  const { random, routine } = scene;
  const time = random.chance(75) ? random.pick(routine) : random.between(0, 95) * 15 * MINUTE;
  if (times.some((slot) => slot.time === time)) return withNewTime(times, scene);
  const key = [1, 2, 3, 4, 5, 6].find((free) => times.every((slot) => slot.key !== free)) ?? 0;
  return [...times, { key, time }];
}

export const newRoutine = (random: Random) =>
  [6, 11, 16, 20.75].map((hour) => hour * HOUR + random.between(0, 12) * 15 * MINUTE);

function newDays({ weighted, pick, between, chance }: Random): Days {
  const always = between(0, 6);
  return weighted<Days>(
    [78, { type: 'daily' }],
    [
      9,
      {
        type: 'weekdays',
        weekdays: [0, 1, 2, 3, 4, 5, 6].filter((day) => day === always || chance(40)),
      },
    ],
    [9, { type: 'interval', everyDays: pick([2, 3, 7, 14, 21, 28]) }],
    [4, { type: 'cycle', daysOn: pick([5, 14, 21]), daysOff: pick([2, 7, 14]) }],
  );
}

export async function prescribe(scene: Scene) {
  const { tx, model, random, now } = scene;
  const perDay = random.weighted([8, 0], [46, 1], [28, 2], [11, 3], [4, 4], [1, 5], [2, 6]);
  let times: Medication['times'] = [];
  while (times.length < perDay) times = withNewTime(times, scene);
  times = times
    .sort((a, b) => a.time - b.time)
    .map(({ time }, index) => ({ key: index + 1, time }));

  const days = newDays(random);
  const start = random.weighted(
    [70, inDays(0, 0, scene)],
    [20, inDays(-400, -1, scene)],
    [10, inDays(1, 14, scene)],
  );
  const end = random.chance(15)
    ? Math.max(start, midnightOf(now)) + random.between(5, 180) * DAY
    : Infinity;
  const id = addMedication(tx, {
    name: random.pick(MEDICATION_NAMES),
    regimen: regimenOf({ times, days, start }, 1000),
    startDay: dayText(start),
    endDay: end === Infinity ? null : dayText(end - DAY),
  });
  const medication: Medication = {
    ...{ id, times, days, start, end, entered: now, pausedUntil: 0, halted: 0, haltedAt: 0 },
    ...{ strengths: [{ from: 0, mg: 1000 }], remindersOn: true, deleted: false, doses: [] },
  };
  if (start <= now && random.chance(15)) await planTaper(medication, scene);
  model.medications.push(medication);
  model.rewrite(medication, now);
}

/** Half go down to nothing, and half up to a dose that then stays. */
const planTaper: Edit = async (medication, scene) => {
  const { tx, random, now } = scene;
  if (medication.end !== Infinity || medication.strengths.some(({ from }) => from > now)) return;
  const by = random.pick([-25, 25]);
  const [first, every] = [inDays(1, 14, scene), random.pick([7, 14, 28]) * DAY];
  const steps = Array.from({ length: random.between(1, 5) }, (_, step) => ({
    from: first + step * every,
    mg: strengthAt(medication, now) + (step + 1) * by,
  }));
  const end = by < 0 ? first + steps.length * every : Infinity;
  await planSteps(tx, medication.id, [
    ...steps.map(({ from, mg }) => ({ day: dayText(from), regimen: regimenOf(medication, mg) })),
    ...(by < 0 ? [{ day: dayText(end), regimen: null }] : []),
  ]);
  medication.strengths.push(...steps);
  medication.end = end;
};

const changeTimes: Edit = async (medication, scene) => {
  const { tx, random, now } = scene;
  const old = medication.times;
  const [chosen, added] = [random.pick(old), withNewTime(old, scene).at(-1)];
  if (!chosen || !added) return;
  const others = old.filter((slot) => slot !== chosen);
  const times = random.weighted(
    [3, [...others, { key: chosen.key, time: added.time }]],
    [old.length < 6 ? 1 : 0, [...old, added]],
    [old.length > 1 ? 1 : 0, others],
  );
  await editMedication(tx, medication.id, {
    regimen: regimenOf({ ...medication, times }, strengthAt(medication, now)),
  });
  medication.times = times;
};

const changeStrength: Edit = async (medication, { tx, now }) => {
  const mg = strengthAt(medication, now) + 1;
  await editMedication(tx, medication.id, { regimen: regimenOf(medication, mg) });
  medication.strengths.push({ from: now, mg });
  medication.strengths.sort((a, b) => a.from - b.from);
};

const changeEnd: Edit = async (medication, scene) => {
  if (medication.strengths.some(({ from }) => from > scene.now)) return;
  const end =
    medication.end !== Infinity && scene.random.chance(50) ? Infinity : inDays(1, 120, scene);
  await editMedication(scene.tx, medication.id, {
    endDay: end === Infinity ? null : dayText(end - DAY),
  });
  medication.end = end;
};

const pause: Edit = async (medication, scene) => {
  const until = scene.random.chance(50) ? inDays(1, 21, scene) : Infinity;
  await pauseMedication(scene.tx, medication.id, {
    resumeOn: until === Infinity ? null : dayText(until),
  });
  Object.assign(medication, { pausedUntil: until, halted: scene.now, haltedAt: scene.tx.now.at });
};

const resume: Edit = async (medication, { tx }) => {
  await resumeMedication(tx, medication.id);
  medication.pausedUntil = 0;
};

const stop: Edit = async (medication, { tx, now }) => {
  await stopMedication(tx, medication.id);
  const strengths = medication.strengths.filter(({ from }) => from <= now);
  Object.assign(medication, {
    strengths,
    end: now,
    halted: now,
    haltedAt: tx.now.at,
    pausedUntil: 0,
  });
};

const restart: Edit = async (medication, { tx }) => {
  await editMedication(tx, medication.id, {}, { restart: true });
  Object.assign(medication, { end: Infinity, pausedUntil: 0 });
};

const switchReminders: Edit = async (medication, { tx }) => {
  await editMedication(tx, medication.id, { remindersOn: !medication.remindersOn });
  medication.remindersOn = !medication.remindersOn;
};

const remove: Edit = async (medication, { tx, model, random, now }) => {
  const keepHistory = random.chance(50);
  await deleteMedication(tx, medication.id, { keepHistory });
  Object.assign(medication, {
    deleted: true,
    remindersOn: false,
    end: Math.min(medication.end, now),
  });
  if (!keepHistory) model.medications = model.medications.filter((other) => other !== medication);
};

/** One change of the kind that a visit or a bad week brings. */
export async function changePrescriptions(scene: Scene) {
  const { model, random, now } = scene;
  const kept = model.medications.filter(({ deleted }) => !deleted);
  const current = kept.filter(({ end }) => end > now).length;
  const medication = random.pick(kept.filter(({ start }) => start <= now));
  if (current === 0 || (current < 10 && (!medication || random.chance(20))))
    return prescribe(scene);
  if (!medication) return;

  let edit = random.weighted(
    [30, changeTimes],
    [25, changeStrength],
    [12, planTaper],
    [8, changeEnd],
    [10, pause],
    [10, stop],
    [3, switchReminders],
    [2, remove],
  );
  if (medication.pausedUntil > now) edit = random.weighted([4, resume], [1, stop]);
  if (medication.end <= now) edit = random.weighted([current < 10 ? 2 : 0, restart], [1, remove]);
  await edit(medication, scene);
  model.rewrite(medication, now);
}
