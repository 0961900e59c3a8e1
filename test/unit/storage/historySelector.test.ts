import { createHistorySelector, type Page } from '@/diary/storage/snapshot';

type Entry = { day: string };

const RANGE = { from: '2027-03-01', to: '2027-04-30' };
const createPage = (day: string): Page<Entry> => ({ entries: [{ day }], damaged: false });
const createShelf = (pages: Record<string, Page<Entry> | null>) => new Map(Object.entries(pages));

const january = createPage('2027-01-05');
const march = createPage('2027-03-05');
const april = createPage('2027-04-05');

it('returns the same history when a month outside the range changes', () => {
  const selectHistory = createHistorySelector(RANGE);
  const history = selectHistory(createShelf({ '2027-01': null, '2027-04': april }));

  expect(history?.entries).toEqual(april.entries);
  expect(selectHistory(createShelf({ '2027-01': january, '2027-04': april }))).toBe(history);
});

it.each([
  ['added', {}, { '2027-03': march }, ['2027-03-05']],
  ['removed', { '2027-03': march }, {}, []],
  ['loaded', { '2027-03': null }, { '2027-03': march }, ['2027-03-05']],
  ['replaced', { '2027-03': march }, { '2027-03': createPage('2027-03-06') }, ['2027-03-06']],
])('updates the history when a month in the range is %s', (_, before, after, expectedDays) => {
  const selectHistory = createHistorySelector(RANGE);
  selectHistory(createShelf(before));

  expect(selectHistory(createShelf(after))?.entries.map(({ day }) => day)).toEqual(expectedDays);
});
