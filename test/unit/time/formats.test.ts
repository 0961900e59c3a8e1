import { createFormats } from '@/domain/time/formats';

const formatsFor = (tag: string, uses24HourClock: boolean | null = null) =>
  createFormats({ tag, region: null, uses24HourClock, firstWeekday: 1 });
const today = '2027-04-15';

it('follows the locale', () => {
  expect(formatsFor('en-GB').date('2027-03-17', today)).toBe('17 Mar');
  expect(formatsFor('en-US').date('2027-03-17', today)).toBe('Mar 17');
  expect(formatsFor('en-GB').time('00:05')).toBe('00:05');
  expect(formatsFor('en-US').time('00:05')).toMatch(/^12:05\sAM$/);
  expect(formatsFor('de-DE').number(0.25)).toBe('0,25');
});

it('lets the device’s clock setting win over the locale', () => {
  expect(formatsFor('en-US', true).time('20:00')).toBe('20:00');
  expect(formatsFor('en-GB', false).time('12:30')).toMatch(/^12:30\spm$/);
});

it('never groups thousands, which would read as a decimal elsewhere', () => {
  expect(formatsFor('de-DE').number(1000)).toBe('1000');
  expect(formatsFor('en-GB').number(7, 1)).toBe('7.0');
});

it('names the year unless it is this one', () => {
  const { range, relativeDate } = formatsFor('en-GB');
  expect(range({ from: '2027-03-17', to: today }, today)).toBe('17 Mar – 15 Apr');
  expect(range({ from: '2026-11-06', to: '2027-01-21' }, today)).toBe('6 Nov 2026 – 21 Jan 2027');
  expect(relativeDate('2027-04-16', today)).toBe('Tomorrow');
  expect(relativeDate('2026-04-16', today)).toMatch(/16 Apr 2026/);
});
