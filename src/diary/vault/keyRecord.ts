import type { VaultPorts } from '@/ports/vault';
import { checksum, type Stretching } from './cipher';

export type LockKind = 'passcode' | 'passphrase';

export interface Lock {
  kind: LockKind;
  stretching: Stretching;
  /** The device key, sealed under the code. Its tag is the only verifier of the code. */
  wrappedKey: string;
  /** The device key again, sealed under a secret that only biometrics release. */
  spareKey: string | null;
  wrongTries: number;
  /** What is left of the delay. A length and not a date, so that no clock can shorten it. */
  waitMs: number;
}

/** The one keystore item: which diary is in use, and the device key, bare or behind a lock. */
export type KeyRecord = { diary: string } & (
  { key: string; lock?: undefined } | { key?: undefined; lock: Lock }
);

/** Takes the record's place, so one write both destroys the key and marks the job as begun. */
export const ERASING = 'erasing';

type Stored = KeyRecord | typeof ERASING;
type KeyPorts = Pick<VaultPorts, 'crypto' | 'keystore'>;

export async function writeKeyRecord({ crypto, keystore }: KeyPorts, record: Stored) {
  const json = JSON.stringify(record);
  await keystore.write('diary-key', `${await checksum(crypto, json)}\n${json}`);
}

/** Null when absent, unreadable or damaged. The checksum keeps damage from passing for a wrong code. */
export async function readKeyRecord({ crypto, keystore }: KeyPorts): Promise<Stored | null> {
  const item = await keystore.read('diary-key').catch(() => null);
  const [sum, json] = item?.split('\n') ?? [];
  return json && sum === (await checksum(crypto, json)) ? (JSON.parse(json) as Stored) : null;
}
