import { addDays, weekdayOf } from '../time/days';
import {
  type EpochMs,
  HOUR_MS,
  type LocalTime,
  localTime,
  type Now,
  nowAt,
  type TimeOfDay,
  toInstant,
} from '../time/wallClock';
import { daysFrom } from './nearDays';
import type { ReminderSettings } from './schema';

export const NO_EXTRAS: ReminderSettings = { nudge: false, checkInTime: null };
export const SNOOZE_MINUTES = 15;
export const NUDGE_MINUTES = 30;

/** Fires for ever: the systems offer no first day, last day or skip. */
export interface Repeat {
  time: TimeOfDay;
  /** 0 is Sunday. Null is every day. */
  weekday: number | null;
}

const TITLES = {
  dose: 'Time for your scheduled dose',
  snooze: 'Time for your scheduled dose',
  nudge: 'Your scheduled dose is not recorded yet',
  visit: 'You have an appointment coming up',
  checkIn: 'A moment for your diary?',
  test: 'This is a test reminder',
  unsaved: 'Your answer was not saved. Open Diary to record it.',
  unplanned: 'Some reminders could not be set. Please open Diary.',
};

export type ReminderKind = keyof typeof TITLES;

export interface Reminder {
  /** The kind, and when or what it is for. It is all that the systems reliably hand back. */
  id: string;
  kind: ReminderKind;
  /** When it first fires. */
  at: EpochMs;
  repeat?: Repeat;
  /** The plan runs out here, so it also asks the person to open the app. */
  lastCall?: true;
}

/** One firing of a reminder. */
export interface Delivery {
  id: string;
  deliveredAt: EpochMs;
}

export type Subject =
  | { type: 'dose'; due: LocalTime }
  | { type: 'unknownDose' }
  | { type: 'visit'; id: string }
  | { type: 'checkIn' }
  | { type: 'app' };

export const isAboutDose = (kind: string) => ['dose', 'snooze', 'nudge'].includes(kind);

/** Fixed words only, since a notification shows on the lock screen. */
export const wordsOf = ({ kind, lastCall }: Pick<Reminder, 'kind' | 'lastCall'>) => ({
  title: TITLES[kind],
  body: lastCall && 'Reminders are running out. Open Diary to keep them coming.',
});

/** `about` is the local time that a dose is due, a visit's id or a check-in's day. */
export const single = (kind: ReminderKind, about: string, at: EpochMs): Reminder => ({
  id: `${kind}|${about}`,
  kind,
  at,
});

export function nextFiring({ time, weekday }: Repeat, now: Now): EpochMs {
  const first = weekday === null ? 0 : (weekday - weekdayOf(now.day) + 7) % 7;
  const after = (days: number) =>
    toInstant(localTime({ day: daysFrom(now.day, days), time }), now.zone);
  const at = after(first);
  return at > now.at ? at : after(weekday === null ? 1 : 7);
}

/** The fewest repeats that fire at this time on these weekdays. */
export function repeats(kind: ReminderKind, time: TimeOfDay, weekdays: number[], now: Now) {
  return (weekdays.length === 7 ? [null] : weekdays).map((weekday): Reminder => ({
    id: `${kind}|${time}|${weekday ?? 'daily'}|${now.zone}`,
    kind,
    at: nextFiring({ time, weekday }, now),
    repeat: { time, weekday },
  }));
}

export const asLastCall = (reminder: Reminder): Reminder => ({
  ...reminder,
  id: `${reminder.id}|last`,
  lastCall: true,
});

export function readId(id: string) {
  const [kind = '', about = '', , plannedZone] = id.split('|');
  return { kind, about, plannedZone, isRepeat: plannedZone !== undefined };
}

/** A time that daylight saving skips may be delivered this much before it is due. */
const EARLY_MS = HOUR_MS;
/** Any later, and a repeat may as well have come early, by a zone that the app never saw. */
const LATE_MS = 6 * HOUR_MS;

function lastOccurrence(time: TimeOfDay, deliveredAt: EpochMs, zone: string) {
  const seen = nowAt(deliveredAt + EARLY_MS, zone);
  const due = localTime({ day: seen.time >= time ? seen.day : addDays(seen.day, -1), time });
  return { due, offBy: Math.abs(deliveredAt - toInstant(due, zone)) };
}

/** What a notification was for, however long ago it was delivered. */
export function subjectOf({ id, deliveredAt }: Delivery, zone: string): Subject {
  const { kind, about, plannedZone } = readId(id);
  if (kind === 'visit') return { type: 'visit', id: about };
  if (!isAboutDose(kind)) return { type: kind === 'checkIn' ? kind : 'app' };
  if (!plannedZone) return { type: 'dose', due: about };

  // After a journey, it may have fired by the clock of either end.
  const here = lastOccurrence(about, deliveredAt, zone);
  const there = plannedZone === zone ? here : lastOccurrence(about, deliveredAt, plannedZone);
  const { due, offBy } = here.offBy <= there.offBy ? here : there;
  // Across the date line the two clocks agree on the hour, and not on the day.
  const fitsBoth = here.due !== there.due && Math.max(here.offBy, there.offBy) <= HOUR_MS;
  return fitsBoth || offBy > LATE_MS ? { type: 'unknownDose' } : { type: 'dose', due };
}
