import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { addMedication } from '@/diary/medications/medications';
import { remindersOf } from '@/diary/reminders/Reminders';
import type { Ports } from '@/ports';
import type { Alarm } from '../fakes/alarms';
import { fakeDevice } from '../fakes/device';
import { ANDROID_14, fakeNotifier } from '../fakes/notifier';
import {
  killApp,
  launchApp,
  leaveFor,
  openTab,
  passUntil,
  pick,
  press,
  see,
  seeNo,
  type,
} from '../support/app';
import { openDiary } from '../support/diary';
import { enterCode } from '../support/passcode';
import { prescribe, tablets } from '../support/prescribe';
import { lastShown } from '../support/reminded';
import { visitOn } from '../support/visits';

type Device = ReturnType<typeof fakeDevice>;

const PASSCODE = '135790';
const OFF = 'Notifications are off';

const planned = ({ ports }: Device) => act(() => remindersOf(ports as unknown as Ports).settle());
const tap = ({ notifier }: Device, alarm: Alarm, button?: 'Taken') =>
  act(() => notifier.system.press(alarm, button));

const unlock = () => enterCode(PASSCODE);

async function lockedDiary() {
  const opened = await openDiary(fakeDevice({ now: '2027-02-11T19:55' }), { passcode: PASSCODE });
  await opened.diary.write((tx) => {
    addMedication(tx, { name: 'Sertraline', regimen: tablets(['20:00']) });
    tx.put(
      'visits',
      visitOn('2027-02-12', {
        time: '20:00',
        reminderOffsetMin: 1440,
        prepNotes: 'Ask about sleep',
      }),
    );
  });
  launchApp(opened.device);
  await unlock();
  await see('Doses');
  await planned(opened.device);
  return opened;
}

async function openNotifications(device: Device) {
  launchApp(device);
  await openTab('More');
  await press(/^Notifications/);
  await planned(device);
}

it('check 6: saving asks for permission and sets the next 08:00, with no name', async () => {
  const device = fakeDevice({ now: '2027-04-15T21:00' });
  device.notifier = device.ports.notifier = fakeNotifier(device.clock, ANDROID_14);
  const { system } = device.notifier;
  system.permission = 'undetermined';
  await openDiary(device);
  launchApp(device);
  await press('Add medication');
  await type('Name', 'Buspirone');
  await press('Add time');
  await planned(device);
  expect(system.prompts).toBe(0);

  await press('Save medication');
  await see('28 doses in the next 14 days');
  await waitFor(() => expect(system.prompts).toBe(1));
  if (Platform.OS === 'android') await press('Open the setting');
  await planned(device);
  expect(system.settingsOpened).toEqual(Platform.OS === 'android' ? ['exactAlarms'] : []);

  await passUntil(device, '2027-04-16T08:00');
  expect(system.delivered).toMatchObject([
    {
      firesAt: device.clock.now().at,
      request: { content: { title: 'Time for your scheduled dose' } },
    },
  ]);
  expect(JSON.stringify(system.pending)).not.toMatch(/Buspirone/i);
});

it('check 8: with permission denied, Today and Meds say so and a dose can still be taken', async () => {
  const life = await prescribe('2027-04-15T07:55', tablets(['08:00']));
  const { system } = life.device.notifier;
  Object.assign(system, { permission: 'undetermined', promptAnswer: 'denied' });
  launchApp(life.device);
  await see(OFF);
  await press('Taken, Sertraline, today at 08:00');
  await see('Taken 07:55');

  await openTab('Meds');
  await see(/^Active/);
  await see(OFF);
  await press('Open settings');
  expect(system.settingsOpened).toEqual(['notifications']);
  system.permission = 'granted';
  await leaveFor(life.device, 1);
  await seeNo(OFF);
  expect(system.prompts).toBe(1);
});

it('shows only Unlock to tapped reminders, and then leads to the last one’s visit', async () => {
  const { device } = await lockedDiary();
  await openTab('Meds');
  await press(/^Sertraline/);
  await press('More actions');
  await press('Delete medication');
  await see('Delete Sertraline?');
  await act(async () => device.lifecycle.enter('background'));
  await passUntil(device, '2027-02-11T20:01');

  async function expectOnlyUnlock() {
    await screen.findByRole('button', { name: '5' });
    await planned(device);
    const everywhere = { includeHiddenElements: true };
    const secrets = /Sertraline|Outpatient|dose history/;
    expect(screen.queryAllByText(secrets, everywhere).length).toBe(0);
    expect(screen.queryAllByLabelText(secrets, everywhere).length).toBe(0);
  }
  const { delivered } = device.notifier.system;
  expect(delivered).toHaveLength(2);
  for (const reminder of delivered) {
    await tap(device, reminder);
    await act(async () => device.lifecycle.enter('active'));
    await expectOnlyUnlock();
  }
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await leaveFor(device, 0);
  await expectOnlyUnlock();

  await unlock();
  expect(await screen.findByRole('checkbox', { name: 'Ask about sleep' })).toBeOnTheScreen();
});

it('takes a dose from its reminder with no passcode, and shows it after Unlock', async () => {
  const { device } = await lockedDiary();
  await killApp(device);
  device.clock.passUntil('2027-02-11T20:03');
  const { system } = device.notifier;
  await system.press(
    system.delivered.find(({ request }) => request.content.categoryIdentifier)!,
    'Taken',
  );
  launchApp(device);
  await see('Your answer is saved');
  await seeNo(/Sertraline/);

  await leaveFor(device, 200);
  await unlock();
  await press('Taken · Sertraline 50 mg');
  expect(await see('Taken 20:03')).toBeOnTheScreen();
});

it('leads from a dose’s reminder to Today, or to its day once Today has moved on', async () => {
  const { device } = await prescribe('2027-04-15T07:00', tablets(['08:00']));
  await openNotifications(device);
  await passUntil(device, '2027-04-15T08:01');
  const reminder = lastShown(device);
  await tap(device, reminder);
  await screen.findByRole('button', { name: 'Taken, Sertraline, today at 08:00' });

  await passUntil(device, '2027-04-16T07:00');
  await tap(device, reminder);
  expect(
    await screen.findByRole('button', { name: 'Taken, Sertraline, yesterday at 08:00' }),
  ).toBeOnTheScreen();
});

it('shows the permission, the next reminder and the plan’s reach, and sends a test', async () => {
  const life = await prescribe('2027-04-15T09:00', tablets(['08:00', '20:00']), {
    endDay: '2027-12-01',
  });
  await openNotifications(life.device);
  for (const text of ['Allowed', 'Today at 20:00 · Dose', /^Sat,? 15 May at 08:00\./])
    await see(text);
  await press('Send a test reminder');
  expect(lastShown(life.device).request.content.title).toBe('This is a test reminder');

  await killApp(life.device);
  await life.edit({ endDay: null });
  await openNotifications(life.device);
  await see(/^No end/);
  await press(/^Second nudge/, 'switch');
  await press(/^Daily check-in reminder/, 'switch');
  await pick('Check-in reminder time', '12:15');
  await see('Today at 12:15 · Check-in');
  await passUntil(life.device, '2027-04-15T20:01');
  await see('Today at 20:30 · Second nudge');
});

it('says when the system refuses a reminder, until trying again works', async () => {
  const { device } = await prescribe('2027-04-15T07:00', tablets(['08:00']));
  const { system } = device.notifier;
  system.refuses = () => true;
  launchApp(device);
  await see('Some reminders could not be set');
  system.refuses = () => false;
  await press('Try setting reminders again');
  await seeNo('Some reminders could not be set');
  expect(system.pending).toHaveLength(1);
});
