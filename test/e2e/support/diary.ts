import type { Page } from '@playwright/test';

/** Opens the app for the first time, declines the lock and waits for Today. */
export async function openFreshDiary(page: Page): Promise<void> {
  await page.goto('./');
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('button', { name: 'Mood 1', exact: true }).waitFor();
}
