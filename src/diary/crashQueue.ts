import type { CrashQueue } from '@/ports/crashReports';
import type { VaultPorts } from '@/ports/vault';
import { lobbyOf } from './vault/lobby';

const MAX_WAITING = 10;

/** Sealed like everything else. Past the cap, the oldest report goes. */
export const crashQueueOf =
  (ports: VaultPorts): CrashQueue =>
  async <Report>(change: (waiting: Report[]) => Report[]) => {
    let before: Report[] = [];
    await lobbyOf(ports).update<Report[]>('crashQueue', (waiting = []) => {
      before = waiting;
      const after = change(waiting).slice(-MAX_WAITING);
      return after.length > 0 ? after : undefined;
    });
    return before;
  };
