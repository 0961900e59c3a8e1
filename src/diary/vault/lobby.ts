import { hex } from '@scure/base';
import type { Database } from '@/ports/database';
import type { VaultPorts } from '@/ports/vault';
import { createQueue } from '../queue';
import { fromJsonBytes, toJsonBytes } from '../storage/catalog';
import { cipherFor, randomBytes } from './cipher';
import { formatAfter, MIGRATIONS } from './migrations';
import { SealedArea } from './sealedArea';
import { tableOf } from './table';

export const LOBBY_AREA = 'lobby';

type LobbyItem = 'reminderPlan' | 'reminderInbox' | 'helpRegion' | 'crashQueue';

const ROW_IDS: Record<LobbyItem, string> = {
  reminderPlan: '1',
  reminderInbox: '2',
  helpRegion: '3',
  crashQueue: '4',
};

type LobbyPorts = Pick<VaultPorts, 'crypto' | 'database' | 'keystore' | 'yieldToScreen'>;

/** A few name-free JSON values that are needed while the diary is locked, under a key of their own. */
export class Lobby {
  private readonly inTurn = createQueue();

  constructor(private readonly ports: LobbyPorts) {}

  /** Undefined when it is absent, or can no longer be opened. */
  read<Value>(item: LobbyItem): Promise<Value | undefined> {
    return this.inTurn(async () => valueIn<Value>(await this.storedArea(), item));
  }

  /** Reads, changes and writes in one turn. Undefined removes the item. */
  update<Value>(
    item: LobbyItem,
    change: (stored: Value | undefined) => Value | undefined,
  ): Promise<void> {
    return this.inTurn(async () => {
      const storedArea = await this.storedArea();
      const stored = await valueIn<Value>(storedArea, item);
      const before = JSON.stringify(stored);
      const value = change(stored);
      if (JSON.stringify(value) === before) return;
      if ((await tableOf(this.ports.database).format()) > formatAfter(MIGRATIONS)) {
        throw new Error('The database belongs to a newer version');
      }

      const area = storedArea ?? (await this.newArea());
      if (value === undefined) await area.commit(new Map(), [ROW_IDS[item]]);
      else await area.commit(new Map([[ROW_IDS[item], toJsonBytes(value)]]), []);
    });
  }

  /** Without its key, nothing in the lobby can be read again. */
  destroyKey(): Promise<void> {
    return this.inTurn(() => this.ports.keystore.remove('lobby-key'));
  }

  private async storedArea() {
    const key = await this.ports.keystore.read('lobby-key');
    return key === null ? null : this.areaUnder(hex.decode(key));
  }

  private async newArea() {
    // Rows under a lost key are of no use. This also waits until no other tab has the diary.
    await tableOf(this.ports.database).commit({ area: LOBBY_AREA, drop: [LOBBY_AREA] });
    const key = randomBytes(this.ports.crypto);
    await this.ports.keystore.write('lobby-key', hex.encode(key));
    return this.areaUnder(key);
  }

  private async areaUnder(key: Uint8Array) {
    return new SealedArea(this.ports, LOBBY_AREA, await cipherFor(this.ports.crypto, key));
  }
}

async function valueIn<Value>(area: SealedArea | null, item: LobbyItem) {
  const bytes = (await area?.read([ROW_IDS[item]]))?.get(ROW_IDS[item]);
  return bytes ? (fromJsonBytes(bytes) as Value) : undefined;
}

const lobbies = new WeakMap<Database, Lobby>();

/** The same lobby for the same device, from a screen or a background task. */
export function lobbyOf(ports: LobbyPorts): Lobby {
  const lobby = lobbies.get(ports.database) ?? new Lobby(ports);
  lobbies.set(ports.database, lobby);
  return lobby;
}
