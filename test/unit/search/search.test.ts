import type { Answer } from '@/domain/doses/schema';
import type { Medication, Version } from '@/domain/medications/schema';
import { searchKey } from '@/domain/search/match';
import { type Query, search, type Searched } from '@/domain/search/search';
import { ALL_DAYS, eachDay } from '@/domain/time/days';
import { nowAt } from '@/domain/time/wallClock';
import { visitOn } from '../../support/visits';

const now = nowAt(Date.parse('2027-04-15T08:02Z'), 'UTC');

const version = (day: string, strength: string, rest: Partial<Version> = {}): Version => ({
  from: `${day}T00:00`,
  appliedAt: null,
  state: 'active',
  strength,
  unit: 'tablet',
  schedule: {
    type: 'fixed',
    slots: [{ id: '0', time: '08:00', amount: 1 }],
    days: { type: 'daily' },
  },
  ...rest,
});

const sertraline: Medication = {
  id: 'sertraline',
  name: 'Sertraline',
  notes: 'With breakfast',
  remindersOn: false,
  versions: [
    version('2020-01-01', '50 mg'),
    version('2020-01-11', '100 mg', { reason: 'Still flat' }),
  ],
  trackedFrom: '2020-01-01T00:00',
  supply: null,
  prescriptionIds: [],
  deleted: false,
  createdAt: 0,
  updatedAt: 0,
};

const skipped: Answer = {
  medicationId: 'sertraline',
  day: '2021-06-01',
  time: '08:00',
  slot: '0',
  outcome: 'skipped',
  strength: '100 mg',
  amount: 1,
  unit: 'tablet',
  answeredAt: 0,
  reason: 'Stomach bug',
};

const checkIn = (day: string, note: string) => ({ day, note, score: 5, updatedAt: 0 });

const diary: Searched = {
  visits: [visitOn('2020-01-10', { discussion: 'Sertraline goes up', nextSteps: 'Blood test' })],
  questions: [{ id: 'q', text: 'Can I drive?', askedAt: '2027-04-14T09:00' }],
  medications: [sertraline],
  checkIns: [
    {
      ...checkIn('2020-01-02', 'First sertraline'),
      sideEffects: ['Dry mouth'],
      anxiety: 2,
      irritability: 0,
    },
  ],
  questionnaires: [],
  safetyPlan: undefined,
  answers: { entries: [skipped], unreadable: [] },
};

function find(text: string, query: Partial<Query> = {}, searched = diary) {
  const { hits, hasMore } = search(
    searched,
    { key: searchKey(text), type: null, range: ALL_DAYS, ...query },
    now,
  );
  return { found: hits.map(({ kind, day }) => `${kind} ${day}`), hasMore };
}

it('fills with doses last, newest first, and says that there are more', () => {
  const { found, hasMore } = find('sertraline');
  expect(found.slice(0, 5)).toEqual([
    'medication 2027-04-15',
    'visit 2020-01-10',
    'checkIn 2020-01-02',
    'dose 2027-04-14',
    'dose 2027-04-13',
  ]);
  expect(new Set(found).size).toBe(200);
  expect(hasMore).toBe(true);
});

it('finds doses by the strength that applied then', () => {
  const days = eachDay({ from: '2020-01-01', to: '2020-01-10' }).reverse();
  expect(find('50mg', { type: 'doses' })).toEqual({
    found: days.map((day) => `dose ${day}`),
    hasMore: false,
  });
});

it.each([
  ['blood', ['visit 2020-01-10']],
  ['drive', ['question 2027-04-14']],
  ['breakfast', ['medication 2027-04-15']],
  ['still flat', ['medication 2027-04-15']],
  ['stomach', ['dose 2021-06-01']],
  ['dry mouth', ['checkIn 2020-01-02']],
  ['anxiety', ['checkIn 2020-01-02']],
  ['irritability', []],
  ['up blood', []],
])('finds %j in %j', (text, expected) => {
  expect(find(text).found).toEqual(expected);
});

it('keeps to the dates, both ends included', () => {
  expect(find('sertraline', { range: { from: '2020-01-09', to: '2020-01-10' } }).found).toEqual([
    'visit 2020-01-10',
    'medication 2020-01-10',
    'dose 2020-01-10',
    'dose 2020-01-09',
  ]);
  expect(find('sertraline', { range: { from: '2019-01-01', to: '2019-12-31' } }).found).toEqual([]);
});

it.each([
  [200, false],
  [201, true],
])('with %i matches, says that there are more: %s', (count, hasMore) => {
  const days = eachDay({ from: '2026-01-01', to: '2026-12-31' }).slice(0, count);
  const result = find(
    'tired',
    {},
    { ...diary, checkIns: days.map((day) => checkIn(day, 'Tired')) },
  );
  expect(result).toEqual({
    found: days
      .slice(-200)
      .reverse()
      .map((day) => `checkIn ${day}`),
    hasMore,
  });
});
