import { type DiaryContents, ENTRY_KINDS, RECORD_KINDS, SETTING_NAMES } from '@/domain/records';
import { ALL_DAYS } from '@/domain/time/days';
import type { Diary } from './Diary';
import { isEntryKind, splitName } from './layout';
import type { Transaction } from './Transaction';

/** Everything readable, as it stood at one moment. `snapshot.damaged` then names what is not. */
export async function readContents(diary: Diary): Promise<DiaryContents> {
  for (const kind of ENTRY_KINDS) await diary.history(kind, ALL_DAYS);
  // A turn in the write queue keeps a save from landing between one kind and the next.
  return diary.write(async (tx) => ({
    medications: tx.all('medications'),
    visits: tx.all('visits'),
    questions: tx.all('questions'),
    checkIns: (await tx.history('checkIns', ALL_DAYS)).entries,
    answers: (await tx.history('answers', ALL_DAYS)).entries,
    questionnaires: (await tx.history('questionnaires', ALL_DAYS)).entries,
    prescriptions: (await tx.history('prescriptions', ALL_DAYS)).entries,
    imports: (await tx.history('imports', ALL_DAYS)).entries,
    settings: { reminders: tx.setting('reminders'), safetyPlan: tx.setting('safetyPlan') },
  }));
}

/** The months that `readContents` could not read whole, as in `answers/2027-03`. */
export const unreadableMonths = (diary: Diary) =>
  diary.snapshot.damaged.filter((name) => isEntryKind(splitName(name).kind));

/** Fills a new diary, in one part or several. */
export async function addContents(tx: Transaction, contents: Partial<DiaryContents>) {
  for (const kind of RECORD_KINDS) {
    for (const record of contents[kind] ?? []) tx.put(kind, record);
  }
  for (const kind of ENTRY_KINDS) await tx.addEntries(kind, contents[kind] ?? []);
  for (const name of SETTING_NAMES) {
    const value = contents.settings?.[name];
    if (value) tx.set(name, value);
  }
}
