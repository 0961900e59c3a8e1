import Braces from 'lucide-react-native/icons/braces';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import ImageOff from 'lucide-react-native/icons/image-off';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Sheet from 'lucide-react-native/icons/sheet';
import { buildRawExport, type RawExportKind } from '@/diary/rawExport';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { IconLine } from '@/ui/IconLine';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Progress } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { useToast } from '@/ui/toast';
import { useLongJob } from '../common/useLongJob';
import { useFormats, usePorts } from '../common/device';
import { useDiary, useSnapshot } from '../common/diary';
import type { ScreenProps } from '../common/navigation';
import { useHandOver } from '../common/useHandOver';

const CHOICES = [
  {
    kind: 'checkIns',
    icon: Sheet,
    title: 'Check-ins as CSV',
    subtitle: 'One table for a spreadsheet. It can be imported again.',
  },
  {
    kind: 'tables',
    icon: FolderArchive,
    title: 'Everything as CSV',
    subtitle: 'A zip with a table each for check-ins, doses, medications, visits and the rest',
  },
  {
    kind: 'json',
    icon: Braces,
    title: 'Everything as JSON',
    subtitle: 'Every record exactly as it is stored, for other programs',
  },
] as const;

export function RawExportScreen({ navigation }: ScreenProps<'RawExport'>) {
  const ports = usePorts();
  const diary = useDiary();
  const formats = useFormats();
  const handOver = useHandOver();
  const toast = useToast();
  const { busy, progress, failure, run, cancel } = useLongJob();
  const isDamaged = useSnapshot((snapshot) => snapshot.damaged).length > 0;

  const save = (kind: RawExportKind) =>
    run(async (pace) => {
      const file = await buildRawExport(kind, await ports.files(), { diary, formats, pace });
      try {
        if (await handOver(file)) toast('File exported');
      } finally {
        await file.release();
      }
    });

  return (
    <Screen
      title="Raw export"
      onBack={() => navigation.goBack()}
      footer={busy && <Progress label="Making the file" value={progress} onCancel={cancel} />}
    >
      <Banner
        icon={LockOpen}
        title="These files are not encrypted"
        message="Anyone who gets hold of one can read what is in it. To keep a safe copy of your diary, make a backup instead."
      />
      {isDamaged && (
        <Banner message="Part of your diary is unreadable on this device, and is not in these files." />
      )}
      <Card divided>
        {CHOICES.map(({ kind, icon, ...words }) => (
          <ListRow
            key={kind}
            {...words}
            leading={<IconTile icon={icon} />}
            onPress={() => void save(kind)}
          />
        ))}
      </Card>
      {!!failure && <Banner urgent title="Could not export" message={failure} />}
      <IconLine quiet icon={ImageOff}>
        The text of each prescription is included. Its photo is only in a backup.
      </IconLine>
    </Screen>
  );
}
