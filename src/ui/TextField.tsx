import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { characterCount } from '@/domain/text/characters';
import { FieldNotes } from './FieldNotes';
import { useFieldStyles } from './fieldStyles';
import { PrivateInput, type PrivateInputProps } from './PrivateInput';
import { Row } from './Row';
import { Text } from './Text';
import { withText } from './textUnits';
import { spacing } from './theme';

interface Props extends Omit<PrivateInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  name?: string;
  error?: string;
  hint?: string;
  /** Shows a counter. Longer text is never cut: the form refuses it with an error. */
  limit?: number;
  /** Marks a value that was read by machine and needs a look. `hint` says why. */
  doubtful?: boolean;
  /** The lines that a multiline field starts with. */
  lines?: number;
}

/** The input reaches up under its label, so that the whole box takes a tap. */
const LABEL_OVERLAP = 24;

export function TextField({
  label,
  name,
  error,
  hint,
  limit,
  doubtful,
  lines = 2,
  onFocus,
  onBlur,
  ...input
}: Props) {
  const field = useFieldStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const length = characterCount(input.value);
  const counted = limit !== undefined && (input.multiline || length >= limit * 0.8);
  const flagged = !!error || doubtful;
  return (
    <FieldNotes error={error} hint={hint} doubtful={doubtful} noteId={noteId}>
      <View
        style={[
          field.box,
          flagged && field.flagged,
          doubtful && field.doubtful,
          focused && field.focused,
        ]}
      >
        <Row justify="space-between" style={styles.labels}>
          <Text aria-hidden variant="small" tone={flagged ? 'notice' : 'muted'}>
            {label}
          </Text>
          {doubtful && (
            <Text variant="small" tone="notice" style={styles.strong}>
              Check this
            </Text>
          )}
          {counted && (
            <Text
              variant="small"
              tone={length > limit ? 'notice' : 'muted'}
            >{`${length} / ${limit}`}</Text>
          )}
        </Row>
        <PrivateInput
          aria-label={name ?? label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          scrollEnabled={input.multiline ? false : undefined}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && { minHeight: withText(lines * 22 + 32) }]}
        />
      </View>
    </FieldNotes>
  );
}

const styles = StyleSheet.create({
  labels: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, pointerEvents: 'none' },
  strong: { fontWeight: '700' },
  input: {
    marginTop: -LABEL_OVERLAP,
    paddingTop: LABEL_OVERLAP,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
