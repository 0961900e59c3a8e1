import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pill from 'lucide-react-native/icons/pill';
import Sheet from 'lucide-react-native/icons/sheet';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';
import type { ImportRecord } from '@/domain/imports/schema';
import { ALL_DAYS } from '@/domain/time/days';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { IconLine } from '@/ui/IconLine';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { useHistory } from '../common/diary';
import { PastImports } from './PastImports';
import { StepScreen } from './StepScreen';
import type { ImportFlow } from './useImportFlow';
import { addedText } from './words';

const SOURCES = [
  {
    icon: Sun,
    title: 'Moods and notes',
    subtitle: 'The CSV export of Daylio or Bearable, or the JSON export of Pixy or Pixels',
  },
  {
    icon: Pill,
    title: 'Doses',
    subtitle: 'MedTimer’s events as CSV, or the MyTherapy archive, zipped or not',
  },
  {
    icon: Sheet,
    title: 'Your own spreadsheet',
    subtitle: 'Saved as CSV, with columns headed Date, Mood and, if you like, Note',
  },
];

interface Props {
  flow: ImportFlow;
  /** The import that was just made. */
  imported: ImportRecord | undefined;
  onBack: () => void;
}

export function ChooseFile({ flow, imported, onBack }: Props) {
  const navigation = useNavigation();
  const imports = useHistory('imports', ALL_DAYS)?.entries ?? [];
  const latest = flow.job.failure ? undefined : imports.find(({ id }) => id === imported?.id);
  const tab = latest?.added?.doses ? 'Meds' : 'Mood';

  return (
    <StepScreen
      flow={flow}
      onBack={onBack}
      action={{ label: 'Choose a file', onPress: () => void flow.pick() }}
    >
      {latest && (
        <Banner
          urgent
          tone="accent"
          icon={CircleCheck}
          message={`Imported ${addedText(latest)}.`}
          actions={[
            {
              label: `Open ${tab}`,
              onPress: () => navigation.navigate('Tabs', { screen: tab }, { pop: true }),
            },
          ]}
        />
      )}
      <Section title="Bring your history">
        <Card divided>
          {SOURCES.map(({ icon, ...words }) => (
            <ListRow key={words.title} leading={<IconTile icon={icon} />} {...words} />
          ))}
        </Card>
        <IconLine quiet icon={ShieldCheck}>
          The file is read on this device. You see what it holds before anything is added, and you
          can undo it afterwards.
        </IconLine>
      </Section>
      {imports.length > 0 && <PastImports imports={imports} />}
    </StepScreen>
  );
}
