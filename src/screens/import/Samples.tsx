import BellOff from 'lucide-react-native/icons/bell-off';
import Pill from 'lucide-react-native/icons/pill';
import { useMemo } from 'react';
import type { ImportedCheckIn, ImportedDose } from '@/domain/imports/reading';
import { dotted } from '@/domain/text/words';
import { Card } from '@/ui/Card';
import { IconLine } from '@/ui/IconLine';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { MoodSwatch } from '@/ui/MoodSwatch';
import { Section } from '@/ui/Section';
import { useFormats } from '../common/device';

const DAYS_SHOWN = 3;
/** More than two lines hold. Laying out the rest of a very long note would only cost time. */
const NOTE_START = 300;

/** A few days as they will be stored, so that a wrong scale or date order shows. */
export function CheckInSample({ checkIns }: { checkIns: readonly ImportedCheckIn[] }) {
  const formats = useFormats();
  return (
    <Section title="The latest days in the file">
      <Card divided>
        {checkIns
          .slice(-DAYS_SHOWN)
          .reverse()
          .map(({ day, score, note }) => (
            <ListRow
              key={day}
              leading={<MoodSwatch score={score} />}
              title={formats.weekdayDate(day)}
              subtitle={note.slice(0, NOTE_START).replace(/\s+/g, ' ')}
              subtitleLines={2}
            />
          ))}
      </Card>
    </Section>
  );
}

function tally(doses: readonly ImportedDose[]) {
  const byName = new Map<string, Record<ImportedDose['outcome'], number>>();
  for (const { medication, outcome } of doses) {
    const counts = byName.get(medication) ?? { taken: 0, skipped: 0, missed: 0 };
    counts[outcome]++;
    byName.set(medication, counts);
  }
  return [...byName];
}

export function MedicationSample({ doses }: { doses: readonly ImportedDose[] }) {
  const medications = useMemo(() => tally(doses), [doses]);
  return (
    <Section title="Medications in the file">
      <Card divided>
        {medications.map(([name, counts]) => (
          <ListRow
            key={name}
            leading={<IconTile icon={Pill} />}
            title={name}
            subtitle={dotted(
              ...Object.entries(counts).map(
                ([outcome, count]) => count > 0 && `${count} ${outcome}`,
              ),
            )}
          />
        ))}
      </Card>
      <IconLine quiet icon={BellOff}>
        They come as history only, with no reminders. If you still take one, open it under Meds and
        choose Start tracking.
      </IconLine>
    </Section>
  );
}
