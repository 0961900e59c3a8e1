import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { makeStyles, moodColors } from './theme';

export function MoodSwatch({ score, style }: { score: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const { fill, text } = moodColors(score);
  return (
    <View style={[styles.swatch, { backgroundColor: fill }, style]}>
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
