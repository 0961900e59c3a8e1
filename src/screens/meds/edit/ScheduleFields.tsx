import { useController, useWatch } from 'react-hook-form';
import { weekdaysOf } from '@/domain/medications/words';
import { Chip } from '@/ui/Chip';
import { Columns } from '@/ui/Columns';
import { FieldError } from '@/ui/FieldError';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useFormats } from '../../common/device';
import { FormText } from '../../common/FormText';
import { FormPicker, FormSegments, PERIOD_OPTIONS } from '../fields';
import { TimesFields } from './TimesFields';
import type { MedicationForm } from './useMedicationForm';

const MODES = [
  { value: 'daily', label: 'Every day' },
  { value: 'someDays', label: 'Some days' },
  { value: 'asNeeded', label: 'As needed' },
] as const;

const PATTERNS = [
  { value: 'weekdays', label: 'Days of week' },
  { value: 'interval', label: 'Interval' },
  { value: 'cycle', label: 'On and off' },
] as const;

type Props = Pick<MedicationForm, 'control'>;

export function ScheduleFields({ form }: { form: MedicationForm }) {
  const { control } = form;
  const mode = useWatch({ control, name: 'mode' });
  return (
    <Section title="Schedule">
      <FormSegments control={control} name="mode" label="Schedule" options={MODES} />
      {mode === 'someDays' && <SomeDays control={control} />}
      {mode === 'asNeeded' ? <Limits control={control} /> : mode && <TimesFields form={form} />}
    </Section>
  );
}

function SomeDays({ control }: Props) {
  const pattern = useWatch({ control, name: 'pattern' });
  return (
    <>
      <FormSegments control={control} name="pattern" label="Which days" options={PATTERNS} />
      {pattern === 'interval' && (
        <Columns minWidth={130}>
          <FormText control={control} name="every" label="Every" inputMode="numeric" />
          <FormSegments control={control} name="period" label="Period" options={PERIOD_OPTIONS} />
        </Columns>
      )}
      {pattern === 'cycle' && (
        <Columns minWidth={130}>
          <FormText control={control} name="daysOn" label="Days on" inputMode="numeric" />
          <FormText control={control} name="daysOff" label="Days off" inputMode="numeric" />
        </Columns>
      )}
      {pattern === 'weekdays' ? (
        <Weekdays control={control} />
      ) : (
        <FormPicker
          control={control}
          name="firstDay"
          label="Counted from"
          empty="The start date"
          hint={
            pattern === 'cycle' ? 'The first day of a cycle.' : 'The day of your last or next dose.'
          }
        />
      )}
    </>
  );
}

function Weekdays({ control }: Props) {
  const formats = useFormats();
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const chosen = field.value;
  const toggle = (day: number) =>
    field.onChange(chosen.includes(day) ? chosen.filter((each) => each !== day) : [...chosen, day]);
  return (
    <>
      <Row>
        {weekdaysOf(formats).map(({ weekday, name }) => (
          <Chip
            key={weekday}
            label={name}
            selected={chosen.includes(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

function Limits({ control }: Props) {
  return (
    <>
      <Columns minWidth={140}>
        <FormText
          control={control}
          name="maxDosesPerDay"
          label="Maximum doses in 24 h"
          inputMode="numeric"
        />
        <FormText
          control={control}
          name="minGapHours"
          label="Minimum gap (hours)"
          inputMode="decimal"
        />
      </Columns>
      <Text variant="caption" tone="muted">
        Optional, if your prescriber gave you limits. Past one, the diary tells you and still
        records the dose.
      </Text>
    </>
  );
}
