import type { Diary } from '@/diary/storage/Diary';
import { readKeyRecord } from '@/diary/vault/keyRecord';
import { Keyring } from '@/diary/vault/Keyring';
import { SealedArea } from '@/diary/vault/sealedArea';
import { Vault } from '@/diary/vault/Vault';
import { fakeDevice } from '../fakes/device';

type Device = ReturnType<typeof fakeDevice>;

/** The vault as the app finds it at launch. */
export async function launchVault(device: Device): Promise<Vault> {
  const vault = new Vault(device.ports);
  await vault.start();
  return vault;
}

export function diaryIn({ state: { stage } }: Vault): Diary {
  if (stage.is !== 'open') throw new Error(`The diary is not open: ${JSON.stringify(stage)}`);
  return stage.diary;
}

/**
 * Opens the device's diary on real SQLite and real encryption, making an empty one the first time.
 * The app then launches straight to Today, or to Unlock if a passcode was given.
 */
export async function openDiary(device = fakeDevice(), { passcode }: { passcode?: string } = {}) {
  const vault = await launchVault(device);
  if (vault.state.stage.is === 'new') {
    await vault.createDiary(passcode ? { kind: 'passcode', text: passcode } : null);
  } else if (passcode) {
    await vault.unlock(passcode);
  }
  return {
    device,
    vault,
    diary: diaryIn(vault),
    /** What the next launch would find. */
    reopen: async (): Promise<Diary> => (await openDiary(device, { passcode })).diary,
  };
}

/** Damages the stored row with a name such as `checkIns/2027-03`. The lock must be off. */
export async function damageRow(device: Device, name: string) {
  const record = await readKeyRecord(device);
  if (!record || typeof record === 'string') throw new Error('There is no diary');
  const cipher = await new Keyring(device, record).diaryCipher();
  const rows = new SealedArea(device, record.diary, cipher);
  const [id] =
    [...(await rows.read(await rows.ids()))].find(
      ([, row]) => row && Buffer.from(row).toString().startsWith(`${name}\n`),
    ) ?? [];
  if (!id) throw new Error(`There is no row named ${name}`);
  device.database.damage(id);
}

/**
 * Runs a job once for each write that it makes, each time on a fresh set-up with the fault one
 * write later, and last with no fault at all.
 */
export async function atEachWrite<SetUp extends { device: Device }>(
  fault: 'cutPowerAfter' | 'fill',
  setUp: () => Promise<SetUp>,
  job: (subject: SetUp) => Promise<unknown>,
  check: (subject: SetUp, outcome: { struck: boolean; resolved: boolean }) => Promise<void>,
) {
  for (let writes = 0, struck = true; struck; writes++) {
    const subject = await setUp();
    subject.device.disk[fault](writes);
    const [outcome] = await Promise.allSettled([job(subject)]);
    struck = subject.device.disk.mend();
    if (!struck && outcome.status === 'rejected') throw outcome.reason;
    if (!struck && writes === 0) throw new Error('The job wrote nothing');
    await check(subject, { struck, resolved: outcome.status === 'fulfilled' });
  }
}
