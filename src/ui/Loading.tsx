import { ActivityIndicator } from 'react-native';
import { Stack } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme';

export function Loading({ label }: { label?: string }) {
  const { colors, spacing } = useTheme();
  return (
    <Stack align="center" style={{ flexGrow: 1, justifyContent: 'center', padding: spacing.xl }}>
      <ActivityIndicator aria-label={label ?? 'Loading'} color={colors.accent} size="large" />
      {!!label && (
        <Text tone="muted" align="center">
          {label}
        </Text>
      )}
    </Stack>
  );
}
