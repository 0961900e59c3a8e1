import { z } from '../zod';

export const safetyPlanSchema = z.object({
  contacts: z.array(z.object({ name: z.string(), phone: z.string() })),
});

export type SafetyPlan = z.infer<typeof safetyPlanSchema>;
