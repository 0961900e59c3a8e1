import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '@/ports/database';
import { DATABASE_FILE, DATABASE_FILES } from './databaseFiles';

/** A page that is closing or reloading lets go of its lock, and then its files, within this time. */
const HANDOVER_MS = 700;

const forever = () => new Promise<never>(() => undefined);
const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** Resolves true once this page holds the lock, which it then keeps until it closes. */
const holdLock = (options: LockOptions) =>
  new Promise<boolean>((resolve, reject) => {
    navigator.locks
      .request(DATABASE_FILE, options, (lock) => {
        resolve(lock !== null);
        return lock && forever();
      })
      .catch(reject);
  });

let turn: Promise<void> | undefined;
let announceWait: (() => void) | undefined;
let workerFailed = false;

async function takeTurn() {
  if (await holdLock({ ifAvailable: true })) return;
  const notice = setTimeout(() => announceWait?.(), HANDOVER_MS);
  await holdLock({});
  clearTimeout(notice);
  await pause(HANDOVER_MS);
}

export const database: Database = {
  // expo-sqlite returns views into its WebAssembly memory, which the next row overwrites.
  returnsBlobs: false,

  claim(onWait) {
    const isRetry = announceWait !== undefined;
    if (workerFailed && isRetry) {
      // expo-sqlite's worker never recovers from a failed start.
      location.reload();
      return forever();
    }
    announceWait = onWait;
    return (turn ??= takeTurn());
  },

  async connect() {
    await (turn ??= takeTurn());
    // Without this, a browser short of space may clear the diary. It is free to say no.
    navigator.storage.persist().catch(() => undefined);
    try {
      return await openDatabaseAsync(DATABASE_FILE, { useNewConnection: true });
    } catch (error) {
      workerFailed = true;
      throw error;
    }
  },

  async destroy() {
    for (const name of DATABASE_FILES) await deleteDatabaseAsync(name);
  },
};
