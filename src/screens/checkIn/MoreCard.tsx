import { memo, useState } from 'react';
import { type Control, Controller, type UseFormGetValues } from 'react-hook-form';
import { View } from 'react-native';
import type { CheckInFields } from '@/domain/checkIns/form';
import type { CheckInAnswers } from '@/domain/checkIns/schema';
import { RATING_NAMES, RATINGS, SEVERITY_NAMES } from '@/domain/checkIns/terms';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Disclosure } from '@/ui/Disclosure';
import { Row } from '@/ui/Row';
import { Segmented } from '@/ui/Segmented';
import { Stack } from '@/ui/Stack';
import { Stepper } from '@/ui/Stepper';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { withText } from '@/ui/textUnits';
import { spacing } from '@/ui/theme';
import { useFormats } from '../common/device';
import { SideEffects } from './SideEffects';

// A phone's screen reader does not speak a group's name, so each choice carries it.
const severitiesOf = (rating: string) =>
  SEVERITY_NAMES.map((label, value) => ({ label, value, name: `${rating}: ${label}` }));

const hasMore = (values: CheckInFields) =>
  values.raise ||
  values.sleepHours !== null ||
  values.sideEffects.length > 0 ||
  RATINGS.some((rating) => values[rating] !== null);

interface Props {
  control: Control<CheckInFields, unknown, CheckInAnswers>;
  getValues: UseFormGetValues<CheckInFields>;
}

/** Each field subscribes to its own value, so a change re-renders only that field. */
export const MoreCard = memo(function MoreCard({ control, getValues }: Props) {
  const [open, setOpen] = useState(() => hasMore(getValues()));
  return (
    <Card divided>
      <Disclosure
        label="More"
        detail={open ? 'All optional' : 'Sleep, anxiety, side effects'}
        open={open}
        onChange={setOpen}
      />
      {open && (
        <Stack gap="sm" style={{ paddingVertical: spacing.sm }}>
          <Controller
            control={control}
            name="sleepHours"
            render={({ field }) => <Sleep hours={field.value} onChange={field.onChange} />}
          />
          {RATINGS.map((rating) => (
            <Row key={rating}>
              <Text style={{ flexGrow: 1, flexBasis: withText(72) }}>{RATING_NAMES[rating]}</Text>
              <View style={{ flexGrow: 3, flexShrink: 1, flexBasis: withText(240) }}>
                <Controller
                  control={control}
                  name={rating}
                  render={({ field }) => (
                    <Segmented
                      compact
                      label={RATING_NAMES[rating]}
                      options={severitiesOf(RATING_NAMES[rating])}
                      value={field.value}
                      onChange={field.onChange}
                      onClear={() => field.onChange(null)}
                    />
                  )}
                />
              </View>
            </Row>
          ))}
          <Controller
            control={control}
            name="sideEffects"
            render={({ field }) => <SideEffects chosen={field.value} onChange={field.onChange} />}
          />
        </Stack>
      )}
      {open && (
        <Controller
          control={control}
          name="raise"
          render={({ field }) => (
            <SwitchRow label="Raise at next visit" value={field.value} onChange={field.onChange} />
          )}
        />
      )}
    </Card>
  );
});

interface SleepProps {
  hours: number | null;
  onChange: (hours: number | null) => void;
}

function Sleep({ hours, onChange }: SleepProps) {
  const formats = useFormats();
  const unit = hours === 1 ? 'hour' : 'hours';
  return (
    <Row justify="space-between">
      <Row gap="lg">
        <Text>Sleep</Text>
        {hours !== null && (
          <Button
            label="Clear"
            name="Clear sleep"
            variant="text"
            size="small"
            tone="muted"
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      <Stepper
        label="sleep"
        value={hours}
        text={hours === null ? 'Not noted' : `${formats.number(hours)} ${unit}`}
        min={0}
        max={24}
        step={0.5}
        start={7}
        onChange={onChange}
      />
    </Row>
  );
}
