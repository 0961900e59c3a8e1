import { z } from '../zod';
import { day, epochMs, id, localTime, timeOfDay } from '../fields';
import { UNITS } from '../medications/terms';

/** What the person said about one dose. It keeps its own copy of what the dose was. */
export const answerSchema = z.object({
  medicationId: id,
  /** When it was due, or for an unscheduled dose, when it was taken. */
  day,
  time: timeOfDay,
  /** Tells a medication's answers on one day apart: the schedule's slot, or an id of its own. */
  slot: id,
  /** As needed or extra. It never stands in for a scheduled dose. */
  unscheduled: z.literal(true).optional(),
  /** Only an imported file can state a miss. */
  outcome: z.enum(['taken', 'skipped', 'missed']),
  strength: z.string(),
  /** Null where an imported file does not say. */
  amount: z.number().positive().nullable(),
  unit: z.enum(UNITS).nullable(),
  answeredAt: epochMs,
  /** Absent when it is not known, as for a dose recorded later. */
  takenAt: localTime.optional(),
  recordedLater: z.literal(true).optional(),
  reason: z.string().optional(),
  importId: id.optional(),
});

export type Answer = z.infer<typeof answerSchema>;
