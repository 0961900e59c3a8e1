import type { Page } from '@playwright/test';
import { seededDiary } from '../../bench/seededDiary';
import { backupOf, RECOVERY_CODE } from '../support/backup';
import { expectAccessible } from './support/axe';
import { button, field, heading, openFromMore } from './support/controls';
import { enlargeText, expectSoundLayout } from './support/layout';
import { chooseBackup } from './support/restore';
import { test } from './support/test';

/** Goes through the lock and backup screens, and inspects each before pressing its way on. */
async function tour(page: Page, inspect: (page: Page) => Promise<void>) {
  async function leaveBy(name: string, landmark = button(page, name)) {
    await landmark.waitFor();
    await inspect(page);
    await button(page, name).click();
  }

  await leaveBy('Set a passcode');
  await leaveBy('Use a 6-digit passcode instead');
  await leaveBy('1');
  await page.keyboard.type('35790135790');

  await openFromMore(page, /^Backup/);
  await leaveBy('Create a recovery code');
  await page.getByRole('checkbox').click();
  await leaveBy('Back up now');
  await leaveBy('Back', button(page, 'Show recovery code'));

  await button(page, /^Restore/).click();
  await button(page, 'Choose a backup file').waitFor();
  await inspect(page);
  await chooseBackup(page, await backupOf(seededDiary({ days: 90, today: '2027-02-01' })));
  await field(page, 'Recovery code').fill(RECOVERY_CODE);
  await leaveBy('Open backup');
  await leaveBy('Back', button(page, 'Replace with this backup'));

  await button(page, /^Lock\b(?! now)/).click();
  await leaveBy('Lock now', button(page, 'Turn off lock'));
  await heading(page, 'Enter your passcode').waitFor();
  await page.keyboard.type('135');
  await leaveBy('Forgot passcode?');
  await leaveBy('Delete all data');
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await leaveBy('Delete everything');
}

test('the lock and backup screens are accessible', async ({ page }) => {
  test.slow();
  await page.goto('./');
  await tour(page, expectAccessible);
});

test('the lock and backup screens fit a small phone with large text', async ({ page }) => {
  await page.goto('./');
  await enlargeText(page);
  await tour(page, expectSoundLayout);
});
