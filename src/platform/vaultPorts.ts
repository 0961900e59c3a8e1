import type { VaultPorts } from '@/ports/vault';

export const vaultPorts: VaultPorts = { crypto };
