import { ascending } from '../order';
import { QUESTIONNAIRE_KINDS, type QuestionnaireKind } from '../questionnaires/instruments';
import type { Questionnaire } from '../questionnaires/schema';
import { scoreOf } from '../questionnaires/scoring';
import { addDays, type Day } from '../time/days';
import { within } from './mood';
import type { Scope } from './scope';

type Score = NonNullable<ReturnType<typeof scoreOf>>;

/** A questionnaire's score, kept apart from its answers so that those can be left out. */
export interface Result {
  kind: QuestionnaireKind;
  day: Day;
  score: Score | null;
  replies: Pick<Questionnaire, 'answers' | 'difficulty'> | null;
}

/** A questionnaire for the last visit was filled in shortly before it, so outside the range. */
export const BASELINE_DAYS = 14;

/** Oldest first. A new result brings along the one that was taken to the last visit. */
export function resultsFor(all: readonly Questionnaire[], { range, previous }: Scope): Result[] {
  const ordered = [...all].sort(ascending(({ completedAt }) => completedAt));
  const leadUp = { from: addDays(range.from, -BASELINE_DAYS), to: range.from };
  return QUESTIONNAIRE_KINDS.flatMap((kind) => {
    const ofKind = ordered.filter((each) => each.kind === kind);
    const inside = within(ofKind, range);
    const baseline = previous && inside.length > 0 && within(ofKind, leadUp).at(-1);
    return baseline && !inside.includes(baseline) ? [baseline, ...inside] : inside;
  })
    .sort(ascending(({ day }) => day))
    .map((questionnaire) => {
      const { kind, day, answers, difficulty } = questionnaire;
      return { kind, day, score: scoreOf(questionnaire), replies: { answers, difficulty } };
    });
}

export interface Trend {
  kind: QuestionnaireKind;
  latest: Score & { day: Day };
  /** Absent when there is only one score. */
  first?: Score & { day: Day };
}

export const trendsOf = (results: readonly Result[]): Trend[] =>
  QUESTIONNAIRE_KINDS.flatMap((kind) => {
    const scores = results.flatMap((result) =>
      result.kind === kind && result.score ? { ...result.score, day: result.day } : [],
    );
    const latest = scores.pop();
    return latest ? { kind, latest, first: scores[0] } : [];
  });
