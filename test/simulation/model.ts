import { DAY, HOUR, instantOf, midnightOf, MINUTE, type Wall, weekdayAt } from '../fakes/wallTime';

// The right answers, by brute force and with none of the app's code: every dose is written out in
// advance, and an edit throws away the unanswered ones from then on and writes them out again.

export const WEEK = 7 * DAY;

export type Days =
  | { type: 'daily' }
  | { type: 'weekdays'; weekdays: number[] }
  | { type: 'interval'; everyDays: number }
  | { type: 'cycle'; daysOn: number; daysOff: number };

export interface Medication {
  id: string;
  /** None for one taken as needed. A moved time keeps its key. */
  times: { key: number; time: number }[];
  days: Days;
  start: Wall;
  entered: Wall;
  /** The first minute with no doses. */
  end: Wall;
  pausedUntil: Wall;
  /** When it was last stopped or paused by hand. Nothing before that is reminded again. */
  halted: Wall;
  haltedAt: number;
  strengths: { from: Wall; mg: number }[];
  remindersOn: boolean;
  deleted: boolean;
  doses: Dose[];
}

export interface Dose {
  medication: Medication;
  key: number;
  due: Wall;
  mg: number;
  answer?: { outcome: 'taken' | 'skipped'; at: number };
  /** Its time was moved, and another dose stands for it. */
  moved?: boolean;
}

export interface Visit {
  id: string;
  at: Wall;
  minutesBefore: 60 | 1440 | null;
}

function isDoseDay({ days, start }: Medication, day: Wall): boolean {
  const elapsed = (day - start) / DAY;
  if (days.type === 'weekdays') return days.weekdays.includes(weekdayAt(day));
  if (days.type === 'interval') return elapsed % days.everyDays === 0;
  return days.type === 'daily' || elapsed % (days.daysOn + days.daysOff) < days.daysOn;
}

export const strengthAt = ({ strengths }: Medication, wall: Wall) =>
  strengths.findLast(({ from }) => from <= wall)?.mg ?? 0;

export function visitReminderAt({ at, minutesBefore }: Visit, zone: string): number {
  if (minutesBefore === null) return -Infinity;
  return minutesBefore === 60 ? instantOf(at, zone) - HOUR : instantOf(at - DAY, zone);
}

function wantsReminder({ medication, due, answer }: Dose, now: number) {
  const { remindersOn, halted, haltedAt, pausedUntil, end } = medication;
  // Under a clock set back to before a pause that has ended, the medication is simply being taken.
  const haltHolds = haltedAt <= now || end <= Math.max(halted, pausedUntil);
  return !answer && remindersOn && (due >= halted || !haltHolds);
}

const isWeeklyForEver = ({ days, end, pausedUntil }: Medication) =>
  end === Infinity &&
  pausedUntil !== Infinity &&
  (days.type === 'daily' ||
    days.type === 'weekdays' ||
    (days.type === 'interval' ? days.everyDays : days.daysOn + days.daysOff) === 7);

export class Model {
  medications: Medication[] = [];
  visits: Visit[] = [];
  readonly checkedIn = new Set<Wall>();
  private byMinute = new Map<number, Dose[]>();
  private minutes: Wall[] = [];

  /** Doses are written out up to `horizon`, which lies well beyond every end date. */
  constructor(
    readonly horizon: Wall,
    private readonly now: () => number,
  ) {}

  rewrite(medication: Medication, from: Wall) {
    const { start, entered, end, pausedUntil, times } = medication;
    const kept = medication.doses.filter(({ due, answer }) => answer ?? due < from);
    const recent = kept.filter(({ due }) => due >= midnightOf(from));
    for (const dose of recent) dose.moved = false;

    for (
      let day = Math.max(start, midnightOf(from));
      day < Math.min(end, this.horizon);
      day += DAY
    ) {
      if (!isDoseDay(medication, day)) continue;
      const sameDay = recent.filter(({ due }) => midnightOf(due) === day);
      for (const { key, time } of times) {
        const isOvertaken = (dose: Dose) =>
          dose.key === key && dose.due >= from && dose.due < day + DAY;
        // Moved to a time that has gone by, today's dose keeps its old time.
        const due = day + time < from ? (medication.doses.find(isOvertaken)?.due ?? 0) : day + time;
        if (due < Math.max(from, entered, pausedUntil) || due >= end) continue;
        if (sameDay.some((dose) => dose.answer && (dose.key === key || dose.due === due))) continue;
        kept.push({ medication, key, due, mg: strengthAt(medication, due) });
      }
    }
    const today = kept.filter(({ due }) => midnightOf(due) === midnightOf(from));
    for (const dose of today) {
      dose.moved = !dose.answer && today.some(({ key, due }) => key === dose.key && due > dose.due);
    }
    // Moved to just past midnight, it is not due again that night.
    const near = kept.filter(({ due }) => Math.abs(due - from) < 2 * DAY);
    for (const dose of near.filter(({ answer }) => !answer)) {
      dose.moved ||= near.some(
        ({ key, due }) =>
          key === dose.key && due < midnightOf(dose.due) && dose.due - due < 6 * HOUR,
      );
    }
    medication.doses = kept;
    this.index();
  }

  index() {
    this.byMinute = new Map();
    for (const dose of this.medications.flatMap(({ doses }) => doses)) {
      if (!dose.moved) this.byMinute.set(dose.due / MINUTE, [...this.dosesAt(dose.due), dose]);
    }
    this.minutes = [...this.byMinute.keys()].sort((a, b) => a - b).map((minute) => minute * MINUTE);
  }

  dosesAt(minute: Wall): Dose[] {
    return this.byMinute.get(minute / MINUTE) ?? [];
  }

  /** The doses that a notification at this minute would be for. */
  waitingAt(minute: Wall): Dose[] {
    return this.dosesAt(minute).filter((dose) => wantsReminder(dose, this.now()));
  }

  /** Each minute that has a dose, from this one on. */
  *minutesFrom(first: Wall): Generator<Wall> {
    let [low, high] = [0, this.minutes.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.minutes[middle] ?? Infinity) < first) low = middle + 1;
      else high = middle;
    }
    for (let minute; (minute = this.minutes[low++]);) yield minute;
  }

  dosesBetween(from: Wall, until: Wall): Dose[] {
    const doses = [];
    for (const minute of this.minutesFrom(from)) {
      if (minute >= until) break;
      doses.push(...this.dosesAt(minute));
    }
    return doses;
  }

  /** Whether a weekly repeat that first fires at this minute would be wanted every time. */
  couldRepeatFrom(first: Wall): boolean {
    let last: Dose[] = [];
    for (let minute = first; minute < this.horizon; minute += WEEK) {
      last = this.waitingAt(minute);
      if (last.length === 0) return false;
    }
    return last.some(({ medication }) => isWeeklyForEver(medication));
  }
}
