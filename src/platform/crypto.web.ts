import type { CryptoProvider } from '@/ports/crypto';

export const crypto: CryptoProvider = globalThis.crypto;
