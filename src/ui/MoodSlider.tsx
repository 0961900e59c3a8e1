import { memo, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { onKeys } from './keys';
import { MoodSwatch } from './MoodSwatch';
import { Row } from './Row';
import { Text } from './Text';
import { withText } from './textUnits';
import { makeStyles, MOOD_SCALE, moodColors } from './theme';

interface Props {
  /** Names the slider for screen readers. It is not drawn. */
  label: string;
  /** Null until the person chooses: no score is ever suggested. */
  value: number | null;
  onChange: (score: number) => void;
}

const TOP = MOOD_SCALE.length;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export const MoodSlider = memo(function MoodSlider({ label, value, onChange }: Props) {
  const styles = useStyles();
  const [track, setTrack] = useState({ x: 0, width: 0 });
  const choose = (wanted: number) => {
    const score = Math.min(TOP, Math.max(1, wanted));
    if (score !== value) onChange(score);
  };
  const up = () => choose((value ?? TOP / 2) + 1);
  const down = () => choose(value === null ? TOP / 2 : value - 1);
  const follow = ({ nativeEvent }: GestureResponderEvent) => {
    if (track.width > 0) choose(Math.ceil(((nativeEvent.locationX - track.x) / track.width) * TOP));
  };

  return (
    <View>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={TOP}
        aria-valuenow={value ?? undefined}
        aria-valuetext={value === null ? 'Not chosen' : `${value} of ${TOP}`}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'increment' ? up() : down()
        }
        {...onKeys({
          ArrowRight: up,
          ArrowUp: up,
          ArrowLeft: down,
          ArrowDown: down,
          Home: () => choose(1),
          End: () => choose(TOP),
        })}
        onStartShouldSetResponder={() => true}
        onResponderMove={follow}
        onResponderRelease={follow}
        style={styles.slider}
      >
        <View style={styles.steps} onLayout={({ nativeEvent }) => setTrack(nativeEvent.layout)}>
          {MOOD_SCALE.map((score) => (
            <View key={score} style={[styles.step, score === value && styles.raised]}>
              <View style={styles.lane}>
                <View
                  style={[
                    styles.bar,
                    score === 1 && styles.firstBar,
                    score === TOP && styles.lastBar,
                    { backgroundColor: moodColors(score).fill },
                  ]}
                />
                {score === value && (
                  <View style={styles.thumb}>
                    <MoodSwatch score={score} style={styles.thumbFill} />
                  </View>
                )}
              </View>
              <Text
                variant="small"
                tone={score === value ? 'text' : 'muted'}
                allowFontScaling={false}
                style={styles.tick}
              >
                {score}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <Row justify="space-between">
        <Text variant="small" tone="muted">
          Very low
        </Text>
        <Text variant="small" tone="muted">
          Very good
        </Text>
      </Row>
    </View>
  );
});

const useStyles = makeStyles(({ colors, radii, size, spacing }) => ({
  slider: {
    cursor: 'pointer',
    userSelect: 'none',
    // Room for the thumb at either end.
    paddingHorizontal: withText(10),
    paddingBottom: spacing.xxs,
    borderRadius: radii.cell,
    outlineColor: colors.accent,
    outlineOffset: 2,
  },
  // A touch is measured from the view that it lands on, so only the slider itself may take one.
  steps: { flexDirection: 'row', gap: spacing.xxs, pointerEvents: 'none' },
  step: { flex: 1, alignItems: 'center' },
  raised: { zIndex: 1 },
  lane: {
    alignSelf: 'stretch',
    height: withText(34),
    minHeight: size.primaryButton,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bar: { alignSelf: 'stretch', height: 12, borderRadius: 2 },
  firstBar: { borderTopLeftRadius: 6, borderBottomLeftRadius: 6 },
  lastBar: { borderTopRightRadius: 6, borderBottomRightRadius: 6 },
  thumb: {
    position: 'absolute',
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  thumbFill: {
    width: withText(28),
    height: withText(28),
    borderRadius: radii.pill,
    borderWidth: 0,
  },
  // Ten numbers share one line, so they keep their size. The chosen score is shown large.
  tick: { fontSize: 12, lineHeight: 16 },
}));
