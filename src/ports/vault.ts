export interface VaultPorts {
  crypto: Pick<Crypto, 'subtle' | 'getRandomValues' | 'randomUUID'>;
}
