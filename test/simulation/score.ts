import type { Alarm } from '../fakes/alarms';
import { DAY, instantOf, MINUTE, type Wall, wallAt, wallText } from '../fakes/wallTime';
import { type Model, visitReminderAt } from './model';
import { type Limit, type Outcome, Violation } from './outcome';
import type { Phone } from './phone';
import { checkWords, hasButtons, isNotice, isWanted, kindOf, minuteOf } from './planChecks';

interface Awaited {
  minute: Wall;
  until: number;
  /** What, as it fell due, stood between it and a reminder. */
  limit: Limit | undefined;
  inNearest60: boolean;
}

/** Follows each dose from the true moment it falls due until it is reminded, or is not. */
export class Score {
  readonly counts: Omit<Outcome, 'life' | 'about'> = {
    due: 0,
    unreminded: { cap: 0, zone: 0, clock: 0, forceStop: 0, overtaken: 0 },
    remindedByNearest60: 0,
    strays: 0,
  };

  private awaited: Awaited[] = [];
  /** The last minute that fell due. A flight west does not bring it round again. */
  private reached: Wall;
  private noticeAt = Infinity;
  private nearest60 = { instants: new Map<Wall, number>(), skew: 0 };

  constructor(
    private readonly model: Model,
    private readonly phone: Phone,
    /** How late this phone's alarms can be. */
    private readonly patience: number,
  ) {
    this.reached = phone.wall;
  }

  /** Call before the phone's time moves on to `trueTime`. */
  passTo(trueTime: number) {
    const { model, phone } = this;
    for (const minute of model.minutesFrom(this.reached + 1)) {
      const at = instantOf(minute, phone.zone);
      if (minute > wallAt(trueTime, phone.zone) && at > trueTime) break;
      this.reached = minute;
      if (model.waitingAt(minute).length === 0) continue;
      const flownOver = at <= phone.trueTime;
      const skew = phone.system.os === 'ios' ? this.nearest60.skew : phone.skew;
      this.awaited.push({
        minute,
        until: at + this.patience + MINUTE,
        limit: flownOver ? 'zone' : this.limitAt(at),
        inNearest60: !flownOver && this.nearest60.instants.get(minute) === at + skew,
      });
    }
    this.close(({ until }) => until < trueTime, false);
  }

  noteDelivery(alarm: Alarm) {
    const { unseen } = this.phone;
    checkWords(alarm);
    if (!isWanted(alarm, this.model)) {
      const fault = hasButtons(alarm)
        ? 'a reminder for an answered or ended dose'
        : 'a reminder that nobody asked for';
      if (!unseen.zone && !unseen.clock) throw new Violation(fault, alarm.request.identifier);
      this.counts.strays++;
    }
    if (kindOf(alarm) !== 'dose') return;
    this.close(({ minute }) => minute % DAY === minuteOf(alarm) % DAY, true);
  }

  notePlan() {
    const notices = [...this.phone.system.alarms.pending.values()].filter(isNotice);
    this.noticeAt = Math.min(...notices.map(({ at }) => at));
  }

  /** Something has come between the doses just due and their late alarms. */
  interrupt(limit: Limit) {
    for (const awaited of this.awaited) awaited.limit ??= limit;
    if (limit === 'forceStop') this.nearest60.instants.clear();
  }

  /** The plan to beat: a single for each of the nearest 60, made whenever the diary is open. */
  planNearest60() {
    const { model, phone } = this;
    const visits = model.visits
      .map((visit) => visitReminderAt(visit, phone.zone))
      .filter((at) => at > phone.at);
    const instants = new Map<Wall, number>();
    let used = 0;
    for (const minute of model.minutesFrom(phone.wall + 1)) {
      const at = instantOf(minute, phone.zone);
      if (used + visits.filter((visit) => visit < at).length >= 60) break;
      used += model.waitingAt(minute).length;
      instants.set(minute, at);
    }
    this.nearest60 = { instants, skew: phone.skew };
  }

  private limitAt(at: number): Limit | undefined {
    const { unseen, skew } = this.phone;
    if (unseen.forceStop) return 'forceStop';
    if (skew === 0 && this.noticeAt <= at) return 'cap';
    if (skew !== 0 || unseen.clock) return 'clock';
    return unseen.zone ? 'zone' : undefined;
  }

  private close(isOver: (awaited: Awaited) => boolean, reminded: boolean) {
    const over = this.awaited.filter(isOver);
    this.awaited = this.awaited.filter((awaited) => !over.includes(awaited));
    for (const { minute, limit, inNearest60 } of over) {
      // One answered while its alarm ran late no longer needed it.
      const count = this.model.waitingAt(minute).length;
      this.counts.due += count;
      if (inNearest60) this.counts.remindedByNearest60 += count;
      if (reminded || count === 0) continue;
      if (!limit)
        throw new Violation('reminders ending with no notice', `none came for ${wallText(minute)}`);
      this.counts.unreminded[limit] += count;
    }
  }
}
