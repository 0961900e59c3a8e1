import { type GestureResponderEvent, View } from 'react-native';
import { ascending } from '@/domain/order';
import type { Day } from '@/domain/time/days';
import type { Graph } from '@/report/graph/layout';
import { heightOfScore, type MoodPoint } from '@/report/graph/plot';
import { onKeys } from '@/ui/keys';
import { SvgPicture } from '@/ui/SvgPicture';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { useFormats } from '../common/device';

interface Props {
  graph: Graph;
  svg: string;
  description: string;
  scale: number;
  chosen: MoodPoint | undefined;
  onChoose: (day: Day) => void;
  onStep: (by: number) => void;
}

const RING = 18;
/** A tap this close to a dot means the dot, and not the gap beside it. */
const DOT_REACH = 8;

export function GraphPicture({ graph, svg, description, scale, chosen, onChoose, onStep }: Props) {
  const styles = useStyles();

  function choose({ nativeEvent }: GestureResponderEvent) {
    const distance = ({ x, mood }: MoodPoint) =>
      Math.abs(x * scale - nativeEvent.locationX) - (mood ? DOT_REACH : 0);
    const [nearest] = [...graph.points].sort(ascending(distance));
    if (nearest) onChoose(nearest.to);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Mood graph. ${description}`}
      tabIndex={0}
      {...onKeys({ ArrowLeft: () => onStep(-1), ArrowRight: () => onStep(1) })}
      onStartShouldSetResponder={() => true}
      onResponderRelease={choose}
      style={styles.picture}
    >
      <View style={styles.untouchable}>
        <SvgPicture svg={svg} width={graph.width * scale} height={graph.height * scale} />
        {chosen && <Cursor graph={graph} scale={scale} point={chosen} />}
      </View>
    </View>
  );
}

/** The tag repeats the date and mood, since many medications push the reading out of view. */
function Cursor({ graph, scale, point }: { graph: Graph; scale: number; point: MoodPoint }) {
  const styles = useStyles();
  const formats = useFormats();
  const { plot, look, axis, width } = graph;
  const x = point.x * scale;
  const y = heightOfScore(point.mood?.mean ?? 5.5, plot.top, look.scoreHeight) * scale;
  const date = axis.unit === 'month' ? formats.month(point.from) : formats.range(point, point.to);
  const side = point.x > width / 2 ? { right: width * scale - x + RING } : { left: x + RING };
  return (
    <>
      <View style={[styles.rule, { left: x - 0.5, top: plot.top * scale }]} />
      {point.mood && <View style={[styles.ring, { left: x - RING / 2, top: y - RING / 2 }]} />}
      <View style={[styles.tag, side, { top: y - 10 }]}>
        <Text variant="small" tone="surface">
          {point.mood ? `${date} · ${formats.number(point.mood.mean)}` : date}
        </Text>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  picture: {
    borderRadius: radii.cell,
    outlineColor: colors.accent,
    outlineOffset: 4,
    cursor: 'pointer',
  },
  untouchable: { pointerEvents: 'none', userSelect: 'none' },
  rule: { position: 'absolute', bottom: 0, width: 1, backgroundColor: colors.text, opacity: 0.4 },
  ring: {
    position: 'absolute',
    width: RING,
    height: RING,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.text,
  },
  tag: {
    position: 'absolute',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.cell,
    backgroundColor: colors.text,
  },
}));
