import { useMemo, useState } from 'react';
import type { Medication } from '@/domain/medications/schema';
import { changeWindows, compareAround, WEEKS_EACH_SIDE } from '@/domain/summary/aroundChanges';
import type { Spread } from '@/domain/summary/mood';
import { datedChange, meanText } from '@/domain/summary/words';
import { counted } from '@/domain/text/words';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Columns } from '@/ui/Columns';
import { Divider } from '@/ui/Divider';
import { Stack } from '@/ui/Stack';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';
import { useFormats, useToday } from '../common/device';
import { useHistory } from '../common/diary';

const SHOWN_AT_FIRST = 2;

/** Shows nothing until a change has enough check-ins on both sides. */
export function AroundDoseChanges({ medication }: { medication: Medication }) {
  const formats = useFormats();
  const today = useToday();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const windows = useMemo(() => changeWindows(medication, today), [medication, today]);
  const checkIns = useHistory('checkIns', { from: windows[0]?.before.from ?? today, to: today });
  const comparisons = useMemo(
    () =>
      windows
        .map((window) => compareAround(window, checkIns?.entries ?? []))
        .filter(({ mood }) => mood)
        .reverse(),
    [windows, checkIns],
  );
  if (comparisons.length === 0) return null;

  const pair = (
    sides: Record<'before' | 'after', Spread>,
    name: string,
    unit: string,
    each: string,
  ) => (
    <Columns minWidth={120}>
      {Object.entries(sides).map(([side, spread]) => (
        <Stat
          key={side}
          figure={`${meanText(spread, formats)}${unit}`}
          caption={`${name} ${side}, ${counted(spread.count, each)}`}
        />
      ))}
    </Columns>
  );

  return (
    <Card
      title="Around dose changes"
      subtitle={`Means of up to ${WEEKS_EACH_SIDE} weeks on each side`}
      gap="md"
    >
      {comparisons.slice(0, shown).map(({ change, mood, sleep }) => (
        <Stack key={change.version.from} gap="sm">
          <Text variant="bodyStrong" heading={3}>
            {datedChange(change, formats, today)}
          </Text>
          {mood && pair(mood, 'Mood', '', 'day')}
          {sleep && pair(sleep, 'Sleep', ' h', 'night')}
          <Divider />
        </Stack>
      ))}
      {comparisons.length > shown && (
        <Button label="Show earlier changes" variant="text" onPress={() => setShown(2 * shown)} />
      )}
      <Text variant="caption" tone="muted">
        Many things affect mood and sleep. These figures do not show what caused a difference.
      </Text>
    </Card>
  );
}
