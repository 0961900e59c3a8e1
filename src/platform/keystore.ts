import * as SecureStore from 'expo-secure-store';
import type { Keystore } from '@/ports/keystore';

// An item keeps the class of its first write, and the default class travels in phone backups.
const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keystore: Keystore = {
  hardwareBacked: true,
  read: async (name) => (await SecureStore.getItemAsync(name, options)) || null,
  write: (name, value) => SecureStore.setItemAsync(name, value, options),

  async remove(name) {
    await SecureStore.deleteItemAsync(name, options);
    // iOS reports success for a delete that failed, but not for a write that did.
    if ((await keystore.read(name)) !== null) await keystore.write(name, '');
  },
};
