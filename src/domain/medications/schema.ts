import { z } from '../zod';
import { day, epochMs, id, localTime, timeOfDay } from '../fields';
import { ascending } from '../order';
import { MEDICATION_LIMITS, UNITS } from './terms';

const amount = z.number().positive();
const dayCount = z.int().positive();

const daysSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('daily') }),
  /** 0 is Sunday. */
  z.object({ type: z.literal('weekdays'), weekdays: z.array(z.int().min(0).max(6)).min(1) }),
  z.object({ type: z.literal('interval'), everyDays: dayCount, firstDay: day }),
  z.object({ type: z.literal('cycle'), daysOn: dayCount, daysOff: dayCount, firstDay: day }),
]);

/** One of a day's doses. Its id survives a move to another time, and so does that day's answer. */
const slotSchema = z.object({ id, time: timeOfDay, amount });

const scheduleSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('fixed'),
    slots: z.array(slotSchema).min(1).max(MEDICATION_LIMITS.times),
    days: daysSchema,
  }),
  z.object({
    type: z.literal('asNeeded'),
    amount,
    maxDosesPerDay: z.int().positive().nullable(),
    minGapHours: z.number().positive().nullable(),
  }),
  /** From another app's file, which tells of doses up to `lastDay` and nothing of a schedule. */
  z.object({ type: z.literal('historyOnly'), lastDay: day }),
]);

/** How a medication is taken from one moment until the next version begins. */
const versionSchema = z.object({
  from: localTime,
  /** When a change that applied at once was made. Null for one dated to the start of a day. */
  appliedAt: epochMs.nullable(),
  /** An end date is a stopped version from the start of the next day. */
  state: z.enum(['active', 'paused', 'stopped']),
  strength: z.string(),
  unit: z.enum(UNITS),
  schedule: scheduleSchema,
  /** A stop that was planned as a taper's last step, and so goes when that is replaced. */
  endsTaper: z.literal(true).optional(),
  reason: z.string().optional(),
  /** The visit where this was decided. */
  visitId: id.optional(),
});

const supplyEntrySchema = z.object({ at: localTime, amount: z.number().min(0) });

export const medicationSchema = z.object({
  id,
  name: z.string().min(1),
  notes: z.string(),
  remindersOn: z.boolean(),
  /** Oldest first. The first begins on the start date; those still ahead are planned steps. */
  versions: z
    .tuple([versionSchema], versionSchema)
    .overwrite((versions) => versions.sort(ascending(({ from }) => from))),
  /** When it was entered. Doses due before then are not offered, missed or counted. */
  trackedFrom: localTime,
  /** What is left is worked out from the last count, later refills and taken doses. */
  supply: z.object({ counted: supplyEntrySchema, refills: z.array(supplyEntrySchema) }).nullable(),
  prescriptionIds: z.array(id),
  /** Deleted, with its dose history kept. */
  deleted: z.boolean(),
  importId: id.optional(),
  /** Its name in the imported file, so that a later export finds it after a rename. */
  importedAs: z.string().optional(),
  createdAt: epochMs,
  updatedAt: epochMs,
});

export type ScheduleDays = z.infer<typeof daysSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
export type Version = z.infer<typeof versionSchema>;
export type Medication = z.infer<typeof medicationSchema>;

export type Slot = z.infer<typeof slotSchema>;
export type Supply = NonNullable<Medication['supply']>;
/** What is taken, and when. */
export type Regimen = Pick<Version, 'strength' | 'unit' | 'schedule'>;
/** Why a change was made, and at which visit. */
export type ChangeNote = Pick<Version, 'reason' | 'visitId'>;
