import { webcrypto } from 'node:crypto';
import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as thisRelease from '@/diary/backup/backups';
import { readHeader } from '@/diary/backup/envelope';
import { backupKeyFrom } from '@/diary/backup/secret';
import { readContents } from '@/diary/storage/contents';
import type { Diary } from '@/diary/storage/Diary';
import { lobbyOf } from '@/diary/vault/lobby';
import { tableOf } from '@/diary/vault/table';
import { contentsSchema } from '@/domain/contentsSchema';
import { ENTRY_KINDS, RECORD_KINDS, SETTING_NAMES } from '@/domain/records';
import { z } from '@/domain/zod';
import type { KeyName } from '@/ports/keystore';
import { temporaryFolder } from '../../fakes/database';
import { fakeDevice } from '../../fakes/device';
import { sourceOf } from '../../support/backup';
import { diaryIn, launchVault } from '../../support/diary';
import { expectedIn, freeze } from './freeze';

const FROZEN = join(__dirname, '../../fixtures/frozen');
const VERSIONS = readdirSync(FROZEN).filter((name) => /^v\d+$/.test(name));

const backupIn = (folder: string) => sourceOf(readFileSync(join(folder, 'diary.diarybackup')));
const laterDevice = () => fakeDevice({ now: '2027-09-01T10:00' });

function deviceWith(folder: string) {
  const device = laterDevice();
  copyFileSync(join(folder, 'diary.db'), device.database.path);
  const items = JSON.parse(readFileSync(join(folder, 'keystore.json'), 'utf8')) as [
    KeyName,
    string,
  ][];
  for (const item of items) device.keystore.items.set(...item);
  return device;
}

async function restoredFrom(folder: string, { restore } = thisRelease) {
  const file = backupIn(folder);
  const { secret, stretching } = await readHeader(webcrypto, file);
  const key = await backupKeyFrom(webcrypto, secret, expectedIn(folder).recoveryCode, stretching);
  const vault = await launchVault(laterDevice());
  await restore(vault, webcrypto, { file, key }, null);
  return diaryIn(vault);
}

/** Every frozen value is there. Fields added since may be there too, and must be valid. */
async function expectWhole(diary: Diary, folder: string) {
  const { contents, jpeg } = expectedIn(folder);
  const found = await readContents(diary);
  expect(found).toMatchObject(contents);
  expect(contentsSchema.parse(found)).toEqual(found);
  for (const { id } of contents.prescriptions) expect(await diary.photo(id)).toEqual(jpeg);
  expect(diary.snapshot.damaged).toEqual([]);
}

describe.each(VERSIONS)('the files of %s', (version) => {
  const folder = join(FROZEN, version);

  it('open as a stored diary', async () => {
    const { passcode, recoveryCode, drafts, helpRegion } = expectedIn(folder);
    const device = deviceWith(folder);
    const vault = await launchVault(device);
    expect(vault.state.stage).toEqual({ is: 'locked' });
    expect(await lobbyOf(device.ports).read('helpRegion')).toBe(helpRegion);

    expect(await vault.unlock(passcode)).toBe('right');
    await expectWhole(diaryIn(vault), folder);
    expect(diaryIn(vault).snapshot).toMatchObject({
      records: { drafts },
      settings: { backup: { key: { recoveryCode } } },
    });
  });

  it('restore as a backup', async () => expectWhole(await restoredFrom(folder), folder));
});

it('an older backup restores after a release has added a medication field', async () => {
  jest.doMock('@/domain/medications/schema', () => {
    const { medicationSchema } = jest.requireActual<typeof import('@/domain/medications/schema')>(
      '@/domain/medications/schema',
    );
    return { medicationSchema: medicationSchema.extend({ withFood: z.boolean().default(false) }) };
  });
  let laterRelease = thisRelease;
  jest.isolateModules(() => {
    laterRelease = jest.requireActual('@/diary/backup/backups');
  });

  const folder = join(FROZEN, 'v1');
  const { contents } = expectedIn(folder);
  const { medications, checkIns } = await readContents(await restoredFrom(folder, laterRelease));
  expect([medications.length, checkIns.length]).toEqual([2, 30]);
  expect(checkIns).toMatchObject(contents.checkIns);
  expect(medications).toMatchObject(
    contents.medications.map((medication) => ({ ...medication, withFood: false })),
  );
});

describe('the newest fixture', () => {
  const newest = join(FROZEN, `v${VERSIONS.length}`);

  it('holds every kind of record', () => {
    const { contents } = expectedIn(newest);
    expect([...RECORD_KINDS, ...ENTRY_KINDS].filter((kind) => !contents[kind]?.length)).toEqual([]);
    expect(Object.keys(contents.settings)).toEqual(SETTING_NAMES);
  });

  it('has the format versions that the app writes', async () => {
    const fresh = temporaryFolder();
    for (const name of ['expected.json', 'photo.jpg'])
      copyFileSync(join(newest, name), join(fresh, name));
    await freeze(fresh);

    const versionsIn = async (folder: string) => ({
      diary: await tableOf(deviceWith(folder).database).format(),
      backup: (await readHeader(webcrypto, backupIn(folder))).format,
    });
    expect(await versionsIn(newest)).toEqual(await versionsIn(fresh));
  });
});
