import { createPhoneNotifier } from '@/platform/phoneNotifier';
import type { Clock } from '@/ports/clock';
import { NotificationSystem } from './notificationSystem';

/** It has no exact-alarm setting, so saving a first medication asks nothing. */
const ANDROID_11 = 30;
export const ANDROID_14 = 34;

/** The real phone notifier, over a stand-in for the system of the Jest preset. */
export function fakeNotifier(clock: Clock, version = ANDROID_11) {
  const system = new NotificationSystem(
    process.env.EXPO_OS === 'android' ? 'android' : 'ios',
    clock,
  );
  return { ...createPhoneNotifier(system.modules(version), clock), system };
}
