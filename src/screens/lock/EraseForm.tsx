import { type ReactNode, useState } from 'react';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { HERE } from './place';
import { ExactField } from './SecretField';
import { useAttempt } from '../common/useAttempt';
import { useVault } from './vaultContext';

const WORD = 'DELETE';

export function EraseForm({ onBack, children }: { onBack: () => void; children?: ReactNode }) {
  const vault = useVault();
  const { busy, failure, attempt } = useAttempt();
  const [typed, setTyped] = useState('');
  return (
    <Screen
      title="Delete all data"
      onBack={onBack}
      footer={
        <Button
          label="Delete everything"
          variant="destructive"
          busy={busy}
          disabled={typed.trim() !== WORD}
          onPress={() => attempt(() => vault.eraseEverything())}
        />
      }
    >
      <Card title="This cannot be undone">
        <Text>
          Every check-in, visit, medication, photo and setting {HERE} is deleted, with the lock and
          the keys. All reminders stop.
        </Text>
        <Text tone="muted">Backups and PDFs that you saved elsewhere stay where they are.</Text>
        {children}
      </Card>
      <ExactField
        label={`Type ${WORD} to confirm`}
        autoCapitalize="characters"
        returnKeyType="done"
        blurOnSubmit
        value={typed}
        onChangeText={setTyped}
      />
      {!!failure && <Banner urgent message={failure} />}
    </Screen>
  );
}
