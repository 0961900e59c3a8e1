import type { Lifecycle } from '@/ports/lifecycle';
import { createQueue } from '../queue';
import { WrongKeyError } from '../storage/catalog';
import { type Diary, DiaryClosedError } from '../storage/Diary';
import { DiaryStore, type OpenDiary, type StorePorts } from './DiaryStore';
import { ERASING, readKeyRecord, writeKeyRecord } from './keyRecord';
import { type Code, Keyring } from './Keyring';
import { watchAbsence } from './lockRules';
import { MIGRATIONS } from './migrations';
import type { Stage, VaultState } from './vaultState';

/** Decides, from launch onwards, whether there is a diary and whether it may be shown. */
export class Vault {
  state: VaultState = { stage: { is: 'starting' }, lock: null, covered: false };

  private readonly queue = createQueue();
  private readonly listeners = new Set<() => void>();
  private readonly store: DiaryStore;
  private keyring: Keyring | null = null;
  private shown: OpenDiary | null = null;
  /** No longer shown, but their screens may still have a draft to write. */
  private retired: Diary[] = [];
  private closing: Promise<unknown> = Promise.resolve();
  /** The lock was asked for while a job ran, so that job must not end with the diary on show. */
  private mustLock = false;
  private onDiaryReplaced?: () => void;

  constructor(
    private readonly ports: StorePorts & { lifecycle: Lifecycle },
    migrations = MIGRATIONS,
  ) {
    this.store = new DiaryStore(ports, migrations);
  }

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Covers and locks as the app leaves and returns. Returns a way to stop and shut the diary. */
  watch(onDiaryReplaced?: () => void) {
    this.onDiaryReplaced = onDiaryReplaced;
    const stop = watchAbsence(this.ports, {
      onAwayTooLong: () => this.lockNow(),
      onPresence: (inFront) => {
        this.publish({ covered: !inFront });
        if (this.keyring?.lock?.waitMs) void this.noteTimeWaited();
      },
    });
    return () => {
      stop();
      this.enter({ is: 'starting' });
    };
  }

  /** At launch, and for "Try again". */
  start(): Promise<void> {
    return this.inTurn(() => this.orBlock(() => this.launch()));
  }

  unlock = (text: string) => this.unlockBy((keyring) => keyring.tryCode(text));

  unlockWithBiometrics = () => this.unlockBy((keyring) => keyring.tryBiometrics());

  /** Asks for the code again, under the same delay, before the lock is changed. */
  confirmCode = (text: string) => this.withKeyring((keyring) => keyring.tryCode(text));

  setCode = (code: Code | null) => this.withKeyring((keyring) => keyring.setCode(code));

  setBiometrics = (on: boolean) => this.withKeyring((keyring) => keyring.setBiometrics(on));

  noteTimeWaited = () => this.inTurn(async () => this.keyring?.noteTimeWaited());

  waitMs = () => this.keyring?.waitMs() ?? 0;

  /** Takes effect at once, whatever is under way. */
  lockNow() {
    this.mustLock = true;
    if (!this.keyring?.lock) return;
    this.keyring.forgetKey();
    if (this.shown) this.enter({ is: 'locked' });
  }

  /**
   * Builds a diary and its key beside any old ones, switches in one write, and only then deletes
   * the old. If it rejects, nothing has changed. `same` keeps the lock of the open diary.
   */
  createDiary(lock: Code | null | 'same', fill?: (diary: Diary) => Promise<void>) {
    return this.inTurn(async () => {
      const next =
        lock === 'same' ? this.ownKeyring().forNewDiary() : await Keyring.create(this.ports, lock);
      if (this.state.stage.is === 'new') await this.store.discardUnfinished();
      await this.store.build(next, fill);
      await next.save();
      this.shown?.rows.revoke();
      this.keyring = next;
      if (this.shown) this.enter({ is: 'starting' });
      this.onDiaryReplaced?.();
      await this.orBlock(() => this.show(next, fill !== undefined));
    });
  }

  /** Rejects only if it could not begin. Once begun, it is finished at a later launch if need be. */
  eraseEverything(): Promise<void> {
    return this.inTurn(async () => {
      await writeKeyRecord(this.ports, ERASING);
      await this.finishErasing();
    });
  }

  /** Call once the screens of a diary that is no longer shown have unmounted. */
  closeRetired(): Promise<unknown> {
    const closing = this.retired.splice(0).map((diary) => diary.close());
    return (this.closing = Promise.all([this.closing, ...closing]).then(() => undefined));
  }

  private async launch() {
    this.enter({ is: 'starting' });
    await this.ports.database.claim(() => this.enter({ is: 'blocked', by: 'otherTab' }));
    const record = await readKeyRecord(this.ports);
    if (record === ERASING) return this.finishErasing();

    const found = await this.store.survey(record?.diary);
    this.keyring = record && found === 'found' ? new Keyring(this.ports, record) : null;
    if (this.keyring?.lock) this.enter({ is: 'locked' });
    else if (this.keyring) await this.show(this.keyring);
    else if (found === 'empty') this.enter({ is: 'new' });
    else this.enter({ is: 'blocked', by: found === 'newer' ? 'newerFormat' : 'keyMissing' });
  }

  private async show(keyring: Keyring, justRestored = false) {
    await this.closeRetired();
    const opened = await this.store.open(keyring);
    if (this.mustLock && keyring.lock) {
      await opened.diary.close();
      throw new DiaryClosedError();
    }
    this.enter({ is: 'open', diary: opened.diary, id: keyring.diary, justRestored }, opened);
  }

  private async finishErasing() {
    this.shown?.rows.revoke();
    this.keyring = null;
    this.enter({ is: 'erasing' });
    try {
      await this.closing;
      await this.store.eraseEverything();
      this.enter({ is: 'new' });
    } catch {
      this.enter({ is: 'blocked', by: 'eraseUnfinished' });
    }
  }

  private unlockBy<Verdict extends string>(attempt: (keyring: Keyring) => Promise<Verdict>) {
    return this.withKeyring(async (keyring) => {
      const verdict = await attempt(keyring);
      if (verdict === 'right' && !this.shown) await this.orBlock(() => this.show(keyring));
      return verdict;
    });
  }

  private async orBlock(job: () => Promise<void>) {
    try {
      await job();
    } catch (error) {
      this.keyring?.forgetKey();
      const by = error instanceof WrongKeyError ? 'damaged' : 'storage';
      this.enter(error instanceof DiaryClosedError ? { is: 'locked' } : { is: 'blocked', by });
    }
  }

  private withKeyring<Result>(job: (keyring: Keyring) => Promise<Result>) {
    return this.inTurn(async () => {
      const keyring = this.ownKeyring();
      const result = await job(keyring);
      if (this.mustLock) this.lockNow();
      this.publish({});
      // The lock fell just as it was being turned off.
      if (this.state.stage.is === 'locked' && !keyring.lock) void this.start();
      return result;
    });
  }

  private inTurn<Result>(job: () => Promise<Result>) {
    return this.queue(() => {
      this.mustLock = false;
      return job();
    });
  }

  private ownKeyring(): Keyring {
    if (!this.keyring) throw new DiaryClosedError();
    return this.keyring;
  }

  private enter(stage: Stage, shown: OpenDiary | null = null) {
    if (this.shown) this.retired.push(this.shown.diary);
    this.shown = shown;
    this.publish({ stage });
  }

  private publish(change: Partial<VaultState>) {
    const stored = this.keyring?.lock;
    const lock = stored ? { kind: stored.kind, biometrics: stored.spareKey !== null } : null;
    this.state = { ...this.state, ...change, lock };
    for (const listener of [...this.listeners]) listener();
  }
}
