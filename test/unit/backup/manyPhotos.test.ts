import { restore } from '@/diary/backup/backups';
import type { BackupSource } from '@/diary/backup/envelope';
import { backupOf, quickBackupKey, sourceOf, withPhotos } from '../../support/backup';
import { diaryIn } from '../../support/diary';
import { checkIns } from '../../support/filledDiary';
import { backUpFrom, install, installWith } from './installs';

/** Larger than all the records together, so that a size tells how many photos it holds. */
const PHOTO_BYTES = 30_000;
const diary = withPhotos(checkIns(1), 200, PHOTO_BYTES);
const photosIn = (bytes: number) => Math.floor(bytes / PHOTO_BYTES);

function expectSteady(progress: number[]) {
  const gains = progress.map((done, index) => done - (progress[index - 1] ?? 0));
  expect(gains.filter((gain) => gain <= 0 || gain > 0.01)).toEqual([]);
  expect(progress.at(-1)).toBe(1);
}

it('a backup writes each of 200 photos before it opens the next, with steady progress', async () => {
  const first = await installWith(diary);
  const opened = jest.spyOn(first.diary, 'photo');
  let [written, mostHeld] = [0, 0];
  first.device.files.onAppend = (bytes) => {
    mostHeld = Math.max(mostHeld, opened.mock.calls.length - written);
    written += photosIn(bytes.length);
    return bytes;
  };
  const progress: number[] = [];
  await backUpFrom(first, (done) => void progress.push(done));

  expect({ written, mostHeld }).toEqual({ written: 200, mostHeld: 1 });
  expectSteady(progress);
});

it('a restore holds at most five of 200 photos unstored, with steady progress', async () => {
  const { device, vault } = await install();
  const source = sourceOf(await backupOf(diary.contents, diary));
  const stored = () =>
    device.database.sql(`SELECT id FROM sealed_rows WHERE length(body) > ${PHOTO_BYTES}`).length;
  let [read, mostHeld] = [0, 0];
  const file: BackupSource = {
    size: source.size,
    read(offset, length) {
      read += photosIn(length);
      mostHeld = Math.max(mostHeld, read - stored());
      return source.read(offset, length);
    },
  };
  const progress: number[] = [];
  const key = await quickBackupKey();
  await restore(vault, device.crypto, { file, key }, null, (done) => void progress.push(done));

  expect({ read, mostHeld }).toEqual({ read: 200, mostHeld: 5 });
  expectSteady(progress);
  for (const [id, jpeg] of diary.photos) {
    expect(Buffer.compare((await diaryIn(vault).photo(id))!, jpeg)).toBe(0);
  }
});
