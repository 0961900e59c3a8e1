import type { OnStep } from '@/diary/backup/backupFile';
import { backUp, restore } from '@/diary/backup/backups';
import type { Vault } from '@/diary/vault/Vault';
import type { OutgoingFile } from '@/ports/files';
import { fakeDevice } from '../../fakes/device';
import { type contentsOf, quickBackupKey, sourceOf } from '../../support/backup';
import { launchVault } from '../../support/diary';
import { diaryWith } from '../../support/filledDiary';

export interface Install {
  device: ReturnType<typeof fakeDevice>;
  vault: Vault;
}

export async function install(device = fakeDevice()): Promise<Install> {
  return { device, vault: await launchVault(device) };
}

export async function installWith({ contents, photos }: Awaited<ReturnType<typeof contentsOf>>) {
  const opened = await diaryWith(contents);
  await opened.diary.write((tx) => photos.forEach((jpeg, id) => tx.setPhoto(id, jpeg)));
  return opened;
}

export async function backUpFrom(
  { device: { crypto, files }, vault }: Install,
  onStep?: OnStep,
  handOver = (file: OutgoingFile) => file.handOver(),
) {
  await backUp(vault, { crypto, files, handOver }, await quickBackupKey(), onStep);
  return files.saved.at(-1)?.bytes ?? new Uint8Array();
}

export async function restoreInto({ device, vault }: Install, bytes: Uint8Array, onStep?: OnStep) {
  const backup = { file: sourceOf(bytes), key: await quickBackupKey() };
  const lock = vault.state.stage.is === 'open' ? 'same' : null;
  await restore(vault, device.crypto, backup, lock, onStep);
}
