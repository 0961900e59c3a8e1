import { ENTRY_KINDS, type EntryKind } from '@/domain/records';
import type { RowName } from './catalog';
import type { Page, RecordKind, Snapshot } from './snapshot';

type RowKind = RecordKind | EntryKind | 'settings' | 'photos';

export const rowName = (kind: RowKind, key: string): RowName => `${kind}/${key}`;

export function splitName(name: RowName) {
  const slash = name.indexOf('/');
  return { kind: name.slice(0, slash), key: name.slice(slash + 1) };
}

export const isEntryKind = (kind: string): kind is EntryKind =>
  (ENTRY_KINDS as readonly string[]).includes(kind);

/** A snapshot that knows which months are stored and has opened nothing. */
export function unopenedSnapshot(names: readonly RowName[]): Snapshot {
  const shelves = {
    checkIns: new Map<string, null>(),
    answers: new Map<string, null>(),
    questionnaires: new Map<string, null>(),
    prescriptions: new Map<string, null>(),
    imports: new Map<string, null>(),
  };
  for (const { kind, key } of names.map(splitName)) {
    if (isEntryKind(kind)) shelves[kind].set(key, null);
  }
  const records = { medications: [], visits: [], questions: [], drafts: [] };
  return { records, shelves, settings: {}, damaged: [] };
}

/**
 * Files rows that were just read or written under their names. Undefined removes one.
 * The values are trusted, since they come from typed commands or from under the diary's own seal.
 */
export function withRows(
  snapshot: Snapshot,
  values: ReadonlyMap<RowName, unknown>,
  newlyDamaged: readonly RowName[] = [],
): Snapshot {
  const damaged = newlyDamaged.length
    ? [...new Set([...snapshot.damaged, ...newlyDamaged])]
    : snapshot.damaged;
  const shelves: Record<string, Map<string, Page<unknown> | null>> = {};
  const records: Record<string, Map<string, unknown>> = {};
  let { settings } = snapshot;

  for (const [name, value] of values) {
    const { kind, key } = splitName(name);
    if (kind === 'settings') {
      settings = { ...settings, [key]: value };
    } else if (isEntryKind(kind)) {
      const shelf = (shelves[kind] ??= new Map<string, Page<unknown> | null>(
        snapshot.shelves[kind],
      ));
      const page = { entries: (value ?? []) as unknown[], damaged: damaged.includes(name) };
      if (page.entries.length > 0 || page.damaged) shelf.set(key, page);
      else shelf.delete(key);
    } else if (kind in snapshot.records) {
      const byId = (records[kind] ??= new Map(
        snapshot.records[kind as RecordKind].map((record) => [record.id, record]),
      ));
      if (value === undefined) byId.delete(key);
      else byId.set(key, value);
    }
  }

  const lists = Object.entries(records).map(([kind, byId]) => [kind, [...byId.values()]] as const);
  return {
    records: { ...snapshot.records, ...Object.fromEntries(lists) },
    shelves: { ...snapshot.shelves, ...shelves },
    settings,
    damaged,
  };
}
