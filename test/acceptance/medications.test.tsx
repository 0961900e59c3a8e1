import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Diary } from '@/diary/storage/Diary';
import { comingDoses } from '@/domain/doses/upcoming';
import { ALL_DAYS } from '@/domain/time/days';
import { BRITAIN, fakeDevice } from '../fakes/device';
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
import { prescribe, tablets } from '../support/prescribe';
import { visitOn } from '../support/visits';

const pendingIn = async (diary: Diary) =>
  comingDoses(
    diary.snapshot.records.medications,
    await diary.history('answers', ALL_DAYS),
    diary.now(),
    14,
  );

async function startAdding(name: string, device = fakeDevice()) {
  const opened = await openDiary(device);
  launchApp(device);
  await press('Add medication');
  await type('Name', name);
  return opened;
}

async function openDetail(device: Parameters<typeof launchApp>[0]) {
  launchApp(device);
  await openTab('Meds');
  await press(/^Sertraline/);
}

it('check 6: two times a day make 28 pending doses for 14 days', async () => {
  const { reopen } = await startAdding('Buspirone');
  await press('Add time');
  await see('1 tablet at 08:00 and 20:00, every day, from 15 Apr with no end date.');
  await see('Next dose: today at 20:00');
  await press('Save medication');
  await see('28 doses in the next 14 days');
  expect(await pendingIn(await reopen())).toHaveLength(28);
});

it.each([
  ['de-DE', '0.25', '0,25'],
  ['en-US', '0,25', '0.25'],
])('in %s, %s mg is a quarter and stays one', async (tag, typed, shown) => {
  const { reopen } = await startAdding('Clonazepam', fakeDevice({ locale: { ...BRITAIN, tag } }));
  await press('Unit: tablet');
  await press('mg', 'radio');
  await type('Amount per dose', '1,2,5');
  await press('Save medication');
  await see('Enter one number, such as 1, 0.5 or 1/2');
  await type('Amount per dose', typed);
  await press('Save medication');

  await press('Edit medication');
  expect(await screen.findByLabelText('Amount per dose')).toHaveDisplayValue(shown);
  await press('Save medication');
  await see('Last 30 days');
  expect((await pendingIn(await reopen()))[0]).toMatchObject({ amount: 0.25, unit: 'mg' });
});

it('moves a time once, though Save is tapped twice', async () => {
  const life = await prescribe('2027-02-17T12:00', tablets(['15:00']));
  await openDetail(life.device);
  await press('Edit medication');
  await pick('Time 1', '18:30');
  const save = screen.getByRole('button', { name: 'Save medication' });
  await act(async () => [1, 2].forEach(() => fireEvent.press(save)));
  await see('Last 30 days');
  await killApp(life.device);

  const pending = await pendingIn(await life.reopen());
  expect(pending.map(({ time }) => time)).toEqual(Array(14).fill('18:30'));
  expect([pending[0]?.day, pending[13]?.day]).toEqual(['2027-02-17', '2027-03-02']);
});

it('makes nothing more due today when a taken dose is moved to later', async () => {
  const life = await prescribe('2027-04-15T07:00', tablets(['08:00']));
  await life.take('2027-04-15T08:00', '2027-04-15T08:05');
  life.clock.passUntil('2027-04-15T09:00');
  await openDetail(life.device);
  await press('Edit medication');
  await pick('Time 1', '10:00');
  await see('Next dose: tomorrow at 10:00');
  await press('Save medication');
  await see('Last 30 days');
  expect((await pendingIn(await life.reopen()))[0]?.day).toBe('2027-04-16');
});

it.each([
  ['It changed, from now', '08:00 · 50 mg · 1 tablet'],
  ['It was typed wrongly', '08:00 · 100 mg · 1 tablet'],
])('asks about a new strength, and "%s" leaves %s in the history', async (choice, history) => {
  const life = await prescribe('2027-02-14T07:00', tablets(['08:00']), { supply: 30 });
  await life.take('2027-02-14T08:00');
  life.clock.passUntil('2027-02-14T18:00');
  await openDetail(life.device);
  await press('Edit medication');
  await type('Strength', '100 mg');
  await press('Save medication');
  await see('50 → 100 mg');
  await press(choice, 'radio');
  await press('Save change');
  for (const text of ['Sertraline 100 mg', history, '100%', /· 29 left/]) await see(text);
});

it('keeps a half-typed medication when the app is killed', async () => {
  const { device } = await startAdding('Quetiapine');
  await press('Add time');
  await press('Add time');
  await press('A different amount at each time', 'checkbox');
  await type('Amount at 14:00', '2');
  await press('Remove 20:00');
  await leaveFor(device, 1);
  await killApp(device);

  launchApp(device);
  await press('Add medication');
  await see(/^1 tablet at 08:00 and 2 tablets at 14:00, every day/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Quetiapine');
});

it('plans a taper, says when a step begins, and asks about the rest when the dose goes back up', async () => {
  const { device } = await prescribe('2027-04-15T09:00', tablets(['08:00'], { strength: '75 mg' }));
  await openDetail(device);
  await press('Taper or titrate');
  await type('Change by (mg)', '25');
  await type('Until (mg)', '0');
  await type('Every', '2');
  await press('Save steps');
  await see('Choose a date');
  await pick('First step on', '2027-04-16');
  await see('From Fri 14 May');
  await press('Save steps');
  for (const text of ['75 → 50 mg', '50 → 25 mg', 'Last day', 'Thu 13 May']) await see(text);

  await press('Back');
  await openTab('Today');
  await passUntil(device, '2027-04-30T07:30');
  await see('Sertraline: a new step begins today');
  await see('25 mg · 1 tablet');

  await openTab('Meds');
  await press(/^Sertraline/);
  await press('Edit medication');
  await type('Strength', '75 mg');
  await press('Save medication');
  expect(await screen.findByRole('button', { name: 'Save change' })).toBeDisabled();
  await press('Cancel them', 'radio');
  await press('Save change');
  await see('25 → 75 mg');
  await seeNo('Last day');
});

it('adds, removes and corrects single steps, and logs an extra dose', async () => {
  const { device } = await prescribe('2027-04-15T09:00', tablets(['08:00', '20:00']));
  await openDetail(device);
  await press('Add a dose step');
  await pick('From', '2027-04-22');
  await type('Amount at 20:00', '2');
  await press('Save step');
  await see('50 mg twice a day → 50 + 100 mg');
  await press('Remove the step of Thu 22 Apr');
  await press('Remove step');
  await seeNo('Planned');

  await press('More actions');
  await press('Log an extra dose');
  await type('Amount (tablets)', '1/2');
  await pick('Time taken', '06:15');
  await press('Save dose');
  await see('Extra dose · Recorded later');
  await see('Next dose: today at 20:00');

  await press('Correct the step of Thu 15 Apr');
  await type('Strength', '25 mg');
  await press('Save correction');
  await see('06:15 · 25 mg · 0.5 tablets');
});

it('pauses, resumes, stops, restarts and deletes', async () => {
  const life = await prescribe('2027-04-15T07:00', tablets(['08:00']));
  await life.take('2027-04-15T08:00', '2027-04-15T08:10');
  await openDetail(life.device);
  await press('Pause');
  await press('Pause medication');
  await see('Paused today. No doses are due.');
  await passUntil(life.device, '2027-04-18T12:00');
  await press('Resume');
  await see('Next dose: tomorrow at 08:00');

  await press('Mark as stopped');
  await type('Reason (optional)', 'Nausea');
  await press('Stop medication');
  await see('Sun 18 Apr · Nausea');
  await passUntil(life.device, '2027-04-25T12:00');
  await press('Restart');
  await press('Save medication');
  await see('Restarted at 50 mg');
  await see('1 of 1 taken');

  await press('More actions');
  await press('Delete medication');
  await press(/^Delete and keep dose history/);
  await press(/^Sertraline \(deleted\)/);
  await see('Taken 08:10');
  await press('More actions');
  await press('Delete medication');
  await press(/^Delete with dose history/);
  await see('No medications yet');
});

it('links a change to the visit where it was decided', async () => {
  const { device, diary } = await prescribe('2027-04-14T09:00', tablets(['08:00']));
  await diary.write((tx) => tx.put('visits', visitOn('2027-04-15')));
  device.clock.passUntil('2027-04-15T15:00');
  launchApp(device);
  await press(/^Record visit/);
  await press('Change a medication');
  await press('Sertraline 50 mg');
  await type('Amount per dose', '1 1/2');
  await press('Save medication');
  await type('Reason (optional)', 'Still low');
  await press('Save change');

  await press(/50 → 75 mg · Thu 15 Apr · Still low/);
  await seeNo('Medication changes');
  await press(/^Visit where this was decided/);
  await see('Medication changes');
});
