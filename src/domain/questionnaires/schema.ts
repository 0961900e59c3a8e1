import { z } from '../zod';
import { day, epochMs, id } from '../fields';

const itemAnswer = z.int().min(0).max(3).nullable();

/** One filled-in questionnaire. Its score is worked out from the answers. */
export const questionnaireSchema = z.object({
  id,
  kind: z.enum(['phq9', 'gad7']),
  day,
  /** In item order. Null was left unanswered. */
  answers: z.array(itemAnswer),
  /** The closing question on daily life, which is not scored. */
  difficulty: itemAnswer,
  completedAt: epochMs,
});

export type Questionnaire = z.infer<typeof questionnaireSchema>;
