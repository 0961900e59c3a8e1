import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { DAYLIO_HEADER, IMPORT_FILES, lines, tenYearsOfMoods } from '../support/importFiles';
import { selectTab } from './support/controls';
import { expectAccessible } from './support/axe';
import { openFreshDiary } from './support/diary';
import { chooseImport } from './support/import';
import { enlargeText, expectSoundLayout } from './support/layout';
import { expect, test } from './support/test';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function openFromMore(page: Page, row: RegExp) {
  await selectTab(page, 'More');
  await press(page, row);
}

test('ten years are imported, outlast a reload, come back from the raw export and are undone', async ({
  page,
}) => {
  await openFreshDiary(page);
  await openFromMore(page, /^Import/);
  await chooseImport(page, tenYearsOfMoods());
  await press(page, 'Import 3653 check-ins');
  await expect(page.getByRole('alert')).toHaveText('Imported 3653 check-ins.');

  await page.reload();
  await openFromMore(page, /^Raw export/);
  const download = page.waitForEvent('download');
  await press(page, /^Check-ins as CSV/);
  const csv = await readFile(await (await download).path());
  await press(page, 'Back');
  await press(page, /^Import/);
  await chooseImport(page, csv);
  await expect(page.getByText('3653 check-ins already in your diary')).toBeVisible();

  await page.goBack();
  await press(page, /^Undo: Daylio/);
  await press(page, 'Undo import');
  await expect(page.getByText('Import undone')).toBeVisible();
  await chooseImport(page, csv);
  await expect(page.getByRole('button', { name: 'Import 3653 check-ins' })).toBeVisible();
});

test('the browser build reads zips, UTF-16 and Windows-1252', async ({ page }) => {
  await openFreshDiary(page);
  await openFromMore(page, /^Import/);
  for (const encoding of ['utf-16', 'windows-1252']) {
    await chooseImport(page, iconv.encode(IMPORT_FILES.Spreadsheet, encoding));
    await expect(page.getByText('Café, then señor Ruiz’s class')).toBeVisible();
    await press(page, 'Back');
  }
  await chooseImport(
    page,
    zipSync({ 'MyTherapy Archive.csv': Buffer.from(IMPORT_FILES.MyTherapy) }),
  );
  await press(page, 'Import 4 doses');
  await press(page, 'Open Meds');
  await expect(page.getByRole('heading', { name: 'Meds' })).toBeVisible();
});

test('every step is accessible and survives large text', async ({ page }) => {
  async function check(text: string | RegExp) {
    await expect(page.getByText(text)).toBeVisible();
    await expectAccessible(page);
    await expectSoundLayout(page);
  }
  await openFreshDiary(page);
  await enlargeText(page);
  await openFromMore(page, /^Raw export/);
  await check('These files are not encrypted');
  await press(page, 'Back');
  await press(page, /^Import/);
  await chooseImport(page, 'Item,Price\nTea,3\n');
  await check('Nothing was imported');

  await chooseImport(page, lines(DAYLIO_HEADER, '2026-05-04,,,07:00,all over the place,,,'));
  await check('Where does each mood belong?');
  await page.getByRole('radio', { name: 'all over the place: Low' }).click();
  await press(page, 'Continue');
  await press(page, 'Import 1 check-in');
  await check('Past imports');

  await chooseImport(page, lines('Date,Mood,Note', '03/05/26,4,Fine', '04/05/26,2,', 'soon,3,'));
  await check('Which day is 03/05/26?');
  await page.getByRole('radio', { name: /3 May 2026/ }).click();
  await press(page, 'Continue');
  await page.getByRole('radio', { name: 'Another scale' }).click();
  await page.getByLabel('Worst possible').fill('6');
  await page.getByLabel('Best possible').fill('1');
  await check('Which scale did you use?');
  await press(page, 'Continue');
  await check('Your diary differs on 1 day');
});
