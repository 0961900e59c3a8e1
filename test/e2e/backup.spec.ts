import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { seededDiary } from '../../bench/seededDiary';
import { backupOf, contentsOf, RECOVERY_CODE, withPhotos } from '../support/backup';
import { button, field, heading, openFromMore } from './support/controls';
import { openFreshDiary } from './support/diary';
import { chooseBackup, restoreOnFirstLaunch } from './support/restore';
import { expect, test } from './support/test';
import { checkIn, setPasscode } from './support/vault';

async function downloadBackup(page: Page) {
  const download = page.waitForEvent('download');
  await button(page, 'Back up now').click();
  return readFileSync(await (await download).path());
}

test('a backup made here comes back after a forgotten passcode', async ({ page }) => {
  await page.goto('./');
  await setPasscode(page, '135790');
  await checkIn(page, 'worth keeping');
  await openFromMore(page, /^Backup No backup yet/);
  await button(page, 'Create a recovery code').click();
  const code = await page.getByText(/^(\w{4}[-\s]){5}\w{4}$/).innerText();
  await page.getByRole('checkbox', { name: 'I have kept this code somewhere safe' }).click();
  const backup = await downloadBackup(page);
  await expect(page.getByRole('alert')).toContainText('Backup made and checked');
  expect(backup.includes('worth keeping')).toBe(false);

  await page.reload();
  await button(page, 'Forgot passcode?').click();
  await button(page, 'Restore a backup').click();
  await chooseBackup(page, backup);
  await field(page, 'Recovery code').fill(RECOVERY_CODE);
  await button(page, 'Open backup').click();
  await expect(page.getByRole('alert')).toHaveText(
    'That is not the recovery code for this backup.',
  );
  await field(page, 'Recovery code').fill(code.toLowerCase().replace(/\W/g, ' '));
  await button(page, 'Open backup').click();
  await expect(page.getByRole('group', { name: 'The backup' })).toContainText('1 check-in');
  await button(page, 'Replace with this backup').click();
  await setPasscode(page, '246801');
  await expect(page.getByText('worth keeping')).toBeVisible();

  await page.reload();
  await heading(page, 'Enter your passcode').waitFor();
  await page.keyboard.type('246801');
  await expect(page.getByText('worth keeping')).toBeVisible();
});

test('a cut file is refused and the diary is untouched', async ({ page }) => {
  const backup = await backupOf(seededDiary({ days: 30, today: '2027-04-15' }));
  await openFreshDiary(page);
  await checkIn(page, 'still here');
  await openFromMore(page, /^Restore/);
  await chooseBackup(page, backup.subarray(0, backup.length >> 1));
  await expect(page.getByRole('alert')).toContainText('This backup is incomplete');
  await page.reload();
  await expect(page.getByText('still here')).toBeVisible();
});

test('a diary with 200 photos passes through the browser unchanged', async ({ page }) => {
  test.slow();
  const diary = withPhotos(seededDiary({ days: 90, today: '2027-04-15' }), 200, 20_000);
  await page.goto('./');
  await restoreOnFirstLaunch(page, await backupOf(diary.contents, diary));
  await openFromMore(page, /^Backup/);
  const [backup] = await Promise.all([
    downloadBackup(page),
    page.getByRole('progressbar').waitFor(),
  ]);
  const { contents, photos } = await contentsOf(backup);
  expect(contents).toEqual(diary.contents);
  expect([...photos.keys()]).toEqual([...diary.photos.keys()]);
  expect(
    Buffer.concat([...photos.values()]).equals(Buffer.concat([...diary.photos.values()])),
  ).toBe(true);
});
