import { type Reminder, type Subject, subjectOf } from '@/domain/reminders/reminder';
import { MINUTE_MS } from '@/domain/time/wallClock';
import type { Ports } from '@/ports';
import type { Notifier, Permission, ReminderResponse } from '@/ports/notifier';
import { createQueue } from '../queue';
import type { Diary } from '../storage/Diary';
import { lobbyOf } from '../vault/lobby';
import { readFacts, watchFacts } from './facts';
import { isResponseRecorded, type Need, noteAsking, notePress, type ReminderLobby } from './inbox';

/** Long enough for the screen to draw what was just saved. */
const AFTER_FRAME_MS = 150;
/** Leaves start-up to the first screen. A diary that opens sooner is planned for sooner. */
const AFTER_LAUNCH_MS = 1000;

export interface ReminderState {
  /** Undefined until it is first read. */
  permission?: Permission;
  /** Soonest first. */
  plan: readonly Reminder[];
  /** Some of the plan may not have reached the system. */
  failed: boolean;
  /** Where a tapped notification leads, once the diary is open. */
  destination?: Subject;
  /** The last button pressed on a notification. */
  receipt?: 'taken' | 'snooze' | 'unsaved';
}

let planner: typeof import('./replan') | undefined;

/** Keeps the system's notifications true to the diary, and takes the answers given on them. */
export class Reminders {
  state: ReminderState = { plan: [], failed: false };

  private readonly inTurn = createQueue();
  private readonly listeners = new Set<() => void>();
  private diary: Diary | undefined;
  /** The diary as its last change left it, held until that change is planned for. */
  private changed: ReturnType<typeof readFacts> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly ports: Pick<Ports, 'clock' | 'lifecycle' | 'notifier'>,
    private readonly lobby: ReminderLobby,
  ) {}

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Listens for as long as the app has a screen, locked or not. Returns a way to stop. */
  start() {
    const { lifecycle, notifier } = this.ports;
    const stops = [
      notifier.onResponse(this.respond),
      lifecycle.onChange((phase) => (phase === 'active' ? this.planSoon() : void this.settle())),
      this.watchClock(),
    ];
    this.planSoon(AFTER_LAUNCH_MS);
    return () => {
      stops.forEach((stop) => stop());
      this.stopTimer();
    };
  }

  /** Plans from this diary and after each change to it, until it is closed. */
  follow(diary: Diary) {
    if (diary === this.diary) return;
    this.diary = diary;
    const noteChange = () => {
      // A failed read is made again when planning, and reported then.
      this.changed = readFacts(diary).catch(() => undefined);
      this.planSoon();
    };
    watchFacts(diary, noteChange);
    this.stopTimer();
    noteChange();
  }

  /** Needs no key to the diary, and resolves only when all is stored and planned. */
  respond = async (response: ReminderResponse) => {
    const now = this.ports.clock.now();
    const subject = subjectOf(response, now.zone);
    if (response.action === 'open') return this.publish({ destination: subject });
    if (subject.type === 'dose') {
      try {
        const isNew = await notePress(this.lobby, response, subject.due, now);
        if (isNew) this.publish({ receipt: response.action });
      } catch {
        return this.reportUnsaved(subject);
      }
    } else {
      // The OS can redeliver a recorded `response` after a time zone change makes its date ambiguous.
      const isDuplicate = await isResponseRecorded(this.lobby, response).catch(() => false);
      if (!isDuplicate) await this.reportUnsaved(subject);
    }
    // A plan is already waiting if the press has brought the app to the front.
    await this.plan({ unattended: this.timer === undefined });
  };

  acknowledge(part: 'destination' | 'receipt') {
    this.publish({ [part]: undefined });
  }

  /** Asking twice does less harm than never asking, so a failed write counts as the first time. */
  isFirstTimeAsking(need: Need): Promise<boolean> {
    return noteAsking(this.lobby, need).catch(() => true);
  }

  /** The next plan reads it again, and reports any fault. */
  async readPermission() {
    const permission = await this.ports.notifier.permission().catch(() => undefined);
    if (permission) this.publish({ permission });
  }

  async askPermission() {
    // Whatever became of the prompt, planning reads the permission as it now stands.
    await this.ports.notifier.askPermission().catch(() => undefined);
    await this.plan();
  }

  /** Does at once any planning that was put off, and waits for it. */
  settle(): Promise<void> {
    return this.timer === undefined ? this.inTurn(() => undefined) : this.plan();
  }

  /** Never rejects: a failure shows in `state`, and as a notification if nobody is looking. */
  plan({ unattended = false } = {}): Promise<void> {
    if (!unattended) this.stopTimer();
    const { clock, lifecycle, notifier } = this.ports;
    return this.inTurn(async () => {
      const { diary, changed, lobby } = this;
      this.changed = undefined;
      try {
        const facts = (diary && (await readFacts(diary))) ?? (await changed);
        const open = diary && facts && { diary, facts };
        planner ??= await import('./replan');
        const outcome = await planner.replan({ clock, notifier, lobby }, { open, unattended });
        this.publish({
          plan: [],
          failed: false,
          ...outcome,
          permission: await notifier.permission(),
        });
      } catch {
        this.publish({ failed: true });
      }
      if (this.state.failed && lifecycle.phase() !== 'active') {
        // If even this fails, the banner is there on the person's return.
        await notifier.showNow('unplanned').catch(() => undefined);
      }
    });
  }

  private reportUnsaved(destination: Subject) {
    this.publish({ receipt: 'unsaved', destination });
    return this.ports.notifier.showNow('unsaved').catch(() => this.publish({ failed: true }));
  }

  private planSoon(delay = AFTER_FRAME_MS) {
    // Android runs no timers in the background.
    if (this.ports.lifecycle.phase() !== 'active') return void this.plan();
    this.timer ??= setTimeout(() => void this.plan(), delay);
  }

  private stopTimer() {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  /** Tops the plan up as it is used, and starts afresh when the clock or the zone is changed. */
  private watchClock() {
    const { clock } = this.ports;
    const reading = () => ({ ...clock.now(), uptime: clock.monotonic() });
    let last = reading();
    return clock.onTick(() => {
      const [before, now] = [last, (last = reading())];
      const drift = Math.abs(now.at - before.at - (now.uptime - before.uptime));
      const [next] = this.state.plan;
      if (now.zone !== before.zone || drift > MINUTE_MS) this.planSoon();
      else if (next && next.at <= now.at) void this.plan({ unattended: true });
    });
  }

  private publish(change: Partial<ReminderState>) {
    this.state = { ...this.state, ...change };
    for (const listener of [...this.listeners]) listener();
  }
}

const running = new WeakMap<Notifier, Reminders>();

/** The same one for the same device, so that a screen and a background task take turns. */
export function remindersOf(ports: Ports): Reminders {
  const reminders = running.get(ports.notifier) ?? new Reminders(ports, lobbyOf(ports));
  running.set(ports.notifier, reminders);
  return reminders;
}
