export type Bytes = Uint8Array<ArrayBuffer>;

interface Gcm {
  name: 'AES-GCM';
  iv: Bytes;
  additionalData: Bytes;
}

export type Derivation = { hash: 'SHA-256'; salt: Bytes } & (
  { name: 'PBKDF2'; iterations: number } | { name: 'HKDF'; info: Bytes }
);

/** The part of WebCrypto that phones, browsers and Node all have. */
export interface CryptoProvider {
  getRandomValues(bytes: Bytes): unknown;
  randomUUID(): string;
  subtle: {
    importKey(
      format: 'raw',
      key: Bytes,
      algorithm: Pick<Gcm | Derivation, 'name'>,
      extractable: boolean,
      usages: ('encrypt' | 'decrypt' | 'deriveBits')[],
    ): Promise<object>;
    encrypt(algorithm: Gcm, key: object, data: Bytes): Promise<ArrayBuffer>;
    decrypt(algorithm: Gcm, key: object, data: Bytes): Promise<ArrayBuffer>;
    deriveBits(algorithm: Derivation, key: object, bits: number): Promise<ArrayBuffer>;
    digest(algorithm: 'SHA-256', data: Bytes): Promise<ArrayBuffer>;
  };
}
