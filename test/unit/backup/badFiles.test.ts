import { createHash, webcrypto } from 'node:crypto';
import { checkBackup } from '@/diary/backup/backups';
import { BackupRefusal } from '@/diary/backup/problems';
import { backupKeyFrom, newRecoveryCode } from '@/diary/backup/secret';
import type { BackupKey } from '@/diary/backup/state';
import { seededRandom } from '../../../bench/random';
import { backupOf, quickBackupKey, sourceOf, withPhotos } from '../../support/backup';
import { checkIns } from '../../support/filledDiary';

const PHOTO_BYTES = 40;
/** A sealed length and a sealed body. */
const PHOTO_CHUNK = 32 + PHOTO_BYTES + 28;
const diary = withPhotos(checkIns(2), 2, PHOTO_BYTES);
let good: Buffer;
let goodKey: BackupKey;

beforeAll(async () => {
  good = await backupOf(diary.contents, diary);
  goodKey = await quickBackupKey();
});

async function verdictOn(bytes: Uint8Array, key = goodKey) {
  try {
    await checkBackup(webcrypto, sourceOf(bytes), key);
    return 'opens';
  } catch (error) {
    if (error instanceof BackupRefusal) return error.problem;
    throw error;
  }
}

const typed = (code: string) => backupKeyFrom(webcrypto, 'recoveryCode', code, goodKey.stretching);

const spliced = (at: number, removed: number, ...added: Uint8Array[]) =>
  Buffer.concat([good.subarray(0, at), ...added, good.subarray(at + removed)]);

/** With a checksum to match, as a newer app or a forger would write it. */
function withHeader(from: string, to: string) {
  const [start = '', json = ''] = good.toString('latin1').split('\n');
  const edited = json.replace(from, to);
  const sum = createHash('sha256').update(edited).digest('hex');
  return spliced(start.length + 1, `${json}\n${sum}`.length, Buffer.from(`${edited}\n${sum}`));
}

it('makes recovery codes of six groups with no letter that looks like a digit', () => {
  expect(newRecoveryCode(webcrypto)).toMatch(/^([0-9A-HJKMNP-TV-Z]{4}(-|$)){6}$/);
});

it('forgives how a recovery code is typed, but not a wrong character', async () => {
  expect(await verdictOn(good, await typed(' 7k2m 9qxd4tbv–ohrn\n6wcf lzpa'))).toBe('opens');
  expect(await verdictOn(good, await typed('7K2M-9QXD-4TBV-0HRN-6WCF-1ZPB'))).toBe(
    'wrongRecoveryCode',
  );
});

it('calls a file cut at any length cut', async () => {
  for (let length = 0; length < good.length; length++) {
    expect(await verdictOn(good.subarray(0, length))).toBe('cut');
  }
});

it('calls a changed bit anywhere between the two marks altered', async () => {
  for (let at = 'DIARY-BACKUP\n'.length; at < good.length - '\nEND\n'.length; at++) {
    const flipped = spliced(at, 1, Uint8Array.of(good[at]! ^ (1 << (at % 8))));
    expect(await verdictOn(flipped)).toBe('altered');
  }
});

it('notices whole chunks dropped, repeated, swapped or taken from another backup', async () => {
  const last = good.length - '\nEND\n'.length - PHOTO_CHUNK;
  const chunkAt = (at: number, file = good) => file.subarray(at, at + PHOTO_CHUNK);
  const before = last - PHOTO_CHUNK;
  for (const file of [
    spliced(last, PHOTO_CHUNK),
    spliced(last, 0, chunkAt(last)),
    spliced(before, 2 * PHOTO_CHUNK, chunkAt(last), chunkAt(before)),
    spliced(last, PHOTO_CHUNK, chunkAt(last, await backupOf(diary.contents, diary))),
  ]) {
    expect(await verdictOn(file)).toBe('altered');
  }
});

it('tells a newer format and another kind of file apart', async () => {
  expect(await verdictOn(withHeader('"format":1', '"format":2'))).toBe('newer');
  expect(await verdictOn(Buffer.from('date,mood\n2027-01-01,5\n'))).toBe('notABackup');
});

it('refuses a forged header, and one that asks for endless key stretching', async () => {
  expect(await verdictOn(withHeader('recoveryCode', 'passphrase'))).toBe('altered');
  expect(await verdictOn(withHeader('"iterations":1', '"iterations":4000000000'))).toBe('altered');
});

it('refuses a well-sealed file whose records break the rules', async () => {
  const broken = diary.contents.checkIns.map((checkIn) => ({ ...checkIn, score: 11 }));
  expect(await verdictOn(await backupOf({ ...diary.contents, checkIns: broken }))).toBe('unusable');
});

it('refuses each of 5,000 seeded mutations, and never blames the code', async () => {
  const { between, pick } = seededRandom(6);
  const noise = (length: number) => Uint8Array.from({ length }, () => between(0, 255));
  const mutations = [
    (at: number, length: number) => spliced(at, length),
    (at: number, length: number) => spliced(at, 0, noise(length)),
    (at: number, length: number) => spliced(at, length + 8, noise(length + 8)),
    (at: number, length: number) => spliced(at, length + 8, new Uint8Array(length + 8)),
    (at: number, length: number) => spliced(at, 0, good.subarray(at, at + length)),
  ];
  const verdicts = new Set<string>();
  const mutated = () => pick(mutations)(between(0, good.length - 1), 2 ** between(0, 9));
  for (let hundreds = 0; hundreds < 50; hundreds++) {
    const batch = await Promise.all(Array.from({ length: 100 }, () => verdictOn(mutated())));
    for (const verdict of batch) verdicts.add(verdict);
  }
  expect([...verdicts].sort()).toEqual(['altered', 'cut', 'notABackup']);
});
