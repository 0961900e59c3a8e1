import { useMemo } from 'react';
import { useDialogs } from '@/ui/dialogs';
import { usePorts } from '../common/device';

/** Ways into the system's settings, each absent where the device has none. */
export function useSystemSettings() {
  const { notifier } = usePorts();
  const { alert } = useDialogs();
  return useMemo(() => {
    const orExplain = (open: (() => Promise<void>) | undefined, page: string) =>
      open &&
      (() =>
        void open().catch(() =>
          alert({
            title: 'Could not open settings',
            message: `In your phone’s settings, find Diary, then ${page}.`,
          }),
        ));
    return {
      openNotifications: orExplain(notifier.openSettings, 'Notifications'),
      openExactAlarms: orExplain(notifier.openExactAlarmSetting, 'Alarms & reminders'),
    };
  }, [notifier, alert]);
}
