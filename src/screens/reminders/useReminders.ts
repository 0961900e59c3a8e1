import { useSyncExternalStore } from 'react';
import { remindersOf, type ReminderState } from '@/diary/reminders/Reminders';
import { usePorts } from '../common/device';

export const useReminders = () => remindersOf(usePorts());

/** `select` must return a plain value, or a part of the state as it is. */
export function useReminderState<Part>(select: (state: ReminderState) => Part): Part {
  const reminders = useReminders();
  return useSyncExternalStore(reminders.subscribe, () => select(reminders.state));
}
