import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './Divider';
import { makeStyles } from './theme';

interface Props {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row of a virtualised list. Together the rows look like one divided Card. */
export function CardSlice({ first, last, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {!first && <Divider />}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  slice: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: 15,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    paddingTop: spacing.xxs,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    paddingBottom: spacing.xxs,
  },
}));
