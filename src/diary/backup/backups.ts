import { Refusal } from '@/domain/refusal';
import type { EpochMs } from '@/domain/time/wallClock';
import type { CryptoProvider } from '@/ports/crypto';
import type { Files, OutgoingFile } from '@/ports/files';
import { addContents, readContents, unreadableMonths } from '../storage/contents';
import { type Diary, DiaryClosedError } from '../storage/Diary';
import type { Transaction } from '../storage/Transaction';
import type { Vault } from '../vault/Vault';
import { type OnStep, readBackup, writeBackup } from './backupFile';
import type { BackupSource } from './envelope';
import { BackupRefusal } from './problems';
import { type BackupKey, noteBackup } from './state';
import { addToTally, NOTHING, type Tally } from './tally';

/** Each commit rewrites the index and waits for the disk, and each photo held takes memory. */
const CHUNKS_PER_COMMIT = 5;

export interface CheckedBackup {
  file: BackupSource;
  key: BackupKey;
  createdAt: EpochMs;
  tally: Tally;
}

/** Reads the whole file as a restore would, and stores nothing. */
export async function checkBackup(
  crypto: CryptoProvider,
  file: BackupSource,
  key: BackupKey,
  onStep?: OnStep,
): Promise<CheckedBackup> {
  let tally = NOTHING;
  const { createdAt } = await readBackup(
    crypto,
    file,
    key,
    {
      part: (part) => (tally = addToTally(tally, part)),
      photo: () => (tally = addToTally(tally, {}, 1)),
    },
    onStep,
  );
  return { file, key, createdAt, tally };
}

interface Outlet {
  crypto: CryptoProvider;
  files: Files;
  handOver: (file: OutgoingFile) => Promise<boolean>;
}

/** Apart from `backUp`, so that nothing decrypted is held while that waits behind the lock. */
async function writeDiary(
  crypto: CryptoProvider,
  file: OutgoingFile,
  key: BackupKey,
  diary: Diary,
  onStep: OnStep,
) {
  const belongings = {
    createdAt: diary.now().at,
    contents: await readContents(diary),
    unreadable: unreadableMonths(diary),
    photo: (id: string) => diary.photo(id),
  };
  await writeBackup(crypto, file, key, belongings, onStep);
}

/** Writes the file, reads it back, and only then hands it over. False when the person backed out. */
export async function backUp(
  vault: Vault,
  { crypto, files, handOver }: Outlet,
  key: BackupKey,
  onStep?: OnStep,
): Promise<boolean> {
  const { stage } = vault.state;
  if (stage.is !== 'open') throw new DiaryClosedError();
  const { diary } = stage;
  const { at: lastAt, day } = diary.now();
  const file = await files.create(`diary-${day}.diarybackup`, 'application/octet-stream');
  try {
    await writeDiary(crypto, file, key, diary, (done) => onStep?.(done / 2));
    await checkBackup(crypto, file, key, (done) => onStep?.((1 + done) / 2));
    if (!(await handOver(file))) return false;
  } catch (error) {
    if (!(error instanceof BackupRefusal)) throw error;
    throw new Refusal(
      'The backup did not read back correctly, so it was not saved. Please try again.',
    );
  } finally {
    await file.release();
  }

  // The lock may have fallen while the system's picker was in front.
  const reopened = await whenOpen(vault);
  if (reopened.id === stage.id) {
    // The file is safe by now. If its date cannot be stored, the next nudge only comes early.
    await reopened.diary.write((tx) => noteBackup(tx, { lastAt })).catch(() => undefined);
  }
  return true;
}

async function whenOpen(vault: Vault) {
  while (vault.state.stage.is !== 'open') {
    await new Promise<void>((resolve) => {
      const stop = vault.subscribe(() => resolve(stop()));
    });
  }
  return vault.state.stage;
}

/** All or nothing. The restored diary goes on making backups under the same code. */
export function restore(
  vault: Vault,
  crypto: CryptoProvider,
  { file, key }: Pick<CheckedBackup, 'file' | 'key'>,
  lock: Parameters<Vault['createDiary']>[0],
  onStep?: OnStep,
): Promise<void> {
  return vault.createDiary(lock, async (diary) => {
    const held: ((tx: Transaction) => unknown)[] = [];
    const commit = () =>
      diary.write(async (tx) => {
        for (const change of held.splice(0)) await change(tx);
      });
    const store = (change: (typeof held)[number]) =>
      held.push(change) === CHUNKS_PER_COMMIT && commit();

    const { createdAt, unreadable } = await readBackup(
      crypto,
      file,
      key,
      {
        part: (part) => store((tx) => addContents(tx, part)),
        photo: (id, jpeg) => store((tx) => tx.setPhoto(id, jpeg)),
      },
      onStep,
    );
    await commit();
    await diary.markUnreadable(unreadable);
    await diary.write((tx) => noteBackup(tx, { key, lastAt: createdAt }));
  });
}
