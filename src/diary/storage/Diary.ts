import type { Entries, EntryKind, History } from '@/domain/records';
import { type DayRange, lastDays, type Month } from '@/domain/time/days';
import type { Now } from '@/domain/time/wallClock';
import type { Clock } from '@/ports/clock';
import { createQueue } from '../queue';
import { Catalog, fromJsonBytes, type RowName, toJsonBytes } from './catalog';
import { isEntryKind, rowName, splitName, unopenedSnapshot, withRows } from './layout';
import type { SealedRows } from './sealedRows';
import { historyIn, monthsIn, type Snapshot } from './snapshot';
import { Transaction } from './Transaction';

/** Today looks this far back, for missed doses that can still be answered. */
const DAYS_OPENED_FIRST = 32;
/** Older months open a few at a time, so that a save never waits behind ten years of them. */
const MONTHS_PER_READ = 6;

export class DiaryClosedError extends Error {
  override name = 'DiaryClosedError';
}

/** The open diary: its decrypted snapshot, and the one queue that every change goes through. */
export class Diary {
  private readonly inTurn = createQueue();
  private readonly listeners = new Set<(cause: 'read' | 'write') => void>();
  private open: { catalog: Catalog; snapshot: Snapshot } | null;

  private constructor(
    catalog: Catalog,
    private readonly clock: Clock,
    readonly newId: () => string,
  ) {
    this.open = { catalog, snapshot: unopenedSnapshot(catalog.names()) };
  }

  /** Opens what Today needs and no more. It writes nothing. */
  static async open(rows: SealedRows, clock: Clock, newId: () => string): Promise<Diary> {
    const catalog = await Catalog.open(rows, newId);
    const diary = new Diary(catalog, clock, newId);
    const recent = lastDays(DAYS_OPENED_FIRST, clock.now().day);
    await diary.openRows([
      ...catalog.names().filter((name) => {
        const { kind } = splitName(name);
        return kind !== 'photos' && !isEntryKind(kind);
      }),
      ...(['checkIns', 'answers'] as const).flatMap((kind) =>
        monthsIn(diary.snapshot.shelves[kind], recent).map((month) => rowName(kind, month)),
      ),
    ]);
    return diary;
  }

  private get state() {
    if (!this.open) throw new DiaryClosedError();
    return this.open;
  }

  get snapshot(): Snapshot {
    return this.state.snapshot;
  }

  now(): Now {
    return this.clock.now();
  }

  /** Called after each committed write, and after older months were opened. */
  subscribe = (listener: (cause: 'read' | 'write') => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  async history<Kind extends EntryKind>(
    kind: Kind,
    range: DayRange,
  ): Promise<History<Entries[Kind]>> {
    const shelf = this.snapshot.shelves[kind];
    const history = historyIn<Entries[Kind]>(shelf, range);
    if (history) return history;

    const unopened = monthsIn(shelf, range).filter((month) => !shelf.get(month));
    while (unopened.length > 0) {
      const months = unopened.splice(-MONTHS_PER_READ);
      await this.inTurn(() => this.openMonths(kind, months));
    }
    this.announce('read');
    return this.history(kind, range);
  }

  /** Null when it is absent or does not open. Photos are never kept in memory. */
  photo(id: string): Promise<Uint8Array | null> {
    const name = rowName('photos', id);
    return this.inTurn(async () => {
      const { state } = this;
      const row = (await state.catalog.read([name])).get(name);
      if (row?.damaged && !state.snapshot.damaged.includes(name)) {
        state.snapshot = withRows(state.snapshot, new Map(), [name]);
        this.announce('read');
      }
      return row?.body ?? null;
    });
  }

  /** For months that a backup could not read. Left blank, their doses would pass for missed. */
  markUnreadable(names: readonly RowName[]): Promise<void> {
    return this.inTurn(async () => {
      if (names.length > 0) await this.state.catalog.markDamaged(names);
      await this.openRows(names);
    });
  }

  /** Resolves once the change is committed. If it rejects, nothing has changed. */
  write<Result>(change: (tx: Transaction) => Result | Promise<Result>): Promise<Result> {
    return this.inTurn(async () => {
      const { state } = this;
      const tx = new Transaction(
        { snapshot: () => state.snapshot, openMonths: this.openMonths },
        this.clock.now(),
        this.newId,
      );
      const result = await change(tx);
      if (tx.changes.size + tx.photos.size === 0) return result;

      const bodies = new Map(tx.photos);
      for (const [name, value] of tx.changes) {
        bodies.set(name, value === undefined ? null : toJsonBytes(value));
      }
      await state.catalog.commit(bodies);
      state.snapshot = withRows(state.snapshot, tx.changes);
      this.announce('write');
      return result;
    });
  }

  /** Lets waiting writes finish, then drops the key and everything decrypted. */
  close(): Promise<void> {
    return this.inTurn(() => {
      this.listeners.clear();
      this.open = null;
    });
  }

  private announce(cause: 'read' | 'write') {
    for (const listener of [...this.listeners]) listener(cause);
  }

  private readonly openMonths = (kind: EntryKind, months: readonly Month[]) => {
    const shelf = this.snapshot.shelves[kind];
    const unopened = months.filter((month) => shelf.get(month) === null);
    return this.openRows(unopened.map((month) => rowName(kind, month)));
  };

  private async openRows(names: readonly RowName[]) {
    if (names.length === 0) return;
    const { state } = this;
    const values = new Map<RowName, unknown>();
    const damaged: RowName[] = [];
    for (const [name, row] of await state.catalog.read(names)) {
      values.set(name, row.body ? fromJsonBytes(row.body) : undefined);
      if (row.damaged) damaged.push(name);
    }
    state.snapshot = withRows(state.snapshot, values, damaged);
  }
}
