import { webcrypto } from 'node:crypto';
import type { BiometricMethod } from '@/ports/biometrics';
import type { CryptoProvider } from '@/ports/crypto';
import type { KeyName } from '@/ports/keystore';
import type { VaultPorts } from '@/ports/vault';
import { fakeDatabase } from './database';
import { type FakeDisk, fakeDisk } from './disk';

function fakeKeystore(disk: FakeDisk) {
  const items = new Map<KeyName, string>();
  /** Reading these rejects, until they are written again. */
  const unreadable = new Set<KeyName>();
  return {
    items,
    unreadable,
    hardwareBacked: true as boolean,
    async read(name: KeyName) {
      if (unreadable.has(name)) throw new Error('Could not decrypt the item');
      return disk.read(() => items.get(name) ?? null);
    },
    write: async (name: KeyName, value: string) =>
      disk.write(() => {
        items.set(name, value);
        unreadable.delete(name);
      }),
    remove: async (name: KeyName) =>
      disk.write(() => {
        items.delete(name);
        unreadable.delete(name);
      }),
  };
}

function fakeBiometrics(disk: FakeDisk) {
  let enrolled: BiometricMethod | null = null;
  let secret: string | null = null;
  const biometrics = {
    prompts: 0,
    /** Whether the person passes the next prompts, or cancels them. */
    recognises: true,
    /** Enrolling anew invalidates the secret, as on a phone. */
    enrol(method: BiometricMethod) {
      enrolled = method;
      secret = null;
    },
    holdsSecret: () => secret !== null,

    method: async () => enrolled,
    keep: async (value: string) => void disk.write(() => (secret = value)),
    forget: async () => void disk.write(() => (secret = null)),
    async read() {
      if (secret === null) return null;
      biometrics.prompts++;
      if (!biometrics.recognises) throw new Error('User canceled the authentication');
      return secret;
    },
  };
  return biometrics;
}

export function fakeVaultPorts() {
  const disk = fakeDisk();
  const screenPrivacy = {
    isProtected: false,
    setProtected: async (on: boolean) => void (screenPrivacy.isProtected = on),
  };
  const ports = {
    crypto: webcrypto as CryptoProvider,
    database: fakeDatabase(disk),
    keystore: fakeKeystore(disk),
    biometrics: fakeBiometrics(disk),
    screenPrivacy,
    yieldToScreen: () => Promise.resolve(),
  } satisfies VaultPorts;
  return { ...ports, disk };
}
