import { useMemo } from 'react';
import type { Contents } from '@/domain/summary/contents';
import type { Scope } from '@/domain/summary/scope';
import { rangesToRead, select, type Selection } from '@/domain/summary/selection';
import type { Now } from '@/domain/time/wallClock';
import { useHistory, useRecords } from '../common/diary';

/** Undefined while older months are being opened. */
export function useSelection(scope: Scope, contents: Contents, now: Now): Selection | undefined {
  const medications = useRecords('medications');
  const visits = useRecords('visits');
  const questions = useRecords('questions');
  const ranges = rangesToRead(scope, medications, now);
  const checkIns = useHistory('checkIns', ranges.checkIns);
  const answers = useHistory('answers', ranges.answers);
  const questionnaires = useHistory('questionnaires', ranges.questionnaires);

  return useMemo(() => {
    if (!checkIns || !answers || !questionnaires) return undefined;
    const sources = { medications, visits, questions, checkIns, answers, questionnaires };
    return select(sources, scope, contents, now);
  }, [medications, visits, questions, checkIns, answers, questionnaires, scope, contents, now]);
}
