import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { KeyName, Keystore } from '@/ports/keystore';

// An item keeps the class of its first write, and the default class travels in phone backups.
const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const set = (name: KeyName, value: string) => SecureStore.setItemAsync(name, value, options);

/**
 * On a full disk, expo-secure-store reports success for a write that reached memory alone. A delete
 * saves the same preferences file again, and does report a failure.
 */
async function setOnAndroid(name: KeyName, value: string) {
  const before = await keystore.read(name).catch(() => undefined);
  await set(name, value);
  try {
    await SecureStore.deleteItemAsync('never-stored', options);
  } catch (error) {
    // Left in memory, the refused value would reach the disk with the next write of any item.
    if (before !== undefined) await set(name, before ?? '');
    throw error;
  }
}

export const keystore: Keystore = {
  hardwareBacked: true,
  read: async (name) => (await SecureStore.getItemAsync(name, options)) || null,
  write: Platform.OS === 'android' ? setOnAndroid : set,

  async remove(name) {
    await SecureStore.deleteItemAsync(name, options);
    // iOS reports success for a delete that failed, but not for a write that did.
    if ((await keystore.read(name)) !== null) await keystore.write(name, '');
  },
};
