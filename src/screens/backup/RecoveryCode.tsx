import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

export function RecoveryCode({ code }: { code: string }) {
  return (
    <Card tone="soft" title="Your recovery code">
      <Text
        selectable
        variant="figure"
        align="center"
        style={{ letterSpacing: 1.5, paddingVertical: spacing.sm }}
      >
        {`${code.slice(0, code.length / 2)}\n${code.slice(code.length / 2 + 1)}`}
      </Text>
      <Text>
        Write it down, or put it in a password manager, somewhere other than this device. Without it
        nobody can open your backups, not even you.
      </Text>
    </Card>
  );
}
