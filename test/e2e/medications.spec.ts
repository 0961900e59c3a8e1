import type { Page } from '@playwright/test';
import { expectAccessible } from './support/axe';
import { handsOn } from './support/controls';
import { openFreshDiary } from './support/diary';
import { enlargeText, expectSoundLayout } from './support/layout';
import { test } from './support/test';

async function start(page: Page, now: string) {
  await page.clock.install({ time: new Date(`${now}Z`) });
  await openFreshDiary(page);
  return handsOn(page);
}

test('checks 6 and 7: 28 doses are pending, and one left for three hours is missed', async ({
  page,
}) => {
  const { press, fill, see } = await start(page, '2027-04-15T07:30');
  await press('Add medication');
  await fill('Name', 'Buspirone');
  await press('Add time');
  await see('Next dose: today at 08:00');
  await press('Save medication');
  await see('28 doses in the next 14 days');

  await press('Back');
  await page.clock.fastForward('00:35:00');
  await press('Taken, Buspirone, today at 08:00');
  await see('Dose taken');
  await page.reload();
  await see(/^Taken 08:0\d$/);

  await press('Meds', 'tab');
  await press(/^Buspirone/);
  await see('100%');
  await page.clock.fastForward('15:00:00');
  for (const text of ['50%', '1 taken', '0 skipped', '1 missed']) await see(text);
});

for (const half of ['.5', '1/2', '½']) {
  test(`three doses of "${half}" leave 28.5 of 30 tablets`, async ({ page }) => {
    const { press, fill, see } = await start(page, '2027-04-15T07:30');
    await press('Add medication');
    await fill('Name', 'Mirtazapine');
    await fill('Amount per dose', half);
    await fill('Supply left (optional)', '30');
    await press('Save medication');
    await see('30 left, about 60 days');
    await page.clock.fastForward('49:00:00');
    for (const day of ['on Thu 15 Apr', 'yesterday', 'today']) {
      await press(`Taken, Mirtazapine, ${day} at 08:00`);
    }
    await see('0.5 tablets at 08:00, every day · 28.5 left');
  });
}

test('every medication screen holds a long name at 200% text', async ({ page }) => {
  test.slow();
  const name = 'Venlafaxine extended-release capsules';
  const { press, fill, see } = await start(page, '2027-04-15T07:30');
  await enlargeText(page);
  async function check(text: string | RegExp) {
    await see(text);
    await expectSoundLayout(page);
    await expectAccessible(page);
  }

  await press('Add medication');
  await fill('Name', name);
  await fill('Strength', '75 mg');
  await fill('Supply left (optional)', '12');
  await press('Add time');
  await press('Some days', 'radio');
  await press('Save medication');
  await check('Choose at least one day');
  await press('Every day', 'radio');
  await press('Save medication');

  await press('Taper or titrate');
  await fill('Change by (mg)', '37,5');
  await fill('Until (mg)', '0');
  await fill('Every', '2');
  await fill('First step on', '2027-04-16');
  await check('No more doses');
  await press('Save steps');
  await see('Planned');
  await page.clock.fastForward('24:35:00');
  await check('2 missed');
  await press('See all');
  await check('Dose history');
  await press('Back');
  await press('Back');

  await check(`${name}: a new step begins today`);
  await press(/^Catch up/);
  await check('I took them all');
  await press('Back');
  await press(`Skip, ${name}, today at 08:00`);
  await press(`Skipped, ${name}, today at 08:00`);
  await check('Undo this answer');
  await press('Close');
  await press('Meds', 'tab');
  await check('Refill soon');
});
