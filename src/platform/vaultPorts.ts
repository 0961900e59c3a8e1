import type { VaultPorts } from '@/ports/vault';
import { biometrics } from './biometrics';
import { crypto } from './crypto';
import { database } from './database';
import { keystore } from './keystore';
import { screenPrivacy } from './screenPrivacy';
import { yieldToScreen } from './yieldToScreen';

export const vaultPorts: VaultPorts = {
  biometrics,
  crypto,
  database,
  keystore,
  screenPrivacy,
  yieldToScreen,
};
