import { ascending } from '@/domain/order';
import type { DiaryContents } from '@/domain/records';
import { type Contents, EXPORT_CONTENTS, SUMMARY_CONTENTS } from '@/domain/summary/contents';
import { type Scope, visitAtHand, visitScope } from '@/domain/summary/scope';
import { select } from '@/domain/summary/selection';
import { computeSummary } from '@/domain/summary/summary';
import type { DayRange, Month } from '@/domain/time/days';
import { nowAt } from '@/domain/time/wallClock';
import { TODAY } from './sampleDiaries';

export interface SummaryOptions {
  /** Given, an export of these days. Otherwise the summary for the visit at hand. */
  range?: DayRange;
  contents?: Partial<Contents>;
  now?: string;
  unreadable?: Month[];
}

export function summaryOf(diary: DiaryContents, options: SummaryOptions = {}) {
  const { range, contents, unreadable = [] } = options;
  const now = nowAt(Date.parse(`${options.now ?? `${TODAY}T08:05`}Z`), 'UTC');
  const history = <Entry extends { day: string }>(entries: readonly Entry[]) => ({
    entries: entries
      .filter(({ day }) => !unreadable.includes(day.slice(0, 7)))
      .sort(ascending(({ day }) => day)),
    unreadable,
  });
  const sources = {
    ...diary,
    checkIns: history(diary.checkIns),
    answers: history(diary.answers),
    questionnaires: history(diary.questionnaires),
  };
  const scope: Scope = range
    ? { purpose: 'export', range }
    : visitScope(diary.visits, visitAtHand(diary.visits, now), now);
  const defaults = range ? EXPORT_CONTENTS : SUMMARY_CONTENTS;
  return computeSummary(select(sources, scope, { ...defaults, ...contents }, now), now);
}
