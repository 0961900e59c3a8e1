import { type ReactNode, useEffect, useState } from 'react';
import { Diary } from '@/diary/storage/Diary';
import type { SealedRows } from '@/diary/storage/sealedRows';
import { usePorts } from '../shared/device';

const noRows: SealedRows = {
  ids: () => Promise.resolve([]),
  read: () => Promise.resolve(new Map()),
  commit: () => Promise.resolve(),
};

interface Props {
  children: (diary: Diary) => ReactNode;
  /** After Delete all data or a restore, before the next diary is shown. */
  onDiaryReplaced: () => void;
}

/** Renders its children only while the diary is open. */
export function LockGate({ children }: Props) {
  const { clock, crypto } = usePorts();
  const [diary, setDiary] = useState<Diary>();
  useEffect(() => {
    void Diary.open(noRows, clock, () => crypto.randomUUID()).then(setDiary);
  }, [clock, crypto]);
  return diary && children(diary);
}
