import { act, fireEvent, screen } from '@testing-library/react-native';
import type { CheckIn } from '@/domain/checkIns/schema';
import { ALL_DAYS } from '@/domain/time/days';
import {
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

const TODAY = '2027-04-15';
const NOTE = 'Note (optional)';
const updatedAt = expect.any(Number);

async function start(checkIns: Omit<CheckIn, 'updatedAt'>[] = [], passcode?: string) {
  const { device, diary, reopen } = await openDiary(undefined, { passcode });
  await diary.write((tx) =>
    tx.addEntries(
      'checkIns',
      checkIns.map((each) => ({ ...each, updatedAt: 0 })),
    ),
  );
  launchApp(device);
  return {
    device,
    stored: async () => (await (await reopen()).history('checkIns', ALL_DAYS)).entries,
  };
}

async function slide(actionName: 'increment' | 'decrement') {
  const slider = await screen.findByRole('slider', { name: 'Mood' });
  await act(async () => fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } }));
}

it('check 2: a saved check-in shows on Today and on Mood', async () => {
  const { stored } = await start();
  await press('Mood 7');
  await type(NOTE, 'ok day');
  await press('Save check-in');
  await see('Mood 7 of 10');
  await see('ok day');
  expect(await stored()).toStrictEqual([{ day: TODAY, score: 7, note: 'ok day', updatedAt }]);

  await openTab('Mood');
  const name = /^Mood graph\..* 1 of \d+ days logged\. Mean mood 7\.0 of 10, lowest 7, highest 7/;
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

it('check 3: a second check-in asks before it replaces the first', async () => {
  const { stored } = await start([{ day: TODAY, score: 7, note: 'ok day' }]);
  await press('Check in again');
  await press('Save check-in');
  await see('Choose a score');

  await slide('decrement');
  await press('Save check-in');
  await see(/already checked in today, with mood 7 and a note/);
  await press('Cancel');
  expect(await stored()).toMatchObject([{ score: 7 }]);

  await press('Save check-in');
  await press('Replace');
  await see('Mood 5 of 10');
  expect(await stored()).toEqual([{ day: TODAY, score: 5, note: '', updatedAt }]);
});

it('keeps what was answered under More, with "None" apart from unanswered', async () => {
  const { stored } = await start();
  await press('Mood 4');
  await press('More');
  await press('Increase sleep');
  await press('Decrease sleep');
  await press('Anxiety: None', 'radio');
  await press('Irritability: Severe', 'radio');
  await press('Irritability: Severe', 'radio');
  await press('Nausea', 'checkbox');
  await press('Add a side effect');
  await type('Something else', ' Jaw ache ');
  await press('Done');
  await press('Raise at next visit', 'switch');
  await press('Save check-in');
  await see('Marked to raise at your next visit');
  expect(await stored()).toEqual([
    {
      day: TODAY,
      score: 4,
      note: '',
      sleepHours: 6.5,
      anxiety: 0,
      sideEffects: ['Nausea', 'Jaw ache'],
      raise: true,
      updatedAt,
    },
  ]);
});

it('refuses a future date and a long note, and counts an emoji as one character', async () => {
  const { stored } = await start();
  const family = '👨‍👩‍👧';
  await press('Mood 6');
  await pick('Date', '2027-04-16');
  await see('A check-in cannot be dated in the future');
  await press('Save check-in');
  await press('OK');
  await pick('Date', '2027-03-16');
  await type(NOTE, family.repeat(281));
  await press('Save check-in');
  await see('Use at most 280 characters');
  expect(await stored()).toEqual([]);

  await type(NOTE, family.repeat(280));
  await see('280 / 280');
  await press('Save check-in');
  await see('Check-in saved');
  expect(await stored()).toMatchObject([{ day: '2027-03-16', note: family.repeat(280) }]);
});

it('edits an old, long imported check-in without cutting it', async () => {
  const note = 'A long day. '.repeat(100);
  const { stored } = await start([{ day: '2021-02-03', score: 3, note, importId: 'daylio' }]);
  await openTab('Mood');
  await press('All', 'radio');
  await press(/A long day/);
  await type(NOTE, `${note}And more.`);
  await press('Save check-in');
  await see('Check-in saved');
  expect(await stored()).toEqual([
    { day: '2021-02-03', score: 3, note: `${note}And more.`, updatedAt },
  ]);
});

it('deletes a check-in after asking', async () => {
  const { stored } = await start([{ day: TODAY, score: 7, note: '' }]);
  await press(/Mood 7 of 10/);
  await press('Delete check-in');
  await press('Delete');
  await see('How is your mood today?');
  expect(await stored()).toEqual([]);
});

it('brings back the note, the moved score and the date after a lock', async () => {
  const unlock = async () => {
    for (const digit of '135790') await press(digit);
  };
  const { device, stored } = await start([], '135790');
  await unlock();
  await press('Mood 7');
  await slide('decrement');
  await pick('Date', '2027-04-14');
  await type(NOTE, 'half written');
  await leaveFor(device, 3);
  await seeNo('Save check-in');
  await unlock();
  await press('Save check-in');
  await see('Check-in saved');
  expect(await stored()).toEqual([
    { day: '2027-04-14', score: 6, note: 'half written', updatedAt },
  ]);
});

it('keeps a check-in begun before midnight on its own day', async () => {
  const { device, stored } = await start();
  await passUntil(device, `${TODAY}T23:59`);
  await press('Mood 5');
  await see('Today, 15 Apr');
  await passUntil(device, '2027-04-16T00:01');
  await press('Save check-in');
  await see('How is your mood today?');
  expect(await stored()).toMatchObject([{ day: TODAY, score: 5 }]);
});

it('keeps the form when the disk is full, and saves once there is room', async () => {
  const { device, stored } = await start();
  await press('Mood 2');
  await type(NOTE, 'hard morning');
  device.disk.fill();
  await press('Save check-in');
  await see('Could not save');
  await seeNo('Check-in saved');
  await press('OK');
  device.disk.mend();
  await press('Save check-in');
  await see('Check-in saved');
  expect(await stored()).toMatchObject([{ score: 2, note: 'hard morning' }]);
});

it('keeps an unsaved check-in for its own day, with its score', async () => {
  const { device, stored } = await start();
  await press('Mood 3');
  await type(NOTE, 'Rough night');
  await press('Close');
  await press('Keep as a draft');
  await passUntil(device, '2027-04-16T09:00');
  await press('Mood 7');
  await press('Save check-in');
  await press(/^Unsaved check-in/);
  await press('Save check-in');
  await seeNo('Save check-in');
  expect(await stored()).toMatchObject([
    { day: TODAY, score: 3, note: 'Rough night' },
    { day: '2027-04-16', score: 7, note: '' },
  ]);
});

it('restores the score after a lock when it was changed and changed back', async () => {
  const { device } = await start([], '246810');
  for (const digit of '246810') await press(digit);
  await press('Mood 7');
  await slide('increment');
  await slide('decrement');

  await leaveFor(device, 5);
  for (const digit of '246810') await press(digit);

  const slider = await screen.findByRole('slider', { name: 'Mood' });
  expect(slider).toHaveAccessibilityValue({ now: 7 });
});

it('saves an answer under More after that section is collapsed', async () => {
  const { stored } = await start();
  await press('Mood 7');
  await press('More');
  await press('Anxiety: Mild', 'radio');
  await press('More');
  await press('Save check-in');
  await see('Check-in saved');

  expect(await stored()).toMatchObject([{ anxiety: 1 }]);
});

it('accepts answers under More after a draft is discarded', async () => {
  const { stored } = await start();
  await press('Mood 7');
  await press('More');
  await press('Anxiety: Mild', 'radio');
  await press('Close');
  await press('Keep as a draft');

  await press('Mood 7');
  await press('Discard draft');
  await press('Discard');
  await press('Irritability: Severe', 'radio');
  await press('Save check-in');
  await see('Check-in saved');

  expect(await stored()).toEqual([{ day: TODAY, score: 7, note: '', irritability: 3, updatedAt }]);
});
