import { type DBSchema, type IDBPObjectStore, openDB } from 'idb';
import type { KeyName, Keystore } from '@/ports/keystore';

interface Schema extends DBSchema {
  items: {
    key: KeyName;
    value: { key: CryptoKey; iv: Uint8Array<ArrayBuffer>; sealed: ArrayBuffer };
  };
}

async function withItems<Mode extends IDBTransactionMode, Result>(
  mode: Mode,
  job: (items: IDBPObjectStore<Schema, ['items'], 'items', Mode>) => Promise<Result>,
) {
  const database = await openDB<Schema>('diary-keystore', 1, {
    upgrade: (fresh) => void fresh.createObjectStore('items'),
  });
  try {
    // By default a write is reported before it reaches the disk.
    const { store, done } = database.transaction('items', mode, { durability: 'strict' });
    return (await Promise.all([job(store), done]))[0];
  } finally {
    database.close();
  }
}

/** Each item is sealed under a key that the browser will use but never hand to a script. */
export const keystore: Keystore = {
  hardwareBacked: false,

  async read(name) {
    const item = await withItems('readonly', (items) => items.get(name));
    if (!item) return null;
    const { key, iv, sealed } = item;
    return new TextDecoder().decode(
      await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, sealed),
    );
  },

  async write(name, value) {
    const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const plain = new TextEncoder().encode(value);
    const sealed = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, plain);
    await withItems('readwrite', (items) => items.put({ key, iv, sealed }, name));
  },

  remove: (name) => withItems('readwrite', (items) => items.delete(name)),
};
