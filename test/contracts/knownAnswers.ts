import { hex } from '@scure/base';
import { checksum, cipherFor, stretch, subkey } from '@/diary/vault/cipher';
import type { CryptoProvider } from '@/ports/crypto';

const ZERO_NONCE = '00'.repeat(12);

export const KNOWN_ANSWERS = {
  /** Test case 14 of the GCM specification. */
  gcm: '00'.repeat(16),
  /** This and `hkdf` were worked out apart from the app, in Python. */
  gcmWithLabel: '6469617279',
  gcmWithWrongLabel: null,
  tooShort: null,
  /** RFC 7914, section 11. */
  pbkdf2: '4ddcd8f60b98be21830cee5ef22701f9641a4418d04c0414aeff08876b34ab56',
  hkdf: '4bd60bf3555f5c8dd74520b78beb808fa472a866b8ed4f53d1a52e307d34941e',
  /** FIPS 180-2, appendix B.1. */
  sha256: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  roundTripOfAView: '0203',
  noncesDiffer: true,
};

export async function answersFrom(crypto: CryptoProvider) {
  const cipher = await cipherFor(crypto, new Uint8Array(32));
  const open = async (sealed: string, label: string) => {
    const plain = await cipher.open(hex.decode(sealed), label);
    return plain && hex.encode(plain);
  };
  const seal = async () =>
    hex.encode(await cipher.seal(Uint8Array.of(1, 2, 3, 4).subarray(1, 3), 'a'));
  const labelled = `${ZERO_NONCE}aace214f341ea980515c3ee06466ef5ec245b3943d`;
  const stretching = { name: 'PBKDF2-SHA256', iterations: 80_000, salt: '4e61436c' } as const;

  return {
    gcm: await open(
      `${ZERO_NONCE}cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919`,
      '',
    ),
    gcmWithLabel: await open(labelled, 'row id'),
    gcmWithWrongLabel: await open(labelled, 'another id'),
    tooShort: await open('00', 'row id'),
    pbkdf2: hex.encode(await stretch(crypto, 'Password', stretching)),
    hkdf: hex.encode(await subkey(crypto, new Uint8Array(32).fill(0x0b), 'diary', 'an id')),
    sha256: await checksum(crypto, 'abc'),
    roundTripOfAView: await open(await seal(), 'a'),
    noncesDiffer: (await seal()) !== (await seal()),
  };
}
