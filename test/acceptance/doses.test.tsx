import { act, screen } from '@testing-library/react-native';
import { addMedication } from '@/diary/medications/medications';
import { launchApp, openTab, passUntil, pick, press, see, seeNo, type } from '../support/app';
import { damageRow } from '../support/diary';
import { asNeeded, prescribe, tablets } from '../support/prescribe';
import { visitOn } from '../support/visits';

it('check 7: a dose with no answer for three hours is missed, and adherence shows it', async () => {
  const life = await prescribe('2027-04-14T07:00', tablets(['08:00']));
  await life.take('2027-04-14T08:00');
  life.clock.passUntil('2027-04-15T10:59');
  launchApp(life.device);
  await see('Last taken yesterday at 08:00');
  await openTab('Meds');
  await press(/^Sertraline/);
  await see('100%');
  expect(screen.getByLabelText('Thu 15 Apr: Pending')).toBeOnTheScreen();

  await passUntil(life.device, '2027-04-15T11:00');
  for (const text of ['50%', '1 taken', '0 skipped', '1 missed']) await see(text);
  expect(await life.day('2027-04-15')).toEqual(['08:00 50 mg missed']);
});

it('takes all of one time, undoes that, and changes single answers', async () => {
  const { device, diary } = await prescribe('2027-04-15T07:00', tablets(['08:00']));
  await diary.write((tx) =>
    addMedication(tx, { name: 'Buspirone', regimen: tablets(['08:00', '20:00']) }),
  );
  device.clock.passUntil('2027-04-15T08:02');
  launchApp(device);

  await press('Take all, today at 08:00');
  await see('2 doses taken');
  expect(screen.queryByRole('button', { name: /Taken, Buspirone, today at 20:00/ })).toBeNull();
  await press('Undo');

  await press('Skip, Buspirone, today at 08:00');
  await press('Skipped, Buspirone, today at 08:00');
  await type('Reason (optional)', 'Dizzy');
  await press('Save');
  await see('Dizzy');

  await press('Taken, Sertraline, today at 08:00');
  await press('Taken 08:02, Sertraline, today at 08:00');
  await pick('Time taken', '09:00');
  await press('Save');
  await see('That time has not come yet.');
  await pick('Time taken', '07:40');
  await press('Save');
  await see('Taken 07:40');
});

it('still offers last night’s dose after midnight', async () => {
  const life = await prescribe('2027-02-10T12:00', tablets(['23:00']));
  launchApp(life.device);
  await see('Doses');
  await passUntil(life.device, '2027-02-11T00:20');
  await press('Taken, Sertraline, yesterday at 23:00');
  await see('Taken 00:20');
  await openTab('Meds');
  await see('Next dose today at 23:00');

  const answers = await (
    await life.reopen()
  ).history('answers', { from: '2027-02-10', to: '2027-02-11' });
  expect(answers.entries).toMatchObject([{ day: '2027-02-10', takenAt: '2027-02-11T00:20' }]);
});

it('says that a dose could not be saved, and leaves it due', async () => {
  const { device } = await prescribe('2027-04-15T08:00', tablets(['08:00']));
  launchApp(device);
  await see('Doses');
  device.disk.fill();
  await press(/^Taken, Sertraline/);
  await see('Could not save');
  await press('OK');
  device.disk.mend();
  await press(/^Taken, Sertraline/);
  await see('Taken 08:00');
});

it('catches up a day at a time', async () => {
  const { device } = await prescribe('2027-04-13T07:00', tablets(['08:00', '20:00']));
  device.clock.passUntil('2027-04-15T07:00');
  launchApp(device);
  await see('2 earlier days to fill in, if you like');
  await press(/^Catch up/);
  await press('I took them all');
  await see('Recorded later');
  await press('Earlier day');
  await press('Skip, Sertraline, on Tue 13 Apr at 08:00');
  await press('Taken, Sertraline, on Tue 13 Apr at 20:00');
  await press('Done');
  await see('Last taken yesterday');
  await seeNo(/to fill in/);
});

it('warns past an as-needed limit and still records the dose', async () => {
  const { device } = await prescribe('2027-04-15T09:00', asNeeded(1, 6), { name: 'Hydroxyzine' });
  launchApp(device);
  await press('Log dose, Hydroxyzine');
  await see('Last taken today at 09:00');

  await passUntil(device, '2027-04-15T11:00');
  await press('Log dose, Hydroxyzine');
  await see(/This makes 2 doses in 24 hours.*less than 6 hours/);
  await press('Log it anyway');
  await see(/^2 doses in 24 hours/);

  await press(/^Taken 09:00/);
  await press('Remove this dose');
  await see(/^1 dose in 24 hours/);
});

it('says once that doses follow the new time zone', async () => {
  const { device } = await prescribe('2027-04-15T12:00', tablets(['22:00']));
  launchApp(device);
  await see('Doses');
  await seeNo(/follow local time/);
  await act(async () => device.clock.travelTo('America/New_York'));
  await see(/Dose times now follow local time/);
  await press('Got it');
  await seeNo(/follow local time/);
});

it('tells of a low supply, and of one that will not reach the next visit', async () => {
  const { device, diary } = await prescribe('2027-04-15T07:00', tablets(['08:00']), { supply: 5 });
  await diary.write((tx) => tx.put('visits', visitOn('2027-05-10')));
  launchApp(device);
  await press(/^Refill soon: Sertraline/);
  await press('Add a refill');
  await type('Amount (tablets)', '14');
  await press('Save refill');
  await see('19 left, about 19 days');
  await see('It runs out before your next visit, on Mon 10 May.');
});

it('shows the days of a damaged month as unreadable, not as missed', async () => {
  const life = await prescribe('2027-03-30T07:00', tablets(['08:00']));
  for (const day of ['03-30', '03-31', '04-01']) await life.take(`2027-${day}T08:00`);
  await damageRow(life.device, 'answers/2027-03');
  launchApp(life.device);
  await openTab('Meds');
  await press(/^Sertraline/);
  await see('0 missed');
  expect(screen.getByLabelText('Wed 31 Mar: Unreadable')).toBeOnTheScreen();
});

it('keeps an overdue depot injection on Today until it is answered', async () => {
  const days = { type: 'interval', everyDays: 28, firstDay: '2027-04-15' } as const;
  const { device } = await prescribe('2027-04-15T07:00', tablets(['10:00'], { days }), {
    name: 'Depot',
  });
  device.clock.passUntil('2027-04-24T09:00');
  launchApp(device);
  await see(/^Depot, due on Thu,? 15 Apr$/);
  await press(/^Taken, Depot/);
  await seeNo(/^Depot, due/);
});

it('asks for an earlier dose in the unit that applied then', async () => {
  const life = await prescribe('2027-04-15T07:00', asNeeded(null, null));
  life.clock.passUntil('2027-04-15T12:00');
  await life.edit({ regimen: { ...asNeeded(null, null), unit: 'ml' } });
  launchApp(life.device);
  await openTab('Meds');
  await press(/^Sertraline/);
  await press('Log an earlier dose');
  await screen.findByLabelText('Amount (ml)');
  await pick('Time taken', '08:00');
  await screen.findByLabelText('Amount (tablets)');
  await see(/^The dose then was 25 mg/);
});
