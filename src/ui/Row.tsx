import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { aligned, spacing, stylesBy, type Space } from './theme';

interface Props extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Turn off for an icon beside text, where the text itself should wrap. */
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', justify, wrap = true, style, ...rest }: Props) {
  const layout = [
    wrap ? styles.wrapping : styles.row,
    spacedAcross(gap),
    aligned(align),
    justified(justify),
  ];
  return <View {...rest} style={[layout, style]} />;
}

const row = { flexDirection: 'row', maxWidth: '100%' } as const;
const styles = StyleSheet.create({ row, wrapping: { ...row, flexWrap: 'wrap' } });
const spacedAcross = stylesBy((gap: Space) => ({
  columnGap: spacing[gap],
  rowGap: spacing[gap] / 2,
}));
const justified = stylesBy((justifyContent: FlexStyle['justifyContent']) => ({ justifyContent }));
