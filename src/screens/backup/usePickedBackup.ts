import { useEffect, useState } from 'react';
import { type Header, readHeader } from '@/diary/backup/envelope';
import { BackupRefusal } from '@/diary/backup/problems';
import type { Vault } from '@/diary/vault/Vault';
import type { Ports } from '@/ports';
import type { ReadableFile } from '@/ports/files';
import { useVault } from '../lock/vaultContext';
import { usePorts } from '../common/device';

export interface PickedBackup {
  file: ReadableFile;
  header: Header;
}

interface Outcome {
  picked?: PickedBackup;
  refusal?: string;
}

/** The lock can fall while the system's picker is in front, so a pick is held outside the screen. */
const held = new WeakMap<Vault, Promise<Outcome>>();

function release(vault: Vault) {
  void held.get(vault)?.then(({ picked }) => picked?.file.release());
  held.delete(vault);
}

async function pickBackup({ crypto, files }: Ports): Promise<Outcome> {
  let file: ReadableFile | null = null;
  try {
    file = await (await files()).pick();
    return file ? { picked: { file, header: await readHeader(crypto, file) } } : {};
  } catch (error) {
    await file?.release();
    const { message } = error instanceof BackupRefusal ? error : new BackupRefusal('unreadable');
    return { refusal: message };
  }
}

export function usePickedBackup() {
  const ports = usePorts();
  const vault = useVault();
  const [pending, setPending] = useState(() => held.get(vault));
  const [outcome, setOutcome] = useState<Outcome>({});

  useEffect(() => {
    void pending?.then((settled) => held.get(vault) === pending && setOutcome(settled));
  }, [vault, pending]);

  useEffect(() => {
    const wasOpen = vault.state.stage.is === 'open';
    return () => {
      if (!wasOpen || vault.state.stage.is !== 'locked') release(vault);
    };
  }, [vault]);

  function pick() {
    release(vault);
    held.set(vault, pickBackup(ports));
    setOutcome({});
    setPending(held.get(vault));
  }

  return { ...outcome, pick };
}
