import { Text as NativeText } from 'react-native';
import { makeStyles } from './theme';

/** Goes inside a Text, or a ListRow's title or subtitle, and takes its size from there. */
export function Highlighted({ parts }: { parts: readonly { text: string; match: boolean }[] }) {
  const styles = useStyles();
  return parts.map(({ text, match }, index) =>
    match ? (
      <NativeText key={index} style={styles.match}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

const useStyles = makeStyles(({ colors }) => ({
  match: {
    backgroundColor: colors.highlight,
    color: colors.onHighlight,
    fontWeight: '600',
    borderRadius: 4,
  },
}));
