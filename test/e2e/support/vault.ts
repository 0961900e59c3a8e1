import type { Page } from '@playwright/test';
import { button, field, heading } from './controls';
import { expect } from './test';

/** From Today, up to Save. */
export async function fillCheckIn(page: Page, note: string) {
  await button(page, 'Mood 7').click();
  await field(page, 'Note (optional)').fill(note);
}

export async function checkIn(page: Page, note: string) {
  await fillCheckIn(page, note);
  await button(page, 'Save check-in').click();
  await expect(button(page, /^Mood 7 of 10/)).toBeVisible();
}

/** From a screen with "Set a passcode". */
export async function setPasscode(page: Page, digits: string) {
  await button(page, 'Set a passcode').click();
  await button(page, 'Use a 6-digit passcode instead').click();
  await heading(page, 'Choose a passcode').waitFor();
  await page.keyboard.type(digits + digits);
}
