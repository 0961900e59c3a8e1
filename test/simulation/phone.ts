import { Reminders } from '@/diary/reminders/Reminders';
import { Diary } from '@/diary/storage/Diary';
import type { SealedRows } from '@/diary/storage/sealedRows';
import { nowAt } from '@/domain/time/wallClock';
import { createPhoneNotifier } from '@/platform/phoneNotifier';
import type { Clock } from '@/ports/clock';
import type { Notifier } from '@/ports/notifier';
import type { Alarm, System } from '../fakes/alarms';
import { fakeLifecycle } from '../fakes/lifecycle';
import { NotificationSystem } from '../fakes/notificationSystem';
import { ANDROID_14 } from '../fakes/notifier';
import { MINUTE, wallAt } from '../fakes/wallTime';
import { memoryStorage } from './storage';

/** Lets a test put a fault between the app and the system. */
export type Tamper = (notifier: Notifier) => Notifier;

interface App {
  reminders: Reminders;
  lifecycle: ReturnType<typeof fakeLifecycle>;
  rows: SealedRows;
  stopScreen?: () => void;
  diary?: Diary;
}

/** One phone: its clock, storage and notification system, and the app's process while it lives. */
export class Phone {
  readonly system: NotificationSystem;
  /** How far the device's clock is from the true time. */
  skew = 0;
  /** What has happened that the app has had no chance to act on. */
  readonly unseen = { zone: false, clock: false, forceStop: false };

  private readonly storage = memoryStorage();
  private readonly ticks = new Set<() => void>();
  private app: App | undefined;
  private fuse: { calls: number; blown: () => void } | undefined;
  private lastId = 0;
  private reading;

  readonly clock: Clock = {
    now: () => this.reading,
    monotonic: () => this.trueTime,
    onTick: (listener) => {
      this.ticks.add(listener);
      return () => void this.ticks.delete(listener);
    },
  };

  constructor(
    os: System,
    public trueTime: number,
    public zone: string,
    private readonly tamper: Tamper,
  ) {
    this.reading = nowAt(trueTime, zone);
    this.system = new NotificationSystem(os, this.clock);
    this.system.isAppInFront = () => this.app?.lifecycle.phase() === 'active';
    this.system.openApp = () => void this.bringToFront();
    this.system.startHeadless = () => void this.running();
  }

  get at() {
    return this.trueTime + this.skew;
  }

  /** The minute that the device shows. */
  get wall() {
    return wallAt(this.at - (this.at % MINUTE), this.zone);
  }

  /** Call after changing the time, the skew or the zone. */
  async tick() {
    this.reading = nowAt(this.at, this.zone);
    for (const listener of [...this.ticks]) listener();
    await this.settle();
  }

  async settle() {
    await this.app?.reminders.settle();
  }

  private bringToFront() {
    const app = this.running();
    app.lifecycle.enter('active');
    app.stopScreen ??= app.reminders.start();
    Object.assign(this.unseen, { zone: false, forceStop: false });
    return app;
  }

  async unlock(): Promise<Diary> {
    const app = this.bringToFront();
    app.diary = await Diary.open(app.rows, this.clock, () => `id-${++this.lastId}`);
    app.reminders.follow(app.diary);
    await app.reminders.settle();
    this.unseen.clock = false;
    return app.diary;
  }

  /** The diary locks at once, with no time given to planning that was put off. */
  async leave() {
    const closed = this.app?.diary?.close();
    this.app?.lifecycle.enter('background');
    await closed;
    await this.settle();
  }

  async press(alarm: Alarm, button?: 'Taken' | 'Snooze') {
    await this.system.press(alarm, button);
    // A press that launches the app is handled with nobody waiting for it.
    await new Promise(setImmediate);
    await this.settle();
    this.unseen.zone = false;
  }

  kill() {
    this.app?.stopScreen?.();
    this.app = undefined;
    this.system.killApp();
  }

  forceStop() {
    this.kill();
    this.system.forceStop();
    this.unseen.forceStop = this.system.os === 'android';
  }

  /** Kills the app at this many calls to storage or the system into the job, if it makes so many. */
  async killDuring(calls: number, job: () => Promise<unknown>): Promise<boolean> {
    const killed = new Promise<true>(
      (resolve) => (this.fuse = { calls, blown: () => resolve(true) }),
    );
    const wasKilled = await Promise.race([killed, job().then(() => false)]);
    this.fuse = undefined;
    return wasKilled;
  }

  private running(): App {
    if (this.app) return this.app;
    const lifecycle = fakeLifecycle();
    lifecycle.enter('background');
    // A suspended app hears nothing from the clock.
    const onTick = (listener: () => void) =>
      this.clock.onTick(() => lifecycle.phase() === 'active' && listener());
    const clock = { ...this.clock, onTick };

    const mortal =
      <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
      (...args: Args) => {
        if (this.fuse && this.fuse.calls-- === 0) {
          this.kill();
          this.fuse.blown();
        }
        return this.app?.lifecycle === lifecycle ? call(...args) : new Promise<never>(() => {});
      };

    const real = createPhoneNotifier(this.system.modules(ANDROID_14), clock);
    const notifier = this.tamper({
      ...real,
      schedule: mortal(real.schedule),
      cancel: mortal(real.cancel),
      dismiss: mortal(real.dismiss),
    });
    const { lobby, rows } = this.storage(mortal);
    const reminders = new Reminders({ clock, lifecycle, notifier }, lobby);
    notifier.onBackgroundResponse(reminders.respond);
    return (this.app = { reminders, lifecycle, rows });
  }
}
