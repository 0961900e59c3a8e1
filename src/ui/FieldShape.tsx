import { StyleSheet, View } from 'react-native';
import { useFieldStyles } from './fieldStyles';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { spacing } from './theme';

interface Props {
  label: string;
  text: string;
  icon: IconGlyph;
  flagged: boolean;
}

/** A field whose value is picked rather than typed, as it is drawn. */
export function FieldShape({ label, text, icon, flagged }: Props) {
  const field = useFieldStyles();
  return (
    <View style={[field.box, styles.row, flagged && field.flagged]}>
      <View style={styles.words}>
        <Text variant="small" tone={flagged ? 'notice' : 'muted'}>
          {label}
        </Text>
        <Text variant="input">{text}</Text>
      </View>
      <Icon icon={icon} tone="muted" size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  words: { flex: 1 },
});
