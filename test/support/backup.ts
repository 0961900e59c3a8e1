import { webcrypto } from 'node:crypto';
import { writeBackup } from '@/diary/backup/backupFile';
import type { BackupSource } from '@/diary/backup/envelope';
import { backupKeyFrom } from '@/diary/backup/secret';
import type { DiaryContents } from '@/domain/records';

export const RECOVERY_CODE = '7K2M-9QXD-4TBV-0HRN-6WCF-1ZPA';

/** The key of every backup made by `backupOf`, stretched once only, for speed. */
export const quickBackupKey = () =>
  backupKeyFrom(webcrypto, 'recoveryCode', RECOVERY_CODE, {
    name: 'PBKDF2-SHA256',
    iterations: 1,
    salt: '5a'.repeat(16),
  });

/** A real backup file that opens with `RECOVERY_CODE`. Photos go by prescription id. */
export async function backupOf(
  contents: DiaryContents,
  { photos = new Map<string, Uint8Array>(), createdAt = Date.UTC(2027, 1, 1, 9) } = {},
): Promise<Buffer> {
  const pieces: Uint8Array[] = [];
  const file = { append: async (bytes: Uint8Array) => void pieces.push(bytes) };
  const photo = async (id: string) => photos.get(id) ?? null;
  await writeBackup(webcrypto, file, await quickBackupKey(), { createdAt, contents, photo });
  return Buffer.concat(pieces);
}

export const sourceOf = (bytes: Uint8Array): BackupSource => ({
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});
