import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { spacing } from './theme';

export interface TopBarProps {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  onBack?: () => void;
  onClose?: () => void;
}

export function TopBar({ title, subtitle, actions, onBack, onClose }: TopBarProps) {
  return (
    <Row gap="none" justify="flex-end">
      <Row wrap={false} gap="xs" style={styles.start}>
        {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
        {onClose && <IconButton icon={X} label="Close" onPress={onClose} />}
        <View style={styles.words}>
          {!!title && (
            <Text variant="headline" heading={1}>
              {title}
            </Text>
          )}
          {!!subtitle && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
      </Row>
      <Row gap="none">{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  start: { flexGrow: 1, marginLeft: -spacing.md, marginRight: spacing.md },
  words: { flexShrink: 1 },
});
