import { z } from './zod';
import { characterCount } from './text/characters';

export const id = z.string().min(1);

export const day = z.iso
  .date('Choose a date')
  .refine((date) => date >= '1900' && date < '2200', 'Check the year');

export const timeOfDay = z
  .string('Choose a time')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time');

export const localTime = z
  .string()
  .refine(
    (local) =>
      local[10] === 'T' &&
      day.safeParse(local.slice(0, 10)).success &&
      timeOfDay.safeParse(local.slice(11)).success,
  );

export const epochMs = z.number();

export const score = z.int('Choose a score').min(1).max(10);

export const text = (limit: number) =>
  z
    .string()
    .refine(
      (typed) => typed.length <= limit || characterCount(typed) <= limit,
      `Use at most ${limit} characters`,
    );
