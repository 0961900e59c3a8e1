import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { makeStyles, useTheme } from './theme';

export type PrivateInputProps = TextInputProps & { ref?: Ref<TextInput> };

const inBrowser = Platform.OS === 'web';

/** A bare input that keeps its text from autofill and from a browser's online spelling check. */
export function PrivateInput({ style, ...rest }: PrivateInputProps) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  return (
    <TextInput
      autoComplete="off"
      importantForAutofill="no"
      spellCheck={inBrowser ? false : undefined}
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      {...rest}
      style={[styles.input, rest.multiline && styles.grows, style]}
    />
  );
}

const useStyles = makeStyles(({ colors, type }) => ({
  // The box around the input draws the focus ring.
  input: { ...type.input, color: colors.text, minWidth: 0, outlineStyle: 'solid', outlineWidth: 0 },
  grows: { verticalAlign: 'top', ...(inBrowser && { fieldSizing: 'content' }) },
}));
