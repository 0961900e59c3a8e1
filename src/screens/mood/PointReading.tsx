import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { Unit } from '@/report/graph/axis';
import type { Timeline } from '@/report/graph/frame';
import type { MoodPoint } from '@/report/graph/plot';
import { readPoint } from '@/report/graph/reading';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useFormats } from '../common/device';

interface Props {
  timeline: Timeline;
  point: MoodPoint | undefined;
  unit: Unit;
  onStep: (by: number) => void;
}

/** The chosen point in words. Its buttons reach every point without aiming at one. */
export function PointReading({ timeline, point, unit, onStep }: Props) {
  const navigation = useNavigation();
  const formats = useFormats();
  const reading = point && readPoint(timeline, point, unit, formats);
  const checkIn = unit === 'day' ? point?.entries[0] : undefined;
  useAnnouncement(reading && `${reading.title}. ${reading.mood}`);

  return (
    <Stack gap="xs" style={{ marginTop: -spacing.xs, marginBottom: reading ? 0 : -spacing.sm }}>
      <Row gap="none">
        <Stack grow gap="none" aria-live="polite">
          {reading && <Text variant="bodyStrong">{reading.title}</Text>}
          <Text variant="caption" tone="muted">
            {reading?.mood ?? `Tap a point to read its ${unit}`}
          </Text>
        </Stack>
        <Row gap="none" wrap={false}>
          <IconButton icon={ChevronLeft} label={`Previous ${unit}`} onPress={() => onStep(-1)} />
          <IconButton icon={ChevronRight} label={`Next ${unit}`} onPress={() => onStep(1)} />
        </Row>
      </Row>
      {!!checkIn?.note.trim() && <Text numberOfLines={8}>{checkIn.note.trim()}</Text>}
      {!!reading?.details.length && (
        <Text variant="caption" tone="muted">
          {reading.details.join('\n')}
        </Text>
      )}
      {checkIn && (
        <Row>
          <Button
            label="Open check-in"
            variant="soft"
            size="small"
            onPress={() => navigation.navigate('CheckIn', { day: checkIn.day })}
          />
        </Row>
      )}
    </Stack>
  );
}
