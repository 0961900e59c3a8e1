import type { Snooze } from '@/domain/reminders/plan';
import { SNOOZE_MINUTES } from '@/domain/reminders/reminder';
import { HOUR_MS, type LocalTime, MINUTE_MS, type Now } from '@/domain/time/wallClock';
import type { ReminderResponse } from '@/ports/notifier';
import type { Lobby } from '../vault/lobby';

export type ReminderLobby = Pick<Lobby, 'read' | 'update'>;

/** Buttons pressed on notifications. It holds times only, and is written without the diary's key. */
export interface Inbox {
  /** Waiting for the diary to be opened. */
  taken: { due: LocalTime; pressed: Now }[];
  snoozes: Snooze[];
  /** The latest presses, since the system may hand one over again, even after an Undo. */
  seen: string[];
  asked: Need[];
}

/** What reminders need the person to allow. */
export type Need = 'permission' | 'exactAlarms';

const EMPTY: Inbox = { taken: [], snoozes: [], seen: [], asked: [] };
const PRESSES_REMEMBERED = 40;
const SNOOZE_KEPT_MS = 24 * HOUR_MS;

export const readInbox = async (lobby: ReminderLobby) =>
  (await lobby.read<Inbox>('reminderInbox')) ?? EMPTY;

function getResponseKey({ action, id, deliveredAt }: ReminderResponse): string {
  return `${action} ${id} ${deliveredAt}`;
}

export async function isResponseRecorded(lobby: ReminderLobby, response: ReminderResponse) {
  const inbox = await readInbox(lobby);
  return inbox.seen.includes(getResponseKey(response));
}

/** Resolves false for a press that was noted before. */
export async function notePress(
  lobby: ReminderLobby,
  response: ReminderResponse,
  due: LocalTime,
  now: Now,
) {
  const responseKey = getResponseKey(response);
  let isNew = false;
  await lobby.update<Inbox>('reminderInbox', (inbox = EMPTY) => {
    isNew = !inbox.seen.includes(responseKey);
    if (!isNew) return inbox;
    const seen = [...inbox.seen, responseKey].slice(-PRESSES_REMEMBERED);
    const snoozes = inbox.snoozes.filter(
      (snooze) => snooze.due !== due && Math.abs(snooze.until - now.at) < SNOOZE_KEPT_MS,
    );
    if (response.action === 'taken') {
      return { ...inbox, seen, snoozes, taken: [...inbox.taken, { due, pressed: now }] };
    }
    const until = now.at - (now.at % MINUTE_MS) + SNOOZE_MINUTES * MINUTE_MS;
    return { ...inbox, seen, snoozes: [...snoozes, { due, until }] };
  });
  return isNew;
}

/** Resolves false if the person was asked for this before. */
export async function noteAsking(lobby: ReminderLobby, need: Need) {
  let isNew = false;
  await lobby.update<Inbox>('reminderInbox', (inbox = EMPTY) => {
    isNew = !inbox.asked.includes(need);
    return isNew ? { ...inbox, asked: [...inbox.asked, need] } : inbox;
  });
  return isNew;
}

/** Drops the oldest `count` answers, which the diary now holds. */
export const dropMerged = (lobby: ReminderLobby, count: number) =>
  lobby.update<Inbox>(
    'reminderInbox',
    (inbox) => inbox && { ...inbox, taken: inbox.taken.slice(count) },
  );
