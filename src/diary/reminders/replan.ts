import { mayBeOnItsWay, standInsFor } from '@/domain/reminders/late';
import {
  awaitsAnswer,
  dosesDueAt,
  MAX_SCHEDULED,
  planReminders,
  type Snooze,
} from '@/domain/reminders/plan';
import { readId, subjectOf } from '@/domain/reminders/reminder';
import { type DiaryFacts, type Timetable, timetableOf } from '@/domain/reminders/timetable';
import type { Clock } from '@/ports/clock';
import type { Notifier } from '@/ports/notifier';
import { takeFromReminder } from '../medications/answers';
import { type Diary, DiaryClosedError } from '../storage/Diary';
import { dropMerged, type Inbox, readInbox, type ReminderLobby } from './inbox';

interface Device {
  clock: Clock;
  notifier: Notifier;
  lobby: ReminderLobby;
}

interface Occasion {
  /** Absent while the diary is locked. */
  open?: { diary: Diary; facts: DiaryFacts };
  /** Nobody is looking at the app, so a repeat that is running late must be left to arrive. */
  unattended: boolean;
}

const wantsNothing = ({ courses, visits, checkInTime }: Timetable) =>
  courses.length + visits.length === 0 && checkInTime === null;

const keepTimetable = (lobby: ReminderLobby, timetable: Timetable) =>
  lobby.update('reminderPlan', (stored) =>
    !stored && wantsNothing(timetable) ? undefined : timetable,
  );

const withTaken = (timetable: Timetable, taken: Inbox['taken']): Timetable => ({
  ...timetable,
  answered: [...timetable.answered, ...taken.map(({ due }) => due)],
});

/** In this order, a kill at any point leaves each answer in the inbox, or in both other places. */
async function exchange(
  lobby: ReminderLobby,
  diary: Diary,
  timetable: Timetable,
  taken: Inbox['taken'],
) {
  await keepTimetable(lobby, timetable);
  if (taken.length === 0) return;
  try {
    await diary.write(async (tx) => {
      for (const { due, pressed } of taken) {
        await takeFromReminder(tx, dosesDueAt(timetable, due), pressed);
      }
    });
  } catch (error) {
    if (error instanceof DiaryClosedError) return;
    throw error;
  }
  await dropMerged(lobby, taken.length);
}

async function dismissSettled(
  { clock, notifier }: Device,
  timetable: Timetable,
  snoozes: Snooze[],
) {
  const now = clock.now();
  for (const delivery of await notifier.shown()) {
    const subject = subjectOf(delivery, now.zone);
    if (subject.type !== 'dose') continue;
    const isSnoozed = snoozes.some(({ due, until }) => due === subject.due && until > now.at);
    if (isSnoozed || !awaitsAnswer(timetable, subject.due)) await notifier.dismiss(delivery.id);
  }
}

/**
 * Brings the system's notifications into line with the diary, or while that is locked, with the
 * timetable in the lobby. Undefined when there is neither. One step failing does not stop the rest.
 */
export async function replan(device: Device, { open, unattended }: Occasion) {
  const { clock, lobby, notifier } = device;
  let failed = false;
  const noteFailure = () => void (failed = true);

  const { taken = [], snoozes = [] } = (await readInbox(lobby).catch(noteFailure)) ?? {};
  const known = open
    ? timetableOf(open.facts, clock.now())
    : await lobby.read<Timetable>('reminderPlan');
  if (!known) return undefined;
  const timetable = withTaken(known, taken);
  if (open) await exchange(lobby, open.diary, timetable, taken).catch(noteFailure);

  const listed = await notifier.scheduled();
  const now = clock.now();
  const late = listed.filter(mayBeOnItsWay(timetable, snoozes, now));
  const lateSingles = late.filter((id) => !readId(id).isRepeat);
  const room = MAX_SCHEDULED - lateSingles.length;
  let plan = planReminders(timetable, snoozes, now, room);
  const replaced = late.filter((id) => readId(id).isRepeat && plan.every((each) => each.id !== id));
  if (unattended && replaced.length > 0) {
    const onShow = (await notifier.shown()).map((delivery) => subjectOf(delivery, now.zone));
    const reminded = [
      ...[...onShow, ...snoozes].flatMap((each) => ('due' in each ? each.due : [])),
      ...lateSingles.map((id) => readId(id).about),
    ];
    const standIns = standInsFor(replaced, reminded, now);
    plan = [...standIns, ...planReminders(timetable, snoozes, now, room - standIns.length)];
  }

  const wanted = new Set([...plan.map(({ id }) => id), ...lateSingles]);
  const extras = listed.filter((id) => !wanted.has(id));
  await Promise.all(extras.map((id) => notifier.cancel(id).catch(noteFailure)));
  // All are issued again, since Android goes on listing alarms that a force stop has cancelled.
  const issued = unattended ? plan.filter(({ id }) => !late.includes(id)) : plan;
  await Promise.all(issued.map((reminder) => notifier.schedule(reminder).catch(noteFailure)));

  // One that stays on show does no harm: its buttons find nothing left to answer.
  await dismissSettled(device, timetable, snoozes).catch(() => undefined);
  return { plan, failed };
}
