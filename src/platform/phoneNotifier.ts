import type * as Notifications from 'expo-notifications';
import type * as TaskManager from 'expo-task-manager';
import { type Delivery, isAboutDose, type Reminder, wordsOf } from '@/domain/reminders/reminder';
import type { Clock } from '@/ports/clock';
import type { Notifier, ReminderResponse } from '@/ports/notifier';

/** Passed in, so that the simulation runs this very adapter in Node. */
export interface PhoneModules {
  os: string;
  /** Android's API level. */
  version: number;
  notifications: typeof Notifications;
  tasks: Pick<typeof TaskManager, 'defineTask'>;
  openSettings(): Promise<void>;
  openExactAlarmSetting(): Promise<void>;
}

const CHANNEL = 'reminders';
const DOSE_CATEGORY = 'dose';
const TASK = 'reminder-response';
const ANDROID_12 = 31;
/** iOS counts down in whole seconds and refuses zero, and Android drops a moment just past. */
const SOONEST_MS = 3000;

export function createPhoneNotifier(phone: PhoneModules, clock: Clock): Notifier {
  const { notifications: system, tasks } = phone;
  const isAndroid = phone.os === 'android';

  async function register() {
    // iOS hands a button to the app only by opening it. Android runs the task instead.
    const options = { opensAppToForeground: !isAndroid };
    await system.setNotificationCategoryAsync(DOSE_CATEGORY, [
      { identifier: 'taken', buttonTitle: 'Taken', options },
      { identifier: 'snooze', buttonTitle: 'Snooze', options },
    ]);
    if (!isAndroid) return;
    await system.setNotificationChannelAsync(CHANNEL, {
      name: 'Reminders',
      importance: system.AndroidImportance.HIGH,
    });
    await system.registerTaskAsync(TASK);
  }

  let registration: Promise<void> | undefined;
  const registered = () =>
    (registration ??= register().catch((error: unknown) => {
      registration = undefined;
      throw error;
    }));

  function triggerOf({ at, repeat }: Reminder): Notifications.NotificationTriggerInput {
    const { DATE, DAILY, WEEKLY } = system.SchedulableTriggerInputTypes;
    if (!repeat) {
      return { type: DATE, date: Math.max(at, clock.now().at + SOONEST_MS), channelId: CHANNEL };
    }
    const [hour = 0, minute = 0] = repeat.time.split(':').map(Number);
    return repeat.weekday === null
      ? { type: DAILY, hour, minute, channelId: CHANNEL }
      : { type: WEEKLY, weekday: repeat.weekday + 1, hour, minute, channelId: CHANNEL };
  }

  const toDelivery = ({ request, date }: Notifications.Notification): Delivery => ({
    id: request.identifier,
    // iOS reports seconds until Expo 58.
    deliveredAt: Math.round(isAndroid ? date : date * 1000),
  });

  function toResponse(response: Notifications.NotificationResponse): ReminderResponse {
    const { actionIdentifier: button, notification } = response;
    const action = button === 'taken' || button === 'snooze' ? button : 'open';
    return { ...toDelivery(notification), action };
  }

  return {
    worksWhenClosed: true,

    async permission() {
      // On Android `granted` can be true while notifications are off, and neither sees the channel.
      const { status, canAskAgain } = await system.getPermissionsAsync();
      if (status !== 'granted') return canAskAgain ? 'askable' : 'denied';
      const channel = isAndroid ? await system.getNotificationChannelAsync(CHANNEL) : null;
      return channel?.importance === system.AndroidImportance.NONE ? 'denied' : 'granted';
    },

    async askPermission() {
      await registered();
      await system.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },

    openSettings: phone.openSettings,
    openExactAlarmSetting:
      isAndroid && phone.version >= ANDROID_12 ? phone.openExactAlarmSetting : undefined,

    scheduled: async () =>
      (await system.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

    async schedule(reminder) {
      const { title, body } = wordsOf(reminder);
      await registered();
      await system.scheduleNotificationAsync({
        identifier: reminder.id,
        content: {
          title,
          body,
          sound: true,
          interruptionLevel: reminder.kind === 'checkIn' ? 'active' : 'timeSensitive',
          categoryIdentifier: isAboutDose(reminder.kind) ? DOSE_CATEGORY : undefined,
        },
        trigger: triggerOf(reminder),
      });
    },

    cancel: (id) => system.cancelScheduledNotificationAsync(id),

    async showNow(kind) {
      await registered();
      await system.scheduleNotificationAsync({
        identifier: kind,
        content: { ...wordsOf({ kind }), sound: true },
        trigger: { channelId: CHANNEL },
      });
    },

    shown: async () => (await system.getPresentedNotificationsAsync()).map(toDelivery),

    dismiss: (id) => system.dismissNotificationAsync(id),

    async clear() {
      await system.cancelAllScheduledNotificationsAsync();
      await system.dismissAllNotificationsAsync();
      system.clearLastNotificationResponse();
    },

    onResponse(handle) {
      // Without a handler, nothing is shown while the app is in front.
      system.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
      });
      async function receive(response: Notifications.NotificationResponse) {
        await handle(toResponse(response));
        system.clearLastNotificationResponse();
      }
      const subscription = system.addNotificationResponseReceivedListener(receive);
      const launchedBy = system.getLastNotificationResponse();
      if (launchedBy) void receive(launchedBy);
      return () => subscription.remove();
    },

    onBackgroundResponse(handle) {
      tasks.defineTask<Notifications.NotificationTaskPayload>(TASK, async ({ data, error }) => {
        if (!error && 'actionIdentifier' in data) await handle(toResponse(data));
      });
    },
  };
}
