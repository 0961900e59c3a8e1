import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import type { ImportPlan } from '@/domain/imports/plan';
import type { Reading } from '@/domain/imports/reading';
import { counted } from '@/domain/text/words';
import { Card } from '@/ui/Card';
import { IconLine } from '@/ui/IconLine';
import { RadioList } from '@/ui/RadioList';
import { Stat } from '@/ui/Stat';
import { useFormats } from '../common/device';
import { CheckInSample, MedicationSample } from './Samples';
import { StepScreen } from './StepScreen';
import { UnusableRows } from './UnusableRows';
import type { ImportFlow } from './useImportFlow';

interface Props {
  flow: ImportFlow;
  reading: Reading;
  plan: ImportPlan;
}

export function Preview({ flow, reading, plan }: Props) {
  const formats = useFormats();
  const [replace, setReplace] = useState(false);
  const hasDoses = reading.doses.length > 0;
  const entries = hasDoses ? reading.doses : reading.checkIns;
  const { fresh, differing, alreadyThere } = hasDoses ? plan.doses : plan.checkIns;
  const some = (count: number) => counted(count, hasDoses ? 'dose' : 'check-in');
  const toAdd = fresh.length + (replace ? differing.length : 0);
  const days = formats.range({ from: entries[0]?.day ?? '', to: entries.at(-1)?.day ?? '' });

  const leftOut = [
    { count: alreadyThere, why: 'already in your diary' },
    {
      count: plan.tracked,
      why: 'left out, since your diary tracked that medication on those days',
    },
    { count: plan.future, why: 'left out for being dated after today' },
  ].filter(({ count }) => count > 0);

  return (
    <StepScreen
      flow={flow}
      working="Importing"
      action={{
        label: toAdd > 0 ? `Import ${some(toAdd)}` : 'Nothing new to import',
        disabled: toAdd === 0,
        onPress: () => void flow.confirm(replace),
      }}
    >
      <Card tone="soft" title={reading.format}>
        <Stat figure={some(entries.length)} caption={days} />
        {leftOut.map(({ count, why }) => (
          <IconLine key={why} icon={Info}>{`${some(count)} ${why}`}</IconLine>
        ))}
      </Card>

      {differing.length > 0 && (
        <Card
          title={`Your diary differs on ${hasDoses ? some(differing.length) : counted(differing.length, 'day')}`}
        >
          <RadioList
            label="Where the diary and the file differ"
            options={[
              { value: false, label: 'Keep what is in my diary' },
              { value: true, label: 'Replace it with the file’s', hint: 'Undo brings yours back' },
            ]}
            value={replace}
            onChange={setReplace}
          />
        </Card>
      )}

      {reading.unusable.length > 0 && <UnusableRows rows={reading.unusable} />}
      {hasDoses ? (
        <MedicationSample doses={reading.doses} />
      ) : (
        <CheckInSample checkIns={reading.checkIns} />
      )}
    </StepScreen>
  );
}
