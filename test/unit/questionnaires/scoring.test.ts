import { INSTRUMENTS, type QuestionnaireKind } from '@/domain/questionnaires/instruments';
import { callsForHelp, scoreOf } from '@/domain/questionnaires/scoring';

const totalling = (kind: QuestionnaireKind, total: number) => ({
  kind,
  answers: INSTRUMENTS[kind].items.map((_, index) => Math.min(3, Math.max(0, total - 3 * index))),
});

describe('bands', () => {
  it.each([
    [0, 'None or minimal'],
    [4, 'None or minimal'],
    [5, 'Mild'],
    [9, 'Mild'],
    [10, 'Moderate'],
    [14, 'Moderate'],
    [15, 'Moderately severe'],
    [19, 'Moderately severe'],
    [20, 'Severe'],
    [27, 'Severe'],
  ])('a PHQ-9 of %i is %s', (total, band) => {
    expect(scoreOf(totalling('phq9', total))).toEqual({ total, band, max: 27, unanswered: 0 });
  });

  it.each([
    [0, 'Minimal'],
    [4, 'Minimal'],
    [5, 'Mild'],
    [9, 'Mild'],
    [10, 'Moderate'],
    [14, 'Moderate'],
    [15, 'Severe'],
    [21, 'Severe'],
  ])('a GAD-7 of %i is %s', (total, band) => {
    expect(scoreOf(totalling('gad7', total))).toEqual({ total, band, max: 21, unanswered: 0 });
  });
});

describe('unanswered items', () => {
  it('count as the mean of the rest, not as zero', () => {
    // 9 over 8 items is 10.125 over 9.
    expect(scoreOf({ kind: 'phq9', answers: [2, 1, 1, null, 1, 1, 1, 1, 1] })).toMatchObject({
      total: 10,
      band: 'Moderate',
      unanswered: 1,
    });
    // 7 over 5 items is 9.8 over 7.
    expect(scoreOf({ kind: 'gad7', answers: [null, 2, 2, 1, 1, 1, null] })).toMatchObject({
      total: 10,
      band: 'Moderate',
      unanswered: 2,
    });
  });

  it('round a half up, and take the band of the total that is shown', () => {
    expect(scoreOf({ kind: 'phq9', answers: [1, 1, 1, 1, 0, 0, 0, 0, null] })).toMatchObject({
      total: 5,
      band: 'Mild',
    });
  });

  it('leave no score from three up, also when the list is too short', () => {
    expect(scoreOf({ kind: 'gad7', answers: [3, 3, 3, 3, null, null, null] })).toBeNull();
    expect(scoreOf({ kind: 'phq9', answers: [3, 3, 3, 3, 3, 3] })).toBeNull();
  });
});

describe('item 9', () => {
  const phq9 = (others: number | null, ninth: number | null) => ({
    kind: 'phq9' as const,
    answers: [...Array<number | null>(8).fill(others), ninth],
  });

  it.each([1, 2, 3])('calls for help at %i, with a low total or none', (ninth) => {
    expect(callsForHelp(phq9(0, ninth))).toBe(true);
    expect(callsForHelp(phq9(null, ninth))).toBe(true);
  });

  it('is the only thing that does', () => {
    expect(callsForHelp(phq9(3, 0))).toBe(false);
    expect(callsForHelp(phq9(3, null))).toBe(false);
    expect(callsForHelp(totalling('gad7', 21))).toBe(false);
  });
});
