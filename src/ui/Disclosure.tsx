import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { size, spacing } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  detail?: string;
  open: boolean;
  onChange: (open: boolean) => void;
}

/** The row that folds and unfolds what follows it. */
export function Disclosure({ label, detail, open, onChange }: Props) {
  return (
    <Touchable
      aria-label={label}
      aria-expanded={open}
      accessibilityHint={detail}
      onPress={() => onChange(!open)}
      style={styles.row}
    >
      <Row align="baseline" style={styles.words}>
        <Text variant="headline">{label}</Text>
        {!!detail && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </Row>
      <Icon icon={open ? ChevronUp : ChevronDown} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    paddingVertical: spacing.sm,
  },
  words: { flex: 1 },
});
