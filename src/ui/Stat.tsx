import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  figure: string;
  caption: string;
  align?: 'left' | 'right';
}

export function Stat({ figure, caption, align }: Props) {
  return (
    <Stack accessible gap="none">
      <Text variant="figure" align={align}>
        {figure}
      </Text>
      <Text variant="caption" tone="muted" align={align}>
        {caption}
      </Text>
    </Stack>
  );
}
