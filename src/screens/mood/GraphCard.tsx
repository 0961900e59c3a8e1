import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { type Day, inRange } from '@/domain/time/days';
import { describeTimeline } from '@/report/graph/description';
import type { Timeline } from '@/report/graph/frame';
import { layOutGraph } from '@/report/graph/layout';
import type { GraphLook } from '@/report/graph/look';
import { loadPainter, type Painter } from '@/report/graph/painter';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Loading } from '@/ui/Loading';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { moodColors, size, useTheme } from '@/ui/theme';
import { useFormats } from '../common/device';
import { useAsync } from '../common/useAsync';
import { GraphPicture } from './GraphPicture';
import { PointReading } from './PointReading';

/** The screen's gutter and the card's padding, on both sides. */
const SIDE_SPACE = 64;
const PLOT_HEIGHT = 280;
/** Larger text would leave no room for the days. The reading under the graph grows without limit. */
const LARGEST_SCALE = 1.3;

interface Props {
  timeline: Timeline | undefined;
  isLoadingDoses: boolean;
}

export function GraphCard({ timeline, isLoadingDoses }: Props) {
  const paint = useAsync(loadPainter);
  return (
    <Card>
      {timeline && paint ? (
        <LoadedGraph timeline={timeline} isLoadingDoses={isLoadingDoses} paint={paint} />
      ) : (
        <View style={{ minHeight: PLOT_HEIGHT }}>
          <Loading />
        </View>
      )}
    </Card>
  );
}

function LoadedGraph({
  timeline,
  isLoadingDoses,
  paint,
}: Props & { timeline: Timeline; paint: Painter }) {
  const formats = useFormats();
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(Math.min(window.width, size.readableWidth) - SIDE_SPACE);
  const [chosenDay, setChosenDay] = useState<Day>();
  const scale = Math.min(LARGEST_SCALE, Math.max(1, window.fontScale));

  const picture = useMemo(() => {
    const look: GraphLook = {
      medium: 'screen',
      fontFamily: 'Inter, sans-serif',
      fontSize: 11,
      scoreHeight: 17,
      barHeight: 20,
      colors,
      swatch: moodColors,
    };
    const graph = layOutGraph(timeline, width / scale, look, formats);
    return { graph, svg: paint(graph), description: describeTimeline(timeline, formats) };
  }, [timeline, width, scale, colors, formats, paint]);

  const { points, key, hasRows } = picture.graph;
  const index = points.findIndex((point) => chosenDay && inRange(chosenDay, point));
  function step(by: number) {
    const next =
      index < 0 ? points.length - 1 : Math.min(points.length - 1, Math.max(0, index + by));
    setChosenDay(points[next]?.to);
  }

  return (
    <Stack gap="sm" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <GraphPicture
        {...picture}
        scale={scale}
        chosen={points[index]}
        onChoose={setChosenDay}
        onStep={step}
      />
      {isLoadingDoses && <Loading label="Adding medications" />}
      {timeline.rows.length > 0 && !hasRows && (
        <Text variant="caption" tone="muted">
          No sleep or ratings in these days. Add them under More in a check-in.
        </Text>
      )}
      {key.length > 0 && (
        <Text variant="axis" tone="muted">
          {key.join(' · ')}
        </Text>
      )}
      <Divider />
      <PointReading
        timeline={timeline}
        point={points[index]}
        unit={picture.graph.axis.unit}
        onStep={step}
      />
    </Stack>
  );
}
