import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { onKeys } from './keys';
import { makeStyles } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
  fadesWhenDisabled?: boolean;
}

/** The base of every control: a role, a pressed state, a focus ring, and Space as well as Enter. */
export function Touchable({
  role = 'button',
  onPress,
  disabled,
  fadesWhenDisabled = true,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      {...(role !== 'button' && !disabled && onKeys({ ' ': onPress }))}
      {...rest}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        disabled && fadesWhenDisabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  base: {
    outlineColor: colors.accent,
    outlineOffset: 2,
    borderRadius: radii.cell,
    maxWidth: '100%',
  },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
}));
