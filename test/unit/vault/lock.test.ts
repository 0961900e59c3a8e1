import { DiaryClosedError } from '@/diary/storage/Diary';
import { weaknessOf } from '@/diary/vault/passphrase';
import type { Vault } from '@/diary/vault/Vault';
import type { fakeClock } from '../../fakes/clock';
import { atEachWrite, diaryIn, launchVault } from '../../support/diary';
import { checkIns, diaryWith, nextLaunch } from '../../support/filledDiary';

const CODE = '135790';
const passcode = (text: string) => ({ kind: 'passcode', text }) as const;

async function lockedDiary() {
  const opened = await diaryWith(checkIns(1), CODE);
  opened.vault.lockNow();
  return opened;
}

async function guess(vault: Vault, times: number) {
  for (let tries = 0; tries < times; tries++) expect(await vault.unlock('000000')).toBe('wrong');
}

describe('the code', () => {
  it('takes the bare key out of the keystore, and puts nothing in the database', async () => {
    const { device, vault } = await diaryWith(checkIns(1));
    const [, key] = /"key":"(\w{64})"/.exec(device.keystore.items.get('diary-key')!)!;
    const bytes = device.database.bytes();
    await vault.setCode(passcode(CODE));
    expect([...device.keystore.items.values()].join()).not.toContain(key);
    expect(device.database.bytes().equals(bytes)).toBe(true);
    expect(await nextLaunch(device, '135791')).toEqual({ is: 'locked' });
  });

  describe.each(['cutPowerAfter', 'fill'] as const)('with a fault at each write (%s)', (fault) => {
    it.each([
      ['turned on', undefined, '246801'],
      ['changed', CODE, '246801'],
      ['turned off', CODE, undefined],
    ])('still opens all 100 check-ins as it is %s', (_, before, after) =>
      atEachWrite(
        fault,
        () => diaryWith(checkIns(100), before),
        ({ vault }) => vault.setCode(after ? passcode(after) : null),
        async ({ device }, { resolved }) => {
          // A failure that the person was told of must leave the old code in force.
          const possible = resolved ? [after] : fault === 'fill' ? [before] : [before, after];
          const codes = possible.filter((code) => code !== undefined);
          expect(await nextLaunch(device, ...codes)).toEqual(checkIns(100));
        },
      ),
    );
  });

  it('no longer opens the diary once changed', async () => {
    const { device, vault } = await diaryWith(checkIns(1), CODE);
    await vault.setCode(passcode('246801'));
    expect(await nextLaunch(device, CODE)).toEqual({ is: 'locked' });
  });

  it('matches a passphrase however the keyboard encodes it', async () => {
    const { device, vault } = await diaryWith(checkIns(1));
    await vault.setCode({ kind: 'passphrase', text: 'caf\u00e9 by the harbour' });
    expect(await nextLaunch(device, 'cafe\u0301 by the harbour ')).toEqual(checkIns(1));
  });

  it.each([
    ['short words', false],
    ['135790135790', false],
    ['abababababababab', false],
    ['otter lamp velvet rain', true],
  ])('takes "%s" as a passphrase: %s', (text, isTaken) => {
    expect(weaknessOf(text) === undefined).toBe(isTaken);
  });
});

describe('the delay', () => {
  it('begins at the fifth wrong code, doubles to 15 minutes, and ends with the right one', async () => {
    const { device, vault } = await lockedDiary();
    const seconds = [];
    for (let tries = 0; tries < 11; tries++) {
      await guess(vault, 1);
      seconds.push(vault.waitMs() / 1000);
      device.clock.pass(vault.waitMs());
    }
    expect(seconds).toEqual([0, 0, 0, 0, 30, 60, 120, 240, 480, 900, 900]);

    expect(await vault.unlock(CODE)).toBe('right');
    const relaunched = await launchVault(device);
    await guess(relaunched, 1);
    expect(relaunched.waitMs()).toBe(0);
  });

  it('survives a restart and a changed clock, and keeps the time already waited', async () => {
    const { device, vault } = await lockedDiary();
    await guess(vault, 5);
    device.clock.setTo('2028-04-15T08:02');
    expect(await vault.unlock(CODE)).toBe('wait');
    device.clock.pass(10_000);
    await vault.noteTimeWaited();

    device.clock.setTo('2020-04-15T08:02');
    const relaunched = await launchVault(device);
    expect(relaunched.waitMs()).toBe(20_000);
    expect(await relaunched.unlock(CODE)).toBe('wait');
    device.clock.pass(20_000);
    expect(await relaunched.unlock(CODE)).toBe('right');
  });

  it('holds on a full disk, where the right code still opens the diary', async () => {
    const { device, vault } = await lockedDiary();
    device.disk.fill();
    await guess(vault, 5);
    expect(vault.waitMs()).toBe(30_000);
    device.clock.pass(30_000);
    await vault.unlock(CODE);
    expect(vault.state.stage.is).toBe('open');
  });
});

describe('biometrics', () => {
  async function withBiometrics() {
    const opened = await diaryWith(checkIns(1), CODE);
    await opened.vault.setBiometrics(true);
    return opened;
  }

  it('open the diary, also after the code has changed', async () => {
    const { device, vault } = await withBiometrics();
    await vault.setCode(passcode('246801'));
    const relaunched = await launchVault(device);
    device.biometrics.recognises = false;
    expect(await relaunched.unlockWithBiometrics()).toBe('cancelled');
    expect(relaunched.state.stage.is).toBe('locked');
    device.biometrics.recognises = true;
    await relaunched.unlockWithBiometrics();
    expect(relaunched.state.stage.is).toBe('open');
  });

  it('open nothing once turned off, even if the phone keeps their secret', async () => {
    const { device, vault } = await withBiometrics();
    jest.spyOn(device.biometrics, 'forget').mockResolvedValue(undefined);
    await vault.setBiometrics(false);
    expect(await (await launchVault(device)).unlockWithBiometrics()).toBe('lost');
  });
});

describe('locking', () => {
  it.each<[string, string, (clock: ReturnType<typeof fakeClock>) => void]>([
    ['just under 2 minutes', 'open', (clock) => clock.pass(119_999)],
    ['2 minutes', 'locked', (clock) => clock.pass(120_000)],
    ['3 minutes asleep', 'locked', (clock) => clock.setTo('2027-04-15T08:05')],
    ['a clock set back', 'locked', (clock) => clock.setTo('2027-04-15T08:01')],
    [
      'an hour hidden by setting the clock',
      'locked',
      (clock) => {
        clock.pass(3_600_000);
        clock.setTo('2027-04-15T08:03');
      },
    ],
  ])('after %s in the background, the diary is %s when uncovered', async (_, stage, away) => {
    const { device, vault } = await diaryWith(checkIns(1), CODE);
    // As on Android, no timer runs in the background.
    jest.spyOn(device.clock, 'onTick').mockReturnValue(() => undefined);
    vault.watch();
    device.lifecycle.enter('background');
    const seen = new Set<string>();
    vault.subscribe(() => vault.state.covered || seen.add(vault.state.stage.is));
    away(device.clock);
    device.lifecycle.enter('active');
    expect([...seen]).toEqual([stage]);
  });

  it('only covers while the app is inactive, as under a system prompt', async () => {
    const { device, vault } = await diaryWith(checkIns(1), CODE);
    vault.watch();
    device.lifecycle.enter('inactive');
    device.clock.pass(600_000);
    expect(vault.state).toMatchObject({ covered: true, stage: { is: 'open' } });
  });

  it('lets a last draft land, then drops all that was decrypted', async () => {
    const { diary, vault } = await lockedDiary();
    const draft = { id: 'check-in', values: { note: 'half a thought' } };
    void diary.write((tx) => tx.put('drafts', draft));
    await vault.closeRetired();
    expect(() => diary.snapshot).toThrow(DiaryClosedError);
    await expect(vault.setCode(null)).rejects.toThrow(DiaryClosedError);

    await vault.unlock(CODE);
    expect(diaryIn(vault).snapshot.records.drafts).toEqual([draft]);
  });

  it('wins over an unlock that was still under way', async () => {
    const { vault } = await lockedDiary();
    const unlocking = vault.unlock(CODE);
    await Promise.resolve();
    vault.lockNow();
    await unlocking;
    expect(vault.state.stage.is).toBe('locked');
    await expect(vault.setCode(null)).rejects.toThrow(DiaryClosedError);
  });

  it('falls as soon as a code that was being set is stored', async () => {
    const { vault } = await diaryWith(checkIns(1));
    const setting = vault.setCode(passcode(CODE));
    await Promise.resolve();
    vault.lockNow();
    await setting;
    expect(vault.state.stage.is).toBe('locked');
  });
});
