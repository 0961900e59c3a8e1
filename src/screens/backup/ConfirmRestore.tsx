import { useState } from 'react';
import { restore } from '@/diary/backup/backups';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { useDialogs } from '@/ui/dialogs';
import { Progress } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { ChooseCode } from '../lock/ChooseCode';
import { useVault } from '../lock/vaultContext';
import { usePorts } from '../common/device';
import type { Comparison } from './OpenBackup';
import { RestorePreview } from './RestorePreview';
import { useLongJob } from '../common/useLongJob';

export function ConfirmRestore({ onBack, ...comparison }: Comparison & { onBack: () => void }) {
  const { crypto } = usePorts();
  const vault = useVault();
  const { choose } = useDialogs();
  const job = useLongJob();
  const [choosingCode, setChoosingCode] = useState(false);

  function start(lock: Parameters<typeof restore>[3]) {
    setChoosingCode(false);
    job.run((onStep) => restore(vault, crypto, comparison.backup, lock, onStep));
  }

  /** The lock is settled first, so that the diary is never stored without one that was wanted. */
  async function settleLock() {
    if (vault.state.stage.is === 'open') return start('same');
    const wantsLock = await choose({
      title: 'Lock the restored diary?',
      message: 'A backup does not bring its passcode with it.',
      options: [
        { value: true, label: 'Set a passcode' },
        { value: false, label: 'Not now', hint: 'Anyone who uses this device can open it' },
      ],
    });
    if (wantsLock) setChoosingCode(true);
    if (wantsLock === false) start(null);
  }

  if (choosingCode) return <ChooseCode onChosen={start} onBack={() => setChoosingCode(false)} />;

  const replaces = vault.state.stage.is !== 'new';
  return (
    <Screen
      title="Restore"
      onBack={onBack}
      footer={
        job.busy ? (
          <Progress
            label="Restoring"
            value={job.progress}
            onCancel={job.progress < 1 ? job.cancel : undefined}
          />
        ) : (
          <Button
            label={replaces ? 'Replace with this backup' : 'Restore this backup'}
            variant={replaces ? 'destructive' : 'primary'}
            onPress={() => void settleLock()}
          />
        )
      }
    >
      {!!job.failure && <Banner urgent title="Nothing was restored" message={job.failure} />}
      <RestorePreview {...comparison} />
    </Screen>
  );
}
