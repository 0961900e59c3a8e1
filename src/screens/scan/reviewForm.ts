import { MEDICATION_LIMITS } from '@/domain/medications/terms';
import type { Candidate } from '@/domain/prescriptions/readPrescription';
import { text } from '@/domain/fields';
import { z } from '@/domain/zod';

const typed = { name: z.string(), strength: z.string(), instructions: z.string().trim() };

/** Only what is confirmed has to be in order. */
const itemSchema = z.discriminatedUnion('choice', [
  z.object({ ...typed, choice: z.enum(['undecided', 'leftOut']) }),
  z.object({
    ...typed,
    choice: z.literal('confirmed'),
    name: text(MEDICATION_LIMITS.name).trim().min(1, 'Enter the name'),
    strength: text(MEDICATION_LIMITS.strength).trim(),
  }),
]);

export const reviewSchema = z.object({ items: z.array(itemSchema) });

export type Review = z.infer<typeof reviewSchema>;

export const untouchedReview = (candidates: Candidate[]): Review => ({
  items: candidates.map(({ name, strength, instructions }) => ({
    name,
    strength,
    instructions,
    choice: 'undecided',
  })),
});
