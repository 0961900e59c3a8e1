import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type Space } from './theme';

interface Props extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Turn off for an icon beside text, where the text itself should wrap. */
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', justify, wrap = true, style, ...rest }: Props) {
  const layout: FlexStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    maxWidth: '100%',
    columnGap: spacing[gap],
    rowGap: spacing[gap] / 2,
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...rest} style={[layout, style]} />;
}
