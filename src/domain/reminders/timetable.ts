import type { CheckIn } from '../checkIns/schema';
import { dosesIn } from '../doses/doses';
import { scheduledOn, type Timed } from '../doses/schedule';
import type { Answer } from '../doses/schema';
import type { Medication, Version } from '../medications/schema';
import type { History } from '../records';
import { type Day, oneDay } from '../time/days';
import { type LocalTime, localTime, type Now } from '../time/wallClock';
import type { Visit } from '../visits/schema';
import { isRecorded } from '../visits/visits';
import { NO_EXTRAS } from './reminder';
import type { ReminderSettings } from './schema';

/** All that planning needs of a diary: opaque ids and times. It is kept outside the lock. */
export interface Timetable extends ReminderSettings {
  courses: Timed[];
  /** Recent and coming minutes whose doses all have an answer. */
  answered: LocalTime[];
  visits: { id: string; at: LocalTime; minutesBefore: number }[];
  checkedIn: Day[];
}

/** The answers and check-ins are those from a few days ago onwards. */
export interface DiaryFacts {
  medications: readonly Medication[];
  answers: History<Answer>;
  visits: readonly Visit[];
  checkIns: History<CheckIn>;
  settings: ReminderSettings | undefined;
}

/** Built field by field, so that nothing but times can leave the diary. */
function timesOnly({ from, state, schedule }: Version): Version {
  const isDue = state === 'active' && schedule.type === 'fixed';
  return {
    from,
    appliedAt: null,
    state: isDue ? 'active' : 'stopped',
    strength: '',
    unit: 'tablet',
    schedule: {
      type: 'fixed',
      slots: isDue ? schedule.slots.map(({ id, time }) => ({ id, time, amount: 1 })) : [],
      days: isDue ? schedule.days : { type: 'daily' },
    },
  };
}

function courseOf({ id, versions, trackedFrom }: Medication, now: Now): Timed {
  // A stop also silences the doses before it, which a snooze or a flight west could bring back.
  // One that was never lifted holds even under a clock set back to before it.
  const lastActive = versions.findLastIndex(({ state }) => state === 'active');
  const halt = versions.findLast(
    ({ state, appliedAt }, index) =>
      state !== 'active' && appliedAt !== null && (appliedAt <= now.at || index > lastActive),
  );
  const [first, ...later] = versions;
  return {
    id,
    versions: [timesOnly(first), ...later.map(timesOnly)],
    trackedFrom: halt && halt.from > trackedFrom ? halt.from : trackedFrom,
  };
}

function answeredMinutes(courses: Timed[], answers: History<Answer>, now: Now): LocalTime[] {
  const days = new Set(answers.entries.map(({ day }) => day));
  return [...days].flatMap((day) => {
    const minutes = new Set(courses.flatMap((course) => scheduledOn(course, day)).map(localTime));
    for (const dose of dosesIn(courses, answers, oneDay(day), now)) {
      if (!dose.answer) minutes.delete(localTime(dose));
    }
    return [...minutes];
  });
}

export function timetableOf(facts: DiaryFacts, now: Now): Timetable {
  const { nudge, checkInTime } = facts.settings ?? NO_EXTRAS;
  const courses = facts.medications
    .filter(({ remindersOn, deleted }) => remindersOn && !deleted)
    .map((medication) => courseOf(medication, now));
  return {
    nudge,
    checkInTime,
    courses,
    answered: answeredMinutes(courses, facts.answers, now),
    visits: facts.visits.flatMap((visit) =>
      visit.reminderOffsetMin === null || visit.cancelled || isRecorded(visit)
        ? []
        : { id: visit.id, at: localTime(visit), minutesBefore: visit.reminderOffsetMin },
    ),
    checkedIn: checkInTime ? facts.checkIns.entries.map(({ day }) => day) : [],
  };
}
