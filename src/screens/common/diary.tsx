import {
  createContext,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { type Diary, DiaryClosedError } from '@/diary/storage/Diary';
import {
  createHistorySelector,
  type RecordKind,
  type SettingName,
  type Snapshot,
  type StoredRecords,
  type StoredSettings,
} from '@/diary/storage/snapshot';
import type { Entries, EntryKind, History } from '@/domain/records';
import type { DayRange } from '@/domain/time/days';
import { useProvided, useRefreshNow } from './device';

const DiaryContext = createContext<Diary | null>(null);

export function DiaryProvider({ diary, children }: { diary: Diary; children: ReactNode }) {
  const refreshNow = useRefreshNow();
  useEffect(() => {
    let known = diary.snapshot;
    return diary.subscribe((cause) => {
      const [before, { records, shelves }] = [known, (known = diary.snapshot)];
      const isAboutDoses =
        records.medications !== before.records.medications ||
        shelves.answers !== before.shelves.answers;
      // Otherwise an answer or a change would seem to lie in the future until the next minute.
      if (cause === 'write' && isAboutDoses) refreshNow();
    });
  }, [diary, refreshNow]);
  return <DiaryContext value={diary}>{children}</DiaryContext>;
}

export const useDiary = () => useProvided(DiaryContext);

/** `select` must return a part of the snapshot as it is, or a memoized value. */
export function useSnapshot<Part>(select: (snapshot: Snapshot) => Part): Part {
  const diary = useDiary();
  return useSyncExternalStore(diary.subscribe, () => select(diary.snapshot));
}

/** In no particular order. */
export const useRecords = <Kind extends RecordKind>(kind: Kind): readonly StoredRecords[Kind][] =>
  useSnapshot((snapshot) => snapshot.records[kind]);

export const useRecord = <Kind extends RecordKind>(kind: Kind, id: string | undefined) =>
  useRecords(kind).find((record) => record.id === id);

export const useSetting = <Name extends SettingName>(
  name: Name,
): StoredSettings[Name] | undefined => useSnapshot((snapshot) => snapshot.settings[name]);

/** Undefined while older months are being opened. A failed read goes to the error screen. */
export function useHistory<Kind extends EntryKind>(
  kind: Kind,
  { from, to }: DayRange,
): History<Entries[Kind]> | undefined {
  const diary = useDiary();
  const selectHistory = useMemo(
    () => createHistorySelector<Entries[Kind]>({ from, to }),
    [from, to],
  );
  const history = useSnapshot((snapshot) => selectHistory(snapshot.shelves[kind]));
  const [failure, setFailure] = useState<{ error: unknown }>();
  const isUnopened = history === undefined;

  useEffect(() => {
    if (!isUnopened) return;
    diary.history(kind, { from, to }).catch((error: unknown) => {
      if (!(error instanceof DiaryClosedError)) setFailure({ error });
    });
  }, [diary, kind, from, to, isUnopened]);

  if (failure) throw failure.error;
  return history;
}
