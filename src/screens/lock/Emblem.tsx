import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { IconGlyph } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

interface Props {
  icon?: IconGlyph;
  title: string;
  message: string;
  /** 2 under a bar that has the screen's own title. */
  level?: 1 | 2;
}

/** The icon and words at the top of each lock screen. */
export function Emblem({ icon = LockKeyhole, title, message, level = 1 }: Props) {
  return (
    <Stack gap="lg" align="center">
      <IconTile icon={icon} large />
      <Stack gap="xs" align="center">
        <Text variant="figure" heading={level} align="center">
          {title}
        </Text>
        <Text tone="muted" align="center">
          {message}
        </Text>
      </Stack>
    </Stack>
  );
}
