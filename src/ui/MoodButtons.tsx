import { StyleSheet } from 'react-native';
import { MoodSwatch } from './MoodSwatch';
import { Row } from './Row';
import { Stack } from './Stack';
import { MOOD_SCALE, radii, size } from './theme';
import { Touchable } from './Touchable';

const ROWS = [MOOD_SCALE.slice(0, 5), MOOD_SCALE.slice(5)];

/** Five and five, since ten targets of a thumb's width do not fit across a phone. */
export function MoodButtons({ onPick }: { onPick: (score: number) => void }) {
  return (
    <Stack gap="sm">
      {ROWS.map((scores) => (
        <Row key={scores[0]} wrap={false}>
          {scores.map((score) => (
            <Touchable
              key={score}
              aria-label={`Mood ${score}`}
              onPress={() => onPick(score)}
              style={styles.button}
            >
              <MoodSwatch score={score} style={styles.swatch} />
            </Touchable>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, borderRadius: radii.control },
  swatch: { minHeight: size.primaryButton },
});
