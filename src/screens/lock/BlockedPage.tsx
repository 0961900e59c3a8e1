import AppWindow from 'lucide-react-native/icons/app-window';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import { Platform } from 'react-native';
import type { Obstacle } from '@/diary/vault/vaultState';
import { Button } from '@/ui/Button';
import type { IconGlyph } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Centred } from './Centred';
import { Emblem } from './Emblem';
import { HelpButton } from './HelpButton';
import { type LastResort, LastResorts } from './LastResorts';
import type { Opens } from './pages';
import { useVault } from './vaultContext';

interface Explanation {
  icon: IconGlyph;
  title: string;
  message: string;
  resorts?: LastResort[];
}

const STORAGE_ADVICE =
  Platform.OS === 'web'
    ? 'The disk may be full, or the browser may withhold storage, as it does in some private windows and at addresses without https.'
    : 'Free some space or restart the phone, then try again.';

const EXPLANATIONS: Record<Obstacle, Explanation> = {
  keyMissing: {
    icon: KeyRound,
    title: 'This diary cannot be opened on this device',
    message:
      'The diary is here, but its key cannot be read. That can happen after a reinstall or a move to a new device, and sometimes a restart puts it right. Nothing has been changed.',
    resorts: ['restore', 'erase'],
  },
  damaged: {
    icon: HardDrive,
    title: 'This diary is damaged',
    message:
      'Its key is here, but nothing that is stored opens with it. Nothing has been changed. A backup can bring your diary back.',
    resorts: ['restore', 'erase'],
  },
  storage: {
    icon: HardDrive,
    title: 'The diary’s storage cannot be opened',
    message: `Nothing has been changed. ${STORAGE_ADVICE} If this goes on, the file may be damaged: after deleting all data you can restore a backup.`,
    resorts: ['erase'],
  },
  newerFormat: {
    icon: CircleArrowUp,
    title: 'This diary needs a newer version of the app',
    message: 'A newer version wrote it. Update the app to open it. Nothing has been changed.',
  },
  otherTab: {
    icon: AppWindow,
    title: 'Your diary is open in another tab',
    message: 'Carry on there, or close that tab and the diary will open here.',
  },
  eraseUnfinished: {
    icon: HardDrive,
    title: 'Deleting has not finished',
    message:
      'The diary’s key is gone, so nothing in it can be read. Some files or reminders are still to be removed.',
  },
};

export function BlockedPage({ obstacle, open }: Opens & { obstacle: Obstacle }) {
  const vault = useVault();
  const { resorts = [], ...words } = EXPLANATIONS[obstacle];
  return (
    <Screen>
      <Centred>
        <Emblem {...words} />
        {obstacle !== 'otherTab' && (
          <Stack gap="sm">
            <Button label="Try again" onPress={() => void vault.start()} />
            <LastResorts open={open} pages={resorts} />
          </Stack>
        )}
      </Centred>
      <Row justify="flex-end">
        <HelpButton open={open} />
      </Row>
    </Screen>
  );
}
