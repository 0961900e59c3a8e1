export type KeyName = 'diary-key' | 'lobby-key';

export interface Keystore {
  /** False in a browser, where anyone with the profile's files can read the items. */
  hardwareBacked: boolean;
  /** A lost item may read as null or may reject. Neither proves that there never was one. */
  read(name: KeyName): Promise<string | null>;
  /** Replaces the item in one write. */
  write(name: KeyName, value: string): Promise<void>;
  remove(name: KeyName): Promise<void>;
}
