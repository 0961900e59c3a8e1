import { hex } from '@scure/base';
import type { Ports } from '@/ports';
import { DiaryClosedError } from '../storage/Diary';
import { cipherFor, newStretching, randomBytes, stretch, subkey } from './cipher';
import { type KeyRecord, type Lock, type LockKind, writeKeyRecord } from './keyRecord';
import { delayAfter } from './lockRules';

export interface Code {
  kind: LockKind;
  text: string;
}

export type CodeVerdict = 'right' | 'wrong' | 'wait';
export type BiometricVerdict = 'right' | 'cancelled' | 'lost';

type KeyringPorts = Pick<Ports, 'biometrics' | 'clock' | 'crypto' | 'keystore'>;

const LABEL = 'device key';

/** The device key and the lock around it. Every change is one write of the key record. */
export class Keyring {
  private waitEnds: number;

  constructor(
    private readonly ports: KeyringPorts,
    private record: KeyRecord,
    private key: Uint8Array | null = record.key === undefined ? null : hex.decode(record.key),
  ) {
    this.waitEnds = ports.clock.monotonic() + (record.lock?.waitMs ?? 0);
  }

  /** A new device key for a new diary. Nothing is stored until `save`. */
  static async create(ports: KeyringPorts, code: Code | null): Promise<Keyring> {
    const key = randomBytes(ports.crypto);
    return new Keyring(ports, await recordFor(ports, ports.crypto.randomUUID(), key, code), key);
  }

  /** The same lock around a new diary. Nothing is stored until `save`. */
  forNewDiary(): Keyring {
    const diary = this.ports.crypto.randomUUID();
    return new Keyring(this.ports, { ...this.record, diary }, this.openKey());
  }

  get diary(): string {
    return this.record.diary;
  }

  get lock(): Readonly<Lock> | undefined {
    return this.record.lock;
  }

  /** How long until another code may be tried. */
  waitMs(): number {
    return Math.max(0, Math.ceil(this.waitEnds - this.ports.clock.monotonic()));
  }

  async diaryCipher() {
    const { crypto } = this.ports;
    return cipherFor(crypto, await subkey(crypto, this.openKey(), 'diary', this.diary));
  }

  async save(record = this.record) {
    await writeKeyRecord(this.ports, record);
    this.record = record;
  }

  forgetKey() {
    this.key = null;
  }

  async tryCode(text: string): Promise<CodeVerdict> {
    const { lock, ports } = this;
    if (!lock) return 'right';
    if (this.waitMs() > 0) return 'wait';

    // The try is counted before its outcome is known, so killing the app takes nothing back.
    const wrongTries = lock.wrongTries + 1;
    const [stretched] = await Promise.all([
      stretch(ports.crypto, text, lock.stretching),
      this.note({ wrongTries, waitMs: delayAfter(wrongTries) }),
    ]);
    if (await this.unwrap(lock.wrappedKey, stretched)) return 'right';
    this.waitEnds = ports.clock.monotonic() + delayAfter(wrongTries);
    return 'wrong';
  }

  async tryBiometrics(): Promise<BiometricVerdict> {
    const spareKey = this.lock?.spareKey;
    if (!spareKey) return 'lost';
    const secret = await this.ports.biometrics.read().catch(() => undefined);
    if (secret === undefined) return 'cancelled';
    if (secret !== null && (await this.unwrap(spareKey, hex.decode(secret)))) return 'right';
    await this.note({ spareKey: null });
    return 'lost';
  }

  /** Without this, a restart would begin the delay again. */
  async noteTimeWaited() {
    if (this.lock?.waitMs) await this.note({ waitMs: this.waitMs() });
  }

  /** Null turns the lock off. */
  async setCode(code: Code | null) {
    const spareKey = this.lock?.spareKey;
    await this.save(await recordFor(this.ports, this.diary, this.openKey(), code, spareKey));
    if (!code) await this.forgetBiometricSecret();
  }

  async setBiometrics(on: boolean) {
    const { diary, lock, ports } = this;
    if (!lock) return;
    const secret = randomBytes(ports.crypto);
    const spareKey = on ? await wrap(ports, this.openKey(), secret) : null;
    if (on) await ports.biometrics.keep(hex.encode(secret));
    await this.save({ diary, lock: { ...lock, spareKey } });
    if (!on) await this.forgetBiometricSecret();
  }

  private openKey(): Uint8Array {
    if (!this.key) throw new DiaryClosedError();
    return this.key;
  }

  private async unwrap(wrapped: string, under: Uint8Array): Promise<boolean> {
    const key = await (await cipherFor(this.ports.crypto, under)).open(hex.decode(wrapped), LABEL);
    if (!key) return false;
    this.key = key;
    this.waitEnds = -Infinity;
    if (this.lock?.wrongTries) await this.note({ wrongTries: 0, waitMs: 0 });
    return true;
  }

  /** Holds in memory even if it cannot be stored: a full disk must not lock the owner out. */
  private async note(change: Partial<Lock>) {
    if (!this.lock) return;
    this.record = { diary: this.diary, lock: { ...this.lock, ...change } };
    await this.save().catch(() => undefined);
  }

  /** Once the record has no spare key, a secret that stays behind opens nothing. */
  private forgetBiometricSecret() {
    return this.ports.biometrics.forget().catch(() => undefined);
  }
}

async function wrap({ crypto }: KeyringPorts, key: Uint8Array, under: Uint8Array) {
  return hex.encode(await (await cipherFor(crypto, under)).seal(key, LABEL));
}

async function recordFor(
  ports: KeyringPorts,
  diary: string,
  key: Uint8Array,
  code: Code | null,
  spareKey: string | null = null,
): Promise<KeyRecord> {
  if (!code) return { diary, key: hex.encode(key) };
  const stretching = newStretching(ports.crypto);
  const wrappedKey = await wrap(ports, key, await stretch(ports.crypto, code.text, stretching));
  const lock = { kind: code.kind, stretching, wrappedKey, spareKey, wrongTries: 0, waitMs: 0 };
  return { diary, lock };
}
