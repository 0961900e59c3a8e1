import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { backUp } from '@/diary/backup/backups';
import { backupKeyFrom } from '@/diary/backup/secret';
import { noteBackup } from '@/diary/backup/state';
import { addContents } from '@/diary/storage/contents';
import type { StoredRecords } from '@/diary/storage/snapshot';
import { lobbyOf } from '@/diary/vault/lobby';
import type { DiaryContents } from '@/domain/records';
import { fakeDevice } from '../../fakes/device';
import { openDiary } from '../../support/diary';

interface Expected {
  /** A local time in London. */
  writtenAt: string;
  passcode: string;
  recoveryCode: string;
  contents: DiaryContents;
  drafts: StoredRecords['drafts'][];
  helpRegion: string;
}

/** What a fixture is made from. Every prescription has the same photo. */
export const expectedIn = (folder: string) => ({
  ...(JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8')) as Expected),
  jpeg: new Uint8Array(readFileSync(join(folder, 'photo.jpg'))),
});

/** Adds a stored diary, its keystore items and a backup to the folder. It replaces no file. */
export async function freeze(folder: string) {
  const { writtenAt, passcode, recoveryCode, contents, drafts, helpRegion, jpeg } =
    expectedIn(folder);
  const { device, diary, vault } = await openDiary(fakeDevice({ now: writtenAt }), { passcode });
  const { crypto, database, files, keystore } = device;
  const key = await backupKeyFrom(crypto, 'recoveryCode', recoveryCode);

  await diary.write(async (tx) => {
    await addContents(tx, contents);
    for (const { id } of contents.prescriptions) tx.setPhoto(id, jpeg);
    for (const draft of drafts) tx.put('drafts', draft);
    noteBackup(tx, { key });
  });
  await lobbyOf(device.ports).update('helpRegion', () => helpRegion);
  await backUp(vault, { crypto, files, handOver: (file) => file.handOver() }, key);

  const add = (name: string, bytes: Uint8Array | string) =>
    writeFileSync(join(folder, name), bytes, { flag: 'wx' });
  add('diary.db', readFileSync(database.path));
  add('keystore.json', `${JSON.stringify([...keystore.items], null, 2)}\n`);
  add('diary.diarybackup', files.saved[0]!.bytes);
}
