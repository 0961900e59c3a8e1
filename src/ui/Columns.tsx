import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { withText } from './textUnits';
import { spacing, type Space } from './theme';

interface Props {
  /** The least width of a column at normal text size. About 140 suits a pair of fields. */
  minWidth?: number;
  gap?: Space;
  children: ReactNode;
}

/** Equal columns while they fit, and one above the other when they do not. */
export function Columns({ minWidth = 340, gap = 'md', children }: Props) {
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: spacing[gap] }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View
            key={child.key}
            style={{
              flexGrow: 1,
              flexShrink: 1,
              flexBasis: withText(minWidth),
              maxWidth: '100%',
              gap: spacing[gap],
            }}
          >
            {child}
          </View>
        ))}
    </View>
  );
}
