import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { makeStyles, moodColors } from './theme';

interface Props {
  score: number;
  /** The text beside it gives the score, so screen readers skip it. */
  decorative?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function MoodSwatch({ score, decorative, style }: Props) {
  const styles = useStyles();
  const { fill, text } = moodColors(score);
  return (
    <View aria-hidden={decorative} style={[styles.swatch, { backgroundColor: fill }, style]}>
      <Text variant="headline" style={{ color: text }}>
        {score}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, dark, radii }) => ({
  swatch: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    // The lowest scores would vanish into a dark card.
    borderWidth: dark ? 1 : 0,
    borderColor: colors.outline,
  },
}));
