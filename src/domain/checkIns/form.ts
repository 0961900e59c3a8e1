import { z } from '../zod';
import { text } from '../fields';
import { characterCount } from '../text/characters';
import type { Day } from '../time/days';
import { type CheckIn, type CheckInAnswers, checkInSchema } from './schema';
import { CHECK_IN_LIMITS } from './terms';

/** An imported note that is already longer has no limit, so that editing never forces a cut. */
export const noteLimit = (edited?: CheckIn) =>
  edited && characterCount(edited.note) > CHECK_IN_LIMITS.note ? undefined : CHECK_IN_LIMITS.note;

const stored = checkInSchema.shape;

/** A form holds null for what is unanswered, and a check-in leaves it out. */
const unanswerable = (field: z.ZodOptional<z.ZodType<number, number>>) =>
  field
    .unwrap()
    .nullable()
    .transform((answer) => answer ?? undefined);

export function checkInFormSchema(edited?: CheckIn) {
  const limit = noteLimit(edited);
  return z.object({
    day: stored.day,
    score: z.number().nullable().pipe(stored.score),
    note: limit === undefined ? stored.note : text(limit),
    sleepHours: unanswerable(stored.sleepHours),
    anxiety: unanswerable(stored.anxiety),
    elevatedMood: unanswerable(stored.elevatedMood),
    irritability: unanswerable(stored.irritability),
    sideEffects: stored.sideEffects.unwrap().transform((all) => (all.length > 0 ? all : undefined)),
    raise: z.boolean().transform((raise) => raise || undefined),
  }) satisfies z.ZodType<CheckInAnswers>;
}

export type CheckInFields = z.input<ReturnType<typeof checkInFormSchema>>;

export const checkInFields = (day: Day, edited?: CheckIn): CheckInFields => ({
  day,
  score: edited?.score ?? null,
  note: edited?.note ?? '',
  sleepHours: edited?.sleepHours ?? null,
  anxiety: edited?.anxiety ?? null,
  elevatedMood: edited?.elevatedMood ?? null,
  irritability: edited?.irritability ?? null,
  sideEffects: edited?.sideEffects ?? [],
  raise: edited?.raise ?? false,
});
