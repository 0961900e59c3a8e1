import fc from 'fast-check';
import { answerTo } from '@/domain/doses/answers';
import { dosesIn } from '@/domain/doses/doses';
import type { Answer } from '@/domain/doses/schema';
import { begin, pause, restart, resume, stop } from '@/domain/medications/courseEdits';
import { editedVersions } from '@/domain/medications/edits';
import { slotsOf, toRegimen } from '@/domain/medications/regimen';
import { medicationSchema } from '@/domain/medications/schema';
import { withDoseFrom } from '@/domain/medications/taper';
import { caughtUp, type Versions } from '@/domain/medications/timeline';
import { currentVersion, endDayOf, startOf, versionAt } from '@/domain/medications/versions';
import { orRefusal } from '@/domain/orRefusal';
import { Refusal } from '@/domain/refusal';
import { addDays, type DayRange, eachDay, oneDay } from '@/domain/time/days';
import { localTime, MINUTE_MS, type Now } from '@/domain/time/wallClock';
import { fakeClock } from '../../fakes/clock';
import { tablets } from '../../support/prescribe';

const START = '2027-03-20';
const HOURS = ['00:00', '01:30', '08:00', '10:00', '14:00', '20:00', '23:30'];

const regimen = (times: number) =>
  fc
    .record({
      hours: fc.shuffledSubarray(HOURS, { minLength: 1, maxLength: times }),
      strength: fc.constantFrom('25 mg', '50 mg', '100 mg'),
      amount: fc.constantFrom(0.5, 1),
    })
    .map(({ hours, ...dose }) => tablets(hours, dose));

const event = (times: number) =>
  fc.record({
    minutes: fc.constantFrom(0, 1, 90, 300, 700, 2000),
    zone: fc.constantFrom('Europe/London', 'Europe/London', 'Pacific/Honolulu', 'Asia/Tokyo'),
    act: fc.constantFrom(
      ...(['edit', 'edit', 'step', 'end', 'pause', 'resume', 'stop', 'restart', 'take'] as const),
    ),
    days: fc.integer({ min: 1, max: 9 }),
    typed: regimen(times),
  });

type Event = ReturnType<typeof event> extends fc.Arbitrary<infer Value> ? Value : never;

function apply(stored: Versions, { act, days, typed }: Event, now: Now): Versions {
  const versions = caughtUp(stored, now);
  const day = addDays(now.day, days);
  return {
    edit: () => editedVersions(versions, { regimen: typed }, now).versions,
    step: () => withDoseFrom(versions, day, toRegimen(typed), now),
    end: () => editedVersions(versions, { endDay: day }, now).versions,
    pause: () => pause(versions, now, days > 5 ? null : day),
    resume: () => resume(versions, now),
    stop: () => stop(versions, now),
    restart: () => restart(versions, now, typed),
    take: () => stored,
  }[act]();
}

interface Turn {
  event: Event;
  now: Now;
  before: Versions;
  after: Versions;
  doses: (versions: Versions, range: DayRange) => ReturnType<typeof dosesIn>;
}

/** Lives through random edits, answers and travel, and checks after each. */
function always(check: (turn: Turn) => void, times = 3) {
  const lives = fc.tuple(regimen(times), fc.array(event(times), { minLength: 8, maxLength: 25 }));
  fc.assert(
    fc.property(lives, ([first, events]) => {
      const clock = fakeClock(`${START}T12:00`);
      const answers: Answer[] = [];
      let before = begin(first, addDays(START, -2));
      for (const event of events) {
        clock.pass(event.minutes * MINUTE_MS);
        clock.travelTo(event.zone);
        const now = clock.now();
        const doses: Turn['doses'] = (versions, range) =>
          dosesIn(
            [{ id: 'one', versions, trackedFrom: startOf(START) }],
            { entries: answers, unreadable: [] },
            range,
            now,
          );
        const open = doses(before, oneDay(now.day)).find(({ answer }) => !answer);
        if (event.act === 'take' && open) answers.push(answerTo(open, 'taken', now));

        const after = orRefusal(() => apply(before, event, now));
        if (after instanceof Refusal) continue;
        check({ event, now, before, after, doses });
        before = after;
      }
    }),
    { seed: 7, numRuns: 60 },
  );
}

const ahead = (now: Now) => ({ from: addDays(now.day, 2), to: addDays(now.day, 12) });

it('keeps versions valid and in order', () => {
  always(({ after }) => {
    expect(medicationSchema.shape.versions.safeParse(after).error).toBeUndefined();
    const starts = after.map(({ from }) => from);
    expect(starts).toEqual([...new Set(starts)].sort());
    for (const slots of after.map(slotsOf)) {
      expect(new Set(slots.map(({ id }) => id)).size).toBe(slots.length);
    }
  });
});

it('never changes a past day', () => {
  always(({ now, before, after, doses }) => {
    const past = { from: START, to: addDays(now.day, -1) };
    const facts = (versions: Versions) =>
      doses(versions, past).map((dose) => ({ ...dose, status: null }));
    expect(facts(after)).toEqual(facts(before));
  });
});

it.each([1, 2, 3])(
  'never makes more than %d doses due in a day that has at most so many times',
  (times) => {
    always(({ now, after, doses }) => {
      expect(doses(after, oneDay(now.day)).length).toBeLessThanOrEqual(times);
    }, times);
  },
);

it('carries edited times into every later step, and keeps pauses and the end', () => {
  always(({ event, now, before, after }) => {
    if (event.act !== 'edit') return;
    const times = slotsOf(toRegimen(event.typed)).map(({ time }) => time);
    for (const at of eachDay(ahead(now)).map(startOf)) {
      const version = versionAt({ versions: after }, at);
      expect(version.state).toBe(versionAt({ versions: before }, at).state);
      if (version.state === 'stopped') continue;
      expect(slotsOf(version).map(({ time }) => time)).toEqual(times);
    }
    expect(endDayOf({ versions: after })).toBe(endDayOf({ versions: caughtUp(before, now) }));
    expect(currentVersion({ versions: after }, now).strength).toBe(event.typed.strength);
  });
});

it('leaves nothing ahead after a stop', () => {
  always(({ event, now, after, doses }) => {
    if (event.act !== 'stop') return;
    const later = doses(after, { ...ahead(now), from: now.day });
    expect(later.filter((dose) => !dose.answer && localTime(dose) >= localTime(now))).toEqual([]);
  });
});
