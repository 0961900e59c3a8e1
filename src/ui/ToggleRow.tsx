import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { size, spacing } from './theme';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  name?: string;
}

interface Props extends ToggleProps {
  role: 'checkbox' | 'radio' | 'switch';
  /** The drawn box, dot or switch. */
  children: ReactNode;
}

/** The whole row is the control, so that a shaky hand cannot miss it. */
export function ToggleRow({ label, hint, value, onChange, name, children, ...rest }: Props) {
  return (
    <Touchable
      {...rest}
      // The hint says why it is disabled, so it has to stay readable.
      fadesWhenDisabled={false}
      aria-checked={value}
      aria-label={name ?? label}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={[styles.row, rest.role === 'switch' && styles.markLast]}
    >
      <View style={rest.disabled && styles.faded}>{children}</View>
      <View style={styles.words}>
        <Text variant={hint ? 'bodyStrong' : 'body'}>{label}</Text>
        {!!hint && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.target,
    paddingVertical: spacing.sm,
  },
  markLast: { flexDirection: 'row-reverse' },
  words: { flex: 1 },
  faded: { opacity: 0.45 },
});
