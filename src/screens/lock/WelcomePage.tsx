import CloudOff from 'lucide-react-native/icons/cloud-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconLine } from '@/ui/IconLine';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Centred } from './Centred';
import { Emblem } from './Emblem';
import { HelpButton } from './HelpButton';
import type { Opens } from './pages';
import { HERE } from './place';
import { useAttempt } from '../common/useAttempt';
import { useVault } from './vaultContext';

export function WelcomePage({ open }: Opens) {
  const vault = useVault();
  const { busy, failure, attempt } = useAttempt();
  return (
    <Screen>
      <Centred>
        <Emblem
          icon={NotebookPen}
          title="A diary that stays yours"
          message="Moods, visits and medications in one place"
        />
        <Card gap="md">
          <IconLine icon={ShieldCheck}>What you write is encrypted and kept {HERE}.</IconLine>
          <IconLine icon={CloudOff}>
            There is no account. Entries leave only when you share or back them up.
          </IconLine>
          <IconLine icon={LockKeyhole}>
            A passcode keeps other people out. You can add one now or later.
          </IconLine>
        </Card>
        {!!failure && <Banner urgent message={failure} />}
        <Stack gap="sm">
          <Button label="Set a passcode" disabled={busy} onPress={() => open('setLock')} />
          <Button
            label="Not now"
            variant="outline"
            busy={busy}
            onPress={() => attempt(() => vault.createDiary(null))}
          />
        </Stack>
      </Centred>
      <Row justify="space-between">
        <Button
          label="Restore a backup"
          variant="text"
          size="small"
          onPress={() => open('restore')}
        />
        <HelpButton open={open} />
      </Row>
    </Screen>
  );
}
