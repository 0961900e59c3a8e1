import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { launchOptions, phone } from './support/browser';
import { handsOn, openFromMore } from './support/controls';
import { openFreshDiary } from './support/diary';
import { chooseImport } from './support/import';
import { choosePhoto, drawLabel } from './support/scan';
import { expect, test } from './support/test';

const MARKER = 'Quinceharbour';

async function typeEverywhere(page: Page) {
  const { press, fill, see, control } = handsOn(page);
  let fieldsFilled = 0;

  /** Fills every free-text field of the dialog or screen that has this button, then presses it. */
  async function fillAllAnd(save: string) {
    await control(save).waitFor();
    const form = page
      .locator('main, [aria-modal]')
      .filter({ has: control(save) })
      .last();
    const fields = form.locator('textarea, input:not([inputmode]):is([type=text], :not([type]))');
    expect(await fields.count()).toBeGreaterThan(0);
    for (const field of await fields.all()) await field.fill(`${MARKER} ${++fieldsFilled}`);
    await press(save);
    await control(save).waitFor({ state: 'hidden' });
  }

  await press('Mood 7');
  await press(/^More/);
  await press('Add a side effect');
  await fillAllAnd('Done');
  await fillAllAnd('Save check-in');
  await press('Add a question');
  await fillAllAnd('Save question');
  await press('Help now');
  await press('Add contacts and a plan');
  await press('Add a contact');
  await fill('Phone number', '07700 900123');
  await fillAllAnd('Save plan');
  await press('Back');

  await press('Add visit');
  await fill('Date', '2027-04-15');
  await fill('Time', '09:10');
  await press('1 hour before', 'radio');
  await fillAllAnd('Save visit');
  await press('Back');

  await press('Meds', 'tab');
  await press('Scan prescription');
  await choosePhoto(page, await drawLabel(page, [`${MARKER} 50 mg take one tablet daily`]));
  await press('Read photo');
  await press(`Confirm ${MARKER}`);
  await press('Continue with 1 of 1');
  await fillAllAnd('Save medication');
  await see('14 doses in the next 14 days');
  await press('Back');
  await openFromMore(page, /^Notifications/);
  await see('Today at 08:00 · Dose');
  await press('Back');
  await press('Meds', 'tab');
  await press(new RegExp(`^${MARKER}`));
  await page.clock.fastForward('00:45:00');
  await press(/^Skip, /);
  await press(/^Skipped, /);
  await fillAllAnd('Save');
  await press('Add a dose step');
  await fill('From', '2027-05-01');
  await fillAllAnd('Save step');
  await press('Pause');
  await fillAllAnd('Pause medication');
  await press('Mark as stopped');
  await fillAllAnd('Stop medication');
  await press('Back');

  await openFromMore(page, 'Search');
  await fill('Search your diary', MARKER);
  await see(/^\d+ results$/);
  await press('Back');
  await press(/^Share summary/);
  await expect(page.frameLocator('iframe').locator('body')).toContainText(MARKER);
  await press('Share PDF');
  await press('Back');
  await press(/^Import/);
  await chooseImport(page, `Date,Mood (1-10),Note\n2027-03-20,9,${MARKER}\n`, `${MARKER}.csv`);
  await press('Import 1 check-in');
  await press('Open Mood');

  await page.clock.fastForward('02:00:00');
  await press('Today', 'tab');
  await press(/^Record visit/);
  await fillAllAnd('Save record');
  // A draft, still on screen when the browser closes.
  await press('Edit record');
  await fill('Discussion', `Unsaved ${MARKER}`);
  await page.clock.runFor(5000);
}

test('check 12: a marker typed into every field is in no file, notification, log, address or title', async ({
  baseURL,
}) => {
  test.slow();
  const folder = mkdtempSync(join(tmpdir(), 'diary-'));
  const launch = () =>
    chromium.launchPersistentContext(join(folder, 'profile'), {
      ...{ ...launchOptions, ...phone, baseURL },
      env: { ...process.env, TMPDIR: folder },
      permissions: ['notifications'],
      serviceWorkers: 'allow',
    });
  const filesHolding = (text: string) =>
    readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name))
      .filter((file) => {
        const bytes = readFileSync(file);
        return bytes.includes(text) || bytes.includes(Buffer.from(text, 'utf16le'));
      });

  const shown: string[] = [];
  const first = await launch();
  first.on('console', (message) => shown.push(message.text()));
  first.on('weberror', (event) => shown.push(String(event.error().stack)));
  first.on('request', (request) => shown.push(request.url()));
  await first.addInitScript(() => {
    if (!isSecureContext) return;
    const { showNotification } = ServiceWorkerRegistration.prototype;
    ServiceWorkerRegistration.prototype.showNotification = function (...notification) {
      console.info(JSON.stringify(notification));
      return showNotification.apply(this, notification);
    };
    const report = () => console.info(location.href, document.title, JSON.stringify(history.state));
    new MutationObserver(report).observe(document, { subtree: true, childList: true });
  });
  const page = await first.newPage();
  await page.clock.install({ time: '2027-04-15T07:30Z' });
  await openFreshDiary(page);
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await typeEverywhere(page);
  await first.close();

  expect(shown.join()).toContain('Time for your scheduled dose');
  expect(shown.join()).toContain('You have an appointment coming up');
  expect(shown.filter((text) => text.includes(MARKER))).toEqual([]);
  expect(filesHolding('CREATE TABLE sealed_rows')).toHaveLength(1);
  expect(filesHolding(MARKER)).toEqual([]);

  const second = await launch();
  const reopened = await second.newPage();
  await reopened.goto('./');
  await handsOn(reopened).press('Meds', 'tab');
  await handsOn(reopened).see(new RegExp(MARKER));
  await second.close();
  rmSync(folder, { recursive: true });
});
