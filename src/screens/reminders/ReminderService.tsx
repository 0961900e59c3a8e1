import type { ReactNode } from 'react';

/** Outside the lock, for as long as the app runs. */
export function ReminderService({ children }: { children: ReactNode }) {
  return children;
}
