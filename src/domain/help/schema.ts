import { z } from '../zod';
import { text } from '../fields';
import { SAFETY_PLAN_LIMITS } from './safetyPlan';

const part = text(SAFETY_PLAN_LIMITS.part).optional();

export const safetyPlanSchema = z.object({
  contacts: z.array(z.object({ name: z.string(), phone: z.string() })),
  signs: part,
  alone: part,
  company: part,
  helpers: part,
  professionals: part,
  surroundings: part,
  reasons: part,
});

export type SafetyPlan = z.infer<typeof safetyPlanSchema>;
