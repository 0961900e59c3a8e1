import type { Clock } from '@/ports/clock';
import { DAY, HOUR, instantOf, midnightOf, MINUTE, type Wall, wallAt, weekdayAt } from './wallTime';

export type System = 'ios' | 'android';

interface Repeating {
  type: 'daily' | 'weekly';
  weekday?: number;
  hour: number;
  minute: number;
}

export interface Request {
  identifier: string;
  content: { title: string; body?: string; categoryIdentifier?: string };
  trigger: (Repeating | { type: 'date'; date: number } | { type?: undefined }) & {
    channelId?: string;
  };
}

export interface Alarm {
  request: Request;
  /** When it is meant to fire, by the device's clock. */
  at: number;
  /** When it will. Infinity for one that is listed but dead. */
  firesAt: number;
  /** Which firing of a repeat this is. */
  occurrence?: Wall;
}

const IOS_LIMIT = 64;

/** What each system does with a scheduled notification until it fires. */
export class Alarms {
  readonly pending = new Map<string, Alarm>();
  /** How late Android fires an alarm. It is up to an hour without the exact-alarm setting. */
  lateness = (_at: number) => 0;
  private last: { at: number; zone: string; uptime: number };

  constructor(
    private readonly os: System,
    private readonly clock: Clock,
    private readonly deliver: (alarm: Alarm) => void,
  ) {
    this.last = this.reading();
    clock.onTick(() => this.catchUp());
  }

  add(request: Request) {
    const { identifier, trigger } = request;
    const { at: now } = this.clock.now();
    if (trigger.type === undefined) return this.deliver({ request, at: now, firesAt: now });
    if (trigger.type === 'weekly' && !(trigger.weekday && trigger.weekday <= 7)) {
      throw new RangeError('The weekday parameter needs to be between 1 and 7');
    }
    if (trigger.type !== 'date') this.armRepeat(request, trigger, now);
    else if (trigger.date > now) this.arm(request, trigger.date);
    else if (this.os === 'ios') throw new Error('time interval must be greater than 0');
    else this.pending.delete(identifier);

    if (this.os === 'ios' && this.pending.size > IOS_LIMIT) {
      const furthest = [...this.pending.values()].reduce((a, b) => (b.at > a.at ? b : a));
      this.pending.delete(furthest.request.identifier);
    }
  }

  next(): Alarm | undefined {
    let next: Alarm | undefined;
    for (const alarm of this.pending.values()) {
      if (alarm.firesAt < (next?.firesAt ?? Infinity)) next = alarm;
    }
    return next;
  }

  /** Android after a force stop: nothing fires, and everything is still listed. */
  disarm() {
    for (const alarm of this.pending.values()) alarm.firesAt = Infinity;
  }

  private reading() {
    const { at, zone } = this.clock.now();
    return { at, zone, uptime: this.clock.monotonic() };
  }

  private arm(request: Request, at: number, occurrence?: Wall) {
    this.pending.set(request.identifier, {
      request,
      at,
      firesAt: at + this.lateness(at),
      occurrence,
    });
  }

  private armRepeat(request: Request, { weekday, hour, minute }: Repeating, after: number) {
    const { zone } = this.clock.now();
    let wall = midnightOf(wallAt(after, zone)) + hour * HOUR + minute * MINUTE;
    while ((weekday && weekdayAt(wall) !== weekday - 1) || instantOf(wall, zone) <= after)
      wall += DAY;
    this.arm(request, instantOf(wall, zone), wall);
  }

  private catchUp() {
    const before = this.last;
    const now = (this.last = this.reading());
    const jump = now.at - before.at - (now.uptime - before.uptime);
    if (jump !== 0 || now.zone !== before.zone) this.followClock(now.at, jump);

    for (let alarm = this.next(); alarm && alarm.firesAt <= now.at; alarm = this.next()) {
      const { request } = alarm;
      if ('hour' in request.trigger) this.armRepeat(request, request.trigger, alarm.firesAt);
      else this.pending.delete(request.identifier);
      this.deliver(alarm);
    }
  }

  /** Android keeps every instant. iOS moves a repeat with the clock, and counts a single down. */
  private followClock(now: number, jump: number) {
    for (const alarm of [...this.pending.values()]) {
      const { request } = alarm;
      if (this.os === 'android') alarm.firesAt = Math.max(alarm.firesAt, now);
      else if ('hour' in request.trigger) this.armRepeat(request, request.trigger, now);
      else this.arm(request, alarm.at + jump);
    }
  }
}
