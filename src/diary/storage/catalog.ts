import type { RowId, SealedRows } from './sealedRows';

/** What a row holds, such as `visits/<id>` or `checkIns/2027-03`. Only ever stored sealed. */
export type RowName = string;

/** There are rows, and the key opens none of them. */
export class WrongKeyError extends Error {
  override name = 'WrongKeyError';
}

export interface NamedRow {
  /** Null when nothing readable is stored under the name. */
  body: Uint8Array | null;
  /** A row of this name failed to open. It is kept as it is. */
  damaged: boolean;
}

/** A name's rows, oldest first. All but the last failed to open and were left in place. */
type Index = Map<RowName, readonly RowId[]>;

const NEWLINE = 0x0a;
const SCAN_BATCH = 8;
const encoder = new TextEncoder();
const decoder = new TextDecoder();

export const toJsonBytes = (value: unknown) => encoder.encode(JSON.stringify(value));
export const fromJsonBytes = (bytes: Uint8Array): unknown => JSON.parse(decoder.decode(bytes));

// The index has to be found without an index. A damaged one stays, and the next id takes over.
const indexId = (generation: number) =>
  `00000000-0000-4000-8000-${String(generation).padStart(12, '0')}`;

/** Each row starts with its own name, so that the index can be rebuilt from the rows. */
function withName(name: RowName, body: Uint8Array): Uint8Array {
  const head = encoder.encode(`${name}\n`);
  const row = new Uint8Array(head.length + body.length);
  row.set(head);
  row.set(body, head.length);
  return row;
}

const nameIn = (row: Uint8Array) => decoder.decode(row.subarray(0, row.indexOf(NEWLINE)));
const bodyIn = (row: Uint8Array) => row.subarray(row.indexOf(NEWLINE) + 1);

/** Damaged rows whose name went with a damaged index. */
const NAMELESS: RowName = 'unknown/';

async function rebuildIndex(rows: SealedRows, damagedIndexes: RowId[]): Promise<Index> {
  const ids = (await rows.ids()).filter((id) => !damagedIndexes.includes(id));
  const index: Index = new Map();
  for (let start = 0; start < ids.length; start += SCAN_BATCH) {
    for (const [id, row] of await rows.read(ids.slice(start, start + SCAN_BATCH))) {
      const name = row ? nameIn(row) : NAMELESS;
      index.set(name, [...(index.get(name) ?? []), id]);
    }
  }
  if (index.size === 1 && index.has(NAMELESS)) throw new WrongKeyError();
  return index;
}

/** Finds sealed rows by name, through an index that is itself a sealed row. */
export class Catalog {
  /** Whether each row seen so far opened. */
  private readonly opens = new Map<RowId, boolean>();

  private constructor(
    private readonly rows: SealedRows,
    private readonly newId: () => RowId,
    private readonly indexRow: RowId,
    private index: Index,
    private indexIsStored: boolean,
  ) {}

  static async open(rows: SealedRows, newId: () => RowId): Promise<Catalog> {
    const damaged: RowId[] = [];
    for (;;) {
      const id = indexId(damaged.length);
      const stored = (await rows.read([id])).get(id);
      if (stored === null) {
        damaged.push(id);
        continue;
      }
      const index = stored
        ? new Map(fromJsonBytes(stored) as [RowName, RowId[]][])
        : await rebuildIndex(rows, damaged);
      return new Catalog(rows, newId, id, index, stored !== undefined);
    }
  }

  names(): RowName[] {
    return [...this.index.keys()];
  }

  async read(names: readonly RowName[]): Promise<Map<RowName, NamedRow>> {
    const newest = names.flatMap((name) => this.index.get(name)?.at(-1) ?? []);
    const found = newest.length > 0 ? await this.rows.read(newest) : new Map<RowId, null>();
    for (const id of newest) this.opens.set(id, Boolean(found.get(id)));

    return new Map(
      names.map((name) => {
        const ids = this.index.get(name) ?? [];
        const row = found.get(ids.at(-1) ?? '');
        const damaged = ids.length > (row ? 1 : 0);
        return [name, { body: row ? bodyIn(row) : null, damaged }];
      }),
    );
  }

  /** Null removes a row. A row that failed to open is neither replaced nor removed. */
  async commit(changes: ReadonlyMap<RowName, Uint8Array | null>): Promise<void> {
    const put = new Map<RowId, Uint8Array>();
    const remove: RowId[] = [];
    const moved: Index = new Map();

    for (const [name, body] of changes) {
      const ids = this.index.get(name) ?? [];
      const last = ids.at(-1);
      if (last !== undefined && !this.opens.has(last)) await this.read([name]);
      const current = last !== undefined && this.opens.get(last) ? last : null;
      if (body) {
        const id = current ?? this.newId();
        put.set(id, withName(name, body));
        if (current === null) moved.set(name, [...ids, id]);
      } else if (current !== null) {
        remove.push(current);
        moved.set(name, ids.slice(0, -1));
      }
    }
    if (put.size + remove.length > 0) await this.store(put, remove, moved);
  }

  /** Gives each name a first row that is not there, so that it reads as damaged from now on. */
  markDamaged(names: readonly RowName[]): Promise<void> {
    const idsFor = (name: RowName) => [this.newId(), ...(this.index.get(name) ?? [])];
    return this.store(new Map(), [], new Map(names.map((name) => [name, idsFor(name)])));
  }

  private async store(put: Map<RowId, Uint8Array>, remove: readonly RowId[], moved: Index) {
    let { index } = this;
    if (moved.size > 0 || !this.indexIsStored) {
      const entries = [...new Map([...index, ...moved])].filter(([, ids]) => ids.length > 0);
      put.set(this.indexRow, toJsonBytes(entries));
      index = new Map(entries);
    }
    await this.rows.commit(put, remove);

    this.index = index;
    this.indexIsStored = true;
    for (const id of put.keys()) this.opens.set(id, true);
  }
}
