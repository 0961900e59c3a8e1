import { z } from '../zod';
import { day, epochMs, id, localTime, score, text, timeOfDay } from '../fields';
import { VISIT_LIMITS, VISIT_TYPES } from './terms';

/** What is entered before a visit. */
export const bookingSchema = z.object({
  day,
  time: timeOfDay,
  label: text(VISIT_LIMITS.label),
  type: z.enum(VISIT_TYPES),
  /** One thing to raise on each line. */
  prepNotes: text(VISIT_LIMITS.prepNotes),
  reminderOffsetMin: z.literal([60, 1440]).nullable(),
});

/** What is entered after it. */
export const visitRecordSchema = z.object({
  discussion: text(VISIT_LIMITS.discussion),
  feelingScore: score.nullable(),
  feelingNote: text(VISIT_LIMITS.feelingNote),
  nextSteps: text(VISIT_LIMITS.nextSteps),
});

export const visitSchema = z.object({
  id,
  ...bookingSchema.shape,
  ...visitRecordSchema.shape,
  /** Ticked lines, by their text, so that a tick follows its line through an edit. */
  ticked: z.array(z.string()),
  /** Lines carried over from earlier visits that the person no longer wants to raise. */
  letGo: z.array(z.string()),
  cancelled: z.boolean(),
  createdAt: epochMs,
  updatedAt: epochMs,
});

/** A question noted while no visit was booked. It moves into the next one that is. */
export const questionSchema = z.object({
  id,
  text: text(VISIT_LIMITS.question).refine((typed) => typed.trim() !== '', 'Write a question'),
  askedAt: localTime,
});

export type Booking = z.infer<typeof bookingSchema>;
export type VisitRecord = z.infer<typeof visitRecordSchema>;
export type Visit = z.infer<typeof visitSchema>;
export type Question = z.infer<typeof questionSchema>;
