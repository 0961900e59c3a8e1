import type { Page } from '@playwright/test';
import { RECOVERY_CODE } from '../../support/backup';

/** On the Restore screen. */
export async function chooseBackup(page: Page, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a backup file' }).click();
  const file = { name: 'diary.diarybackup', mimeType: 'application/octet-stream', buffer };
  await (await chooser).setFiles(file);
}

/** From the first screen to Today, with the lock off. */
export async function restoreOnFirstLaunch(page: Page, backup: Buffer, code = RECOVERY_CODE) {
  await page.getByRole('button', { name: 'Restore a backup' }).click();
  await chooseBackup(page, backup);
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(code);
  await page.getByRole('button', { name: 'Open backup' }).click();
  await page.getByRole('button', { name: 'Restore this backup' }).click();
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('heading', { name: 'Today', exact: true }).waitFor();
}
