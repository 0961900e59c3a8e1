import { daysBetween } from '@/domain/time/days';
import { type EpochMs, type Now, nowAt } from '@/domain/time/wallClock';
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
  /** The recovery code is stored before it is shown, so that a lock cannot swap it half copied. */
  codeIsNew?: boolean;
}

const FIRST_NUDGE_DAYS = 7;
const NUDGE_DAYS = 30;

interface BackupSetting {
  now: Now;
  setting(name: 'backup'): BackupState | undefined;
  set(name: 'backup', value: BackupState): void;
}

export function noteBackup(tx: BackupSetting, change: Partial<BackupState> = {}) {
  tx.set('backup', { startedAt: tx.now.at, lastAt: null, ...tx.setting('backup'), ...change });
}

/** `days` is null before the first backup. */
export function backupAge(state: BackupState | undefined, now: Now) {
  const since = state?.lastAt ?? state?.startedAt ?? now.at;
  const days = Math.max(0, daysBetween(nowAt(since, now.zone).day, now.day));
  return state?.lastAt == null
    ? { days: null, isDue: days >= FIRST_NUDGE_DAYS }
    : { days, isDue: days >= NUDGE_DAYS };
}
