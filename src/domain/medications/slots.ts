import { ascending } from '../order';
import { minutesOf, type TimeOfDay } from '../time/wallClock';
import type { Slot } from './schema';

export type TypedSlot = Omit<Slot, 'id'>;

const byTime = ascending(({ time }: TypedSlot) => time);

interface Pairing {
  distance: number;
  ids: [TimeOfDay, string][];
}

/** Pairs as many as it can, keeping their order, with the least movement in all. */
function pairUp(before: readonly Slot[], after: readonly TypedSlot[]): Pairing {
  const [old, ...laterOld] = before;
  const [moved, ...laterMoved] = after;
  if (!old || !moved) return { distance: 0, ids: [] };

  const rest = pairUp(laterOld, laterMoved);
  const paired: Pairing = {
    distance: rest.distance + Math.abs(minutesOf(old.time) - minutesOf(moved.time)),
    ids: [[moved.time, old.id], ...rest.ids],
  };
  if (before.length === after.length) return paired;
  const passed =
    before.length > after.length ? pairUp(laterOld, after) : pairUp(before, laterMoved);
  return passed.distance < paired.distance ? passed : paired;
}

/**
 * Gives edited times their ids. An unchanged time keeps its own, a moved one keeps that of the
 * time it came from, and a new one takes the lowest that is free. Answers go by id, so no edit
 * makes a dose that was taken today due again.
 */
export function withSlotIds(typed: readonly TypedSlot[], before: readonly Slot[]): Slot[] {
  const after = [...typed].sort(byTime);
  const isIn = (slots: readonly TypedSlot[], time: TimeOfDay) =>
    slots.some((slot) => slot.time === time);
  const ids = new Map([
    ...before.filter(({ time }) => isIn(after, time)).map(({ time, id }) => [time, id] as const),
    ...pairUp(
      before.filter(({ time }) => !isIn(after, time)).sort(byTime),
      after.filter(({ time }) => !isIn(before, time)),
    ).ids,
  ]);

  const used = new Set(ids.values());
  let lastFree = 0;
  function freeId() {
    do lastFree++;
    while (used.has(String(lastFree)));
    return String(lastFree);
  }
  return after.map(({ time, amount }) => ({ id: ids.get(time) ?? freeId(), time, amount }));
}
