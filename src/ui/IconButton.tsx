import { buttonLook, type ButtonVariant } from './buttonLooks';
import { Icon, type IconGlyph } from './Icon';
import { size, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';

interface Props {
  icon: IconGlyph;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  tone?: ColorName;
  disabled?: boolean;
  /** Turn off for a button that is pressed many times in a row. */
  showsPressFirst?: boolean;
}

export function IconButton({ icon, label, variant, tone, ...rest }: Props) {
  const look = buttonLook(variant ?? 'text', useTheme());
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[look.shape, { width: size.target, height: size.target }]}
    >
      <Icon icon={icon} tone={tone ?? (variant ? look.ink : 'text')} size={22} />
    </Touchable>
  );
}
