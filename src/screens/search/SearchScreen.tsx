import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { searchKey } from '@/domain/search/match';
import { type Hit, MOST_RESULTS } from '@/domain/search/search';
import { counted } from '@/domain/text/words';
import { ALL_DAYS } from '@/domain/time/days';
import { CardSlice } from '@/ui/CardSlice';
import { EmptyState } from '@/ui/EmptyState';
import { Loading } from '@/ui/Loading';
import { listProps, Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { DamageNotice } from '../common/DamageNotice';
import type { ScreenProps } from '../common/navigation';
import { HitRow } from './HitRow';
import { type Filters, SearchFilters } from './SearchFilters';
import { useSearch } from './useSearch';

const GROUPS: [title: string, kinds: Hit['kind'][]][] = [
  ['Visits', ['visit', 'question']],
  ['Medications', ['medication']],
  ['Check-ins', ['checkIn']],
  ['Questionnaires', ['questionnaire']],
  ['Help now', ['safetyPlan']],
  ['Doses', ['dose']],
];

type ListItem = { heading: string } | { hit: Hit; first: boolean; last: boolean };

const grouped = (hits: readonly Hit[]) =>
  GROUPS.flatMap(([title, kinds]): ListItem[] => {
    const group = hits.filter(({ kind }) => kinds.includes(kind));
    if (group.length === 0) return [];
    const rows = group.map((hit, at) => ({ hit, first: at === 0, last: at === group.length - 1 }));
    return [{ heading: `${title} · ${group.length}` }, ...rows];
  });

const headingStyle = {
  paddingHorizontal: spacing.xs,
  paddingTop: spacing.lg,
  paddingBottom: spacing.sm,
};

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>) {
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<Filters>({
    type: route.params?.type ?? null,
    from: null,
    to: null,
  });
  const key = searchKey(typed).trim();
  const range = { from: filters.from ?? ALL_DAYS.from, to: filters.to ?? ALL_DAYS.to };
  const { results, isComplete } = useSearch({ key, type: filters.type, range });
  const hits = results?.hits ?? [];

  const summary = results?.hasMore
    ? `The newest ${MOST_RESULTS} results. There are more: choose a type or dates to see them.`
    : counted(hits.length, 'result');
  const nothingFound = isComplete ? (
    <EmptyState title="No matches" message="Try fewer letters, another type or wider dates." />
  ) : (
    <Loading label="Searching" />
  );

  return (
    <Screen title="Search" scroll={false} onBack={() => navigation.goBack()}>
      <SearchField label="Search your diary" autoFocus value={typed} onChangeText={setTyped} />
      <FlatList
        {...listProps}
        data={grouped(hits)}
        keyboardDismissMode="on-drag"
        initialNumToRender={6}
        windowSize={5}
        ListHeaderComponentStyle={{ gap: spacing.xs }}
        ListHeaderComponent={
          <>
            <SearchFilters filters={filters} onChange={setFilters} />
            <DamageNotice />
            <Text
              role="status"
              aria-live="polite"
              variant="caption"
              tone="muted"
              style={{ paddingHorizontal: spacing.xs }}
            >
              {isComplete ? summary : ' '}
            </Text>
          </>
        }
        ListEmptyComponent={
          key === '' ? (
            <EmptyState
              icon={Search}
              title="Find anything you wrote"
              message="Visits, medications, doses and check-ins."
            />
          ) : (
            nothingFound
          )
        }
        renderItem={({ item }) =>
          'heading' in item ? (
            <Text variant="label" tone="muted" heading={2} style={headingStyle}>
              {item.heading}
            </Text>
          ) : (
            <CardSlice first={item.first} last={item.last}>
              <HitRow hit={item.hit} queryKey={key} />
            </CardSlice>
          )
        }
      />
    </Screen>
  );
}
