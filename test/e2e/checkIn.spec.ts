import { checkInOn, diaryOf, medicationOf, versionFrom } from '../support/sampleDiaries';
import { handsOn, openFromMore } from './support/controls';
import { openDiaryWith, openFreshDiary } from './support/diary';
import { enlargeText, expectSoundLayout } from './support/layout';
import { expect, test } from './support/test';
import { checkIn, setPasscode } from './support/vault';

test('checks 2 and 3: a check-in shows on Today and the graph, and a second replaces it', async ({
  page,
}) => {
  const { press, see, control } = handsOn(page);
  await page.clock.install({ time: '2027-04-15T08:02Z' });
  await openFreshDiary(page);
  await checkIn(page, 'ok day');
  await see('ok day');
  await press('Mood', 'tab');
  await expect(control(/1 of 30 days logged\. Mean mood 7\.0 of 10/, 'img')).toBeVisible();
  await press('Previous day');
  await see('15 Apr · 7');

  await press('Add check-in');
  await control('Mood', 'slider').press('Home');
  await press('Save check-in');
  await see('Replace the earlier check-in?');
  await press('Replace');
  await see('Check-in saved');
  await page.reload();
  await press('Mood', 'tab');
  await expect(page.getByRole('button', { name: /, mood \d/ })).toHaveAccessibleName(
    'Today, mood 1',
  );
});

test('days without a check-in are gaps, and a tap reads the nearest day', async ({ page }) => {
  const { press, see, control } = handsOn(page);
  const checkIns = [
    checkInOn('2027-02-01', 6),
    checkInOn('2027-02-02', 8),
    checkInOn('2027-02-07', 7),
  ];
  await openDiaryWith(page, diaryOf({ checkIns }), '2027-02-07T18:00');
  await press('Mood', 'tab');
  await press('7 days', 'radio');
  await see('Mean 7.0 · range 6–8 · 3 of 7 days logged');
  const graph = control(/^Mood graph/, 'img');
  await graph.tap({ position: { x: 95, y: 60 } });
  await see('2 Feb · 8');
  await graph.tap({ position: { x: 180, y: 60 } });
  await see('No check-in');
});

test('large text hides no control of Unlock, Today, Check-in or Mood', async ({ page }) => {
  const { press, see } = handsOn(page);
  const name = 'Venlafaxine extended-release capsules';
  const medications = [medicationOf(name, versionFrom('2027-04-15', '75 mg'))];
  await enlargeText(page);
  await openDiaryWith(page, diaryOf({ medications }));
  await openFromMore(page, /^Lock\b/);
  await setPasscode(page, '135790');
  await press('Lock now');

  await see('Enter your passcode');
  await expectSoundLayout(page);
  for (const digit of '135790') await press(digit);
  await press('Back');
  await press('Today', 'tab');
  await see(name);
  await expectSoundLayout(page);
  await press(`Taken, ${name}, today at 08:00`);
  await press('Mood 10');
  await see('Very good');
  await expectSoundLayout(page);
  await press('Save check-in');
  await press('Mood', 'tab');
  for (const range of ['7 days', '30 days', '90 days', 'All']) await press(range, 'radio');
  await expectSoundLayout(page);
});

test('the second half of a double tap does not change the score', async ({ page }) => {
  const { press, see, control } = handsOn(page);
  await page.clock.install({ time: '2027-04-15T08:02Z' });
  await openFreshDiary(page);
  await press('Mood 1');
  await press('Close');
  await page.clock.pauseAt('2027-04-15T08:30Z');

  const { x, y, width, height } = (await control('Mood 3').boundingBox())!;
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.runFor(200);
  await see('Very good');
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.resume();
  await expect(control('Mood', 'slider')).toHaveAttribute('aria-valuenow', '3');

  await page.clock.runFor(500);
  await page.touchscreen.tap(x + width / 2 + 10, y + height / 2);
  await expect(control('Mood', 'slider')).toHaveAttribute('aria-valuenow', '6');
});
