import type { CheckIn } from './checkIns/schema';
import type { Answer } from './doses/schema';
import type { SafetyPlan } from './help/schema';
import type { ImportRecord } from './imports/schema';
import type { Medication } from './medications/schema';
import type { Prescription } from './prescriptions/schema';
import type { Questionnaire } from './questionnaires/schema';
import type { ReminderSettings } from './reminders/schema';
import type { Month } from './time/days';
import type { Question, Visit } from './visits/schema';

/** Few enough to open with the diary. Each is known by its `id`. */
export interface Records {
  medications: Medication;
  visits: Visit;
  questions: Question;
}

/** These pile up over the years. Each has a `day`, and they are read by date range. */
export interface Entries {
  checkIns: CheckIn;
  answers: Answer;
  questionnaires: Questionnaire;
  prescriptions: Prescription;
  imports: ImportRecord;
}

/** At most one of each. */
export interface Settings {
  reminders: ReminderSettings;
  safetyPlan: SafetyPlan;
}

export type EntryKind = keyof Entries;

export const RECORD_KINDS = ['medications', 'visits', 'questions'] as const;
export const ENTRY_KINDS = [
  'checkIns',
  'answers',
  'questionnaires',
  'prescriptions',
  'imports',
] as const;
export const SETTING_NAMES = ['reminders', 'safetyPlan'] as const;

/** The entries of a date range, oldest day first. */
export interface History<Entry> {
  entries: readonly Entry[];
  /** Months with a stored row that no longer opens. A gap there is not a day without an entry. */
  unreadable: readonly Month[];
}

/** All that a diary holds, apart from photos and what belongs to one device. */
export type DiaryContents = { [Kind in keyof Records]: readonly Records[Kind][] } & {
  [Kind in EntryKind]: readonly Entries[Kind][];
} & { settings: Partial<Settings> };
