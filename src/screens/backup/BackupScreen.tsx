import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { Platform } from 'react-native';
import { backUp } from '@/diary/backup/backups';
import { noteBackup } from '@/diary/backup/state';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { CheckboxRow } from '@/ui/CheckboxRow';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { Progress } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { usePorts } from '../common/device';
import { useDiary, useSetting, useSnapshot } from '../common/diary';
import type { ScreenProps } from '../common/navigation';
import { useHandOver } from '../common/useHandOver';
import { useVault } from '../lock/vaultContext';
import { ChooseSecret } from './ChooseSecret';
import { RecoveryCode } from './RecoveryCode';
import { useBackupAge } from './useBackupAge';
import { useLongJob } from '../common/useLongJob';

const RISK =
  Platform.OS === 'web'
    ? 'Clearing this browser’s site data erases the diary.'
    : 'The phone’s own backup cannot bring the diary back.';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const { crypto, files } = usePorts();
  const vault = useVault();
  const diary = useDiary();
  const { key, codeIsNew } = useSetting('backup') ?? {};
  const isDamaged = useSnapshot((snapshot) => snapshot.damaged.length > 0);
  const age = useBackupAge();
  const handOver = useHandOver();
  const job = useLongJob();
  const [changing, setChanging] = useState(false);
  const [codeShown, setCodeShown] = useState(false);
  const [keptCode, setKeptCode] = useState<string | null>(null);
  const [outcome, setOutcome] = useState<'made' | 'backedOut'>();

  if (!key || changing) {
    const stopChanging = () => setChanging(false);
    return (
      <Screen title="Backup" onBack={changing ? stopChanging : () => navigation.goBack()}>
        <ChooseSecret isChange={changing} onDone={stopChanging} />
      </Screen>
    );
  }

  const { recoveryCode } = key;
  const start = () =>
    job.run(async (onStep) => {
      setOutcome(undefined);
      if (codeIsNew) await diary.write((tx) => noteBackup(tx, { codeIsNew: false }));
      const made = await backUp(vault, { crypto, files: await files(), handOver }, key, onStep);
      setOutcome(made ? 'made' : 'backedOut');
    });

  return (
    <Screen
      title="Backup"
      onBack={() => navigation.goBack()}
      footer={
        job.busy ? (
          <Progress
            label={job.progress < 0.5 ? 'Writing the backup' : 'Checking the backup'}
            value={job.progress}
            onCancel={job.cancel}
          />
        ) : (
          <Button
            label="Back up now"
            disabled={codeIsNew && keptCode !== recoveryCode}
            onPress={start}
          />
        )
      }
    >
      {!!job.failure && <Banner urgent title="No backup was made" message={job.failure} />}
      {codeIsNew && recoveryCode ? (
        <>
          <RecoveryCode code={recoveryCode} />
          <CheckboxRow
            label="I have kept this code somewhere safe"
            value={keptCode === recoveryCode}
            onChange={(kept) => setKeptCode(kept ? recoveryCode : null)}
          />
        </>
      ) : (
        <>
          {outcome === 'made' && (
            <Banner
              urgent
              tone="accent"
              icon={CircleCheck}
              message="Backup made and checked. Make sure that the file ends up somewhere other than this device."
            />
          )}
          {outcome === 'backedOut' && (
            <Banner
              urgent
              message="The file may not have been saved, so it is not counted as a backup."
            />
          )}
          {isDamaged && (
            <Banner message="Part of this diary is unreadable and cannot go into a new backup. Keep your older backups too." />
          )}
          <Card>
            <EmptyState
              icon={Archive}
              title={age.text}
              message={`${RISK} A backup holds all of it, photos included, and opens with your ${recoveryCode ? 'recovery code' : 'backup passphrase'}.`}
            />
          </Card>
          {!job.busy && (
            <Card divided>
              {!!recoveryCode && (
                <ListRow
                  title={codeShown ? 'Hide recovery code' : 'Show recovery code'}
                  chevron={false}
                  onPress={() => setCodeShown(!codeShown)}
                />
              )}
              <ListRow title="Use a new code or passphrase" onPress={() => setChanging(true)} />
            </Card>
          )}
          {codeShown && !!recoveryCode && <RecoveryCode code={recoveryCode} />}
        </>
      )}
    </Screen>
  );
}
