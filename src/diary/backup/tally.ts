import type { DiaryContents } from '@/domain/records';
import type { Day } from '@/domain/time/days';

/** How much a diary or a backup holds. */
export const NOTHING = {
  checkIns: 0,
  medications: 0,
  doses: 0,
  visits: 0,
  questionnaires: 0,
  photos: 0,
  /** Of the latest check-in, dose or questionnaire. */
  lastDay: null as Day | null,
};

export type Tally = typeof NOTHING;

export function addToTally(tally: Tally, part: Partial<DiaryContents>, photos = 0): Tally {
  const { checkIns = [], medications = [], answers = [], visits = [], questionnaires = [] } = part;
  let { lastDay } = tally;
  for (const { day } of [...checkIns, ...answers, ...questionnaires]) {
    if (lastDay === null || day > lastDay) lastDay = day;
  }
  return {
    checkIns: tally.checkIns + checkIns.length,
    medications: tally.medications + medications.filter(({ deleted }) => !deleted).length,
    doses: tally.doses + answers.length,
    visits: tally.visits + visits.length,
    questionnaires: tally.questionnaires + questionnaires.length,
    photos: tally.photos + photos,
    lastDay,
  };
}
