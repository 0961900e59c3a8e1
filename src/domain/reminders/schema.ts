import { z } from '../zod';
import { timeOfDay } from '../fields';

export const reminderSettingsSchema = z.object({
  nudge: z.boolean(),
  checkInTime: timeOfDay.nullable(),
});

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;
