import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { ChipShape } from './ChipShape';
import { FieldNotes } from './FieldNotes';
import { FieldShape } from './FieldShape';
import type { IconGlyph } from './Icon';
import { IconButton } from './IconButton';
import { Picker } from './Picker';
import type { PickerProps } from './pickerProps';
import { Row } from './Row';

export interface PickerFieldProps extends Omit<PickerProps, 'mode' | 'children'> {
  /** Draws a chip, whose label is for screen readers only. */
  chip?: boolean;
  /** Given, a button beside the value takes it away. */
  onClear?: () => void;
  clearLabel?: string;
  error?: string;
  hint?: string;
}

type Props = PickerFieldProps & { mode: PickerProps['mode']; icon: IconGlyph };

export function PickerField({ chip, onClear, clearLabel, error, hint, icon, ...picker }: Props) {
  const { label, text, value } = picker;
  return (
    <FieldNotes error={error} hint={hint}>
      <Row wrap={false} gap="none">
        <View style={chip ? { flexShrink: 1 } : { flex: 1 }}>
          <Picker {...picker}>
            {chip ? (
              <ChipShape label={text} icon={icon} />
            ) : (
              <FieldShape label={label} text={text} icon={icon} flagged={!!error} />
            )}
          </Picker>
        </View>
        {onClear && !!value && (
          <IconButton
            icon={X}
            tone="muted"
            label={clearLabel ?? `Clear ${label}`}
            onPress={onClear}
          />
        )}
      </Row>
    </FieldNotes>
  );
}
