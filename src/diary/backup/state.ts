import type { EpochMs } from '@/domain/time/wallClock';
import type { Stretching } from '../vault/cipher';

export type SecretKind = 'recoveryCode' | 'passphrase';

/** A stretched recovery code or passphrase, kept so that later backups need no typing. */
export interface BackupKey {
  kind: SecretKind;
  stretching: Stretching;
  key: string;
  /** So that it can be shown again. A passphrase may guard other things too, and is not kept. */
  recoveryCode: string | null;
}

/** What this device remembers between backups. */
export interface BackupState {
  /** When the diary came to this device. */
  startedAt: EpochMs;
  lastAt: EpochMs | null;
  key?: BackupKey;
}
