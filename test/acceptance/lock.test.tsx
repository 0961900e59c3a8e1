import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { seededDiary } from '../../bench/seededDiary';
import { killApp, launchApp, leaveFor, openTab, pick, press, see, type } from '../support/app';
import { checkIns, diaryWith, nextLaunch } from '../support/filledDiary';
import { enterCode } from '../support/passcode';

const CODE = '135790';
const TODAY = 'How is your mood today?';
const UNLOCK = 'Enter your passcode';

/** Every text and label that is mounted, hidden or not. */
const everything = () =>
  JSON.stringify(screen.toJSON(), [
    'children',
    'props',
    'accessibilityLabel',
    'aria-label',
    'value',
  ]);

async function openLockSettings() {
  await openTab('More');
  await press(/^Lock(?! now)/);
}

it('check 11: three minutes away needs Unlock, and five wrong codes show a 30 s delay', async () => {
  const device = launchApp();
  await press('Set a passcode');
  await enterCode(`${CODE}135799`);
  await see('Those did not match. Start again.');
  await enterCode(CODE + CODE);
  await see(TODAY);
  expect(device.screenPrivacy.isProtected).toBe(true);

  await leaveFor(device, 1);
  expect(screen.getByText(TODAY)).toBeOnTheScreen();
  await leaveFor(device, 3);
  expect(screen.getByText(UNLOCK)).toBeOnTheScreen();
  expect(everything()).not.toContain(TODAY);

  for (let tries = 0; tries < 5; tries++) await enterCode('000000');
  await see('Try again in 30 s');
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();

  await killApp(device);
  device.clock.setTo('2027-04-16T08:00');
  launchApp(device);
  await see('Try again in 30 s');
  await act(async () => device.clock.pass(30_000));
  await enterCode(CODE);
  await see(TODAY);
});

it('check 12: the database file holds nothing that was typed', async () => {
  const device = launchApp();
  await press('Not now');
  await press('Mood 7');
  await type('Note (optional)', 'quince marker');
  await press('Save check-in');
  await press('Add visit');
  await pick('Date', '2027-04-20');
  await pick('Time', '10:30');
  await type('Clinic or clinician', 'harbour marker');
  await press('Save visit');

  await waitFor(async () =>
    expect(await nextLaunch(device)).toMatchObject({
      checkIns: [{ day: '2027-04-15', note: 'quince marker' }],
      visits: [{ label: 'harbour marker' }],
    }),
  );
  const stored = device.database.bytes().toString('latin1');
  expect(stored).toContain('SQLite format 3');
  expect(stored).not.toMatch(/marker|2027-04|score/);
});

it('covers the screen whenever the app is not in front', async () => {
  const { lifecycle } = launchApp((await diaryWith(checkIns(1))).device);
  await see(TODAY);
  await act(async () => lifecycle.enter('inactive'));
  expect(screen.getByLabelText('Diary hidden')).toBeOnTheScreen();
  await act(async () => lifecycle.enter('active'));
  expect(screen.queryByLabelText('Diary hidden')).toBeNull();
});

it('offers crisis lines while locked, and takes the code from a hardware keyboard', async () => {
  launchApp((await diaryWith(checkIns(1), CODE)).device);
  await press('Help now');
  await see(/Samaritans/);
  await press('Back');
  const catcher = screen.UNSAFE_getByType(TextInput);
  await act(async () => {
    for (const text of ['1', '13', '139', '13', '135', '135790']) {
      fireEvent.changeText(catcher, text);
    }
  });
  await see(TODAY);
});

it('prompts for biometrics once, and falls back to the code when they have changed', async () => {
  const { device } = await diaryWith(checkIns(1), CODE);
  const { biometrics } = launchApp(device);
  biometrics.enrol('Face ID');
  await enterCode(CODE);
  await openLockSettings();
  await press(/^Unlock with Face ID/, 'switch');
  await screen.findByRole('switch', { checked: true });

  biometrics.recognises = false;
  await leaveFor(device, 3);
  await waitFor(() => expect(biometrics.prompts).toBe(1));
  await leaveFor(device, 0);
  expect(biometrics.prompts).toBe(1);
  biometrics.recognises = true;
  await press('Unlock with Face ID');

  await press('Lock now');
  await screen.findByRole('button', { name: 'Unlock with Face ID' });
  expect(biometrics.prompts).toBe(2);
  biometrics.enrol('Face ID');
  await press('Unlock with Face ID');
  await see(/have changed, so your passcode is needed/);
  await enterCode(CODE);
  expect(await screen.findByRole('switch', { name: /Face ID/ })).not.toBeChecked();
});

it('asks for the code before changing it or turning the lock off', async () => {
  const { device } = await diaryWith(checkIns(1), CODE);
  launchApp(device);
  await enterCode(CODE);
  await openLockSettings();
  await press('Change passcode');
  await enterCode(CODE);
  await see('Choose a passcode');
  await enterCode('246801246801');

  await press('Turn off lock');
  await enterCode(CODE);
  await see('That is not the right passcode.');
  await enterCode('246801');
  await see('The lock is off');
  expect(device.screenPrivacy.isProtected).toBe(false);
  expect(await nextLaunch(device)).toEqual(checkIns(1));
});

it('explains a key that throws, then one that is gone, and leaves the 60 check-ins alone', async () => {
  const { device } = await diaryWith(checkIns(60));
  const { keystore, database } = device;
  const diaryRows = () => database.rows().filter(({ area }) => area !== 'lobby');
  const rows = diaryRows();
  const key = keystore.items.get('diary-key')!;
  keystore.unreadable.add('diary-key');
  launchApp(device);
  await see('This diary cannot be opened on this device');

  keystore.unreadable.clear();
  keystore.items.delete('diary-key');
  await press('Try again');
  expect(await screen.findByRole('button', { name: 'Delete all data' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore a backup' })).toBeOnTheScreen();
  expect(keystore.items.has('diary-key')).toBe(false);
  expect(diaryRows()).toEqual(rows);

  keystore.items.set('diary-key', key);
  await press('Try again');
  await see(TODAY);
});

it('deletes all data only after DELETE is typed, and starts again at an empty Today', async () => {
  const { device } = await diaryWith(seededDiary({ days: 30, today: '2027-04-15' }));
  launchApp(device);
  await waitFor(() => expect(device.notifier.system.pending).not.toEqual([]));
  await openTab('More');
  await press('Delete all data');
  await type('Type DELETE to confirm', 'DELET');
  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  await type('Type DELETE to confirm', 'DELETE');
  await press('Delete everything');

  await see('A diary that stays yours');
  expect(device.keystore.items.size).toBe(0);
  expect(device.notifier.system.pending).toEqual([]);
  await press('Not now');
  await see('No medications or visits yet');
});
