import { act, screen, waitFor } from '@testing-library/react-native';
import { crashQueueOf } from '@/diary/crashQueue';
import { launchApp, openTab, press, see } from '../support/app';
import { openDiary } from '../support/diary';

jest.mock('@/screens/more/AboutScreen', () => ({
  AboutScreen() {
    throw new TypeError('A fault in a screen');
  },
}));

afterEach(() => jest.restoreAllMocks());

async function crashAndReturn() {
  jest.spyOn(console, 'error').mockImplementation();
  await press(/^About and privacy/);
  await see('Something went wrong');
  await press('Back to Today');
  await screen.findByRole('button', { name: 'Mood 1' });
  await openTab('More');
}

it('shows a way back from a crash, and reports it only while the switch is on', async () => {
  const device = launchApp((await openDiary()).device);
  const { crashReports } = device;
  await openTab('More');
  await crashAndReturn();
  expect([crashReports.starts, crashReports.reported]).toEqual([0, []]);

  await press('Crash reports', 'switch');
  await waitFor(() => expect(crashReports.isOn).toBe(true));
  await crashAndReturn();
  expect(crashReports.reported).toMatchObject([{ name: 'TypeError' }]);

  const queue = crashQueueOf(device.ports);
  await queue(() => ['unsent']);
  await press('Crash reports', 'switch');
  await waitFor(async () => expect(await queue((waiting) => waiting)).toEqual([]));
  expect(crashReports.isOn).toBe(false);
});

it('stays locked after a crash on the lock screen', async () => {
  const { crashReports } = launchApp((await openDiary(undefined, { passcode: '135790' })).device);
  await screen.findByRole('button', { name: '7' });
  await act(async () => crashReports.throwUncaught(new Error('A fault in a handler')));
  await press('Back to Today');
  await screen.findByRole('button', { name: '7' });
  expect(screen.queryByRole('button', { name: 'Mood 1' })).toBeNull();
});

it('says that reports are unavailable in a build with no address', async () => {
  const { device } = await openDiary();
  device.crashReports.available = false;
  launchApp(device);
  await openTab('More');
  await see(/^Unavailable in this build/);
  expect(screen.getByRole('switch', { name: 'Crash reports' })).toBeDisabled();
});
