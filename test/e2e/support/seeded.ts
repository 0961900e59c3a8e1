import type { Page } from '@playwright/test';
import { seededDiary } from '../../../bench/seededDiary';
import { backupOf } from '../../support/backup';
import { restoreOnFirstLaunch } from './restore';

export const SEEDED_TODAY = '2027-04-15';
/** Just after the morning doses fall due. */
export const SEEDED_NOW = `${SEEDED_TODAY}T08:02`;
const startsAt = Date.parse(`${SEEDED_NOW}:00Z`);

export const seededBackup = (days: number, seed?: number) =>
  backupOf(seededDiary({ days, seed, today: SEEDED_TODAY }), { createdAt: startsAt });

/**
 * Restores a seeded diary through the app's own screens and ends on Today, in a context whose
 * clock runs on from `SEEDED_NOW`. Pass a number of days, or a backup made earlier.
 */
export async function openSeededDiary(page: Page, diary: number | Buffer): Promise<void> {
  const backup = typeof diary === 'number' ? await seededBackup(diary) : diary;
  // Playwright's clock would also replace the timers and frames that the benchmark measures with.
  await page
    .context()
    .addInitScript(
      `{ const real = Date.now; Date.now = () => real() + ${startsAt - Date.now()}; }`,
    );
  await page.goto('./');
  await restoreOnFirstLaunch(page, backup);
}
