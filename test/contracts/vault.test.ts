import { join } from 'node:path';
import { File, Paths } from 'expo-file-system';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';
import { Table } from '@/diary/vault/table';
import { vaultPorts } from '@/platform/vaultPorts';
import { sqliteConnection, temporaryFolder } from '../fakes/database';
import { fakeDisk } from '../fakes/disk';
import type { fakeSecureStore } from '../fakes/secureStore';
import { fakeVaultPorts } from '../fakes/vaultPorts';
import { keystoreContract } from './keystore';
import { answersFrom, KNOWN_ANSWERS } from './knownAnswers';

jest.mock('expo-secure-store', () => jest.requireActual('../fakes/secureStore').fakeSecureStore());
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(),
  // A bare path, as both phones give it.
  defaultDatabaseDirectory:
    `${jest.requireActual('expo-file-system').Paths.document.uri}SQLite`.replace('file://', ''),
}));
jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  supportedAuthenticationTypesAsync: async () => [2],
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
}));
// Its work is all in native code. Only tsc checks it against the port.
jest.mock('react-native-quick-crypto', () => ({}));

const { phone } = jest.requireMock<ReturnType<typeof fakeSecureStore>>('expo-secure-store');

beforeEach(() => {
  phone.items.clear();
  Object.assign(phone, { deletesFail: false, enrolment: 1 });
});

function onFakes() {
  const ports = fakeVaultPorts();
  return { ...ports, enrolAnew: () => ports.biometrics.enrol('Face ID') };
}

function onPhoneAdapters() {
  const disk = fakeDisk();
  const folder = temporaryFolder();
  jest
    .mocked(openDatabaseAsync)
    .mockImplementation(
      async (name) => sqliteConnection(join(folder, name), disk) as SQLiteDatabase,
    );
  return { ...vaultPorts, disk, enrolAnew: () => phone.enrolment++ };
}

const rows = (count: number) =>
  new Map(Array.from({ length: count }, (_, id) => [`${id}`, Uint8Array.of(0, id % 256, 255)]));

it('the cipher gives the known answers on Node’s WebCrypto', async () => {
  expect(await answersFrom(fakeVaultPorts().crypto)).toEqual(KNOWN_ANSWERS);
});

describe.each([
  ['the fakes', onFakes],
  ['the phone adapters', onPhoneAdapters],
])('%s', (_, setUp) => {
  it('keep keystore items', () => keystoreContract(setUp().keystore));

  it.each([true, false])('keep many rows in separate areas (blobs: %s)', async (returnsBlobs) => {
    const database = { ...setUp().database, returnsBlobs };
    const table = new Table(database);
    await Promise.all([
      table.commit({ area: 'a', put: rows(600), format: 3 }),
      table.commit({ area: 'b', put: rows(2), remove: ['5'] }),
    ]);
    const reopened = new Table(database);
    expect(await reopened.read('a', [...rows(601).keys()])).toEqual(rows(600));
    expect(await reopened.ids('b')).toEqual(['0', '1']);
    expect(await reopened.format()).toBe(3);
  });

  it('undo a commit that fails half way, and take the next', async () => {
    const { database, disk } = setUp();
    const table = new Table(database);
    await table.commit({ area: 'a', put: rows(2) });
    disk.fill(2);
    await expect(table.commit({ area: 'a', remove: ['0'], put: rows(3) })).rejects.toThrow('full');
    disk.mend();
    await table.commit({ area: 'a', remove: ['1'] });
    expect(await new Table(database).ids('a')).toEqual(['0']);
  });

  it('lose the biometric secret with a new enrolment, and can keep another', async () => {
    const { biometrics, enrolAnew } = setUp();
    await biometrics.keep('first');
    expect(await biometrics.read()).toBe('first');
    enrolAnew();
    expect(await biometrics.read()).toBeNull();
    await biometrics.keep('second');
    expect(await biometrics.read()).toBe('second');
    await biometrics.forget();
    expect(await biometrics.read()).toBeNull();
  });
});

describe('on a phone', () => {
  const { biometrics, database, keystore, screenPrivacy } = vaultPorts;
  const isIos = Platform.OS === 'ios';

  it('no key can travel in the phone’s backup', async () => {
    await keystore.write('diary-key', 'key');
    await biometrics.keep('secret');
    expect([...phone.items.values()].map(({ options }) => options.keychainAccessible)).toEqual([
      SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    ]);
  });

  it('a key is destroyed even when deleting it silently fails', async () => {
    await keystore.write('lobby-key', 'key');
    phone.deletesFail = true;
    await keystore.remove('lobby-key');
    expect(await keystore.read('lobby-key')).toBeNull();
    expect([...phone.items.values()]).toMatchObject([{ value: '' }]);
  });

  it('biometrics are offered only when some are enrolled', async () => {
    expect(await biometrics.method()).toBe(isIos ? 'Face ID' : 'fingerprint or face');
    phone.enrolment = 0;
    expect(await biometrics.method()).toBeNull();
  });

  it('destroying the database takes its side files, and can be repeated', async () => {
    const files = ['', '-journal', '-wal', '-shm'].map(
      (end) => new File(Paths.document, 'SQLite', `diary.db${end}`),
    );
    for (const file of files) file.create({ intermediates: true });
    await database.destroy();
    await database.destroy();
    expect(files.filter((file) => file.exists)).toEqual([]);
  });

  it('screen capture follows the lock, and only iOS is asked to blur', async () => {
    await screenPrivacy.setProtected(true);
    expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
    expect(jest.mocked(ScreenCapture.enableAppSwitcherProtectionAsync).mock.calls).toEqual(
      isIos ? [[1]] : [],
    );
    await screenPrivacy.setProtected(false);
    expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
  });
});
