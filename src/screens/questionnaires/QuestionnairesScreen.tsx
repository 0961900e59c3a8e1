import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { INSTRUMENTS, QUESTIONNAIRE_KINDS } from '@/domain/questionnaires/instruments';
import type { Questionnaire } from '@/domain/questionnaires/schema';
import { scoreOf } from '@/domain/questionnaires/scoring';
import { dotted, listed } from '@/domain/text/words';
import { ALL_DAYS } from '@/domain/time/days';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { CardSlice } from '@/ui/CardSlice';
import { EmptyState } from '@/ui/EmptyState';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Loading } from '@/ui/Loading';
import { listProps, Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useFormats, useToday } from '../common/device';
import { useHistory } from '../common/diary';
import type { ScreenProps } from '../common/navigation';

function scoreInWords(filled: Questionnaire) {
  const score = scoreOf(filled);
  if (!score) return 'No score';
  return dotted(`${score.total} of ${score.max}`, score.band, score.unanswered > 0 && 'estimated');
}

export function QuestionnairesScreen({ navigation }: ScreenProps<'Questionnaires'>) {
  const formats = useFormats();
  const today = useToday();
  const history = useHistory('questionnaires', ALL_DAYS);
  const newestFirst = useMemo(() => [...(history?.entries ?? [])].reverse(), [history]);
  const unreadable = history?.unreadable.map(formats.month) ?? [];

  return (
    <Screen title="Questionnaires" onBack={navigation.goBack} scroll={false}>
      <FlatList
        {...listProps}
        data={newestFirst}
        ListHeaderComponent={
          <Stack>
            <Text tone="muted">
              Two short sets of questions that many doctors use. Each asks about the last 2 weeks.
            </Text>
            <Card divided>
              {QUESTIONNAIRE_KINDS.map((kind) => {
                const { name, topic, items } = INSTRUMENTS[kind];
                return (
                  <ListRow
                    key={kind}
                    leading={<IconTile icon={ClipboardList} />}
                    title={`Fill in ${name}`}
                    subtitle={dotted(topic, `${items.length} questions`)}
                    onPress={() => navigation.navigate('Questionnaire', { kind })}
                  />
                );
              })}
            </Card>
            {unreadable.length > 0 && (
              <Banner message={`Some answers from ${listed(unreadable)} could not be read.`} />
            )}
            <Section title="History" />
          </Stack>
        }
        ListEmptyComponent={
          history ? (
            <EmptyState title="None filled in yet" message="Your scores will be listed here." />
          ) : (
            <Loading />
          )
        }
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === newestFirst.length - 1}>
            <ListRow
              title={INSTRUMENTS[item.kind].name}
              subtitle={scoreInWords(item)}
              trailing={formats.date(item.day, today)}
              onPress={() =>
                navigation.navigate('QuestionnaireResult', { id: item.id, day: item.day })
              }
            />
          </CardSlice>
        )}
      />
    </Screen>
  );
}
