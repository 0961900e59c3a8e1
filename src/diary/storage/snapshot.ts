import type { Entries, EntryKind, History, Records, Settings } from '@/domain/records';
import { type DayRange, inRange, type Month, monthOf } from '@/domain/time/days';
import type { BackupState } from '../backup/state';
import type { RowName } from './catalog';

export interface StoredRecords extends Records {
  /** Unsaved form values. Like everything in `StoredSettings` below, they stay on this device. */
  drafts: { id: string; values: unknown };
}

export interface StoredSettings extends Settings {
  backup: BackupState;
  crashReports: { on: boolean };
  /** The time zone that the person last knew their doses to follow. */
  zone: string;
  /** The damaged rows that the person has been told of. */
  damageSeen: RowName[];
}

export type RecordKind = keyof StoredRecords;
export type SettingName = keyof StoredSettings;

/** One month of one kind of entry. */
export interface Page<Entry> {
  entries: readonly Entry[];
  damaged: boolean;
}

/** Every stored month of one kind. Null has not been opened yet. */
export type Shelf<Entry> = ReadonlyMap<Month, Page<Entry> | null>;

/** The decrypted diary at one moment. A part keeps its identity until it changes. */
export interface Snapshot {
  records: { readonly [Kind in RecordKind]: readonly StoredRecords[Kind][] };
  shelves: { readonly [Kind in EntryKind]: Shelf<Entries[Kind]> };
  settings: Readonly<Partial<StoredSettings>>;
  /** Rows found so far that do not open. */
  damaged: readonly RowName[];
}

/** The stored months that a range touches, oldest first. */
export function monthsIn(shelf: Shelf<unknown>, range: DayRange): Month[] {
  const first = monthOf(range.from);
  const last = monthOf(range.to);
  return [...shelf.keys()].filter((month) => month >= first && month <= last).sort();
}

/** Undefined while a month is unopened: half a history would pass for missed days. */
export function historyIn<Entry extends { day: string }>(
  shelf: Shelf<Entry>,
  range: DayRange,
): History<Entry> | undefined {
  const entries: Entry[] = [];
  const unreadable: Month[] = [];
  for (const month of monthsIn(shelf, range)) {
    const page = shelf.get(month);
    if (!page) return undefined;
    if (page.damaged) unreadable.push(month);
    for (const entry of page.entries) if (inRange(entry.day, range)) entries.push(entry);
  }
  return { entries, unreadable };
}

/** Memoizes `historyIn`: the result keeps its identity until a month in `range` changes. */
export function createHistorySelector<Entry extends { day: string }>(range: DayRange) {
  let lastShelf: Shelf<Entry> | undefined;
  let history: History<Entry> | undefined;

  return function selectHistory(shelf: Shelf<Entry>) {
    if (!lastShelf || !haveSamePages(lastShelf, shelf, range)) history = historyIn(shelf, range);
    lastShelf = shelf;
    return history;
  };
}

function haveSamePages(first: Shelf<unknown>, second: Shelf<unknown>, range: DayRange): boolean {
  if (first === second) return true;
  const months = [...monthsIn(first, range), ...monthsIn(second, range)];
  return months.every((month) => first.get(month) === second.get(month));
}
