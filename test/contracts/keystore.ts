import { equal } from 'node:assert/strict';
import type { Keystore } from '@/ports/keystore';

/** Uses Node's assertions, so that Jest and Playwright can both run it. */
export async function keystoreContract(keystore: Omit<Keystore, 'hardwareBacked'>) {
  equal(await keystore.read('diary-key'), null);
  await keystore.write('diary-key', 'first');
  await keystore.write('lobby-key', 'other');
  await keystore.write('diary-key', 'second\né');
  equal(await keystore.read('diary-key'), 'second\né');

  await keystore.remove('diary-key');
  await keystore.remove('diary-key');
  equal(await keystore.read('diary-key'), null);
  equal(await keystore.read('lobby-key'), 'other');
}
