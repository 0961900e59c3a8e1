import { createContext, useSyncExternalStore } from 'react';
import type { Vault } from '@/diary/vault/Vault';
import { useProvided } from '../common/device';

export const VaultContext = createContext<Vault | null>(null);

export const useVault = () => useProvided(VaultContext);

export const useStateOf = (vault: Vault) =>
  useSyncExternalStore(vault.subscribe, () => vault.state);

/** Null while the lock is off. */
export const useLock = () => useStateOf(useVault()).lock;
