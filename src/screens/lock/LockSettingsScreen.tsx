import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { useState } from 'react';
import { Platform } from 'react-native';
import type { Code } from '@/diary/vault/Keyring';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/toast';
import type { ScreenProps } from '../common/navigation';
import { AskCode } from './AskCode';
import { Centred } from './Centred';
import { ChooseCode } from './ChooseCode';
import { Emblem } from './Emblem';
import { useBiometricMethod } from './useBiometricMethod';
import { useLock, useVault } from './vaultContext';

const WHEN = 'when it starts, and after 2 minutes in the background';

export function LockSettingsScreen({ navigation }: ScreenProps<'LockSettings'>) {
  const vault = useVault();
  const lock = useLock();
  const method = useBiometricMethod();
  const toast = useToast();
  const [step, setStep] = useState<'choose' | 'askToChange' | 'askToRemove'>();
  const backToSettings = () => setStep(undefined);

  async function setCode(code: Code | null) {
    await vault.setCode(code);
    backToSettings();
    if (code) toast(lock ? `New ${code.kind} set` : 'Lock turned on');
    else toast('Lock turned off');
  }

  if (step === 'choose') return <ChooseCode onChosen={setCode} onBack={backToSettings} />;

  if (step && lock) {
    const removing = step === 'askToRemove';
    return (
      <Screen title={removing ? 'Turn off lock' : `Change ${lock.kind}`} onBack={backToSettings}>
        <Centred>
          <Emblem
            level={2}
            title={`Enter your current ${lock.kind}`}
            message={
              removing
                ? 'Anyone who uses this device will then be able to open your diary.'
                : 'Then you can choose a new one.'
            }
          />
          <AskCode
            kind={lock.kind}
            submitLabel="Continue"
            check={vault.confirmCode}
            onRight={() => (removing ? setCode(null) : setStep('choose'))}
          />
        </Centred>
      </Screen>
    );
  }

  return (
    <Screen
      title="Lock"
      onBack={() => navigation.goBack()}
      footer={
        lock ? (
          <Button label="Lock now" onPress={() => vault.lockNow()} />
        ) : (
          <Button label="Set a passcode" onPress={() => setStep('choose')} />
        )
      }
    >
      <Card>
        {lock ? (
          <EmptyState
            icon={LockKeyhole}
            title="The lock is on"
            message={`The app asks for your ${lock.kind} ${WHEN}.`}
          />
        ) : (
          <EmptyState
            icon={LockKeyholeOpen}
            title="The lock is off"
            message={`Your diary is encrypted, but anyone who uses this device can open it. With a passcode, the app locks ${WHEN}.`}
          />
        )}
      </Card>
      {lock && (
        <Card divided>
          {method && (
            <SwitchRow
              label={`Unlock with ${method}`}
              hint="Any face or finger enrolled on this phone will open the diary."
              value={lock.biometrics}
              onChange={(on) => {
                vault
                  .setBiometrics(on)
                  .catch(() => toast('That did not work. Nothing was changed.'));
              }}
            />
          )}
          <ListRow title={`Change ${lock.kind}`} onPress={() => setStep('askToChange')} />
          <ListRow title="Turn off lock" onPress={() => setStep('askToRemove')} />
        </Card>
      )}
      {Platform.OS !== 'web' && (
        <Text variant="caption" tone="muted">
          While the lock is on, reminders still arrive and screenshots are blocked.
        </Text>
      )}
    </Screen>
  );
}
