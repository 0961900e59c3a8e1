export type BiometricMethod = 'Face ID' | 'Touch ID' | 'fingerprint or face';

/** One secret that the system hands over only to an enrolled face or finger. */
export interface Biometrics {
  /** Null when the device has nothing strong enough, or nothing is enrolled. */
  method(): Promise<BiometricMethod | null>;
  keep(secret: string): Promise<void>;
  /** Prompts. Null once the enrolled biometrics have changed; rejects when the person cancels. */
  read(): Promise<string | null>;
  forget(): Promise<void>;
}
