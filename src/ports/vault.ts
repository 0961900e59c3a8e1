import type { Biometrics } from './biometrics';
import type { CryptoProvider } from './crypto';
import type { Database } from './database';
import type { Keystore } from './keystore';
import type { ScreenPrivacy } from './screenPrivacy';

/** What it takes to store a diary and keep it private. */
export interface VaultPorts {
  crypto: CryptoProvider;
  database: Database;
  keystore: Keystore;
  biometrics: Biometrics;
  screenPrivacy: ScreenPrivacy;
  /** Called between batches of long work, so that taps and frames get their turn. */
  yieldToScreen: () => Promise<void>;
}
