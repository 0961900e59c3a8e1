import type { EpochMs } from '@/domain/time/wallClock';

/** What this device remembers between backups. */
export interface BackupState {
  lastAt: EpochMs | null;
}
