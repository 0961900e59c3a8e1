import { z } from '../zod';
import { text } from '../fields';
import { diallable } from './phone';
import { SAFETY_PLAN_LIMITS } from './safetyPlan';
import { type SafetyPlan, safetyPlanSchema } from './schema';

const isBlank = ({ name, phone }: SafetyPlan['contacts'][number]) => name === '' && phone === '';

const contact = z
  .object({
    name: text(SAFETY_PLAN_LIMITS.name).trim(),
    phone: text(SAFETY_PLAN_LIMITS.phone).trim(),
  })
  .refine((typed) => isBlank(typed) || diallable(typed.phone) !== undefined, {
    path: ['phone'],
    error: 'Enter one phone number, in digits',
  });

export const safetyPlanFormSchema = safetyPlanSchema.required().extend({
  contacts: z.array(contact).transform((all) => all.filter((each) => !isBlank(each))),
});

export const safetyPlanFields = (plan: SafetyPlan): Required<SafetyPlan> => ({
  signs: '',
  alone: '',
  company: '',
  helpers: '',
  professionals: '',
  surroundings: '',
  reasons: '',
  ...plan,
});
