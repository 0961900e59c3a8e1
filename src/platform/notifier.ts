import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as notifications from 'expo-notifications';
import * as tasks from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import type { Notifier } from '@/ports/notifier';
import { clock } from './clock';
import { createPhoneNotifier } from './phoneNotifier';

export const notifier: Notifier = createPhoneNotifier(
  {
    os: Platform.OS,
    version: Number(Platform.Version),
    notifications,
    tasks,
    async openSettings() {
      if (Platform.OS !== 'android') return Linking.openSettings();
      await startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
        extra: { 'android.provider.extra.APP_PACKAGE': applicationId },
      });
    },
    async openExactAlarmSetting() {
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${applicationId}`,
      });
    },
  },
  clock,
);
