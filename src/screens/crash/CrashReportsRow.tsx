import Bug from 'lucide-react-native/icons/bug';
import { View } from 'react-native';
import { crashQueueOf } from '@/diary/crashQueue';
import { IconTile } from '@/ui/IconTile';
import { Row } from '@/ui/Row';
import { SwitchRow } from '@/ui/SwitchRow';
import { usePorts } from '../common/device';
import { useSetting } from '../common/diary';
import { useWrite } from '../common/useWrite';

export function CrashReportsRow() {
  const ports = usePorts();
  const write = useWrite();
  const isOn = useSetting('crashReports')?.on ?? false;
  const { available } = ports.crashReports;

  async function setOn(on: boolean) {
    const saved = await write((tx) => tx.set('crashReports', { on }));
    // Reports that stay behind on a failing disk are not sent while the switch is off.
    if (saved && !on) await crashQueueOf(ports)(() => []).catch(() => undefined);
  }

  return (
    <Row wrap={false} gap="md">
      <IconTile icon={Bug} />
      <View style={{ flex: 1 }}>
        <SwitchRow
          label="Crash reports"
          hint={
            available
              ? 'Sends the kind of error and its place in the code, never what you wrote'
              : 'Unavailable in this build. Nothing is sent.'
          }
          value={available && isOn}
          disabled={!available}
          onChange={(on) => void setOn(on)}
        />
      </View>
    </Row>
  );
}
