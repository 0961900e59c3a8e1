import { ascending } from '@/domain/order';
import type { Entries, EntryKind, History } from '@/domain/records';
import { Refusal } from '@/domain/refusal';
import { type DayRange, inRange, type Month, monthOf } from '@/domain/time/days';
import type { Now } from '@/domain/time/wallClock';
import type { RowName } from './catalog';
import { rowName, withRows } from './layout';
import {
  historyIn,
  monthsIn,
  type RecordKind,
  type SettingName,
  type Snapshot,
  type StoredRecords,
  type StoredSettings,
} from './snapshot';

interface Committed {
  snapshot(): Snapshot;
  openMonths(kind: EntryKind, months: readonly Month[]): Promise<void>;
}

const byDay = ascending((entry: { day: string }) => entry.day);

/** One all-or-nothing change to the diary. Its reads see its own writes. */
export class Transaction {
  /** Undefined removes the row. */
  readonly changes = new Map<RowName, unknown>();
  readonly photos = new Map<RowName, Uint8Array | null>();

  constructor(
    private readonly committed: Committed,
    readonly now: Now,
    readonly newId: () => string,
  ) {}

  private get snapshot(): Snapshot {
    return withRows(this.committed.snapshot(), this.changes);
  }

  all<Kind extends RecordKind>(kind: Kind): readonly StoredRecords[Kind][] {
    return this.snapshot.records[kind];
  }

  get<Kind extends RecordKind>(kind: Kind, id: string): StoredRecords[Kind] {
    const record = this.all(kind).find((each) => each.id === id);
    if (!record) throw new Refusal('This is no longer in your diary.');
    return record;
  }

  put<Kind extends RecordKind>(kind: Kind, record: StoredRecords[Kind]) {
    this.changes.set(rowName(kind, record.id), record);
  }

  remove(kind: RecordKind, id: string) {
    this.changes.set(rowName(kind, id), undefined);
  }

  setting<Name extends SettingName>(name: Name): StoredSettings[Name] | undefined {
    return this.snapshot.settings[name];
  }

  set<Name extends SettingName>(name: Name, value: StoredSettings[Name] | undefined) {
    this.changes.set(rowName('settings', name), value);
  }

  /** Null removes the photo. */
  setPhoto(id: string, jpeg: Uint8Array | null) {
    this.photos.set(rowName('photos', id), jpeg);
  }

  async history<Kind extends EntryKind>(
    kind: Kind,
    range: DayRange,
  ): Promise<History<Entries[Kind]>> {
    await this.committed.openMonths(kind, monthsIn(this.snapshot.shelves[kind], range));
    return (
      historyIn<Entries[Kind]>(this.snapshot.shelves[kind], range) ?? this.history(kind, range)
    );
  }

  async addEntries<Kind extends EntryKind>(kind: Kind, entries: readonly Entries[Kind][]) {
    const byMonth = new Map<Month, Entries[Kind][]>();
    for (const entry of entries) {
      const sameMonth = byMonth.get(monthOf(entry.day));
      if (sameMonth) sameMonth.push(entry);
      else byMonth.set(monthOf(entry.day), [entry]);
    }
    await this.editMonths(kind, [...byMonth.keys()], (stored, month) =>
      stored.concat(byMonth.get(month) ?? []).sort(byDay),
    );
  }

  /** Removes the entries of a range that match. To change one, remove it and add it again. */
  async removeEntries<Kind extends EntryKind>(
    kind: Kind,
    range: DayRange,
    matches: (entry: Entries[Kind]) => boolean = () => true,
  ) {
    await this.editMonths(kind, monthsIn(this.snapshot.shelves[kind], range), (stored) =>
      stored.filter((entry) => !(inRange(entry.day, range) && matches(entry))),
    );
  }

  private async editMonths<Kind extends EntryKind>(
    kind: Kind,
    months: readonly Month[],
    addOrRemove: (stored: readonly Entries[Kind][], month: Month) => Entries[Kind][],
  ) {
    await this.committed.openMonths(kind, months);
    const shelf = this.snapshot.shelves[kind];
    for (const month of months) {
      const stored = shelf.get(month)?.entries ?? [];
      const edited = addOrRemove(stored, month);
      if (edited.length === stored.length) continue;
      this.changes.set(rowName(kind, month), edited.length > 0 ? edited : undefined);
    }
  }
}
