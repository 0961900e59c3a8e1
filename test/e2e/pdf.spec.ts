import type { Page } from '@playwright/test';
import {
  checkInOn,
  crowdedDiary,
  diaryOf,
  typicalMonth,
  UNUSUAL_TEXT,
} from '../support/sampleDiaries';
import { visitOn } from '../support/visits';
import { button, handsOn, openFromMore } from './support/controls';
import { openDiaryWith } from './support/diary';
import { openPrinted, printFaults, readPdf } from './support/pdf';
import { expect, test } from './support/test';

async function preview(page: Page, from: string, to: string) {
  const { fill, press } = handsOn(page);
  await fill('From', from);
  await fill('To', to);
  await press('Preview PDF');
}

test('check 10: March makes a PDF with visits, adherence and the graph, and an empty range none', async ({
  page,
}) => {
  await openDiaryWith(page, typicalMonth());
  await openFromMore(page, /^Export/);
  await preview(page, '2026-03-01', '2026-03-31');
  await expect(page.getByText('Nothing to export')).toBeVisible();
  await expect(button(page, 'Share PDF')).toBeHidden();
  await button(page, 'Change choices').click();

  await preview(page, '2027-03-01', '2027-03-31');
  const printed = await openPrinted(page);
  const { text, size } = await readPdf(printed);
  expect(size).toEqual([595, 842]);
  expect(text).toContain('We went over the first weeks on sertraline.');
  expect(text).toContain('Sertraline 100 mg at 08:00 50 → 100 mg on 26 Mar 13 1 17 42% of 31');
  expect(text).toMatch(/Mood, medications and visits.*very good/);
  await expect(printed.locator('svg')).toHaveCount(1);
  expect(text).toContain('Private thoughts of 2027-03-31');
  expect(text).not.toMatch(/2027-04|my father/);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('unusual characters and markup are printed as typed, on Letter paper', async ({ page }) => {
    const visits = [visitOn('2027-03-09', { discussion: UNUSUAL_TEXT })];
    const checkIns = [checkInOn('2027-03-10', 6, { note: 'better' })];
    await openDiaryWith(page, diaryOf({ visits, checkIns }));
    await openFromMore(page, /^Export/);
    await preview(page, '2027-03-01', '2027-03-31');

    const { text, size } = await readPdf(await openPrinted(page));
    expect(size).toEqual([612, 792]);
    // A PDF holds Arabic as it is drawn: joined letters, the last one first.
    expect(text).toContain(UNUSUAL_TEXT.replace('قلق', '\uFED6\uFEE0\uFED7'));
    expect(text).toContain('better');
  });
});

for (const days of [3, 30, 730]) {
  for (const medications of [0, 12]) {
    test(`${days} crowded days with ${medications} medications fit page 1, and nothing overlaps`, async ({
      page,
    }) => {
      await openDiaryWith(page, crowdedDiary(days, medications));
      await button(page, 'Share summary').click();
      const printed = await openPrinted(page);
      expect(await printFaults(printed)).toEqual([]);
      const { pages } = await readPdf(printed);
      expect(pages[0]).toMatch(/Summary for my visit.*Self-reported\./);
    });
  }
}
