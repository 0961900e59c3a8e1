import QuickCrypto from 'react-native-quick-crypto';
import type { CryptoProvider } from '@/ports/crypto';

export const crypto: CryptoProvider = QuickCrypto;
