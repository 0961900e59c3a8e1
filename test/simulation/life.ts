import { changeReminderSettings } from '@/diary/reminders/settings';
import type { Alarm } from '../fakes/alarms';
import { DAY, HOUR, MINUTE, wallText } from '../fakes/wallTime';
import { Model } from './model';
import { type Outcome, Violation } from './outcome';
import { bookVisit, type Errand, Person } from './person';
import { Phone, type Tamper } from './phone';
import { hasButtons } from './planChecks';
import { changePrescriptions, prescribe } from './prescriptions';
import { randomFrom } from './random';
import { Score } from './score';

const YEAR = 365 * DAY;
const ZONES = [
  'Europe/London',
  'Europe/Berlin',
  'America/New_York',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kolkata',
  'Asia/Tokyo',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Honolulu',
];
const WRONG_BY = [10 * MINUTE, HOUR, 12 * HOUR, DAY, 30 * DAY, YEAR];

/** One random year. Even lives are on an iPhone, and odd ones on Android. */
export async function live(
  seed: number,
  life: number,
  tamper: Tamper = (real) => real,
): Promise<Outcome> {
  const random = randomFrom(`${seed}/${life}`);
  const { between, chance, pick } = random;
  const start = Date.UTC(2027, 0, between(1, 365), between(0, 23), between(0, 59), 30);
  const end = start + YEAR;
  const home = pick(ZONES);
  const phone = new Phone(life % 2 === 0 ? 'ios' : 'android', start, home, tamper);
  const { system } = phone;
  const isInexact = system.os === 'android' && chance(30);
  // Inexact alarms are gathered up and fired together.
  if (isInexact) system.alarms.lateness = (at) => HOUR - ((at - start + YEAR * 2) % HOUR);

  const model = new Model(end + YEAR + 250 * DAY, () => phone.at);
  const score = new Score(model, phone, isInexact ? HOUR : 0);
  const person = new Person(phone, model, score, random);

  const agenda: { at: number; happen: () => Promise<unknown> | void }[] = [];
  function plan(at: number, happen: () => Promise<unknown> | void) {
    agenda.splice(agenda.findLastIndex((event) => event.at > at) + 1, 0, { at, happen });
  }
  const someTime = () => start + between(1, YEAR / 1000) * 1000;
  const times = (count: number) => Array.from({ length: count }, someTime);

  // While away, the person opens nothing and presses nothing, not even the notice.
  const absences = times(between(1, 3)).map((from) => ({ from, days: between(1, 60) }));
  const isAway = () =>
    absences.some(({ from, days }) => phone.trueTime >= from && phone.trueTime < from + days * DAY);
  const unlessAway = (at: number, act: () => Promise<void>) =>
    plan(at, async () => isAway() || act());

  function change(limit: 'zone' | 'clock', setting: Partial<Pick<Phone, 'zone' | 'skew'>>) {
    Object.assign(phone, setting);
    phone.unseen[limit] = true;
    score.interrupt(limit);
    return phone.tick();
  }

  for (const at of times(between(50, 500))) unlessAway(at, () => person.useDiary());
  for (const at of times(between(4, 30)))
    unlessAway(at, () => person.useDiary(changePrescriptions));
  for (const at of times(between(2, 12))) unlessAway(at, () => person.useDiary(bookVisit));
  for (const at of times(between(0, 3))) {
    plan(at, () => change('zone', { zone: pick(ZONES) }));
    plan(at + between(2 * 24, 21 * 24) * HOUR, () => change('zone', { zone: home }));
  }
  for (const at of times(between(0, 2))) {
    plan(at, () => change('clock', { skew: pick([-1, 1]) * pick(WRONG_BY) }));
    unlessAway(at + 5 * MINUTE, () => person.useDiary());
    plan(at + between(10, 24 * 60) * MINUTE, () => change('clock', { skew: 0 }));
  }
  for (const at of times(system.os === 'android' && chance(30) ? 1 : 0)) {
    plan(at, () => {
      phone.forceStop();
      score.interrupt('forceStop');
    });
  }

  const heeds = between(20, 90);
  function react(alarm: Alarm) {
    if (!chance(heeds)) return;
    const at = phone.trueTime + between(5, chance(90) ? 40 * 60 : 30 * 3600) * 1000;
    const button = hasButtons(alarm)
      ? random.weighted<'Taken' | 'Snooze' | null>([80, 'Taken'], [12, 'Snooze'], [8, null])
      : null;
    unlessAway(at, async () => {
      if (button) return person.press(alarm, button);
      if (system.tray.get(alarm.request.identifier) !== alarm) return;
      await phone.press(alarm);
      await person.useDiary();
    });
  }

  const medications = between(1, 10);
  const setUp: Errand = async (scene) => {
    for (let count = 0; count < medications; count++) await prescribe(scene);
    changeReminderSettings(scene.tx, {
      nudge: chance(30),
      checkInTime: chance(40) ? '19:00' : null,
    });
  };

  let violation: Outcome['violation'];
  try {
    await person.useDiary(setUp);
    while (phone.trueTime < end) {
      const alarmAt = (system.alarms.next()?.firesAt ?? Infinity) - phone.skew;
      const at = Math.min(alarmAt, agenda.at(-1)?.at ?? end, end);
      score.passTo(at);
      phone.trueTime = at;
      await phone.tick();
      for (const alarm of system.delivered.splice(0)) {
        score.noteDelivery(alarm);
        react(alarm);
      }
      if (agenda.at(-1)?.at === at) await agenda.pop()?.happen();
      // Setting Android's clock ahead fires all that it passes. Nobody takes those for reminders.
      for (const alarm of system.delivered.splice(0)) score.noteDelivery(alarm);
    }
    await person.useDiary(() => undefined);
  } catch (error) {
    if (!(error instanceof Violation)) throw new Error(`Life ${life} broke down`, { cause: error });
    violation = {
      fault: error.fault,
      detail: `${error.message}, at ${wallText(phone.wall)} in ${phone.zone}`,
    };
  } finally {
    phone.kill();
  }

  const away = absences.map(({ days }) => days).join(', ');
  const about = `${system.os}${isInexact ? ' with inexact alarms' : ''}, ${medications} medications at first, away for ${away} days`;
  return { life, about, ...score.counts, violation };
}
