import fc from 'fast-check';
import { nowAt, toInstant, toLocalTime } from '@/domain/time/wallClock';

const ZONES = [
  'UTC',
  'Europe/London',
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

it.each([
  ['the day before clocks go forward', '2027-03-27T08:00', 'Europe/Berlin', '2027-03-27T07:00Z'],
  ['the day they do', '2027-03-28T08:00', 'Europe/Berlin', '2027-03-28T06:00Z'],
  ['a skipped time, moved by the gap', '2027-03-14T02:30', 'America/New_York', '2027-03-14T07:30Z'],
  ['a repeated time, the first', '2027-11-07T01:30', 'America/New_York', '2027-11-07T05:30Z'],
  ['later on the long day', '2027-11-07T09:00', 'America/New_York', '2027-11-07T14:00Z'],
  ['a half-hour gap', '2027-10-03T02:15', 'Australia/Lord_Howe', '2027-10-02T15:45Z'],
  ['midnight', '2027-06-01T00:00', 'Asia/Kathmandu', '2027-05-31T18:15Z'],
])('finds the instant of %s', (_case, local, zone, instant) => {
  expect(toInstant(local, zone)).toBe(Date.parse(instant));
});

it('reads any instant as the system does, and finds it again', () => {
  const minutes = fc.integer({ min: 0, max: 3 * 365 * 1440 });
  fc.assert(
    fc.property(minutes, fc.constantFrom(...ZONES), (minute, timeZone) => {
      const at = Date.UTC(2026, 0, 1, 0, minute);
      const local = new Date(at).toLocaleString('sv', { timeZone }).slice(0, 16).replace(' ', 'T');
      expect(toLocalTime(at, timeZone)).toBe(local);
      expect(toLocalTime(toInstant(local, timeZone), timeZone)).toBe(local);
      expect(toInstant(local, timeZone)).toBeLessThanOrEqual(at);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('gives one instant a different day in another zone', () => {
  const at = Date.parse('2027-02-10T03:00:59Z');
  expect(nowAt(at, 'America/Los_Angeles')).toMatchObject({ day: '2027-02-09', time: '19:00' });
  expect(nowAt(at, 'Asia/Tokyo')).toMatchObject({ day: '2027-02-10', time: '12:00' });
});
