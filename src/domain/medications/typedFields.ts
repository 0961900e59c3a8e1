import { day, text } from '../fields';
import { z } from '../zod';
import { readAmount } from './amounts';
import { MEDICATION_LIMITS } from './terms';

export const amountField = (options?: { allowZero: boolean }) =>
  z.string().transform((typed, context) => {
    const { value, problem } = readAmount(typed, options);
    if (problem !== undefined) context.addIssue(problem);
    return value ?? z.NEVER;
  });

export const countField = (most: number) =>
  z.string().transform((typed, context) => {
    const { value = NaN } = readAmount(typed);
    if (!Number.isInteger(value) || value > most) {
      context.addIssue(`Enter a whole number from 1 to ${most}`);
    }
    return value;
  });

/** A field that may be left empty. */
export const orEmpty = (field: z.ZodType<number, string>) =>
  z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(field.nullable());

/** A date that starts empty, since no default would be safe. */
export const chosenDayField = z.string().nullable().pipe(day);

export const reasonField = text(MEDICATION_LIMITS.reason);

/** The days in each kind of period. */
export const PERIODS = { days: 1, weeks: 7 };
export const periodField = z.enum(['days', 'weeks']);

/** "Every 2 weeks", as a number of days. */
export const everyField = (period: keyof typeof PERIODS) =>
  countField(Math.floor(MEDICATION_LIMITS.days / PERIODS[period])).transform(
    (count) => count * PERIODS[period],
  );

/** Checks one field from inside a transform, for fields that only some choices call for. */
export const fieldReader =
  (context: z.RefinementCtx) =>
  <Value>(field: z.ZodType<Value>, typed: unknown, ...path: (string | number)[]): Value => {
    const result = field.safeParse(typed);
    if (result.success) return result.data;
    context.addIssue({ code: 'custom', path, message: result.error.issues[0]?.message });
    return z.NEVER;
  };
