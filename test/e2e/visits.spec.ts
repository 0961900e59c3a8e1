import type { Page } from '@playwright/test';
import { button, field, heading, selectTab } from './support/controls';
import { openFreshDiary } from './support/diary';
import { expect, test } from './support/test';

async function fillVisit(page: Page) {
  await field(page, 'Date').fill('2027-04-16');
  await field(page, 'Time').fill('10:30');
  await field(page, 'Clinic or clinician').fill('Outpatient clinic');
  await field(page, 'Preparation notes').fill('I still wake early\nDry mouth');
  await page.getByRole('radio', { name: 'None' }).click();
}

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2027-04-15T08:02Z' });
  await openFreshDiary(page);
});

test('check 1: a fresh diary is empty and offers to add', async ({ page }) => {
  await expect(page.getByText('No medications or visits yet')).toBeVisible();
  await expect(button(page, 'Add medication')).toBeVisible();
  await expect(button(page, 'Add visit')).toBeVisible();
  await selectTab(page, 'Visits');
  await expect(page.getByText('No visits yet')).toBeVisible();
});

test('checks 4 and 9: a visit is prepared, recorded and found again', async ({ page }) => {
  await button(page, 'Add a question').click();
  await field(page, 'Question').fill('Can I drive?');
  await button(page, 'Save question').click();
  await button(page, 'Add visit').click();
  await fillVisit(page);
  await button(page, 'Save visit').click();
  await page.getByRole('checkbox', { name: 'Can I drive?' }).click();
  await expect(page.getByRole('checkbox', { name: 'Can I drive?' })).toBeChecked();
  await expect(heading(page, 'Record visit')).toBeHidden();

  await page.clock.fastForward('27:00:00');
  await expect(heading(page, 'Record visit')).toBeVisible();
  await field(page, 'Discussion').fill('We kept the dosage at 50 mg.');
  await button(page, 'Save record').click();
  await expect(page.getByText('Recorded', { exact: true })).toBeVisible();

  await page.reload();
  await selectTab(page, 'Visits');
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('DOSAGE at 50mg');
  await expect(heading(page, 'Visits · 1')).toBeVisible();
  await button(page, /We kept the dosage/).click();
  await expect(heading(page, 'Your record')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Can I drive?' })).toBeChecked();
});

test('the browser’s Back retraces the screens and keeps what was typed', async ({ page }) => {
  const address = page.url();
  await selectTab(page, 'Visits');
  await button(page, 'Add visit').click();
  await fillVisit(page);
  expect(page.url()).toBe(address);

  await page.goBack();
  await expect(heading(page, 'Visits')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Today')).toBeVisible();

  await button(page, 'Add visit').click();
  await expect(field(page, 'Preparation notes')).toHaveValue('I still wake early\nDry mouth');
  await button(page, 'Close').click();
  await button(page, 'Discard changes').click();
  await button(page, 'Add visit').click();
  await expect(field(page, 'Preparation notes')).toHaveValue('');
});

test('Today moves on at midnight', async ({ page }) => {
  await expect(page.getByText('Thursday 15 April')).toBeVisible();
  await page.clock.fastForward('16:00:00');
  await expect(page.getByText('Friday 16 April')).toBeVisible();
});
