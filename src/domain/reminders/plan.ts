import { scheduledOn } from '../doses/schedule';
import { ascending } from '../order';
import { addDays, weekdayOf } from '../time/days';
import {
  dayOf,
  type EpochMs,
  type LocalTime,
  localTime,
  MINUTE_MS,
  type Now,
  nowAt,
  timeOf,
  toInstant,
  toLocalTime,
} from '../time/wallClock';
import { dosesAhead } from './dosesAhead';
import { daysFrom } from './nearDays';
import { asLastCall, NUDGE_MINUTES, type Reminder, repeats, single } from './reminder';
import type { Timetable } from './timetable';

/** iOS keeps 64 requests and drops the rest without a word. */
export const MAX_SCHEDULED = 60;
const VISITS_KEPT = 3;
const CHECK_IN_DAYS = 63;
const DAY_MINUTES = 1440;

export interface Snooze {
  due: LocalTime;
  until: EpochMs;
}

const soonestFirst = ascending((reminder: Reminder) => reminder.at);

/** The doses that a notification for this minute stands for. */
export const dosesDueAt = ({ courses }: Timetable, due: LocalTime) =>
  courses
    .flatMap((course) => scheduledOn(course, dayOf(due)))
    .filter(({ time }) => time === timeOf(due));

export const awaitsAnswer = (timetable: Timetable, due: LocalTime) =>
  !timetable.answered.includes(due) && dosesDueAt(timetable, due).length > 0;

export function remindAt(
  { at, minutesBefore }: { at: LocalTime; minutesBefore: number },
  now: Now,
): EpochMs {
  // A day before is the same time on the wall, also across a clock change.
  const day = addDays(dayOf(at), -Math.floor(minutesBefore / DAY_MINUTES));
  const sameTime = toInstant(localTime({ day, time: timeOf(at) }), now.zone);
  return sameTime - (minutesBefore % DAY_MINUTES) * MINUTE_MS;
}

const visitReminders = ({ visits }: Timetable, now: Now) =>
  visits
    .filter(({ at }) => at > now.day)
    .map((visit) => single('visit', visit.id, remindAt(visit, now)))
    .filter(({ at }) => at > now.at)
    .sort(soonestFirst);

function checkInReminders({ checkInTime: time, checkedIn }: Timetable, now: Now): Reminder[] {
  if (!time) return [];
  const instantOn = (day: string) => toInstant(localTime({ day, time }), now.zone);
  const skipping = new Set(checkedIn.filter((day) => instantOn(day) > now.at).map(weekdayOf));
  const singles = [...skipping].flatMap((weekday) => {
    const first = (weekday - weekdayOf(now.day) + 7) % 7;
    return Array.from({ length: CHECK_IN_DAYS / 7 }, (_, week) =>
      daysFrom(now.day, first + 7 * week),
    )
      .filter((day) => !checkedIn.includes(day))
      .map((day) => single('checkIn', day, instantOn(day)));
  });
  const weekdays = [0, 1, 2, 3, 4, 5, 6].filter((weekday) => !skipping.has(weekday));
  return [...repeats('checkIn', time, weekdays, now), ...singles.filter(({ at }) => at > now.at)];
}

/** A snooze or a nudge moves on to a free minute, since two at once would look the same. */
const freeMinute = (at: EpochMs, isUsed: (at: EpochMs) => boolean): EpochMs =>
  isUsed(at) ? freeMinute(at + MINUTE_MS, isUsed) : at;

function snoozeReminders(timetable: Timetable, snoozes: readonly Snooze[], now: Now): Reminder[] {
  const found: Reminder[] = [];
  const isUsed = (at: EpochMs) =>
    found.some((other) => other.at === at) || awaitsAnswer(timetable, toLocalTime(at, now.zone));
  for (const { due, until } of snoozes) {
    if (awaitsAnswer(timetable, due)) found.push(single('snooze', due, freeMinute(until, isUsed)));
  }
  return found.filter(({ at }) => at > now.at);
}

function nudges({ nudge, courses, answered }: Timetable, snoozes: readonly Snooze[], now: Now) {
  if (!nudge) return [];
  const delay = NUDGE_MINUTES * MINUTE_MS;
  const doses = dosesAhead(courses, new Set(answered), nowAt(now.at - 2 * delay, now.zone))
    .minutes(MAX_SCHEDULED)
    .map((due) => ({ due, at: toInstant(due, now.zone) }));
  const used = new Set([...doses.map(({ at }) => at), ...snoozes.map(({ until }) => until)]);
  const isUsed = (at: EpochMs) => used.has(at);

  const found: Reminder[] = [];
  for (const dose of doses) {
    if (snoozes.some(({ due }) => due === dose.due)) continue;
    const at = freeMinute(dose.at + delay, isUsed);
    used.add(at);
    if (at > now.at) found.push(single('nudge', dose.due, at));
  }
  return found;
}

/**
 * The notifications to leave with the system, soonest first. They are taken in order of their first
 * firing, which puts the first dose without a reminder as far off as `room` allows.
 */
export function planReminders(
  timetable: Timetable,
  snoozes: readonly Snooze[],
  now: Now,
  room = MAX_SCHEDULED,
): Reminder[] {
  const doses = dosesAhead(timetable.courses, new Set(timetable.answered), now).reminders(room + 1);
  const snoozed = snoozeReminders(timetable, snoozes, now);
  const visits = visitReminders(timetable, now);
  const needed = [...doses, ...snoozed, ...visits].sort(soonestFirst);

  if (needed.length <= room) {
    const extras = [...checkInReminders(timetable, now), ...nudges(timetable, snoozes, now)].sort(
      soonestFirst,
    );
    return [...needed, ...extras.slice(0, room - needed.length)].sort(soonestFirst);
  }

  const nextVisits = visits.slice(0, VISITS_KEPT);
  const queue = needed.filter((reminder) => !nextVisits.includes(reminder));
  const leftOut = queue.splice(Math.max(0, room - nextVisits.length));
  const kept = [...queue, ...nextVisits].sort(soonestFirst);
  const last = kept.findLastIndex(({ at }) => leftOut.every((other) => at <= other.at));
  // The notice rides on the last reminder before the gap, so it takes no place of its own.
  return kept.map((reminder, index) => (index < last ? reminder : asLastCall(reminder)));
}
