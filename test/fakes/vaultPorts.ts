import { webcrypto } from 'node:crypto';

export const fakeVaultPorts = () => ({ crypto: webcrypto });
