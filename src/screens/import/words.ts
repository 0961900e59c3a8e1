import type { ImportRecord } from '@/domain/imports/schema';
import { counted } from '@/domain/text/words';

export const addedText = ({ added }: ImportRecord) =>
  added?.doses ? counted(added.doses, 'dose') : counted(added?.checkIns ?? 0, 'check-in');
