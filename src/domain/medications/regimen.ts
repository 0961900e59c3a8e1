import { Refusal } from '../refusal';
import type { Regimen, Schedule, ScheduleDays, Slot } from './schema';
import { type TypedSlot, withSlotIds } from './slots';
import { MEDICATION_LIMITS } from './terms';

/** A regimen as it is entered, before its times have ids. */
export interface TypedRegimen extends Omit<Regimen, 'schedule'> {
  schedule:
    | Exclude<Schedule, { type: 'fixed' }>
    | { type: 'fixed'; slots: readonly TypedSlot[]; days: ScheduleDays };
}

export const slotsOf = ({ schedule }: Regimen): readonly Slot[] =>
  schedule.type === 'fixed' ? schedule.slots : [];

/** The amount of each of a day's doses. */
export const amountsOf = (regimen: Regimen): number[] =>
  regimen.schedule.type === 'asNeeded'
    ? [regimen.schedule.amount]
    : slotsOf(regimen).map(({ amount }) => amount);

/** Undefined when the day's doses differ. */
export function commonAmount(regimen: Regimen): number | undefined {
  const [first, ...rest] = amountsOf(regimen);
  return rest.every((amount) => amount === first) ? first : undefined;
}

export const amountFor = (regimen: Regimen, slotId: string | undefined) =>
  slotsOf(regimen).find(({ id }) => id === slotId)?.amount ?? commonAmount(regimen);

export function toRegimen({ strength, unit, schedule }: TypedRegimen, before?: Regimen): Regimen {
  if (schedule.type !== 'fixed') return { strength, unit, schedule };
  const slots = withSlotIds(schedule.slots, before ? slotsOf(before) : []);
  return { strength, unit, schedule: { ...schedule, slots } };
}

export function mapAmounts(
  schedule: Schedule,
  change: (amount: number, slotId?: string) => number,
): Schedule {
  if (schedule.type === 'historyOnly') return schedule;
  if (schedule.type === 'asNeeded') return { ...schedule, amount: change(schedule.amount) };
  const slots = schedule.slots.map((slot) => ({ ...slot, amount: change(slot.amount, slot.id) }));
  return { ...schedule, slots };
}

/** Keeps the times and days, and takes the strength, unit and amounts of `dose`. */
export const withDoseOf = (dose: Regimen, { schedule }: Regimen): Regimen => ({
  strength: dose.strength,
  unit: dose.unit,
  schedule: mapAmounts(schedule, (amount, slotId) => amountFor(dose, slotId) ?? amount),
});

export const haveSameAmounts = (a: Regimen, { schedule }: Regimen) =>
  haveSameDose(a, { ...a, schedule });

/** Strength, unit and amounts agree. Times that only one of them has are not compared. */
export function haveSameDose(a: Regimen, b: Regimen): boolean {
  if (a.strength !== b.strength || a.unit !== b.unit) return false;
  if (a.schedule.type !== 'fixed' || b.schedule.type !== 'fixed') {
    return commonAmount(a) === commonAmount(b);
  }
  return slotsOf(a).every((slot) =>
    slotsOf(b).every(({ id, amount }) => id !== slot.id || amount === slot.amount),
  );
}

export const haveSameFields = (a: object, b: object) =>
  String(Object.entries(a).sort()) === String(Object.entries(b).sort());

export function isSameRegimen(a: Regimen, b: Regimen): boolean {
  const flat = ({ strength, unit, schedule }: Regimen) => ({
    strength,
    unit,
    ...(schedule.type === 'fixed'
      ? { ...schedule.days, slots: schedule.slots.map((slot) => [slot.id, slot.time, slot.amount]) }
      : schedule),
  });
  return haveSameFields(flat(a), flat(b));
}

/**
 * Carries an edit of times or days into a later version, which keeps its own amounts and whatever
 * it had set differently on purpose.
 */
export function withEditedTiming(later: Regimen, before: Regimen, edited: Regimen): Schedule {
  const [own, old, fresh] = [later.schedule, before.schedule, edited.schedule];
  if (own.type !== old.type) return own;
  const isUniform = commonAmount(edited) !== undefined;
  const ownAmount = (amount: number) =>
    isUniform || later.unit !== edited.unit ? Math.min(...amountsOf(later)) : amount;
  if (own.type !== 'fixed' || old.type !== 'fixed' || fresh.type !== 'fixed') {
    return mapAmounts(fresh, ownAmount);
  }

  const kept = own.slots.flatMap((slot) => {
    if (!old.slots.some(({ id, time }) => id === slot.id && time === slot.time)) return [slot];
    return fresh.slots.filter(({ id }) => id === slot.id).map(({ time }) => ({ ...slot, time }));
  });
  const added = fresh.slots
    .filter((slot) => kept.length === 0 || !old.slots.some(({ id }) => id === slot.id))
    .map((slot) => ({ ...slot, amount: ownAmount(slot.amount) }));
  const slots = [...new Map([...added, ...kept].map((slot) => [slot.time, slot])).values()];
  if (slots.length > MEDICATION_LIMITS.times) {
    throw new Refusal(
      `A planned step would have more than ${MEDICATION_LIMITS.times} times a day. Remove that step first.`,
    );
  }
  return {
    type: 'fixed',
    slots: withSlotIds(slots, fresh.slots),
    days: haveSameFields(own.days, old.days) ? fresh.days : own.days,
  };
}
