import type { DiaryFacts } from '@/domain/reminders/timetable';
import { addDays, ALL_DAYS } from '@/domain/time/days';
import { type Diary, DiaryClosedError } from '../storage/Diary';

/** A flight over the date line turns the wall clock back by more than a day. */
const DAYS_BACK = 2;

/**
 * Undefined once the diary is locked. It takes hold of the diary's parts before it returns, so a
 * lock straight after the call loses nothing.
 */
export async function readFacts(diary: Diary): Promise<DiaryFacts | undefined> {
  try {
    const { records, settings } = diary.snapshot;
    const range = { from: addDays(diary.now().day, -DAYS_BACK), to: ALL_DAYS.to };
    const [answers, checkIns] = await Promise.all([
      diary.history('answers', range),
      diary.history('checkIns', range),
    ]);
    const { medications, visits } = records;
    return { medications, visits, answers, checkIns, settings: settings.reminders };
  } catch (error) {
    if (error instanceof DiaryClosedError) return undefined;
    throw error;
  }
}

/** Calls back after each write that may change the plan, until the diary is closed. */
export function watchFacts(diary: Diary, onChange: () => void) {
  function parts() {
    const { records, shelves, settings } = diary.snapshot;
    return [
      records.medications,
      records.visits,
      shelves.answers,
      shelves.checkIns,
      settings.reminders,
    ];
  }
  let known = parts();
  diary.subscribe((cause) => {
    const before = known;
    known = parts();
    if (cause === 'write' && known.some((part, index) => part !== before[index])) onChange();
  });
}
