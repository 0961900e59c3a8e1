import { getCalendars } from 'expo-localization';
import { clock } from '@/platform/clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

afterEach(() => jest.useRealTimers());

it.each([
  ['Asia/Kolkata', '2027-04-15T08:00Z', '13:30'],
  ['GMT+08:00', '2027-04-16T08:00Z', '16:00'],
])('reads the wall clock in the zone that the system calls %s', (timeZone, now, time) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-480);
  jest.useFakeTimers({ now: Date.parse(now) });
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }] as never);
  expect(clock.now().time).toBe(time);
});
