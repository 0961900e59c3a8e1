import { z } from './zod';
import { checkInSchema } from './checkIns/schema';
import { answerSchema } from './doses/schema';
import { safetyPlanSchema } from './help/schema';
import { importSchema } from './imports/schema';
import { medicationSchema } from './medications/schema';
import { prescriptionSchema } from './prescriptions/schema';
import { questionnaireSchema } from './questionnaires/schema';
import type { DiaryContents } from './records';
import { reminderSettingsSchema } from './reminders/schema';
import { questionSchema, visitSchema } from './visits/schema';

export const contentsSchema = z.object({
  medications: z.array(medicationSchema),
  visits: z.array(visitSchema),
  questions: z.array(questionSchema),
  checkIns: z.array(checkInSchema),
  answers: z.array(answerSchema),
  questionnaires: z.array(questionnaireSchema),
  prescriptions: z.array(prescriptionSchema),
  imports: z.array(importSchema),
  settings: z.object({ reminders: reminderSettingsSchema, safetyPlan: safetyPlanSchema }).partial(),
}) satisfies z.ZodType<DiaryContents>;
