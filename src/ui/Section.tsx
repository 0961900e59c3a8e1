import type { ReactNode } from 'react';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { spacing } from './theme';

interface Props {
  title: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, trailing, children }: Props) {
  return (
    <Stack gap="sm">
      <Row
        justify="space-between"
        style={{ paddingHorizontal: spacing.xs, paddingTop: spacing.xs }}
      >
        <Text variant="label" tone="muted" heading={2}>
          {title}
        </Text>
        {trailing}
      </Row>
      <Stack>{children}</Stack>
    </Stack>
  );
}
