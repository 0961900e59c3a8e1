import { getCalendars, getLocales } from 'expo-localization';
import type { LocaleSettings } from '@/domain/time/formats';

const MONDAY = 1;

export function locale(): LocaleSettings {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    tag: languageTag,
    region: regionCode,
    uses24HourClock: uses24hourClock,
    // The system counts from Sunday = 1.
    firstWeekday: firstWeekday === null ? MONDAY : firstWeekday - 1,
  };
}
