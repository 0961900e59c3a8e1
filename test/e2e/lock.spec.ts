import type { Page } from '@playwright/test';
import { button, field, handsOn, heading, openFromMore } from './support/controls';
import { openFreshDiary } from './support/diary';
import { openPrinted } from './support/pdf';
import { expect, test } from './support/test';
import { checkIn, fillCheckIn, setPasscode } from './support/vault';

const setVisibility = (page: Page, value: DocumentVisibilityState) =>
  page.evaluate(async (value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
    // All that is left to run before the browser may draw.
    await Promise.resolve();
    return document.body.textContent;
  }, value);

/** Returns the text of the first frame after the return. */
async function leaveFor(page: Page, time: string) {
  await setVisibility(page, 'hidden');
  await expect(page.getByRole('img', { name: 'Diary hidden' })).toBeVisible();
  await page.clock.fastForward(time);
  return setVisibility(page, 'visible');
}

async function tapCode(page: Page, digits: string) {
  await page.getByRole('img', { name: '0 of 6 digits entered' }).waitFor();
  for (const digit of digits) await button(page, digit).click();
}

test('three minutes away locks the diary, and five wrong codes bring a 30 s delay', async ({
  page,
}) => {
  await page.clock.install({ time: '2027-04-15T08:00Z' });
  await page.goto('./');
  await setPasscode(page, '135790');
  await fillCheckIn(page, 'half a thought');

  expect(await leaveFor(page, '01:00')).toContain('Save check-in');
  expect(await leaveFor(page, '03:00')).not.toContain('Save check-in');
  await expect(heading(page, 'Enter your passcode')).toBeVisible();

  for (let tries = 0; tries < 4; tries++) await tapCode(page, '000000');
  await tapCode(page, '00000');
  await page.clock.pauseAt('2027-04-15T09:00Z');
  await page.keyboard.type('0');
  await expect(page.getByRole('timer')).toHaveText('Try again in 30 s');
  await expect(button(page, '1')).toBeDisabled();

  await page.clock.resume();
  await page.reload();
  await expect(page.getByRole('timer')).toBeVisible();
  await page.clock.fastForward('00:30');
  await tapCode(page, '135790');
  await button(page, 'Mood 7').click();
  await expect(field(page, 'Note (optional)')).toHaveValue('half a thought');
});

test('a browser offers a passphrase first, which can be changed and removed', async ({ page }) => {
  await page.goto('./');
  await button(page, 'Set a passcode').click();
  await field(page, 'Passphrase').fill('too short');
  await button(page, 'Set passphrase').click();
  await expect(page.getByText('Use at least 12 characters')).toBeVisible();
  await field(page, 'Passphrase').fill('otter lamp velvet rain');
  await field(page, 'Passphrase again').fill('otter lamp velvet rain');
  await page.keyboard.press('Enter');
  await checkIn(page, 'behind a passphrase');

  await page.reload();
  await field(page, 'Passphrase').fill('otter lamp velvet snow');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('That is not the right passphrase.');
  await field(page, 'Passphrase').fill('otter lamp velvet rain');
  await button(page, 'Unlock').click();

  await openFromMore(page, /^Lock\b(?! now)/);
  await button(page, 'Change passphrase').click();
  await field(page, 'Passphrase').fill('otter lamp velvet rain');
  await button(page, 'Continue').click();
  await button(page, 'Use a 6-digit passcode instead').click();
  await tapCode(page, '246801246801');
  await button(page, 'Lock now').click();
  await heading(page, 'Enter your passcode').waitFor();
  await page.keyboard.type('24689');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('01');

  await button(page, 'Turn off lock').click();
  await tapCode(page, '246801');
  await expect(page.getByText('The lock is off')).toBeVisible();
  await page.reload();
  await expect(page.getByText('behind a passphrase')).toBeVisible();
});

test('the browser’s Back button is no way past the lock', async ({ page }) => {
  await openFreshDiary(page);
  await checkIn(page, 'for my eyes');
  await openFromMore(page, /^Lock\b(?! now)/);
  await setPasscode(page, '135790');
  await button(page, 'Lock now').click();
  await page.goBack();
  await expect(heading(page, 'Enter your passcode')).toBeVisible();
  expect(await page.content()).not.toContain('for my eyes');
});

test('locking removes the frame that was printed', async ({ page }) => {
  await page.goto('./');
  await setPasscode(page, '135790');
  await checkIn(page, 'for my eyes');
  await openFromMore(page, /^Export/);
  await button(page, 'Preview PDF').click();
  await openPrinted(page);
  await expect(page.locator('body > iframe')).toHaveCount(1);

  const { press } = handsOn(page);
  await press('Back');
  await button(page, 'Preview PDF').waitFor();
  await press('Back');
  await openFromMore(page, /^Lock\b(?! now)/);
  await button(page, 'Lock now').click();
  await heading(page, 'Enter your passcode').waitFor();

  await expect(page.locator('iframe')).toHaveCount(0);
});

test('a forgotten passcode leads to Delete all data, and then to an empty diary', async ({
  page,
}) => {
  await page.goto('./');
  await setPasscode(page, '135790');
  await checkIn(page, 'soon gone');
  await page.reload();
  await button(page, 'Forgot passcode?').click();
  await button(page, 'Delete all data').click();
  await expect(button(page, 'Delete everything')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete everything').click();
  await button(page, 'Not now').click();
  await checkIn(page, 'a new start');
  await page.reload();
  await expect(page.getByText('a new start')).toBeVisible();
});
