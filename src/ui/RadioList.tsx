import { View } from 'react-native';
import { RadioGroup } from './RadioGroup';
import { makeStyles } from './theme';
import { ToggleRow } from './ToggleRow';

interface Props<T> {
  /** Names the group for screen readers. It is not drawn. */
  label: string;
  options: readonly { value: T; label: string; hint?: string }[];
  value: T | null | undefined;
  onChange: (value: T) => void;
}

export function RadioList<T>({ label, options, value, onChange }: Props<T>) {
  const styles = useStyles();
  return (
    <RadioGroup label={label}>
      {options.map((option, index) => (
        <ToggleRow
          key={index}
          role="radio"
          label={option.label}
          hint={option.hint}
          value={option.value === value}
          onChange={() => onChange(option.value)}
        >
          <View style={[styles.ring, option.value === value && styles.chosen]} />
        </ToggleRow>
      ))}
    </RadioGroup>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ring: { width: 22, height: 22, borderRadius: 11, borderWidth: 1.5, borderColor: colors.outline },
  chosen: { borderWidth: 7, borderColor: colors.accent },
}));
