import { ANSWER_NAMES, INSTRUMENTS } from './instruments';
import type { Questionnaire } from './schema';

type Answered = Pick<Questionnaire, 'kind' | 'answers'>;

export const MOST_UNANSWERED = 2;

/** One or two unanswered items count as the mean of the rest. With more there is no score. */
export function scoreOf({ kind, answers }: Answered) {
  const { items, bands } = INSTRUMENTS[kind];
  const given = items.flatMap((_, index) => answers[index] ?? []);
  const unanswered = items.length - given.length;
  if (unanswered > MOST_UNANSWERED) return null;

  const sum = given.reduce((soFar, answer) => soFar + answer, 0);
  const total = Math.round((sum * items.length) / given.length);
  const band = bands.findLast(({ from }) => total >= from) ?? bands[0];
  return { total, max: items.length * (ANSWER_NAMES.length - 1), band: band.name, unanswered };
}

/** Any answer above "Not at all" on self-harm, whatever the total and even with no score. */
export function callsForHelp({ kind, answers }: Answered): boolean {
  const { selfHarmItem } = INSTRUMENTS[kind];
  return selfHarmItem !== undefined && (answers[selfHarmItem] ?? 0) > 0;
}
