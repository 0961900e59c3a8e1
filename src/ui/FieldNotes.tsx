import type { ReactNode } from 'react';
import { FieldError } from './FieldError';
import { Stack } from './Stack';
import { Text } from './Text';
import { spacing } from './theme';

interface Props {
  error?: string;
  hint?: string;
  doubtful?: boolean;
  /** Lets the field point at whichever note is showing. */
  noteId?: string;
  children: ReactNode;
}

/** A field with its error, or else its hint, underneath. */
export function FieldNotes({ error, hint, doubtful, noteId, children }: Props) {
  return (
    <Stack gap="xs">
      {children}
      <FieldError id={noteId} message={error} />
      {!error && !!hint && (
        <Text
          id={noteId}
          variant="caption"
          tone={doubtful ? 'notice' : 'muted'}
          style={{ paddingHorizontal: spacing.xs }}
        >
          {hint}
        </Text>
      )}
    </Stack>
  );
}
