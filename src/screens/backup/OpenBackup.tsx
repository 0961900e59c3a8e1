import { useState } from 'react';
import { checkBackup, type CheckedBackup } from '@/diary/backup/backups';
import { backupKeyFrom } from '@/diary/backup/secret';
import { addToTally, NOTHING, type Tally } from '@/diary/backup/tally';
import { readContents } from '@/diary/storage/contents';
import { Refusal } from '@/domain/refusal';
import { Button } from '@/ui/Button';
import { Progress } from '@/ui/Progress';
import { Text } from '@/ui/Text';
import { ExactField, SecretField } from '../lock/SecretField';
import { useVault } from '../lock/vaultContext';
import { usePorts } from '../common/device';
import { useLongJob } from '../common/useLongJob';
import type { PickedBackup } from './usePickedBackup';

export interface Comparison {
  backup: CheckedBackup;
  /** Null when no diary is open here. */
  here: Tally | null;
}

interface Props {
  picked: PickedBackup;
  onOpened: (comparison: Comparison) => void;
  onPickAnother: () => void;
}

/** Asks for the file's code, then checks all of it. */
export function OpenBackup({ picked: { file, header }, onOpened, onPickAnother }: Props) {
  const { crypto } = usePorts();
  const vault = useVault();
  const job = useLongJob();
  const [typed, setTyped] = useState('');
  const isCode = header.secret === 'recoveryCode';
  const label = isCode ? 'Recovery code' : 'Backup passphrase';
  const Field = isCode ? ExactField : SecretField;

  const open = () =>
    job.run(async (onStep) => {
      if (typed.trim() === '') throw new Refusal(`Type the ${label.toLowerCase()} first.`);
      const key = await backupKeyFrom(crypto, header.secret, typed, header.stretching);
      const backup = await checkBackup(crypto, file, key, onStep);
      const { stage } = vault.state;
      const contents = stage.is === 'open' ? await readContents(stage.diary) : null;
      const here = contents && addToTally(NOTHING, contents, contents.prescriptions.length);
      onOpened({ backup, here });
    });

  return (
    <>
      <Text>
        {isCode
          ? 'Enter the recovery code that you were given when you set up backups.'
          : 'Enter the passphrase that you chose when you set up backups.'}
      </Text>
      <Field
        autoFocus
        label={label}
        hint={isCode ? '24 letters and digits. Dashes and capitals do not matter.' : undefined}
        error={job.failure}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={open}
      />
      {job.busy ? (
        <Progress label="Checking the backup" value={job.progress} onCancel={job.cancel} />
      ) : (
        <>
          <Button label="Open backup" onPress={open} />
          <Button label="Choose another file" variant="text" size="small" onPress={onPickAnother} />
        </>
      )}
    </>
  );
}
