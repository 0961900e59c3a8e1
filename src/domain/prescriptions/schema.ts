import { z } from '../zod';
import { day, epochMs, id } from '../fields';

/** A scanned prescription. Its photo, a JPEG, is stored apart under the same id. */
export const prescriptionSchema = z.object({
  id,
  /** The day it was scanned. */
  day,
  capturedAt: epochMs,
  issuedOn: day.nullable(),
  text: z.string(),
});

export type Prescription = z.infer<typeof prescriptionSchema>;
