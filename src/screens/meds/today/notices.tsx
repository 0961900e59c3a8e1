import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Package from 'lucide-react-native/icons/package';
import Pill from 'lucide-react-native/icons/pill';
import { type Change, changesOf, changeText } from '@/domain/medications/changes';
import type { Medication } from '@/domain/medications/schema';
import { supplyText } from '@/domain/medications/supply';
import { scheduleText } from '@/domain/medications/words';
import { oneDay } from '@/domain/time/days';
import { dayOf } from '@/domain/time/wallClock';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { useFormats, useNow, useToday } from '../../common/device';
import { useSetting } from '../../common/diary';
import { useWrite } from '../../common/useWrite';
import { useSupply, useVisitShortfall } from '../hooks';

export function ZoneNotice() {
  const { zone } = useNow();
  const known = useSetting('zone');
  const write = useWrite();
  if (known === undefined || known === zone) return null;
  return (
    <Banner
      tone="accent"
      icon={Globe}
      title="Your time zone changed"
      message="Dose times now follow local time. Each dose shows when you last took it."
      actions={[{ label: 'Got it', onPress: () => void write((tx) => tx.set('zone', zone)) }]}
    />
  );
}

const STEP_TITLES: Partial<Record<Change['kind'], string>> = {
  started: 'starts today',
  dose: 'a new step begins today',
  schedule: 'a new schedule begins today',
  resumed: 'resumes today',
  stopped: 'today is the last day',
};

/** Tells of what was planned ahead. A change made today needs no telling. */
export function StepNotice({ medication }: { medication: Medication }) {
  const formats = useFormats();
  const day = useToday();
  if (dayOf(medication.trackedFrom) >= day) return null;
  const today = changesOf(medication, oneDay(day));
  const [change] = today;
  if (!change || today.some(({ version }) => version.appliedAt !== null)) return null;

  const schedule = scheduleText(change.version, formats);
  const title = STEP_TITLES[change.kind];
  return (
    title !== undefined && (
      <Banner
        tone="accent"
        icon={Pill}
        title={`${medication.name}: ${title}`}
        message={change.kind === 'dose' ? `${changeText(change, formats)}: ${schedule}` : schedule}
      />
    )
  );
}

export function RefillNotice({ medication }: { medication: Medication }) {
  const navigation = useNavigation();
  const formats = useFormats();
  const supply = useSupply(medication);
  const shortfall = useVisitShortfall(supply);
  if (!supply || (!supply.isLow && !shortfall)) return null;
  return (
    <Card divided>
      <ListRow
        leading={<IconTile icon={Package} tone={supply.isLow ? 'notice' : 'muted'} />}
        title={supply.isLow ? `Refill soon: ${medication.name}` : `${medication.name} supply`}
        subtitle={`${supplyText(supply, formats)}. ${shortfall ?? ''}`.trim()}
        onPress={() => navigation.navigate('MedicationDetail', { id: medication.id })}
      />
    </Card>
  );
}
