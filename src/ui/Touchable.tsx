import { type ReactNode, type Ref, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { afterPaint } from './afterPaint';
import { onKeys } from './keys';
import { makeStyles } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
  fadesWhenDisabled?: boolean;
  /**
   * Paints the pressed state before calling `onPress`, and ignores presses in between.
   * Disable it only if `onPress` renders little, as for a control that is tapped repeatedly.
   */
  showsPressFirst?: boolean;
}

/** The base of every control: a role, a pressed state, a focus ring, and Space as well as Enter. */
export function Touchable({
  role = 'button',
  onPress,
  disabled,
  fadesWhenDisabled = true,
  showsPressFirst = true,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const [isActing, setActing] = useState(false);
  function press() {
    if (!showsPressFirst) return onPress?.();
    if (isActing) return;
    setActing(true);
    afterPaint(() => {
      setActing(false);
      onPress?.();
    });
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      {...(role !== 'button' && !disabled && onKeys({ ' ': onPress }))}
      {...rest}
      style={({ pressed }) => [
        styles.base,
        style,
        (pressed || isActing) && styles.pressed,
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
