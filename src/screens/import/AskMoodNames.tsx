import { useState } from 'react';
import type { MoodName } from '@/domain/imports/reading';
import { ascending } from '@/domain/order';
import { counted } from '@/domain/text/words';
import { Card } from '@/ui/Card';
import { Segmented } from '@/ui/Segmented';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { StepScreen } from './StepScreen';
import type { ImportFlow } from './useImportFlow';

const STEPS = ['Worst', 'Low', 'Middle', 'Good', 'Best'].map((label, index) => ({
  label,
  value: index + 1,
}));

const ownNamesFirst = ascending(({ usualStep = 0 }: MoodName) => usualStep);

const usualSteps = (names: readonly MoodName[]) =>
  new Map(names.flatMap(({ key, usualStep }) => (usualStep ? [[key, usualStep]] : [])));

export function AskMoodNames({ flow, names }: { flow: ImportFlow; names: readonly MoodName[] }) {
  const [moodNames, setMoodNames] = useState(() => flow.lastReplies.moodNames ?? usualSteps(names));
  const unplaced = names.length - moodNames.size;
  return (
    <StepScreen
      flow={flow}
      action={{
        label: unplaced > 0 ? `${counted(unplaced, 'mood')} left to place` : 'Continue',
        disabled: unplaced > 0,
        onPress: () => void flow.reply({ moodNames }),
      }}
    >
      <Card
        gap="lg"
        title="Where does each mood belong?"
        subtitle="The file has your own names for moods, but not their levels. Several can share a level."
      >
        {[...names].sort(ownNamesFirst).map(({ key, name, uses }) => (
          <Stack key={key} gap="xs">
            <Text variant="bodyStrong">
              {name}{' '}
              <Text variant="caption" tone="muted">
                {counted(uses, 'entry', 'entries')}
              </Text>
            </Text>
            <Segmented
              compact
              label={name}
              options={STEPS.map((step) => ({ ...step, name: `${name}: ${step.label}` }))}
              value={moodNames.get(key)}
              onChange={(step) => setMoodNames(new Map(moodNames).set(key, step))}
            />
          </Stack>
        ))}
      </Card>
    </StepScreen>
  );
}
