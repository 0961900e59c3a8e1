import { useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import type { PickerProps } from './pickerProps';
import { useTheme } from './theme';

/** A year is typed a digit at a time, and passes through 0002, 0020 and 0202. */
const COMPLETE = /^([1-9]\d{3}-\d\d-\d\d|\d\d:\d\d)$/;

/** Lays the browser's own input over its children, and shows it while someone types in it. */
export function Picker({ mode, label, value, onChange, min, max, children }: PickerProps) {
  const { colors, dark, radii, spacing, type } = useTheme();
  const [typed, setTyped] = useState<string>();
  const [shown, setShown] = useState(false);
  const style: CSSProperties = {
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    boxSizing: 'border-box',
    paddingInline: spacing.xs,
    border: 0,
    borderRadius: radii.control,
    outline: `2px solid ${colors.accent}`,
    background: colors.surface,
    color: colors.text,
    colorScheme: dark ? 'dark' : 'light',
    fontFamily: type.control.fontFamily,
    fontSize: type.control.fontSize,
    cursor: 'pointer',
    opacity: shown ? 1 : 0,
  };
  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        type={mode}
        aria-label={label}
        autoComplete="off"
        value={typed ?? value ?? ''}
        min={min}
        max={max ?? (mode === 'date' ? '9999-12-31' : undefined)}
        style={style}
        onFocus={() => setShown(true)}
        onKeyDown={() => setShown(true)}
        onClick={({ currentTarget }) => {
          // Some browsers have no time picker, so a time stays open for typing.
          setShown(mode === 'time');
          currentTarget.showPicker();
        }}
        onChange={({ target }) => {
          const complete = COMPLETE.test(target.value);
          setTyped(complete ? undefined : target.value);
          if (complete) onChange(target.value);
        }}
        onBlur={() => {
          setShown(false);
          setTyped(undefined);
        }}
      />
    </View>
  );
}
