import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '@/ports/database';
import { DATABASE_FILE, DATABASE_FILES } from './databaseFiles';

export const database: Database = {
  returnsBlobs: true,
  claim: () => Promise.resolve(),
  connect: () => openDatabaseAsync(DATABASE_FILE, { useNewConnection: true }),

  // expo-sqlite's own delete throws for a missing file and leaves the side files.
  async destroy() {
    for (const name of DATABASE_FILES) {
      const file = new File(`file://${String(defaultDatabaseDirectory)}`, name);
      if (file.exists) file.delete();
    }
  },
};
