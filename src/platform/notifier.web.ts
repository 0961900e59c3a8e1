import { isAboutDose, nextFiring, type Reminder, wordsOf } from '@/domain/reminders/reminder';
import { type EpochMs, nowAt } from '@/domain/time/wallClock';
import type { Notifier, ReminderResponse, ResponseHandler } from '@/ports/notifier';
import { clock } from './clock';

/** What the service worker posts when a notification is pressed. */
interface Click extends Omit<ReminderResponse, 'action'> {
  type: string;
  action: 'taken' | 'snooze' | '';
}

const BUTTONS = [
  { action: 'taken', title: 'Taken' },
  { action: 'snooze', title: 'Snooze' },
];

// A page cannot leave anything with the browser, so the plan lasts as long as the page does.
const planned = new Map<string, Reminder>();
const onShow = new Map<string, { deliveredAt: EpochMs; close?: () => void }>();
let respond: ResponseHandler | undefined;
let couldNotShow = false;

async function activeWorker() {
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration?.active ? registration : undefined;
}

async function show(reminder: Reminder) {
  const { id, kind, at: deliveredAt } = reminder;
  const { title, body } = wordsOf(reminder);
  const options = { body, tag: id, timestamp: deliveredAt, renotify: true };
  // Only a service worker can add buttons, and on a phone only it can notify at all.
  const worker = await activeWorker();
  if (worker) {
    const withButtons = { ...options, actions: isAboutDose(kind) ? BUTTONS : [] };
    await worker.showNotification(title, withButtons);
    onShow.set(id, { deliveredAt });
    return;
  }
  const notification = new Notification(title, options);
  notification.onclick = () => {
    window.focus();
    notification.close();
    void respond?.({ id, deliveredAt, action: 'open' });
  };
  onShow.set(id, { deliveredAt, close: () => notification.close() });
}

function showWhatIsDue() {
  const now = clock.now();
  for (const reminder of planned.values()) {
    if (reminder.at > now.at) continue;
    const { id, repeat } = reminder;
    let { at } = reminder;
    if (repeat) {
      // After a long sleep, only the latest firing is shown.
      const following = () => nextFiring(repeat, nowAt(at, now.zone));
      while (following() <= now.at) at = following();
      planned.set(id, { ...reminder, at: following() });
    } else {
      planned.delete(id);
    }
    if (globalThis.Notification?.permission !== 'granted') continue;
    show({ ...reminder, at }).catch(() => {
      couldNotShow = true;
    });
  }
}

async function dismiss(tag?: string) {
  for (const [id, { close }] of onShow) {
    if (tag !== undefined && id !== tag) continue;
    close?.();
    onShow.delete(id);
  }
  const notifications = await (await activeWorker())?.getNotifications?.({ tag });
  notifications?.forEach((notification) => notification.close());
}

export const notifier: Notifier = {
  worksWhenClosed: false,

  async permission() {
    if (!('Notification' in globalThis) || couldNotShow) return 'unsupported';
    return Notification.permission === 'default' ? 'askable' : Notification.permission;
  },

  async askPermission() {
    await Notification.requestPermission();
  },

  async scheduled() {
    // A hidden tab's timers run late, and a new plan must not overtake what is already due.
    showWhatIsDue();
    return [...planned.keys()];
  },

  schedule: async (reminder) => void planned.set(reminder.id, reminder),
  cancel: async (id) => void planned.delete(id),
  showNow: (kind) => show({ id: kind, kind, at: clock.now().at }),
  shown: async () => [...onShow].map(([id, { deliveredAt }]) => ({ id, deliveredAt })),
  dismiss,

  clear() {
    planned.clear();
    return dismiss();
  },

  onResponse(handle) {
    function receive({ data }: MessageEvent<Click>) {
      if (data.type !== 'notificationclick') return;
      void handle({ id: data.id, deliveredAt: data.deliveredAt, action: data.action || 'open' });
    }
    respond = handle;
    navigator.serviceWorker?.addEventListener('message', receive);
    const stopWatching = clock.onTick(showWhatIsDue);
    return () => {
      respond = undefined;
      navigator.serviceWorker?.removeEventListener('message', receive);
      stopWatching();
    };
  },

  onBackgroundResponse: () => undefined,
};
