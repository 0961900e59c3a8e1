import { base32crockford, hex } from '@scure/base';
import type { CryptoProvider } from '@/ports/crypto';
import { newStretching, randomBytes, stretch } from '../vault/cipher';
import type { BackupKey, SecretKind } from './state';

/** 120 bits, which make 24 characters. */
const CODE_BYTES = 15;

/** Forgives case, spacing, and letters taken for the digits that they look like. */
const tidy = (code: string) =>
  code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/.{4}(?=.)/g, '$&-');

export const newRecoveryCode = (crypto: CryptoProvider) =>
  tidy(base32crockford.encode(randomBytes(crypto, CODE_BYTES)));

export async function backupKeyFrom(
  crypto: CryptoProvider,
  kind: SecretKind,
  typed: string,
  stretching = newStretching(crypto),
): Promise<BackupKey> {
  const recoveryCode = kind === 'recoveryCode' ? tidy(typed) : null;
  const key = hex.encode(await stretch(crypto, recoveryCode ?? typed, stretching));
  return { kind, stretching, key, recoveryCode };
}
