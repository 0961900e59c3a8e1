import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { moodFigures } from '@/domain/summary/mood';
import { moodText } from '@/domain/summary/words';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { PageTitle } from '@/ui/PageTitle';
import { Row } from '@/ui/Row';
import { listProps, Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { useFormats } from '../common/device';
import { useSnapshot } from '../common/diary';
import { CheckInRow } from './CheckInRow';
import { GraphCard } from './GraphCard';
import { RangeSelector } from './RangeSelector';
import { type Span, useTimeline } from './useTimeline';

export function MoodScreen() {
  const navigation = useNavigation();
  const formats = useFormats();
  const [span, setSpan] = useState<Span>(30);
  const [withRatings, setWithRatings] = useState(false);
  const hasCheckIns = useSnapshot(({ shelves }) => shelves.checkIns.size > 0);
  const { timeline, isLoadingDoses } = useTimeline(span, useDeferredValue(withRatings));
  const entries = timeline?.checkIns.entries;
  const newestFirst = useMemo(() => entries?.toReversed() ?? [], [entries]);
  const checkIn = () => navigation.navigate('CheckIn');
  const figures = hasCheckIns && timeline && moodFigures(timeline.checkIns, timeline.range);

  const header = (
    <Stack style={{ paddingTop: spacing.sm }}>
      <PageTitle
        level={1}
        title="Mood"
        subtitle={figures ? moodText(figures, formats) : undefined}
        trailing={
          <IconButton icon={Plus} label="Add check-in" variant="primary" onPress={checkIn} />
        }
      />
      <RangeSelector initialSpan={span} onChange={setSpan} />
      {hasCheckIns ? (
        <GraphCard timeline={timeline} isLoadingDoses={isLoadingDoses} />
      ) : (
        <Card>
          <EmptyState icon={ChartLine} title="Check in for a few days to see your graph.">
            <Button label="Check in" onPress={checkIn} />
          </EmptyState>
        </Card>
      )}
      <Row>
        {hasCheckIns && (
          <Chip
            label="Sleep and ratings"
            icon={Moon}
            selected={withRatings}
            onPress={() => setWithRatings(!withRatings)}
          />
        )}
        <Chip
          label="Questionnaires"
          icon={ClipboardList}
          onPress={() => navigation.navigate('Questionnaires')}
        />
      </Row>
      {figures && (
        <Section title="Check-ins">
          {figures.logged === 0 && (
            <Card>
              <Text tone="muted">
                No check-ins in these days. Choose a longer range to see earlier ones.
              </Text>
            </Card>
          )}
        </Section>
      )}
    </Stack>
  );

  return (
    <Screen scroll={false}>
      <FlatList
        {...listProps}
        data={newestFirst}
        keyExtractor={({ day }) => day}
        initialNumToRender={3}
        windowSize={5}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <CheckInRow checkIn={item} first={index === 0} last={index === newestFirst.length - 1} />
        )}
      />
    </Screen>
  );
}
