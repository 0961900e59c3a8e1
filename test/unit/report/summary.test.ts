import { changeWindows, compareAround } from '@/domain/summary/aroundChanges';
import { eachDay, lastDays } from '@/domain/time/days';
import {
  checkInOn,
  diaryOf,
  medicationOf,
  TODAY,
  typicalMonth,
  versionFrom,
} from '../../support/sampleDiaries';
import { summaryOf } from '../../support/summaries';
import { visitOn } from '../../support/visits';

it('starts at the last visit with the same label, passing over a therapist and a cancellation', () => {
  const { visits } = typicalMonth();
  const diary = diaryOf({ visits: [...visits, visitOn('2027-04-05', { cancelled: true })] });
  expect(summaryOf(diary).range).toEqual({ from: '2027-03-17', to: TODAY });
});

it('covers 30 days before a first visit', () => {
  expect(summaryOf(diaryOf({ visits: [visitOn('2027-05-01')] })).range).toEqual(
    lastDays(30, TODAY),
  );
});

it('brings a check-in marked months ago to a first visit, outside its figures', () => {
  const checkIns = [checkInOn('2027-01-10', 2, { raise: true, note: 'Tell the doctor' })];
  const { marked, figures } = summaryOf(diaryOf({ checkIns, visits: [visitOn('2027-05-01')] }));
  expect([marked.map(({ note }) => note), figures.logged]).toEqual([['Tell the doctor'], 0]);
});

it('never counts an unanswered rating or night as zero', () => {
  const checkIns = [
    checkInOn('2027-04-10', 5, { sleepHours: 8, anxiety: 3 }),
    checkInOn('2027-04-11', 5, { sleepHours: 0, anxiety: 0 }),
    checkInOn('2027-04-12', 5),
  ];
  const { figures, ratings } = summaryOf(diaryOf({ checkIns }));
  expect(figures.sleep).toEqual({ mean: 4, min: 0, max: 8, count: 2 });
  expect(ratings).toMatchObject([{ rating: 'anxiety', days: 1, answered: 2 }]);
});

describe('around a dose change', () => {
  const medication = medicationOf(
    'Sertraline',
    versionFrom('2027-01-01', '25 mg'),
    versionFrom('2027-03-01', '50 mg'),
    versionFrom('2027-03-11', '100 mg'),
  );
  const window = changeWindows(medication, TODAY)[1];
  const logged = (from: string, to: string, score: number) =>
    eachDay({ from, to }).map((day) => checkInOn(day, score));
  const after = [...logged('2027-03-01', '2027-03-10', 6), ...logged('2027-03-11', TODAY, 9)];

  it('takes up to four weeks on each side, and stops at the next change', () => {
    const before = [
      ...logged('2027-01-01', '2027-01-31', 1),
      ...logged('2027-02-01', '2027-02-28', 4),
    ];
    expect(compareAround(window, [...before, ...after])).toMatchObject({
      mood: { before: { mean: 4, count: 28 }, after: { mean: 6, count: 10 } },
      sleep: null,
    });
  });

  it.each([
    ['2027-02-22', true],
    ['2027-02-23', false],
  ])('needs seven days on each side: from %s, %s', (from, isShown) => {
    const { mood } = compareAround(window, [...logged(from, '2027-02-28', 4), ...after]);
    expect(mood !== null).toBe(isShown);
  });
});

describe('a dose step that falls inside a pause', () => {
  const medication = medicationOf(
    'Sertraline',
    versionFrom('2027-03-20', '50 mg'),
    { ...versionFrom('2027-04-01', '50 mg'), state: 'paused' },
    { ...versionFrom('2027-04-05', '100 mg'), state: 'paused' },
    versionFrom('2027-04-10', '100 mg'),
  );
  const expectedKinds = ['started', 'paused', 'resumed'];

  it('is not listed as a change in the summary', () => {
    const [course] = summaryOf(diaryOf({ medications: [medication] })).courses;
    expect(course.changes.map(({ kind }) => kind)).toEqual(expectedKinds);
  });

  it('gets no before-and-after mood comparison', () => {
    const windows = changeWindows(medication, TODAY);
    expect(windows.map(({ change }) => change.kind)).toEqual(expectedKinds);
  });
});
