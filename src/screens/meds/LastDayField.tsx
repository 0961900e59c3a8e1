import type { Medication } from '@/domain/medications/schema';
import { endDayOf } from '@/domain/medications/versions';
import type { Day } from '@/domain/time/days';
import { DateField } from '@/ui/DateField';
import { useFormats, useToday } from '../common/device';

interface Props {
  medication: Medication;
  value: Day | null;
  onChange: (day: Day | null) => void;
}

/** With a refill of a medication that has an end date, which would otherwise still stop it. */
export function LastDayField({ medication, value, onChange }: Props) {
  const formats = useFormats();
  const today = useToday();
  const planned = endDayOf(medication);
  if (planned === null) return null;
  return (
    <DateField
      label="Last day"
      value={value}
      text={value ? formats.date(value) : 'No end date'}
      min={today}
      hint={`Until now, its doses and reminders were to end ${formats.onDate(planned, today)}.`}
      onChange={onChange}
      onClear={() => onChange(null)}
    />
  );
}
