import type { ReactNode } from 'react';
import { Stack } from '@/ui/Stack';
import { size, spacing } from '@/ui/theme';

/** A narrow column in the middle of a screen, which scrolls when it no longer fits. */
export function Centred({ children }: { children: ReactNode }) {
  return (
    <Stack
      gap="xl"
      style={{
        flexGrow: 1,
        justifyContent: 'center',
        alignSelf: 'center',
        width: '100%',
        maxWidth: size.dialogWidth,
        paddingTop: spacing.lg,
      }}
    >
      {children}
    </Stack>
  );
}
