import { webcrypto } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { joinParts, readBackup } from '@/diary/backup/backupFile';
import { type BackupSource, readHeader } from '@/diary/backup/envelope';
import { backupKeyFrom } from '@/diary/backup/secret';
import type { BackupKey } from '@/diary/backup/state';
import type { DiaryContents } from '@/domain/records';

const USAGE = `Usage: npm run -s open-backup -- BACKUP NEW_FOLDER

Writes diary.json and photos/ into NEW_FOLDER, not encrypted.
It asks for the recovery code or passphrase, or reads it from standard input.`;

/** Never an argument, which would stay in the shell's history. Nothing typed is shown. */
async function askSecret(prompt: string): Promise<string> {
  const terminal = process.stdin.isTTY;
  if (terminal) process.stderr.write(`${prompt} (not shown as you type): `);
  const lines = createInterface({ input: process.stdin, terminal });
  try {
    for await (const line of lines) return line;
    throw new Error(`No ${prompt.toLowerCase()} was given.`);
  } finally {
    lines.close();
    if (terminal) process.stderr.write('\n');
  }
}

async function sourceAt(path: string): Promise<BackupSource> {
  try {
    const blob = await openAsBlob(path);
    return {
      size: blob.size,
      read: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    };
  } catch {
    throw new Error(`There is no file to read at ${path}`);
  }
}

async function unpack(file: BackupSource, key: BackupKey, folder: string) {
  const parts: Partial<DiaryContents>[] = [];
  await mkdir(join(folder, 'photos'));
  const about = await readBackup(webcrypto, file, key, {
    part: (part) => parts.push(part),
    // An id comes from the file, so it must not be able to name a path.
    photo: (id, jpeg) => writeFile(join(folder, 'photos', `${encodeURIComponent(id)}.jpg`), jpeg),
  });
  const diary = { ...about, ...joinParts(parts) };
  await writeFile(join(folder, 'diary.json'), `${JSON.stringify(diary, null, 2)}\n`);
}

async function main(args: string[]) {
  if (args.includes('--help')) return console.log(USAGE);
  const [path, folder, ...extra] = args.map((arg) => resolve(process.env.INIT_CWD ?? '', arg));
  if (!path || !folder || extra.length > 0) throw new Error(USAGE);

  const file = await sourceAt(path);
  const { secret, stretching } = await readHeader(webcrypto, file);
  await mkdir(folder, { mode: 0o700 }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EEXIST' ? new Error(`${folder} exists. Name a new folder.`) : error;
  });
  try {
    const typed = await askSecret(secret === 'recoveryCode' ? 'Recovery code' : 'Passphrase');
    await unpack(file, await backupKeyFrom(webcrypto, secret, typed, stretching), folder);
  } catch (error) {
    await rm(folder, { recursive: true });
    throw error;
  }
  console.log(`Wrote diary.json and photos/ to ${folder}. They are not encrypted.`);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
