import type { ReactNode } from 'react';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { spacing } from './theme';

interface Props {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  level?: 1 | 2;
}

/** The large title of a tab, or of the record on a detail screen. */
export function PageTitle({ title, subtitle, trailing, level = 2 }: Props) {
  return (
    <Row>
      <Stack grow gap="none" style={{ paddingLeft: spacing.xs }}>
        <Text variant="title" heading={level}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant={level === 1 ? 'caption' : 'body'} tone="muted">
            {subtitle}
          </Text>
        )}
      </Stack>
      {!!trailing && <Row gap="xs">{trailing}</Row>}
    </Row>
  );
}
