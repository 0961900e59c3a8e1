import type { Diary } from '../storage/Diary';
import type { LockKind } from './keyRecord';

export type Obstacle =
  'keyMissing' | 'damaged' | 'storage' | 'newerFormat' | 'otherTab' | 'eraseUnfinished';

export type Stage =
  | { is: 'starting' }
  | { is: 'new' | 'locked' | 'erasing' }
  | { is: 'open'; diary: Diary; id: string; justRestored: boolean }
  | { is: 'blocked'; by: Obstacle };

export interface VaultState {
  stage: Stage;
  /** Null while the lock is off. */
  lock: { kind: LockKind; biometrics: boolean } | null;
  /** The app is not in front. It lifts only after any lock that was due has fallen. */
  covered: boolean;
}
