import { keystore } from '@/platform/keystore';

/** Android's preferences file: a change is made in memory, and then all of it is saved. */
const mockFile = {
  memory: new Map<string, string>(),
  disk: new Map<string, string>(),
  hasRoom: true,
  commit() {
    if (this.hasRoom) this.disk = new Map(this.memory);
    return this.hasRoom;
  },
};

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
// As in SecureStoreModule.kt, only a delete looks at the result of the commit.
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (name: string) => mockFile.memory.get(name) ?? null,
  async setItemAsync(name: string, value: string) {
    mockFile.memory.set(name, value);
    mockFile.commit();
  },
  async deleteItemAsync(name: string) {
    mockFile.memory.delete(name);
    if (!mockFile.commit()) throw new Error('Could not delete the item');
  },
}));

it('rejects a key that did not reach the disk, and never stores it later', async () => {
  await keystore.write('diary-key', 'old');
  mockFile.hasRoom = false;
  await expect(keystore.write('diary-key', 'new')).rejects.toThrow();
  expect(await keystore.read('diary-key')).toBe('old');

  mockFile.hasRoom = true;
  await keystore.write('lobby-key', 'other');
  expect(Object.fromEntries(mockFile.disk)).toEqual({ 'diary-key': 'old', 'lobby-key': 'other' });
});
