import Trash from 'lucide-react-native/icons/trash';
import { memo, useCallback } from 'react';
import { Controller } from 'react-hook-form';
import { checkInDays } from '@/domain/checkIns/dates';
import { noteLimit } from '@/domain/checkIns/form';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { DateField } from '@/ui/DateField';
import { FieldError } from '@/ui/FieldError';
import { MoodSlider } from '@/ui/MoodSlider';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useFormats, useToday } from '../common/device';
import { DraftNotice } from '../common/DraftNotice';
import { FormText } from '../common/FormText';
import { MoreCard } from './MoreCard';
import { type CheckInFormOptions, useCheckInForm } from './useCheckInForm';

export const CheckInForm = memo(function CheckInForm(options: CheckInFormOptions) {
  const today = useToday();
  const formats = useFormats();
  const { draft, edited, values, dayError, save, remove, close } = useCheckInForm(options);
  const { form } = draft;
  const { from, to } = checkInDays(today);
  const ownDay = edited?.day ?? today;
  const { setValue } = form;
  const setScore = useCallback(
    (score: number) => setValue('score', score, { shouldValidate: true }),
    [setValue],
  );

  return (
    <Screen
      title="Check-in"
      onClose={() => void close()}
      actions={
        <DateField
          chip
          label="Date"
          value={values.day}
          text={
            values.day === today
              ? `Today, ${formats.date(today, today)}`
              : formats.weekdayDate(values.day, today)
          }
          min={ownDay < from ? ownDay : from}
          max={ownDay > to ? ownDay : to}
          onChange={(day) => form.setValue('day', day)}
        />
      }
      footer={
        <>
          <Controller
            control={form.control}
            name="score"
            render={({ fieldState }) => (
              <FieldError message={dayError ?? fieldState.error?.message} />
            )}
          />
          <Button
            label="Save check-in"
            busy={draft.saving}
            showsPressFirst={false}
            onPress={() => void save()}
          />
        </>
      }
    >
      {draft.restored && <DraftNotice onDiscard={draft.discard} />}
      <Card title="Mood" gap="none" trailing={<ScoreReading score={values.score} />}>
        <MoodSlider label="Mood" value={values.score} onChange={setScore} />
      </Card>
      <FormText
        control={form.control}
        name="note"
        label="Note (optional)"
        multiline
        limit={noteLimit(edited)}
      />
      <MoreCard control={form.control} getValues={form.getValues} />
      {edited && (
        <Button
          label="Delete check-in"
          variant="text"
          tone="destructive"
          icon={Trash}
          onPress={() => void remove()}
        />
      )}
    </Screen>
  );
});

function ScoreReading({ score }: { score: number | null }) {
  if (score === null) return <Text tone="muted">Tap or slide</Text>;
  return (
    <Text tone="muted">
      <Text variant="bodyStrong">{score}</Text> of 10
    </Text>
  );
}
