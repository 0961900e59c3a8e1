import { webcrypto } from 'node:crypto';
import { joinParts, readBackup, writeBackup } from '@/diary/backup/backupFile';
import { type BackupSource, readHeader } from '@/diary/backup/envelope';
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

export const EMPTY_DIARY: DiaryContents = joinParts([]);

/** All that a backup under `RECOVERY_CODE` holds. */
export async function contentsOf(bytes: Uint8Array) {
  const file = sourceOf(bytes);
  const { stretching } = await readHeader(webcrypto, file);
  const key = await backupKeyFrom(webcrypto, 'recoveryCode', RECOVERY_CODE, stretching);
  const parts: Partial<DiaryContents>[] = [];
  const photos = new Map<string, Uint8Array>();
  await readBackup(webcrypto, file, key, {
    part: (part) => parts.push(part),
    photo: (id, jpeg) => photos.set(id, jpeg),
  });
  return { contents: joinParts(parts), photos };
}

/** Adds prescriptions, each with bytes of its own in place of a photo. */
export function withPhotos(contents: DiaryContents, count: number, bytesEach = 300) {
  const prescriptions = Array.from({ length: count }, (_, index) => ({
    id: `prescription-${index}`,
    day: '2027-01-20',
    capturedAt: Date.UTC(2027, 0, 20),
    issuedOn: null,
    text: `Label ${index}`,
  }));
  const photos = new Map<string, Uint8Array>(
    prescriptions.map(({ id }) => [id, new Uint8Array(Buffer.alloc(bytesEach, `photo of ${id} `))]),
  );
  return { contents: { ...contents, prescriptions }, photos };
}
