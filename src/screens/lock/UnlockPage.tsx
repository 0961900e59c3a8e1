import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { AskCode } from './AskCode';
import { Centred } from './Centred';
import { Emblem } from './Emblem';
import { HelpButton } from './HelpButton';
import type { Opens } from './pages';
import { HERE } from './place';
import { useAttempt } from '../common/useAttempt';
import { useBiometricMethod } from './useBiometricMethod';
import { useStateOf, useVault } from './vaultContext';

export function UnlockPage({ open, mayPrompt }: Opens & { mayPrompt: boolean }) {
  const vault = useVault();
  const { lock, covered } = useStateOf(vault);
  const method = useBiometricMethod();
  const { attempt } = useAttempt();
  const [spareIsLost, setSpareIsLost] = useState(false);
  const kind = lock?.kind ?? 'passcode';
  const offered = lock?.biometrics ? method : null;

  // Once only: the prompt itself takes the app out of the front and brings it back.
  const hasPrompted = useRef(false);
  const tryBiometrics = () => {
    hasPrompted.current = true;
    attempt(async () => setSpareIsLost((await vault.unlockWithBiometrics()) === 'lost'));
  };
  const prompt = useEffectEvent(tryBiometrics);
  useEffect(() => {
    if (mayPrompt && offered && !covered && !hasPrompted.current) prompt();
  }, [mayPrompt, offered, covered]);

  return (
    <Screen>
      <Centred>
        <Emblem title={`Enter your ${kind}`} message={`Your diary is encrypted ${HERE}`} />
        {spareIsLost && (
          <Banner
            urgent
            message={`The faces or fingerprints on this phone have changed, so your ${kind} is needed. You can turn biometrics on again under More.`}
          />
        )}
        <AskCode
          kind={kind}
          submitLabel="Unlock"
          check={vault.unlock}
          shortcut={
            offered && {
              label: `Unlock with ${offered}`,
              icon: offered === 'Face ID' ? ScanFace : FingerprintPattern,
              onPress: tryBiometrics,
            }
          }
        />
      </Centred>
      <Row justify="space-between">
        <Button
          label={`Forgot ${kind}?`}
          variant="text"
          size="small"
          onPress={() => open('forgot')}
        />
        <HelpButton open={open} />
      </Row>
    </Screen>
  );
}
