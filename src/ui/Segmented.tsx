import { RadioGroup } from './RadioGroup';
import { Text } from './Text';
import { makeStyles } from './theme';
import { Touchable } from './Touchable';

interface Props<T> {
  /** Names the group for screen readers. It is not drawn. */
  label: string;
  options: readonly { value: T; label: string; name?: string }[];
  value: T | null | undefined;
  onChange: (value: T) => void;
  /** Given, pressing the chosen segment again takes the answer back. */
  onClear?: () => void;
  compact?: boolean;
  showsPressFirst?: boolean;
}

export function Segmented<T>({
  label,
  options,
  value,
  onChange,
  onClear,
  compact,
  showsPressFirst,
}: Props<T>) {
  const styles = useStyles();
  return (
    <RadioGroup label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            showsPressFirst={showsPressFirst}
            aria-checked={chosen}
            aria-label={option.name ?? option.label}
            onPress={chosen && onClear ? onClear : () => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text
              variant={compact ? 'small' : 'control'}
              tone={chosen ? 'onAccent' : 'muted'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </RadioGroup>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.sunken,
    borderRadius: radii.control,
  },
  segment: {
    flexGrow: 1,
    minHeight: 44,
    minWidth: 44,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  chosen: { backgroundColor: colors.accent },
}));
