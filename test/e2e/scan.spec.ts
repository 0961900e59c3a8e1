import type { Page } from '@playwright/test';
import { selectTab } from './support/controls';
import { expectAccessible } from './support/axe';
import { openFreshDiary } from './support/diary';
import { enlargeText, expectSoundLayout } from './support/layout';
import { choosePhoto, drawLabel } from './support/scan';
import { expect, test } from './support/test';

const READING = { timeout: 60_000 };

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function openScan(page: Page) {
  await selectTab(page, 'Meds');
  await button(page, 'Scan prescription').click();
}

test.slow();
test.beforeEach(({ page }) => openFreshDiary(page));

test('check 5: a real image is recognised, reviewed and saved with its photo', async ({ page }) => {
  await openScan(page);
  await choosePhoto(
    page,
    await drawLabel(page, ['Sertraline 50 mg take one daily', 'Qty: 28 tablets']),
  );
  await expect(page.getByRole('img', { name: 'Your prescription' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Read photo').click();

  await expect(field(page, 'Name')).toHaveValue('Sertraline', READING);
  await expect(field(page, 'Strength')).toHaveValue('50 mg');
  await expectAccessible(page);
  await button(page, 'Confirm Sertraline').click();
  await button(page, 'Continue with 1 of 1').click();

  await expect(field(page, 'Amount per dose')).toHaveValue('1');
  await expect(field(page, 'Name')).toHaveValue('Sertraline');
  await expect(field(page, 'Strength')).toHaveValue('50 mg');
  await expect(field(page, 'Supply left (optional)')).toHaveValue('28');
  await button(page, 'Save medication').click();

  await button(page, /^Prescription photo/).click();
  await button(page, 'Zoom in').click();
  await expect(page.getByText('200%')).toBeVisible();
  await expectAccessible(page);
});

test('a crop made by keyboard leaves a line out, and the review outlasts a reload', async ({
  page,
}) => {
  await enlargeText(page);
  await openScan(page);
  await expect(button(page, 'Take a photo')).toBeVisible();
  await expectSoundLayout(page);
  const lines = ['Olanzapine 2.5mg', 'One or two at night', '', '', '', 'Zopiclone 7.5 mg'];
  await choosePhoto(page, await drawLabel(page, lines));
  await button(page, /south east/).focus();
  for (let step = 0; step < 6; step++) await page.keyboard.press('Shift+ArrowUp');
  await button(page, 'Read photo').click();
  await expect(page.getByText('1 medication found')).toBeVisible(READING);

  await page.reload();
  await openScan(page);
  await expect(field(page, 'Strength')).toHaveValue('2.5mg');
  await expect(page.getByText('No single amount was read')).toBeVisible();
  await expectSoundLayout(page);
});

test('a file that is no photo, a reader that fails to load and a blank label each say so', async ({
  page,
  context,
}) => {
  await openScan(page);
  await choosePhoto(page, Buffer.from('not a picture'));
  await expect(page.getByText('That photo could not be opened')).toBeVisible();

  await context.route('**/eng.traineddata.gz', (route) => route.fulfill({ status: 503 }), {
    times: 1,
  });
  await choosePhoto(page, await drawLabel(page, []));
  await button(page, 'Read photo').click();
  await button(page, 'Try again').click(READING);
  await expect(page.getByText('No medication text found — enter manually')).toBeVisible(READING);
});
