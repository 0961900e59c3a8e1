import fc from 'fast-check';
import type { OnStep } from '@/diary/backup/backupFile';
import { BackupRefusal } from '@/diary/backup/problems';
import { backupAge } from '@/diary/backup/state';
import { readContents } from '@/diary/storage/contents';
import { ALL_DAYS } from '@/domain/time/days';
import { nowAt } from '@/domain/time/wallClock';
import { seededRandom } from '../../../bench/random';
import { backupOf, contentsOf, withPhotos } from '../../support/backup';
import { atEachWrite, damageRow, diaryIn, launchVault } from '../../support/diary';
import { checkIns, diaryWith, nextLaunch } from '../../support/filledDiary';
import { backUpFrom, install, type Install, installWith, restoreInto } from './installs';
import { randomDiary } from './randomDiary';

const lastBackup = ({ vault }: Install) => diaryIn(vault).snapshot.settings.backup?.lastAt;
const areasOf = ({ device }: Install) => new Set(device.database.rows().map(({ area }) => area));

describe('backing up', () => {
  it('brings random diaries to another install exactly', () =>
    fc.assert(
      fc.asyncProperty(randomDiary, fc.uint8Array({ minLength: 1 }), async (contents, bytes) => {
        const photos = new Map(
          contents.prescriptions.map(({ id }, index) => [id, bytes.map((byte) => byte + index)]),
        );
        const second = await install();
        await restoreInto(second, await backUpFrom(await installWith({ contents, photos })));
        expect(await nextLaunch(second.device)).toEqual(contents);
        for (const [id, jpeg] of photos)
          expect(await diaryIn(second.vault).photo(id)).toEqual(jpeg);
      }),
      { seed: 2027, numRuns: 30 },
    ));

  it('takes all that is readable from a damaged diary, and reports the rest', async () => {
    const { device } = await installWith(withPhotos(checkIns(32), 2));
    const damaged = ['checkIns/2027-01', 'photos/prescription-0'];
    for (const name of damaged) await damageRow(device, name);
    const relaunched = await install(device);
    const { contents, photos } = await contentsOf(await backUpFrom(relaunched));
    expect(contents.checkIns).toMatchObject([{ day: '2027-02-01' }]);
    expect([...photos.keys()]).toEqual(['prescription-1']);
    expect(diaryIn(relaunched.vault).snapshot.damaged).toEqual(damaged);
  });

  it('brings unreadable months back as unreadable, not as empty', async () => {
    const { device } = await diaryWith(checkIns(60));
    const unreadable = ['2027-01', '2027-02'];
    for (const month of unreadable) await damageRow(device, `checkIns/${month}`);
    const writeOn = ({ vault }: Install, day: string) =>
      diaryIn(vault).write((tx) =>
        tx.addEntries('checkIns', [{ day, score: 5, note: '', updatedAt: 0 }]),
      );

    const [first, second] = [await install(device), await install()];
    await writeOn(first, '2027-01-09');
    await restoreInto(second, await backUpFrom(first));
    await writeOn(second, '2027-02-09');
    expect(
      await diaryIn(await launchVault(second.device)).history('checkIns', ALL_DAYS),
    ).toMatchObject({
      entries: [{ day: '2027-01-09' }, { day: '2027-02-09' }, { day: '2027-03-01' }],
      unreadable,
    });
  });

  it.each([
    ['did not read back', (bytes: Uint8Array) => (bytes.length > 1000 ? bytes.reverse() : bytes)],
    [
      'ENOSPC',
      () => {
        throw new Error('ENOSPC');
      },
    ],
  ])('hands over nothing after "%s"', async (message, onAppend) => {
    const first = await diaryWith(checkIns(40));
    first.device.files.onAppend = onAppend;
    await expect(backUpFrom(first)).rejects.toThrow(message);
    expect([...first.device.files.saved, ...first.device.files.leftovers()]).toEqual([]);
    expect(lastBackup(first)).toBeNull();
  });

  it('does not count when the person backs out', async () => {
    const first = await diaryWith(checkIns(1));
    first.device.files.backsOut = true;
    await backUpFrom(first);
    expect(lastBackup(first)).toBeNull();
  });

  it('counts when the lock fell while the place was being chosen', async () => {
    const first = await diaryWith(checkIns(1), '135790');
    await backUpFrom(first, undefined, (file) => {
      first.vault.lockNow();
      void first.vault.unlock('135790');
      return file.handOver();
    });
    expect(lastBackup(first)).toBe(first.device.clock.now().at);
  });

  it.each([
    [null, 6, { days: null, isDue: false }],
    [null, 7, { days: null, isDue: true }],
    [0, 29, { days: 29, isDue: false }],
    [0, 30, { days: 30, isDue: true }],
    [0, -3, { days: 0, isDue: false }],
  ])('with the last at %s, on day %i has the age %j', (lastAt, day, age) => {
    expect(backupAge({ startedAt: 0, lastAt }, nowAt(day * 86_400_000, 'UTC'))).toEqual(age);
  });
});

describe('restoring', () => {
  const incoming = withPhotos(checkIns(90), 7);
  const incomingFile = () => backupOf(incoming.contents, incoming);

  async function withoutKey() {
    const { device } = await diaryWith(checkIns(1));
    device.keystore.items.clear();
    return install(device);
  }

  describe.each(['cutPowerAfter', 'fill'] as const)('with a fault at each write (%s)', (fault) => {
    it.each<[string, () => Promise<Install>, unknown]>([
      ['the first screen', install, { is: 'new' }],
      ['an open diary', () => diaryWith(checkIns(1)), checkIns(1)],
      ['a missing key', withoutKey, { is: 'blocked', by: 'keyMissing' }],
    ])('leaves the old state or the new, from %s', async (_, setUp, old) => {
      const file = await incomingFile();
      await atEachWrite(
        fault,
        setUp,
        (subject) => restoreInto(subject, file),
        async (subject, { resolved }) => {
          const found = await nextLaunch(subject.device);
          if (fault === 'fill' || resolved)
            expect(found).toEqual(resolved ? incoming.contents : old);
          else expect([old, incoming.contents]).toContainEqual(found);
          if ('is' in found) return;
          expect(areasOf(subject).size).toBe(1);
          const diary = diaryIn(await launchVault(subject.device));
          for (const { id } of found.prescriptions) {
            expect(await diary.photo(id)).toEqual(incoming.photos.get(id));
          }
        },
      );
    });
  });

  it('can be cancelled at the last step, leaving the open diary as it was', async () => {
    const subject = await diaryWith(checkIns(1));
    const rows = subject.device.database.rows();
    const cancel: OnStep = (done) => (done === 1 ? Promise.reject(new Error('Stop')) : undefined);
    await expect(restoreInto(subject, await incomingFile(), cancel)).rejects.toThrow('Stop');
    expect(subject.device.database.rows()).toEqual(rows);
    expect(await readContents(subject.diary)).toEqual(checkIns(1));
  });

  it('leaves no trace of a file that is damaged at any of 100 seeded places', async () => {
    const subject = await diaryWith(checkIns(1));
    const [rows, keys] = [subject.device.database.rows(), new Map(subject.device.keystore.items)];
    const file = await incomingFile();
    const { between } = seededRandom(2027);
    for (let round = 0; round < 100; round++) {
      const place = between(0, file.length - 1);
      const damaged = file.map((byte, at) => (at === place ? byte ^ between(1, 255) : byte));
      await expect(restoreInto(subject, damaged)).rejects.toThrow(BackupRefusal);
      expect(subject.device.database.rows()).toEqual(rows);
    }
    expect(subject.device.keystore.items).toEqual(keys);
  });

  it('keeps the lock and the biometrics of the diary that it replaces', async () => {
    const subject = await diaryWith(checkIns(1), '135790');
    await subject.vault.setBiometrics(true);
    await restoreInto(subject, await incomingFile());
    expect(await nextLaunch(subject.device)).toEqual({ is: 'locked' });
    expect(await nextLaunch(subject.device, '135790')).toEqual(incoming.contents);
    expect(await (await launchVault(subject.device)).unlockWithBiometrics()).toBe('right');
  });

  it('ends locked if the lock fell meanwhile', async () => {
    const subject = await diaryWith(checkIns(1), '135790');
    await restoreInto(subject, await incomingFile(), () => subject.vault.lockNow());
    expect(subject.vault.state.stage).toEqual({ is: 'locked' });
    await subject.vault.unlock('135790');
    expect(await readContents(diaryIn(subject.vault))).toEqual(incoming.contents);
  });
});
