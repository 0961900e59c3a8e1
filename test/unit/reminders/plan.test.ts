import fc from 'fast-check';
import { scheduledOn, type Timed } from '@/domain/doses/schedule';
import { firstVersions } from '@/domain/medications/edits';
import type { ScheduleDays } from '@/domain/medications/schema';
import { mayBeOnItsWay } from '@/domain/reminders/late';
import { planReminders } from '@/domain/reminders/plan';
import { NO_EXTRAS, type Reminder, subjectOf } from '@/domain/reminders/reminder';
import type { Timetable } from '@/domain/reminders/timetable';
import { addDays, type Day, eachDay, weekdayOf } from '@/domain/time/days';
import { localTime, nowAt, toInstant, toLocalTime } from '@/domain/time/wallClock';
import { tablets } from '../../support/prescribe';

const zone = 'Europe/London';
const at = (local: string) => toInstant(local, zone);
const now = nowAt(at('2027-04-15T07:00'), zone);

function course(
  times: string[],
  {
    days,
    startDay = now.day,
    endDay = null,
  }: { days?: ScheduleDays; startDay?: Day; endDay?: Day | null } = {},
): Timed {
  const versions = firstVersions({ regimen: tablets(times, { days }), startDay, endDay }, now);
  return { id: 'course', trackedFrom: localTime(now), versions };
}

const timetable = (courses: Timed[], rest: Partial<Timetable> = {}): Timetable => ({
  ...{ ...NO_EXTRAS, courses, answered: [], visits: [], checkedIn: [] },
  ...rest,
});
const plan = (...input: Parameters<typeof timetable>) =>
  planReminders(timetable(...input), [], now);

const firstFiring = (reminder: Reminder) => toLocalTime(reminder.at, zone);

it('uses one daily repeat for each time, and weekly ones for chosen weekdays', () => {
  const mondaysAndSundays = course(['08:00', '12:00'], {
    days: { type: 'weekdays', weekdays: [0, 1] },
  });
  expect(
    plan([course(['08:00']), course(['08:00']), mondaysAndSundays]).map(({ repeat }) => repeat),
  ).toEqual([
    { time: '08:00', weekday: null },
    { time: '12:00', weekday: 0 },
    { time: '12:00', weekday: 1 },
  ]);
});

it('gives up only one weekday’s repeat for an early answer', () => {
  const reminders = plan([course(['08:00'])], { answered: ['2027-04-15T08:00'] });
  expect(reminders.flatMap(({ repeat }) => repeat?.weekday ?? [])).toEqual([5, 6, 0, 1, 2, 3]);
  expect(reminders.slice(6, 8).map(firstFiring)).toEqual(['2027-04-22T08:00', '2027-04-29T08:00']);
});

it.each([
  [60, 0],
  [61, 1],
])('for %i doses gives %i notices', (days, notices) => {
  const reminders = plan([course(['08:00'], { endDay: addDays(now.day, days - 1) })]);
  expect(reminders).toHaveLength(60);
  expect(reminders.filter(({ lastCall }) => lastCall)).toHaveLength(notices);
});

it('reaches years ahead for a depot injection', () => {
  const depot = course(['10:00'], { days: { type: 'interval', everyDays: 84, firstDay: now.day } });
  expect(plan([depot]).at(-1)).toMatchObject({
    at: at(`${addDays(now.day, 59 * 84)}T10:00`),
    lastCall: true,
  });
});

it('keeps room for the next visits, and drops nudges and check-ins first', () => {
  const visits = [8, 9, 10, 11].map((month) => ({
    id: `${month}`,
    at: `2027-${String(month).padStart(2, '0')}-01T10:00`,
    minutesBefore: 60,
  }));
  const kinds = (endDay: Day) =>
    plan([course(['08:00'], { endDay })], { visits, nudge: true, checkInTime: '19:00' })
      .map(({ kind }) => kind)
      .filter((kind) => kind !== 'dose');
  expect(kinds(addDays(now.day, 53))).toEqual([
    'nudge',
    'checkIn',
    'visit',
    'visit',
    'visit',
    'visit',
  ]);
  expect(kinds('2027-12-31')).toEqual(['visit', 'visit', 'visit']);
});

it('moves a nudge or a snooze off a minute that has a dose of its own', () => {
  const courses = [course(['08:00', '08:30'], { endDay: now.day })];
  const snooze = { due: '2027-04-15T08:00', until: at('2027-04-15T08:30') };
  for (const snoozes of [[], [snooze]]) {
    const reminders = planReminders(timetable(courses, { nudge: true }), snoozes, now);
    expect(reminders.map((reminder) => firstFiring(reminder).slice(11))).toEqual([
      '08:00',
      '08:30',
      '08:31',
      '09:00',
    ]);
  }
});

it('dates a repeat by its delivery, also when that slipped past midnight', () => {
  const id = plan([course(['23:45'])])[0]?.id ?? '';
  for (const delivered of ['2027-04-20T23:45', '2027-04-21T02:10']) {
    expect(subjectOf({ id, deliveredAt: at(delivered) }, zone)).toEqual({
      type: 'dose',
      due: '2027-04-20T23:45',
    });
  }
});

it('names no day for a repeat that fits both sides of the date line', () => {
  const delivery = {
    id: 'dose|18:30|daily|Pacific/Honolulu',
    deliveredAt: Date.parse('2028-02-29T05:27Z'),
  };
  expect(subjectOf(delivery, 'Pacific/Auckland')).toEqual({ type: 'unknownDose' });
});

it('does not take a dose in the skipped hour for late before it is due', () => {
  const isLateAt = (local: string) =>
    mayBeOnItsWay(
      timetable([course(['01:45'])]),
      [],
      nowAt(at(local), zone),
    )('dose|2028-03-26T01:45');
  expect([isLateAt('2028-03-26T02:05'), isLateAt('2028-03-26T02:50')]).toEqual([false, true]);
});

it('fires once for each unanswered minute up to the notice, and never for another', () => {
  const day = (most: number) =>
    fc.integer({ min: -10, max: most }).map((count) => addDays(now.day, count));
  const length = fc.integer({ min: 1, max: 15 });
  const times = ['06:00', '08:00', '13:30', '22:00'];
  const days = fc.oneof(
    fc.constant({ type: 'daily' } as const),
    fc.record({
      type: fc.constant('weekdays'),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    }),
    fc.record({ type: fc.constant('interval'), everyDays: length, firstDay: day(20) }),
    fc.record({ type: fc.constant('cycle'), daysOn: length, daysOff: length, firstDay: day(20) }),
  );
  const anyCourse = fc
    .tuple(fc.subarray(times, { minLength: 1 }), days, day(20), fc.option(fc.nat(90), { freq: 2 }))
    .map(([own, pattern, startDay, lasts]) =>
      course(own, {
        days: pattern,
        startDay,
        endDay: lasts === null ? null : addDays(startDay, lasts),
      }),
    );
  const answer = fc.record({ day: day(10), time: fc.constantFrom(...times) }).map(localTime);
  const halfYear = eachDay({ from: now.day, to: '2027-10-14' });

  fc.assert(
    fc.property(
      fc.array(anyCourse, { maxLength: 5 }),
      fc.array(answer, { maxLength: 4 }),
      (courses, answered) => {
        const reminders = plan(courses, { answered });
        const fired = reminders.flatMap((reminder) => {
          if (!reminder.repeat) return firstFiring(reminder);
          const { time, weekday } = reminder.repeat;
          return halfYear
            .filter((each) => (weekday ?? weekdayOf(each)) === weekdayOf(each))
            .map((each) => `${each}T${time}`)
            .filter((minute) => minute > localTime(now));
        });
        const due = halfYear
          .flatMap((each) => courses.flatMap((one) => scheduledOn(one, each)))
          .map(localTime);
        const wanted = new Set(
          due.filter((minute) => minute > localTime(now) && !answered.includes(minute)),
        );
        const notice = reminders.find(({ lastCall }) => lastCall);
        const isPromised = (minute: string) =>
          minute < '2027-10-15' && (!notice || minute <= firstFiring(notice));

        expect(fired.filter(isPromised).sort()).toEqual([...wanted].filter(isPromised).sort());
        expect(fired.filter((minute) => minute < '2027-10-15' && !wanted.has(minute))).toEqual([]);
        expect(reminders.length).toBeLessThanOrEqual(60);
        expect(notice && reminders.length).toBe(notice && 60);
      },
    ),
    { seed: 3, numRuns: 300 },
  );
});
