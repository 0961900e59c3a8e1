import { z } from '../zod';
import { day, epochMs, id, score } from '../fields';

/** None, mild, moderate, severe. */
const severity = z.int().min(0).max(3);

/** One a day. An absent rating was not answered, which is not the same as zero. */
export const checkInSchema = z.object({
  day,
  score,
  /** The form limits what is typed; an imported note can be any length. */
  note: z.string(),
  sleepHours: z.number().min(0).max(24).optional(),
  anxiety: severity.optional(),
  elevatedMood: severity.optional(),
  irritability: severity.optional(),
  sideEffects: z.array(z.string()).optional(),
  /** Marked to raise at the next visit. */
  raise: z.boolean().optional(),
  updatedAt: epochMs,
  /** Set until the person edits the check-in, so that undoing the import can find it. */
  importId: id.optional(),
});

export type CheckIn = z.infer<typeof checkInSchema>;

/** What the person gives. */
export type CheckInAnswers = Omit<CheckIn, 'updatedAt' | 'importId'>;
