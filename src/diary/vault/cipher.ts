import { hex } from '@scure/base';
import type { Bytes, CryptoProvider, Derivation } from '@/ports/crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const KEY_BYTES = 32;
const SALT_BYTES = 16;
const PBKDF2_ITERATIONS = 600_000;

/** How much longer sealing makes its input. */
export const SEAL_BYTES = NONCE_BYTES + TAG_BYTES;

const utf8 = (text: string) => new TextEncoder().encode(text);

// WebCrypto's types rule out shared memory, which the app never makes.
const unshared = (bytes: Uint8Array) => bytes as Bytes;

/** AES-256-GCM. Sealed bytes are nonce, ciphertext and tag, and open only under the same label. */
export interface Cipher {
  seal(plain: Uint8Array, label: string): Promise<Uint8Array>;
  /** Null for a wrong key, a wrong label or altered bytes. */
  open(sealed: Uint8Array, label: string): Promise<Uint8Array | null>;
}

/** How typed text becomes a key. It is stored beside whatever that key seals. */
export interface Stretching {
  name: 'PBKDF2-SHA256';
  iterations: number;
  salt: string;
}

export function randomBytes(crypto: CryptoProvider, length = KEY_BYTES): Bytes {
  const bytes = new Uint8Array(length);
  crypto.getRandomValues(bytes);
  return bytes;
}

export async function cipherFor(crypto: CryptoProvider, rawKey: Uint8Array): Promise<Cipher> {
  const { subtle } = crypto;
  const name = 'AES-GCM';
  const key = await subtle.importKey('raw', unshared(rawKey), { name }, false, [
    'encrypt',
    'decrypt',
  ]);
  return {
    async seal(plain, label) {
      const iv = randomBytes(crypto, NONCE_BYTES);
      const body = await subtle.encrypt(
        { name, iv, additionalData: utf8(label) },
        key,
        unshared(plain),
      );
      const sealed = new Uint8Array(NONCE_BYTES + body.byteLength);
      sealed.set(iv);
      sealed.set(new Uint8Array(body), NONCE_BYTES);
      return sealed;
    },

    async open(sealed, label) {
      const iv = unshared(sealed).subarray(0, NONCE_BYTES);
      const body = unshared(sealed).subarray(NONCE_BYTES);
      try {
        return new Uint8Array(
          await subtle.decrypt({ name, iv, additionalData: utf8(label) }, key, body),
        );
      } catch {
        // Each provider names this failure differently.
        return null;
      }
    },
  };
}

async function derive({ subtle }: CryptoProvider, from: Uint8Array, how: Derivation) {
  const key = await subtle.importKey('raw', unshared(from), { name: how.name }, false, [
    'deriveBits',
  ]);
  return new Uint8Array(await subtle.deriveBits(how, key, KEY_BYTES * 8));
}

export const newStretching = (crypto: CryptoProvider): Stretching => ({
  name: 'PBKDF2-SHA256',
  iterations: PBKDF2_ITERATIONS,
  salt: hex.encode(randomBytes(crypto, SALT_BYTES)),
});

/** Text is normalised, since keyboards differ in how they encode the same letters. */
export const stretch = (crypto: CryptoProvider, typed: string, { iterations, salt }: Stretching) =>
  derive(crypto, utf8(typed.normalize('NFKC').trim()), {
    name: 'PBKDF2',
    hash: 'SHA-256',
    iterations,
    salt: unshared(hex.decode(salt)),
  });

/** A key of its own for one diary or one backup file. */
export const subkey = (crypto: CryptoProvider, key: Uint8Array, purpose: string, id: string) =>
  derive(crypto, key, { name: 'HKDF', hash: 'SHA-256', salt: utf8(id), info: utf8(purpose) });

export const checksum = async ({ subtle }: CryptoProvider, text: string) =>
  hex.encode(new Uint8Array(await subtle.digest('SHA-256', utf8(text))));
