// Makes the README's pictures from the built app, with a sample diary restored into it.
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { launchOptions, phone } from '../test/e2e/support/browser';
import { handsOn } from '../test/e2e/support/controls';
import { openDiaryWith } from '../test/e2e/support/diary';
import { openPrinted } from '../test/e2e/support/pdf';
import { staticHost } from '../test/e2e/support/staticHost';
import { TODAY, typicalMonth } from '../test/support/sampleDiaries';
import { ensureSite } from './build/site.mjs';
import { ensureChromium } from './lib/browserSetup.mjs';
import { inRoot, main } from './lib/run.mjs';

const saveAs = (name: string, picture: ReturnType<typeof sharp>) =>
  picture.png({ palette: true }).toFile(inRoot(`docs/images/${name}.png`));

async function photograph(page: Page) {
  const { press, fill, see } = handsOn(page);
  const screens: Buffer[] = [];
  async function keep(landmark: string) {
    await see(landmark);
    await page.clock.runFor(5000);
    screens.push(await page.screenshot());
  }

  const diary = typicalMonth();
  await openDiaryWith(page, {
    ...diary,
    checkIns: diary.checkIns.filter(({ day }) => day < TODAY),
  });
  await keep('Take all');
  await press('Mood 7');
  await fill('Note (optional)', 'Better sleep. Dry mouth again this morning.');
  await press(/^More/);
  await press('Raise at next visit', 'switch');
  await press('Save check-in');
  await press('Meds', 'tab');
  await press(/^Sertraline 100 mg/);
  await keep('Last 30 days');
  await press('Back');
  await page.emulateMedia({ colorScheme: 'dark' });
  await press('Mood', 'tab');
  await keep('Tap a point to read its day');
  await page.emulateMedia({ colorScheme: 'light' });
  await press('Visits', 'tab');
  await press(/^Outpatient clinic/);
  await keep('Doses taken');
  await saveAs('screens', sharp(screens, { join: { across: 4, shim: 24, background: '#D9D7D0' } }));

  await press('Share summary');
  const printed = await openPrinted(page);
  await printed.emulateMedia({ media: 'screen' });
  await printed.setViewportSize({ width: 900, height: 1200 });
  await saveAs('summary', sharp(await printed.locator('.sheet').first().screenshot()));
}

main(async () => {
  await ensureSite();
  await ensureChromium();
  const host = await staticHost(inRoot('dist'));
  const browser = await chromium.launch(launchOptions);
  try {
    const context = await browser.newContext({
      ...phone,
      deviceScaleFactor: 1.5,
      baseURL: host.url,
    });
    await photograph(await context.newPage());
  } finally {
    await browser.close();
    host.stop();
  }
});
