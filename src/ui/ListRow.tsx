import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { size, spacing, type ColorName } from './theme';
import { Touchable } from './Touchable';

interface Props {
  title: ReactNode;
  /** Quiet text straight after the title, such as a strength. */
  detail?: string;
  subtitle?: ReactNode;
  /** Shortens a preview whose whole text is one tap away. */
  subtitleLines?: number;
  tone?: ColorName;
  leading?: ReactNode;
  /** Text or a badge. A control may go here only if the row has no `onPress`. */
  trailing?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
  name?: string;
}

export function ListRow({
  title,
  detail,
  subtitle,
  subtitleLines,
  tone,
  leading,
  trailing,
  onPress,
  chevron = !!onPress,
  name,
}: Props) {
  const content = (
    <>
      {leading}
      <Row style={styles.middle}>
        <Stack grow gap="none" style={styles.words}>
          <Text variant="bodyStrong" tone={tone}>
            {title}
            {!!detail && <Text tone="muted"> {detail}</Text>}
          </Text>
          {!!subtitle && (
            <Text variant="caption" tone="muted" numberOfLines={subtitleLines}>
              {subtitle}
            </Text>
          )}
        </Stack>
        {typeof trailing === 'string' ? (
          <Text variant="caption" tone="muted">
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </Row>
      {chevron && <Icon icon={ChevronRight} tone="muted" size={18} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} aria-label={name} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.primaryButton,
    paddingVertical: spacing.sm,
  },
  middle: { flex: 1 },
  words: { paddingVertical: spacing.xs },
});
