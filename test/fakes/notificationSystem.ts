import type { PhoneModules } from '@/platform/phoneNotifier';
import type { Clock } from '@/ports/clock';
import { type Alarm, Alarms, type Request, type System } from './alarms';

interface Response {
  actionIdentifier: string;
  notification: { request: Request; date: number };
}

interface Action {
  identifier: string;
  buttonTitle: string;
  options?: { opensAppToForeground?: boolean };
}

type Task = (body: { data: Response; error: null }) => Promise<void>;

const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';
const IMPORTANCE = { NONE: 2, HIGH: 6 };

/** What goes when the app's process does. */
const freshProcess = () => ({
  listeners: new Set<(response: Response) => unknown>(),
  tasks: new Map<string, Task>(),
  lastResponse: null as Response | null,
  hasHandler: false,
});

/** iOS or Android as expo-notifications and expo-task-manager show them, awkward parts included. */
export class NotificationSystem {
  readonly alarms: Alarms;
  /** All that the person was ever shown, and what is still on show. */
  readonly delivered: Alarm[] = [];
  readonly tray = new Map<string, Alarm>();
  readonly settingsOpened: ('notifications' | 'exactAlarms')[] = [];

  permission: 'undetermined' | 'granted' | 'denied' = 'granted';
  /** What the person will say to the system's prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  prompts = 0;
  isChannelMuted = false;
  /** Scheduling throws for each request that this picks. */
  refuses = (_request: Request) => false;
  isAppInFront = () => false;
  openApp = () => {};
  /** Runs the app's entry file with no screen, as Android does for a task. */
  startHeadless = () => {};

  private process = freshProcess();
  private readonly channels = new Set<string>();
  private readonly categories = new Map<string, Action[]>();
  private readonly registeredTasks = new Set<string>();

  constructor(
    readonly os: System,
    clock: Clock,
  ) {
    this.alarms = new Alarms(os, clock, (alarm) => this.present(alarm));
  }

  /** Soonest first. */
  get pending(): Alarm[] {
    return [...this.alarms.pending.values()].sort((a, b) => a.at - b.at);
  }

  /** Presses a button, or the notification itself. */
  async press(alarm: Alarm, button?: 'Taken' | 'Snooze') {
    const { response, action } = this.responseTo(alarm, button);
    const isIos = this.os === 'ios';
    const wasInFront = this.isAppInFront();
    const opensApp = !action || action.options?.opensAppToForeground === true;
    if (isIos || !action) this.tray.delete(alarm.request.identifier);
    if (isIos && !opensApp && !wasInFront) return;

    const handled = [
      !isIos && action && !wasInFront && this.runTasks(response),
      this.handOver(alarm, button),
    ];
    if (opensApp) this.openApp();
    await Promise.all(handled);
  }

  /** Gives a press to the app's listeners, now or when they attach. A system may do so twice. */
  async handOver(alarm: Alarm, button?: 'Taken' | 'Snooze') {
    const { response } = this.responseTo(alarm, button);
    this.process.lastResponse = response;
    await Promise.all([...this.process.listeners].map((listener) => listener(response)));
  }

  killApp() {
    this.process = freshProcess();
  }

  forceStop() {
    this.killApp();
    if (this.os === 'ios') return;
    this.alarms.disarm();
    this.tray.clear();
  }

  /** Only the calls that the adapter makes are there. */
  modules(version: number): PhoneModules {
    const { alarms, tray, channels } = this;
    const notifications = {
      AndroidImportance: IMPORTANCE,
      SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily', WEEKLY: 'weekly' },

      getPermissionsAsync: async () => this.permissions(),
      requestPermissionsAsync: async () => this.prompt(),
      setNotificationChannelAsync: async (id: string) => void channels.add(id),
      getNotificationChannelAsync: async (id: string) =>
        channels.has(id) ? { importance: IMPORTANCE[this.isChannelMuted ? 'NONE' : 'HIGH'] } : null,
      setNotificationCategoryAsync: async (id: string, actions: Action[]) =>
        void this.categories.set(id, actions),
      registerTaskAsync: async (name: string) => void this.registeredTasks.add(name),

      scheduleNotificationAsync: async (request: Request) => {
        if (this.refuses(request)) throw new Error('Failed to schedule notification');
        alarms.add(request);
      },
      getAllScheduledNotificationsAsync: async () =>
        [...alarms.pending.values()].map(({ request }) => request),
      cancelScheduledNotificationAsync: async (id: string) => void alarms.pending.delete(id),
      cancelAllScheduledNotificationsAsync: async () => alarms.pending.clear(),
      getPresentedNotificationsAsync: async () =>
        [...tray.values()].map((alarm) => this.notificationOf(alarm)),
      dismissNotificationAsync: async (id: string) => void tray.delete(id),
      dismissAllNotificationsAsync: async () => tray.clear(),

      setNotificationHandler: () => void (this.process.hasHandler = true),
      addNotificationResponseReceivedListener: (listener: (response: Response) => unknown) => {
        const { listeners } = this.process;
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      getLastNotificationResponse: () => this.process.lastResponse,
      clearLastNotificationResponse: () => void (this.process.lastResponse = null),
    } satisfies Partial<Record<keyof PhoneModules['notifications'], unknown>>;
    const tasks = { defineTask: (name: string, task: Task) => this.process.tasks.set(name, task) };

    return {
      ...({ notifications, tasks } as unknown as Pick<PhoneModules, 'notifications' | 'tasks'>),
      os: this.os,
      version,
      openSettings: async () => void this.settingsOpened.push('notifications'),
      openExactAlarmSetting: async () => void this.settingsOpened.push('exactAlarms'),
    };
  }

  private permissions() {
    const { os, permission } = this;
    return {
      // Android calls it denied before it has ever asked, and may call it granted when it is off.
      status: os === 'android' && permission === 'undetermined' ? 'denied' : permission,
      granted: os === 'android' ? permission !== 'undetermined' : permission === 'granted',
      canAskAgain: permission !== 'denied',
    };
  }

  private prompt() {
    if (this.permission === 'undetermined' && (this.os === 'ios' || this.channels.size > 0)) {
      this.prompts++;
      this.permission = this.promptAnswer;
    }
    return this.permissions();
  }

  private present(alarm: Alarm) {
    const { identifier, trigger } = alarm.request;
    const hasChannel = this.channels.has(trigger.channelId ?? '') && !this.isChannelMuted;
    if (this.permission !== 'granted' || (this.os === 'android' && !hasChannel)) return;
    if (this.isAppInFront() && !this.process.hasHandler) return;
    this.tray.set(identifier, alarm);
    this.delivered.push(alarm);
  }

  private notificationOf({ request, firesAt }: Alarm) {
    return { request, date: this.os === 'ios' ? firesAt / 1000 : firesAt };
  }

  private responseTo(alarm: Alarm, button?: string) {
    const actions = this.categories.get(alarm.request.content.categoryIdentifier ?? '');
    const action = actions?.find(({ buttonTitle }) => buttonTitle === button);
    if (button && !action) throw new Error(`This notification has no ${button} button`);
    const actionIdentifier = action?.identifier ?? DEFAULT_ACTION;
    return { action, response: { actionIdentifier, notification: this.notificationOf(alarm) } };
  }

  private async runTasks(data: Response) {
    if (this.registeredTasks.size > 0 && this.process.tasks.size === 0) this.startHeadless();
    for (const name of this.registeredTasks) {
      const task = this.process.tasks.get(name);
      if (task) await task({ data, error: null });
      else this.registeredTasks.delete(name);
    }
  }
}
