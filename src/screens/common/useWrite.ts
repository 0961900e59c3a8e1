import { useCallback } from 'react';
import type { Transaction } from '@/diary/storage/Transaction';
import { Refusal } from '@/domain/refusal';
import { useDialogs } from '@/ui/dialogs';
import { useDiary } from './diary';

const OUT_OF_ROOM = /disk is full|SQLITE_FULL|ENOSPC|no space|quota/i;

/** Why something could not be stored, in words for the person. */
export function reasonFor(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  return OUT_OF_ROOM.test(String(error))
    ? 'This device is out of storage space. Nothing was changed. Free some space, then try again.'
    : 'The device could not write to its storage, which may be full. Nothing was changed. Please try again.';
}

/** Resolves true when the work is stored, or false after saying why it was not. */
export function useIsStored() {
  const { alert } = useDialogs();
  return useCallback(
    async (storing: Promise<unknown>): Promise<boolean> => {
      try {
        await storing;
        return true;
      } catch (error) {
        void alert({ title: 'Could not save', message: reasonFor(error) });
        return false;
      }
    },
    [alert],
  );
}

/** Runs one change. Resolves true once it is committed, or false after saying why it was not. */
export function useWrite() {
  const diary = useDiary();
  const isStored = useIsStored();
  return useCallback(
    (change: (tx: Transaction) => unknown) => isStored(diary.write(change)),
    [diary, isStored],
  );
}
