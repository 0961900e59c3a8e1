import type { ReminderLobby } from '@/diary/reminders/inbox';
import type { SealedRows } from '@/diary/storage/sealedRows';

type Wrap = <Args extends unknown[], Result>(
  call: (...args: Args) => Promise<Result>,
) => (...args: Args) => Promise<Result>;

/** The diary's rows and the lobby, in memory and unsealed. They outlive the app's process. */
export function memoryStorage() {
  const stored = new Map<string, Uint8Array>();
  const items = new Map<string, unknown>();

  return (wrap: Wrap): { rows: SealedRows; lobby: ReminderLobby } => ({
    rows: {
      ids: async () => [...stored.keys()],
      read: wrap(
        async (ids) =>
          new Map(ids.filter((id) => stored.has(id)).map((id) => [id, stored.get(id) ?? null])),
      ),
      commit: wrap(async (put, remove) => {
        for (const id of remove) stored.delete(id);
        for (const [id, row] of put) stored.set(id, row);
      }),
    },
    lobby: {
      read: async <Value>(item: string) => items.get(item) as Value | undefined,
      update: wrap(async <Value>(item: string, change: (value: Value | undefined) => unknown) => {
        items.set(item, change(items.get(item) as Value | undefined));
      }),
    },
  });
}
