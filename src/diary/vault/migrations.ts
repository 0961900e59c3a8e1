import type { SealedArea } from './sealedArea';
import { inBatches } from '@/domain/lists';

/** Takes one opened row to the next format. A row that needs no change is returned as it is. */
export type Migration = (row: Uint8Array) => Uint8Array;

/** The first takes format 1 to format 2, and so on. Only ever add to the end. */
export const MIGRATIONS: readonly Migration[] = [];

export const formatAfter = (migrations: readonly Migration[]) => migrations.length + 1;

/** Some rows are photos, so few are held at once. */
const ROWS_PER_READ = 8;

/** Changed rows and the new format go in one transaction. Rows that do not open stay as they are. */
export async function migrate(rows: SealedArea, from: number, migrations: readonly Migration[]) {
  const steps = migrations.slice(from - 1);
  if (steps.length === 0) return;
  const changed = new Map<string, Uint8Array>();
  for (const ids of inBatches(await rows.ids(), ROWS_PER_READ)) {
    for (const [id, row] of await rows.read(ids)) {
      const migrated = row && steps.reduce((bytes, step) => step(bytes), row);
      if (migrated && migrated !== row) changed.set(id, migrated);
    }
  }
  await rows.commit(changed, [], formatAfter(migrations));
}
