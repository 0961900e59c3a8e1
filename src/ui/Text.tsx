import type { Ref } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { makeStyles, stylesBy, useTheme, type ColorName, type TextVariant } from './theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: ColorName;
  heading?: 1 | 2 | 3;
  align?: 'left' | 'center' | 'right';
  ref?: Ref<NativeText>;
}

/** A phone's largest setting more than triples text. What starts large stops at double. */
const LARGE: readonly TextVariant[] = ['title', 'figure', 'headline'];

export function Text({ variant = 'body', tone = 'text', heading, align, style, ...rest }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE.includes(variant) ? 2 : undefined}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[styles.wraps, styles[variant], coloured(colors[tone]), ranged(align), style]}
    />
  );
}

const coloured = stylesBy((color: string) => ({ color }));
const ranged = stylesBy((textAlign: Props['align']) => ({ textAlign }));
const useStyles = makeStyles(({ type }) => ({
  ...type,
  wraps: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
}));
