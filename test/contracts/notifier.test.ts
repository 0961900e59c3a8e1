import * as library from 'expo-notifications';
import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import { repeats, single } from '@/domain/reminders/reminder';
import { MINUTE_MS, toLocalTime } from '@/domain/time/wallClock';
import { notifier as shipped } from '@/platform/notifier';
import { createPhoneNotifier } from '@/platform/phoneNotifier';
import type { Notifier } from '@/ports/notifier';
import { fakeClock } from '../fakes/clock';
import { NotificationSystem } from '../fakes/notificationSystem';
import { ANDROID_14 } from '../fakes/notifier';

jest.mock('expo-application', () => ({ applicationId: 'app.example' }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: new Proxy({}, { get: (_, name: string) => `android.settings.${name}` }),
  startActivityAsync: jest.fn(),
}));
// The preset has no stand-in for Android's channels, which the library asks for as it loads.
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const isAndroid = Platform.OS === 'android';
let clock: ReturnType<typeof fakeClock>;
let system: NotificationSystem;
let notifier: Notifier;

beforeEach(() => {
  clock = fakeClock('2027-04-15T07:00');
  system = new NotificationSystem(isAndroid ? 'android' : 'ios', clock);
  const standIn = system.modules(ANDROID_14);
  const notifications: typeof library = {
    ...standIn.notifications,
    AndroidImportance: library.AndroidImportance,
    SchedulableTriggerInputTypes: library.SchedulableTriggerInputTypes,
    // The library's own checks of a trigger come first.
    async scheduleNotificationAsync(request) {
      await library.scheduleNotificationAsync(request);
      return standIn.notifications.scheduleNotificationAsync(request);
    },
  };
  notifier = createPhoneNotifier({ ...standIn, notifications }, clock);
});

const doseIn = (minutes: number) =>
  single('dose', `${minutes}`, clock.now().at + minutes * MINUTE_MS);

async function showDose() {
  await notifier.schedule(doseIn(1));
  clock.pass(5 * MINUTE_MS);
  const [alarm] = system.delivered;
  if (!alarm) throw new Error('Nothing was shown');
  return alarm;
}

it('fires singles, daily repeats and Sunday’s weekly repeat when asked', async () => {
  const now = clock.now();
  const reminders = [
    doseIn(30),
    ...repeats('dose', '20:05', [0, 1, 2, 3, 4, 5, 6], now),
    ...repeats('dose', '09:00', [0], now),
  ];
  for (const reminder of [...reminders, ...reminders]) await notifier.schedule(reminder);
  expect(await notifier.scheduled()).toEqual(reminders.map(({ id }) => id));

  clock.passUntil('2027-04-18T12:00');
  expect(system.delivered.map(({ firesAt }) => toLocalTime(firesAt, now.zone).slice(8))).toEqual([
    '15T07:30',
    '15T20:05',
    '16T20:05',
    '17T20:05',
    '18T09:00',
  ]);
});

it('still fires a single whose moment passed while it was being planned', async () => {
  await notifier.schedule(doseIn(0));
  clock.pass(MINUTE_MS);
  expect(system.delivered).toHaveLength(1);
});

it('shows a notification while the app is in front', async () => {
  system.isAppInFront = () => true;
  notifier.onResponse(jest.fn());
  await notifier.showNow('test');
  expect(await notifier.shown()).toEqual([{ id: 'test', deliveredAt: clock.now().at }]);
});

it.each([
  ['Taken', 'taken'],
  ['Snooze', 'snooze'],
] as const)(
  'hands %s to a killed app: by a task on Android, by opening it on iOS',
  async (button, action) => {
    const alarm = await showDose();
    system.killApp();
    const [inTask, onScreen] = [jest.fn(), jest.fn()];
    system.startHeadless = () => notifier.onBackgroundResponse(inTask);
    system.openApp = () => void notifier.onResponse(onScreen);
    await system.press(alarm, button);

    const [used, unused] = isAndroid ? [inTask, onScreen] : [onScreen, inTask];
    expect(used.mock.calls).toEqual([[{ id: 'dose|1', action, deliveredAt: alarm.firesAt }]]);
    expect(unused).not.toHaveBeenCalled();
  },
);

it('forgets the tap that launched the app only once it is handled', async () => {
  await system.press(await showDose());
  notifier.onResponse(() => new Promise(() => {}));
  const handle = jest.fn(async () => undefined);
  notifier.onResponse(handle);
  await handle.mock.results[0]?.value;
  await notifier.shown();
  notifier.onResponse(handle);
  expect(handle.mock.calls).toEqual([[expect.objectContaining({ action: 'open' })]]);
});

it.each(['granted', 'denied'] as const)('asks, and then reads %s', async (answer) => {
  Object.assign(system, { permission: 'undetermined', promptAnswer: answer });
  expect(await notifier.permission()).toBe('askable');
  await notifier.askPermission();
  expect(await notifier.permission()).toBe(answer);
});

it('takes a muted channel for a refusal, where there are channels', async () => {
  await notifier.schedule(doseIn(5));
  system.isChannelMuted = true;
  expect(await notifier.permission()).toBe(isAndroid ? 'denied' : 'granted');
});

it('clears what is scheduled and what is on show', async () => {
  await showDose();
  await notifier.schedule(doseIn(5));
  await notifier.clear();
  expect([await notifier.scheduled(), await notifier.shown()]).toEqual([[], []]);
});

it('opens this app’s own pages in the system’s settings', async () => {
  await shipped.openSettings?.();
  await shipped.openExactAlarmSetting?.();
  const androidPages = [
    [
      'android.settings.APP_NOTIFICATION_SETTINGS',
      { extra: { 'android.provider.extra.APP_PACKAGE': 'app.example' } },
    ],
    ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data: 'package:app.example' }],
  ];
  expect(jest.mocked(startActivityAsync).mock.calls).toEqual(isAndroid ? androidPages : []);
  expect(Linking.openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});
