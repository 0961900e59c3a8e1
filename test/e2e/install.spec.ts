import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { button, selectTab } from './support/controls';
import { openFreshDiary } from './support/diary';
import { staticHost, type StaticHost } from './support/staticHost';
import { expect, test as base } from './support/test';

const test = base.extend<{ site: string; host: StaticHost }>({
  site: async ({}, provide, testInfo) => {
    const site = testInfo.outputPath('site');
    cpSync('dist', site, { recursive: true });
    await provide(site);
  },
  host: async ({ site }, provide) => {
    const host = await staticHost(site);
    await provide(host);
    host.stop();
  },
  baseURL: ({ host }, provide) => provide(host.url),
  serviceWorkers: 'allow',
});

/** Does to a site what a rebuild does at worst: every hashed file gets a new name. */
function publishNewVersion(site: string) {
  const rehash = (text: string) =>
    text.replace(/\b[0-9a-f]{32}\b/g, (hash) => [...hash].reverse().join(''));
  for (const name of readdirSync(site)) {
    const file = path.join(site, name);
    if (/\.(js|css|html)$/.test(name)) writeFileSync(file, rehash(readFileSync(file, 'utf8')));
    renameSync(file, path.join(site, rehash(name)));
  }
}

async function versionOf(page: Page) {
  await page.getByRole('heading').first().waitFor();
  return page.locator('body > script').last().getAttribute('src');
}

async function install(page: Page) {
  await openFreshDiary(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

async function fetchUpdate(page: Page) {
  const registration = await page.evaluateHandle(() => navigator.serviceWorker.ready);
  await registration.evaluate((each) => each.update());
  await page.waitForFunction((each) => each.waiting, registration);
}

async function checkIn(page: Page) {
  await button(page, 'Mood 7').click();
  await button(page, 'Save check-in').click();
  await expect(button(page, /^Mood 7 of 10/)).toBeVisible();
}

/** About is one of the screens whose code is fetched only when it is opened. */
async function openAbout(page: Page) {
  await selectTab(page, 'More');
  await button(page, /^About/).click();
  await expect(page.getByRole('heading', { name: /^About/ })).toBeVisible();
}

test('the app keeps a diary under a sub-path of a plain static host', async ({ page, host }) => {
  await install(page);
  await checkIn(page);
  await openAbout(page);
  await page.reload();

  await expect(button(page, /^Mood 7 of 10/)).toBeVisible();
  expect(page.url()).toBe(host.url);
  expect(host.notFound).toEqual([]);
});

test('Chromium finds the app installable', async ({ page, context }) => {
  await install(page);
  const devtools = await context.newCDPSession(page);

  const { errors, manifest } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: 'Diary', startUrl: page.url(), scope: page.url() });
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  // Every test runs in a private window, where nothing can be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('the app starts, saves and opens new screens with its server stopped', async ({
  page,
  host,
}) => {
  await install(page);
  host.stop();

  await page.reload();
  await checkIn(page);
  await openAbout(page);
});

test('an update leaves an open form and its version alone until a reload', async ({
  page,
  site,
  host,
}) => {
  await install(page);
  const oldVersion = await versionOf(page);
  await button(page, 'Mood 7').click();
  await page.getByRole('textbox', { name: /^Note/ }).fill('Half a thought');

  publishNewVersion(site);
  await fetchUpdate(page);

  await button(page, 'Save check-in').click();
  await openAbout(page);
  expect(await versionOf(page)).toBe(oldVersion);

  await page.reload();
  await expect(button(page, /Half a thought/)).toBeVisible();
  expect(await versionOf(page)).not.toBe(oldVersion);
  await openAbout(page);
  expect(host.notFound).toEqual([]);
});

test('reloading a second tab does not take the old version from the first', async ({
  page,
  context,
  site,
}) => {
  await install(page);
  publishNewVersion(site);
  await fetchUpdate(page);

  const second = await context.newPage();
  await second.goto('./');
  await second.reload();
  expect(await versionOf(second)).toBe(await versionOf(page));

  await page.bringToFront();
  await openAbout(page);
});

test('the policy holds without any header from the host', async ({ page, faults }) => {
  await openFreshDiary(page);

  await page.evaluate(() => {
    const script = document.createElement('script');
    script.textContent = 'document.title = "Changed"';
    document.body.append(script);
    void fetch('data:,elsewhere').catch(() => undefined);
  });

  await expect.poll(() => faults.length).toBe(2);
  expect(faults.splice(0).sort()).toEqual([
    expect.stringContaining('connect-src'),
    expect.stringContaining('script-src'),
  ]);
  await expect(page).toHaveTitle('Diary');
});
