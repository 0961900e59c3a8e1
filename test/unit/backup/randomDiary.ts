import fc from 'fast-check';
import { contentsSchema } from '@/domain/contentsSchema';
import * as fields from '@/domain/fields';
import { ascending } from '@/domain/order';
import { type DiaryContents, ENTRY_KINDS } from '@/domain/records';
import { addDays } from '@/domain/time/days';
import { z } from '@/domain/zod';

const two = (number: number) => String(number).padStart(2, '0');
const day = fc.nat(400).map((days) => addDays('2026-01-01', days));
const time = fc.nat(1439).map((minutes) => `${two(Math.floor(minutes / 60))}:${two(minutes % 60)}`);
const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('\uFEFFx', 'half \ud83d', '\nEND\n', '__proto__', 'قلق 😔 "</div>"\r\n\0'),
);

const KNOWN = new Map<unknown, fc.Arbitrary<unknown>>([
  [fields.id, fc.noBias(fc.uuid())],
  [fields.day, day],
  [fields.timeOfDay, time],
  [fields.localTime, fc.tuple(day, time).map((parts) => parts.join('T'))],
  [fields.epochMs, fc.integer({ min: 0, max: 2e12 })],
]);

/** Follows the schemas, so that a field added to a record is tried without a change here. */
function valueFor(schema: z.core.$ZodType): fc.Arbitrary<unknown> {
  const valid = (values: fc.Arbitrary<unknown>) =>
    values.filter((value) => z.safeParse(schema, value).success);
  const known = KNOWN.get(schema);
  if (known) return known;
  if (schema instanceof z.ZodObject) {
    const entries = Object.entries<z.ZodType>(schema.shape);
    const required = entries.filter(([, field]) => !(field instanceof z.ZodOptional));
    const model = Object.fromEntries(entries.map(([key, field]) => [key, valueFor(field)]));
    const requiredKeys = required.map(([key]) => key);
    return valid(fc.record(model, { requiredKeys, noNullPrototype: true }));
  }
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodDefault) {
    return valueFor(schema.unwrap());
  }
  if (schema instanceof z.ZodNullable) return fc.option(valueFor(schema.unwrap()));
  if (schema instanceof z.ZodUnion) return fc.oneof(...schema.options.map(valueFor));
  if (schema instanceof z.ZodArray || schema instanceof z.ZodTuple) {
    const item = schema instanceof z.ZodArray ? schema.element : schema.def.items[0]!;
    return valid(fc.array(valueFor(item), { maxLength: 5 }));
  }
  if (schema instanceof z.ZodEnum) return fc.constantFrom(...schema.options);
  if (schema instanceof z.ZodLiteral) return fc.constantFrom(...schema.values);
  if (schema instanceof z.ZodBoolean) return fc.boolean();
  if (schema instanceof z.ZodString) return valid(text);
  if (schema instanceof z.ZodNumber) return valid(fc.nat(90).map((thirds) => thirds / 3));
  throw new Error(`No random values for a schema of type ${schema._zod.def.type}`);
}

const byDay = ascending((entry: { day: string }) => entry.day);

export const randomDiary = valueFor(contentsSchema).map((value) => {
  const contents = value as DiaryContents;
  for (const { versions } of contents.medications) versions.sort(ascending(({ from }) => from));
  const sorted = ENTRY_KINDS.map((kind) => [kind, [...contents[kind]].sort(byDay)] as const);
  return { ...contents, ...Object.fromEntries(sorted) };
});
