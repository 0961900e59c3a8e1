import { type ReactNode, useEffect, useState } from 'react';
import { SNOOZE_MINUTES } from '@/domain/reminders/reminder';
import { ToastProvider, useToast } from '@/ui/toast';
import { useReminders, useReminderState } from './useReminders';

const RECEIPTS = {
  taken: 'Your answer is saved',
  snooze: `Snoozed for ${SNOOZE_MINUTES} minutes`,
  unsaved: 'Your answer was not saved. Please record it in your diary.',
};

/** On an iPhone a notification's button opens the app, and Unlock alone would not say it worked. */
function Receipt() {
  const toast = useToast();
  const reminders = useReminders();
  const receipt = useReminderState((state) => state.receipt);
  useEffect(() => {
    if (!receipt) return;
    toast(RECEIPTS[receipt]);
    reminders.acknowledge('receipt');
  }, [receipt, reminders, toast]);
  return null;
}

/** Outside the lock, for as long as the app runs. */
export function ReminderService({ children }: { children: ReactNode }) {
  const reminders = useReminders();
  useEffect(() => reminders.start(), [reminders]);
  useEffect(() => {
    // After the keys are asked for, since on iOS this call holds up the others.
    const timer = setTimeout(() => void reminders.readPermission());
    return () => clearTimeout(timer);
  }, [reminders]);

  const receipt = useReminderState((state) => state.receipt);
  const [hasHadReceipt, setHasHadReceipt] = useState(false);
  if (receipt && !hasHadReceipt) setHasHadReceipt(true);

  return (
    <>
      {children}
      {hasHadReceipt && (
        <ToastProvider>
          <Receipt />
        </ToastProvider>
      )}
    </>
  );
}
