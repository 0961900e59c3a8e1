import KeyRound from 'lucide-react-native/icons/key-round';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Centred } from './Centred';
import { Emblem } from './Emblem';
import { LastResorts } from './LastResorts';
import type { Opens } from './pages';
import { useLock } from './vaultContext';

export function ForgotPage({ open, onBack }: Opens & { onBack: () => void }) {
  const kind = useLock()?.kind ?? 'passcode';
  return (
    <Screen title={`Forgot ${kind}`} onBack={onBack}>
      <Centred>
        <Emblem
          level={2}
          icon={KeyRound}
          title={`A forgotten ${kind} cannot be recovered`}
          message="Nobody else has a key to your diary. There is no hurry: wrong tries never delete anything, and it may come back to you. If you have a backup, you can restore it. Otherwise the only way to start again is to delete all data."
        />
        <Stack gap="sm">
          <Button label="Try again" onPress={onBack} />
          <LastResorts open={open} pages={['restore', 'erase']} />
        </Stack>
      </Centred>
    </Screen>
  );
}
