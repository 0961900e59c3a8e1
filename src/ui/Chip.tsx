import Check from 'lucide-react-native/icons/check';
import { ChipShape } from './ChipShape';
import type { IconGlyph } from './Icon';
import { radii } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** Given, the chip is a checkbox. Left out, it is a button. */
  selected?: boolean;
  /** One of a set in which only one can be chosen. */
  radio?: boolean;
  icon?: IconGlyph;
  name?: string;
  disabled?: boolean;
}

export function Chip({ label, selected, radio, icon, name, ...rest }: Props) {
  const choiceRole = radio ? 'radio' : 'checkbox';
  const chosenLook = radio ? 'solid' : 'soft';
  return (
    <Touchable
      {...rest}
      role={selected === undefined ? 'button' : choiceRole}
      aria-checked={selected}
      aria-label={name ?? label}
      style={{ borderRadius: radii.pill }}
    >
      <ChipShape
        label={label}
        icon={selected && !radio ? Check : icon}
        look={selected ? chosenLook : 'plain'}
      />
    </Touchable>
  );
}
