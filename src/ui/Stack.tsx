import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { withText } from './textUnits';
import { aligned, spaced, type Space } from './theme';

interface Props extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  /** In a Row: take the spare width, and push neighbours to the next line rather than be squeezed. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, grow, style, ...rest }: Props) {
  return (
    <View
      {...rest}
      style={[styles.stack, spaced(gap), aligned(align), grow && styles.grow, style]}
    />
  );
}

const styles = StyleSheet.create({
  stack: { maxWidth: '100%' },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: withText(110) },
});
