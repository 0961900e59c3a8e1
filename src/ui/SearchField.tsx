import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useFieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PrivateInput } from './PrivateInput';
import { radii, size, spacing } from './theme';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...input }: Props) {
  const field = useFieldStyles();
  const ref = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const clear = () => {
    input.onChangeText('');
    ref.current?.focus();
  };
  return (
    <View style={[field.box, styles.pill, focused && field.focused]}>
      <Icon icon={Search} tone="muted" />
      <PrivateInput
        {...input}
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {input.value !== '' && (
        <IconButton icon={X} tone="muted" label="Clear text" onPress={clear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
  },
  input: { flex: 1, minHeight: size.target, paddingHorizontal: spacing.sm },
});
