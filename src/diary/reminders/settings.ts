import { NO_EXTRAS } from '@/domain/reminders/reminder';
import type { ReminderSettings } from '@/domain/reminders/schema';
import type { Transaction } from '../storage/Transaction';

export const changeReminderSettings = (tx: Transaction, changes: Partial<ReminderSettings>) =>
  tx.set('reminders', { ...NO_EXTRAS, ...tx.setting('reminders'), ...changes });
