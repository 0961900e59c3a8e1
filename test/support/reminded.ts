import { Reminders } from '@/diary/reminders/Reminders';
import { lobbyOf } from '@/diary/vault/lobby';
import { type LocalTime, toLocalTime } from '@/domain/time/wallClock';
import type { Alarm } from '../fakes/alarms';
import type { fakeDevice } from '../fakes/device';
import { prescribe } from './prescribe';

type Device = ReturnType<typeof fakeDevice>;

export function lastShown({ notifier }: Device): Alarm {
  const alarm = notifier.system.delivered.at(-1);
  if (!alarm) throw new Error('No notification has been shown');
  return alarm;
}

/** One medication in a real diary, with the reminders running as they do behind the screens. */
export async function reminded(...prescription: Parameters<typeof prescribe>) {
  const life = await prescribe(...prescription);
  const { device, clock } = life;
  const { system } = device.notifier;

  function startProcess() {
    const fresh = new Reminders(device.ports, lobbyOf(device.ports));
    device.notifier.onBackgroundResponse(fresh.respond);
    return fresh;
  }
  let reminders = startProcess();
  let stop: (() => void) | undefined;

  system.isAppInFront = () => stop !== undefined && device.lifecycle.phase() === 'active';
  system.startHeadless = () => void (reminders = startProcess());
  system.openApp = () => void (stop ??= (reminders = startProcess()).start());

  const app = {
    ...life,
    system,
    state: () => reminders.state,
    settle: () => reminders.settle(),
    /** Opens the app and the diary. */
    async open() {
      system.openApp();
      reminders.follow(life.diary);
      await reminders.settle();
    },
    /** Lets planning finish, then ends the app's process. */
    async close() {
      await lobbyOf(device.ports).read('reminderInbox');
      await reminders.settle();
      stop?.();
      stop = undefined;
      system.killApp();
    },
    /** What is shown from now until then, with the app closed. */
    async awayUntil(local: LocalTime) {
      await app.close();
      const before = system.delivered.length;
      clock.passUntil(local);
      return system.delivered.slice(before).map(({ firesAt, request }) => ({
        local: toLocalTime(firesAt, clock.now().zone),
        utc: toLocalTime(firesAt, 'UTC'),
        ...request.content,
      }));
    },
    timesUntil: async (local: LocalTime) =>
      (await app.awayUntil(local)).map((shown) => shown.local),
    async press(button: 'Taken' | 'Snooze', alarm = lastShown(device)) {
      await system.press(alarm, button);
      await app.close();
    },
  };
  await app.open();
  return app;
}
