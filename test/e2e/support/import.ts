import type { Page } from '@playwright/test';

/** On the Import screen. */
export async function chooseImport(page: Page, content: string | Uint8Array, name = 'export.csv') {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
