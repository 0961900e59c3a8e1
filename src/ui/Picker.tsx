import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { PickerProps } from './pickerProps';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

// The picker runs in UTC: the engine keeps its old time zone after travel, which would shift a day.
const FORMATS = {
  date: {
    fallback: '2026-01-01',
    read: (day: string) => new Date(`${day}T12:00:00Z`),
    write: (date: Date) => date.toISOString().slice(0, 10),
  },
  time: {
    fallback: '09:00',
    read: (time: string) => new Date(`2000-01-01T${time}:00Z`),
    write: (date: Date) => date.toISOString().slice(11, 16),
  },
};

function within(value: string, min = value, max?: string) {
  if (value < min) return min;
  return max && value > max ? max : value;
}

/** Makes its children open the phone's own date or time picker. */
export function Picker({
  mode,
  label,
  value,
  text,
  onChange,
  min,
  max,
  start,
  children,
}: PickerProps) {
  const { colors, dark } = useTheme();
  const [picked, setPicked] = useState<string>();
  const { read, write, fallback } = FORMATS[mode];
  const options = {
    mode,
    timeZoneName: 'UTC',
    minimumDate: min ? read(min) : undefined,
    maximumDate: max ? read(max) : undefined,
  };

  // Android's picker is a window of its own, which would otherwise stay up over the lock.
  const dismiss = useRef<() => void>(undefined);
  useEffect(() => () => dismiss.current?.(), []);

  const open = () => {
    const first = within(value || start || max || min || fallback, min, max);
    if (Platform.OS !== 'android') return setPicked(first);
    dismiss.current = () => void DateTimePickerAndroid.dismiss(mode).catch(() => false);
    DateTimePickerAndroid.open({
      ...options,
      value: read(first),
      onValueChange: (_, date) => onChange(write(date)),
    });
  };
  const finish = (chosen: string) => {
    setPicked(undefined);
    onChange(chosen);
  };

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={text} onPress={open}>
        {children}
      </Touchable>
      {picked !== undefined && (
        <Dialog
          title={label}
          onClose={() => setPicked(undefined)}
          footer={<Button label="Done" onPress={() => finish(picked)} />}
        >
          <DateTimePicker
            {...options}
            value={read(picked)}
            onValueChange={(_, date) => setPicked(write(date))}
            display={mode === 'date' ? 'inline' : 'spinner'}
            accentColor={colors.accent}
            themeVariant={dark ? 'dark' : 'light'}
            style={{ alignSelf: 'center' }}
          />
        </Dialog>
      )}
    </>
  );
}
