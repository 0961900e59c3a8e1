import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { backupKeyFrom, newRecoveryCode } from '@/diary/backup/secret';
import { noteBackup, type SecretKind } from '@/diary/backup/state';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Text } from '@/ui/Text';
import { NewPassphrase } from '../lock/NewPassphrase';
import { HERE } from '../lock/place';
import { useAttempt } from '../common/useAttempt';
import { usePorts } from '../common/device';
import { useDiary } from '../common/diary';

/** Sets what opens every later backup. */
export function ChooseSecret({ isChange, onDone }: { isChange: boolean; onDone: () => void }) {
  const { crypto } = usePorts();
  const diary = useDiary();
  const { busy, failure, attempt } = useAttempt();
  const [ownWords, setOwnWords] = useState(false);

  const choose = (kind: SecretKind, secret: string) =>
    attempt(async () => {
      const key = await backupKeyFrom(crypto, kind, secret);
      await diary.write((tx) => noteBackup(tx, { key, codeIsNew: kind === 'recoveryCode' }));
      onDone();
    });

  return (
    <>
      {isChange && (
        <Banner message="Backups that you have already made still need the old code or passphrase." />
      )}
      {ownWords ? (
        <>
          <Text>Without this passphrase nobody can open your backups, not even you.</Text>
          <NewPassphrase
            submitLabel="Use this passphrase"
            busy={busy}
            onChosen={(passphrase) => choose('passphrase', passphrase)}
          />
        </>
      ) : (
        <>
          <Card>
            <EmptyState
              icon={Archive}
              title="Keep a copy somewhere safe"
              message={`Your diary exists only ${HERE}. A backup is one encrypted file with all of it, photos included. A recovery code is what opens that file.`}
            />
          </Card>
          <Button
            label="Create a recovery code"
            busy={busy}
            onPress={() => choose('recoveryCode', newRecoveryCode(crypto))}
          />
        </>
      )}
      {!!failure && <Banner urgent message={failure} />}
      <Button
        label={ownWords ? 'Use a recovery code instead' : 'Use my own passphrase instead'}
        variant="text"
        size="small"
        onPress={() => setOwnWords(!ownWords)}
      />
    </>
  );
}
