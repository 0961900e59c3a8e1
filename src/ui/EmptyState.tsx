import type { ReactNode } from 'react';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { spacing } from './theme';

interface Props {
  icon?: IconGlyph;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <Stack align="center" style={{ paddingVertical: spacing.xl, paddingHorizontal: spacing.sm }}>
      {icon && <IconTile icon={icon} large />}
      <Stack gap="xs" align="center">
        <Text variant="headline" align="center">
          {title}
        </Text>
        {!!message && (
          <Text tone="muted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {!!children && <Row justify="center">{children}</Row>}
    </Stack>
  );
}
