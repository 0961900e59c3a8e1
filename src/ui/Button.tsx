import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { buttonLook, type ButtonVariant } from './buttonLooks';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { size as sizes, spacing, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  /** Replaces the variant's colour for the label and icon. */
  tone?: ColorName;
  icon?: IconGlyph;
  busy?: boolean;
  disabled?: boolean;
  showsPressFirst?: boolean;
  /** What a screen reader says, where the label alone is unclear. It should contain the label. */
  name?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  tone,
  icon,
  busy,
  disabled,
  showsPressFirst,
  name,
  style,
}: Props) {
  const theme = useTheme();
  const look = buttonLook(variant, theme);
  const ink = tone ?? look.ink;
  const small = size === 'small';
  const largeText = variant === 'primary' ? 'headline' : 'bodyStrong';
  return (
    <Touchable
      // Disabling a busy button would drop the keyboard's focus.
      onPress={busy ? undefined : onPress}
      disabled={disabled}
      aria-busy={busy}
      showsPressFirst={showsPressFirst}
      aria-label={name ?? label}
      style={[styles.target, style]}
    >
      <View style={[look.shape, styles.drawn, styles[size], variant === 'text' && styles.bare]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={theme.colors[ink]} />
        ) : (
          icon && <Icon icon={icon} tone={ink} size={small ? 16 : sizes.icon} />
        )}
        <Text variant={small ? 'label' : largeText} tone={ink} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

// A full pill would cut into a label that has wrapped to several lines.
const borderRadius = sizes.primaryButton / 2;

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    justifyContent: 'center',
    borderRadius,
  },
  drawn: { flexDirection: 'row', paddingVertical: 6, paddingHorizontal: spacing.lg, borderRadius },
  large: { minHeight: sizes.primaryButton, gap: spacing.sm },
  small: { minHeight: sizes.chipDrawn, gap: 6 },
  bare: { paddingHorizontal: spacing.xs },
});
