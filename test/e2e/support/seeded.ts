import type { BrowserContext, Page } from '@playwright/test';
import { SEEDED_NOW, seededDiary } from '../../../bench/seededDiary';
import { backupOf } from '../../support/backup';
import { restoreOnFirstLaunch } from './restore';

const startsAt = Date.parse(`${SEEDED_NOW}:00Z`);

/** Playwright's clock would also replace the timers and frames that the benchmark measures with. */
export const startSeededClock = (context: BrowserContext) =>
  context.addInitScript(
    `{ const real = Date.now; Date.now = () => real() + ${startsAt - Date.now()}; }`,
  );

/** Restores a seeded diary through the app's own screens, and ends on Today at `SEEDED_NOW`. */
export async function openSeededDiary(page: Page, days: number, seed?: number): Promise<void> {
  const backup = await backupOf(seededDiary({ days, seed }), { createdAt: startsAt });
  await startSeededClock(page.context());
  await page.goto('./');
  await restoreOnFirstLaunch(page, backup);
}
