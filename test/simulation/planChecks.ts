import type { Alarm } from '../fakes/alarms';
import {
  DAY,
  HOUR,
  instantOf,
  midnightOf,
  readWall,
  type Wall,
  wallAt,
  wallText,
} from '../fakes/wallTime';
import { type Model, visitReminderAt, WEEK } from './model';
import { Violation } from './outcome';
import type { Phone } from './phone';
import { MEDICATION_NAMES } from './prescriptions';

export const CLINIC = 'Riverside clinic';
const PRIVATE = new RegExp([...MEDICATION_NAMES, CLINIC, ' mg', 'mood', 'mental'].join('|'), 'i');
const CAP = 60;

export const kindOf = ({ request }: Alarm) => request.identifier.split('|', 1)[0];
export const hasButtons = ({ request }: Alarm) => request.content.categoryIdentifier !== undefined;
export const isNotice = ({ request }: Alarm) =>
  request.content.body?.includes('Open Diary') === true;

/** The minute of the doses that this firing is for. */
export const minuteOf = ({ occurrence, request }: Alarm): Wall =>
  occurrence ?? readWall(request.identifier.split('|')[1] ?? '');

/**
 * A repeat whose day cannot be told: it fired hours from its time, both by the zone that planned it
 * and by this one, or those two lie a whole day apart.
 */
export function isAdrift({ occurrence, firesAt, request }: Alarm, zone: string): boolean {
  if (occurrence === undefined) return false;
  const planned = request.identifier.split('|')[3] ?? zone;
  if (Math.abs(wallAt(firesAt, zone) - wallAt(firesAt, planned)) >= 22 * HOUR) return true;
  return [zone, planned].every((each) => {
    const lateBy = firesAt - instantOf(occurrence, each);
    return lateBy < -HOUR || lateBy > 6 * HOUR;
  });
}

export function checkWords({ request }: Alarm) {
  const text = JSON.stringify(request);
  if (PRIVATE.test(text)) throw new Violation('a name in a notification', text);
}

export function isWanted(alarm: Alarm, model: Model): boolean {
  if (hasButtons(alarm)) return model.waitingAt(minuteOf(alarm)).length > 0;
  const about = alarm.request.identifier.split('|')[1];
  if (kindOf(alarm) === 'visit') return model.visits.some(({ id }) => id === about);
  return (
    kindOf(alarm) === 'checkIn' &&
    !model.checkedIn.has(midnightOf(alarm.occurrence ?? readWall(`${about}T00:00`)))
  );
}

/** A notice is forced only if all 60 places are needed, none is wasted, and something is left out. */
function checkNotice(pending: Alarm[], model: Model, { at, wall, zone }: Phone) {
  const early = (why: string) => new Violation('a notice before the cap forces it', why);
  const needed = pending.filter((alarm) => !['nudge', 'checkIn'].includes(kindOf(alarm) ?? ''));
  if (needed.length < CAP) throw early(`only ${needed.length} places are needed`);

  const covered = { date: new Set<Wall>(), daily: new Set<Wall>(), weekly: new Set<Wall>() };
  const tried = new Set<Wall>();
  for (const alarm of needed.filter((each) => kindOf(each) === 'dose')) {
    const { type = 'date' } = alarm.request.trigger;
    const minute = minuteOf(alarm);
    covered[type].add(type === 'date' ? minute : minute % (type === 'daily' ? DAY : WEEK));
    if (type !== 'date' || tried.has(minute % WEEK) || instantOf(minute, zone) <= at) continue;
    tried.add(minute % WEEK);
    let first = minute - Math.floor((minute - midnightOf(wall)) / WEEK) * WEEK;
    if (instantOf(first, zone) <= at) first += WEEK;
    if (model.couldRepeatFrom(first)) throw early(`${wallText(minute)} could be a repeat`);
  }
  for (const minute of covered.weekly) {
    const sameTime = [...covered.weekly].filter((other) => other % DAY === minute % DAY);
    if (sameTime.length === 7) throw early('seven weekly repeats could be one');
  }

  const isRepeated = (minute: Wall) =>
    covered.daily.has(minute % DAY) || covered.weekly.has(minute % WEEK);
  for (const minute of covered.date) {
    if (minute >= model.horizon - 30 * DAY) return;
    if (isRepeated(minute) && instantOf(minute, zone) > at)
      throw early(`${wallText(minute)} has two reminders`);
  }
  for (const minute of model.minutesFrom(wall + 1)) {
    if (!isRepeated(minute) && !covered.date.has(minute) && model.waitingAt(minute).length > 0)
      return;
  }
  const visitsAhead = model.visits.filter((visit) => visitReminderAt(visit, zone) > at);
  if (
    visitsAhead.every(({ id }) =>
      needed.some(({ request }) => request.identifier.split('|')[1] === id),
    )
  ) {
    throw early('nothing is left out');
  }
}

/** Judges what the app has just left with the system. */
export function checkPlan(model: Model, phone: Phone) {
  const pending = [...phone.system.alarms.pending.values()];
  if (pending.length > CAP) throw new Violation('more than 60 scheduled', `${pending.length}`);
  if (phone.unseen.clock) return;
  if (pending.some(isNotice)) checkNotice(pending, model, phone);

  const nextVisit = Math.min(
    ...model.visits
      .map((visit) => visitReminderAt(visit, phone.zone))
      .filter((at) => at > phone.at),
  );
  const isSet = (alarm: Alarm) =>
    Math.abs(alarm.at - nextVisit) < 5000 && kindOf(alarm) === 'visit';
  if (nextVisit !== Infinity && !pending.some(isSet)) {
    throw new Violation('reminders ending with no notice', 'the next visit has no reminder');
  }
}
