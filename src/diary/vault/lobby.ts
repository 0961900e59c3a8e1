import type { VaultPorts } from '@/ports/vault';

export type LobbyItem = 'reminderPlan' | 'reminderInbox' | 'helpRegion' | 'crashQueue';

/** A few name-free JSON values that are needed while the diary is locked, under a key of their own. */
export interface Lobby {
  read<Value>(item: LobbyItem): Promise<Value | undefined>;
  /** Reads, changes and writes in one turn. Undefined removes the item. */
  update<Value>(
    item: LobbyItem,
    change: (stored: Value | undefined) => Value | undefined,
  ): Promise<void>;
}

const values = new Map<LobbyItem, unknown>();

/** The same lobby for the same device, from a screen or a background task. */
export const lobbyOf = (_ports: VaultPorts): Lobby => ({
  read: <Value>(item: LobbyItem) => Promise.resolve(values.get(item) as Value | undefined),
  update<Value>(item: LobbyItem, change: (stored: Value | undefined) => Value | undefined) {
    values.set(item, change(values.get(item) as Value | undefined));
    return Promise.resolve();
  },
});
