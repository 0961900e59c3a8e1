import { z } from '../zod';
import { checkInSchema } from '../checkIns/schema';
import { day, epochMs, id } from '../fields';

/** One import, kept so that it can be undone. What it added carries its id. */
export const importSchema = z.object({
  id,
  /** The day it was imported. */
  day,
  importedAt: epochMs,
  format: z.string(),
  replacedCheckIns: z.array(checkInSchema),
});

export type ImportRecord = z.infer<typeof importSchema>;
