import type { Page } from '@playwright/test';
import type { DiaryContents } from '@/domain/records';
import { backupOf } from '../../support/backup';
import { restoreOnFirstLaunch } from './restore';

/** Opens the app for the first time, declines the lock and waits for Today. */
export async function openFreshDiary(page: Page): Promise<void> {
  await page.goto('./');
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('button', { name: 'Mood 1', exact: true }).waitFor();
}

/** Restores a diary through the app's own screens, and ends on Today at this UTC time. */
export async function openDiaryWith(page: Page, contents: DiaryContents, now = '2027-04-15T08:02') {
  const createdAt = Date.parse(`${now}Z`);
  await page.clock.install({ time: createdAt });
  await page.goto('./');
  await restoreOnFirstLaunch(page, await backupOf(contents, { createdAt }));
}
