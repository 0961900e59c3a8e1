import { act, screen, waitFor } from '@testing-library/react-native';
import { visitStatus } from '@/domain/visits/visits';
import { fakeDevice } from '../fakes/device';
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
import { visitOn } from '../support/visits';

async function withVisitToRecord(passcode?: string) {
  const opened = await openDiary(fakeDevice({ now: '2027-03-09T11:00' }), { passcode });
  await opened.diary.write((tx) => tx.put('visits', visitOn('2027-03-09')));
  return opened;
}

it('check 1: a fresh install opens to empty states with Add buttons and no samples', async () => {
  launchApp();
  await press('Not now');
  await see('No medications or visits yet');
  expect(screen.getByRole('button', { name: 'Add medication' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add visit' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Mood \d+$/ })).toHaveLength(10);

  await openTab('Visits');
  await see('No visits yet');
});

it('check 4: a visit asks for its record once its time has passed', async () => {
  const { device, reopen } = await openDiary();
  launchApp(device);
  await press('Add visit');
  await press('Save visit');
  await see('Choose a date');

  await pick('Date', '2027-04-16');
  await pick('Time', '10:30');
  await type('Clinic or clinician', 'Outpatient clinic');
  await type('Preparation notes', 'Waking early\n\nDry mouth');
  await press('None', 'radio');
  await press('Save visit');
  await press('Dry mouth', 'checkbox');
  await screen.findByRole('checkbox', { name: 'Dry mouth', checked: true });
  await seeNo('Record visit');

  await passUntil(device, '2027-04-16T11:00');
  await see('Record visit');
  await type('Discussion', 'We kept the dosage.');
  await press('Save record');
  await see('Recorded');

  const [visit] = (await reopen()).snapshot.records.visits;
  expect(visit).toMatchObject({ discussion: 'We kept the dosage.', ticked: ['Dry mouth'] });
  expect(visitStatus(visit!, device.clock.now())).toBe('recorded');
});

it('keeps the text and the stored diary when the disk is full, and saves on a second try', async () => {
  const { device, reopen } = await withVisitToRecord();
  const text = 'x'.repeat(3000);
  launchApp(device);
  await press(/^Record visit/);
  device.disk.fill();
  await type('Discussion', text);
  await press('Save record');

  await see(/out of storage space/);
  await press('OK');
  expect(screen.getByLabelText('Discussion')).toHaveDisplayValue(text);
  device.disk.mend();
  expect((await reopen()).snapshot.records.visits).toEqual([visitOn('2027-03-09')]);

  await press('Save record');
  await see('Recorded');
  const { visits, drafts } = (await reopen()).snapshot.records;
  expect(visits[0]?.discussion).toBe(text);
  expect(drafts).toEqual([]);
});

describe('an unsaved record', () => {
  const text = 'unsaved words. '.repeat(100);

  async function typeIntoRecord() {
    const opened = await withVisitToRecord('135790');
    launchApp(opened.device);
    await enterCode('135790');
    await press(/^Record visit/);
    await type('Discussion', text);
    return opened;
  }

  it('survives the lock and a wrong code', async () => {
    const { device } = await typeIntoRecord();
    await leaveFor(device, 4);
    await enterCode('000000');
    await see('That is not the right passcode.');
    await enterCode('135790');

    expect(await screen.findByLabelText('Discussion')).toHaveDisplayValue(text);
    await see('To record');
    expect(device.database.bytes().includes('unsaved words')).toBe(false);
  });

  it('survives a kill', async () => {
    const { device, reopen } = await typeIntoRecord();
    await act(async () => device.lifecycle.enter('background'));
    await waitFor(async () => expect((await reopen()).snapshot.records.drafts).toHaveLength(1));
    await killApp(device);

    device.lifecycle.enter('active');
    launchApp(device);
    await enterCode('135790');
    await press(/^Record visit/);
    expect(await screen.findByLabelText('Discussion')).toHaveDisplayValue(text);
  });
});

it('cancels a visit, and deletes it only after asking', async () => {
  const { device, reopen } = await withVisitToRecord();
  launchApp(device);
  await press(/^Record visit/);
  await press('More actions');
  await press('Mark cancelled');
  await see('Cancelled');

  await press('More actions');
  await press('Delete visit');
  await press('Cancel');
  expect((await reopen()).snapshot.records.visits).toHaveLength(1);

  await press('More actions');
  await press('Delete visit');
  await press('Delete');
  await see('No medications or visits yet');
  expect((await reopen()).snapshot.records.visits).toEqual([]);
});

it('says when a visit is nearer than its reminder', async () => {
  launchApp((await openDiary()).device);
  await press('Add visit');
  await pick('Date', '2027-04-15');
  await pick('Time', '15:00');
  await see(/this reminder would not come/);
  await press('1 hour before', 'radio');
  await seeNo(/this reminder would not come/);
});

it('keeps a question that was added while the notes had a draft', async () => {
  const { device, diary, reopen } = await openDiary();
  await diary.write((tx) => tx.put('visits', visitOn('2027-04-16')));
  launchApp(device);
  await press(/^Tomorrow/);
  await press('Edit visit');
  await type('Preparation notes', 'Sleep');
  await press('Close');
  await press('Keep as a draft');
  await press('Add a question');
  await type('Question', 'A rash?');
  await press('Save question');
  await press('Edit visit');
  await press('Save visit');
  await see('Visit saved');
  expect((await reopen()).snapshot.records.visits).toMatchObject([{ prepNotes: 'Sleep\nA rash?' }]);
});
