import { z } from '../zod';
import { checkInSchema } from '../checkIns/schema';
import { answerSchema } from '../doses/schema';
import { day, epochMs, id } from '../fields';

/** One import, kept so that it can be undone. What it added carries its id. */
export const importSchema = z.object({
  id,
  /** The day it was imported. */
  day,
  importedAt: epochMs,
  /** The name of the app that the file came from. */
  format: z.string(),
  added: z.object({ checkIns: z.int(), doses: z.int(), from: day, to: day }).optional(),
  replacedCheckIns: z.array(checkInSchema),
  replacedAnswers: z.array(answerSchema).optional(),
});

export type ImportRecord = z.infer<typeof importSchema>;
