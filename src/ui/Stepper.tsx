import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { withText } from './textUnits';

interface Props {
  /** Names the buttons: "Decrease sleep", "Increase sleep". It is not drawn. */
  label: string;
  value: number | null;
  /** The value in words, or what to show when there is none. */
  text: string;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** Where the first press lands when there is no value yet. */
  start?: number;
}

export function Stepper({ label, value, text, onChange, min, max, step = 1, start = min }: Props) {
  const move = (by: number) =>
    onChange(value === null ? start : Math.min(max, Math.max(min, value + by)));
  return (
    <Row wrap={false} gap="xs">
      <IconButton
        icon={Minus}
        variant="soft"
        showsPressFirst={false}
        label={`Decrease ${label}`}
        disabled={value !== null && value <= min}
        onPress={() => move(-step)}
      />
      <Text
        variant={value === null ? 'caption' : 'bodyStrong'}
        tone={value === null ? 'muted' : 'text'}
        align="center"
        aria-live="polite"
        style={{ width: withText(84) }}
      >
        {text}
      </Text>
      <IconButton
        icon={Plus}
        variant="soft"
        showsPressFirst={false}
        label={`Increase ${label}`}
        disabled={value !== null && value >= max}
        onPress={() => move(step)}
      />
    </Row>
  );
}
