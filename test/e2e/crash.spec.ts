import { selectTab } from './support/controls';
import { expectAccessible } from './support/axe';
import { openFreshDiary } from './support/diary';
import { enlargeText, expectSoundLayout } from './support/layout';
import { expect, test } from './support/test';

test('a screen that fails gives a calm way back, and Sentry is never fetched', async ({ page }) => {
  const requested: string[] = [];
  page.on('request', (request) => requested.push(request.url()));
  await openFreshDiary(page);
  async function openAbout() {
    await selectTab(page, 'More');
    await expect(page.getByRole('switch', { name: 'Crash reports' })).not.toBeChecked();
    await page.getByRole('button', { name: 'About and privacy' }).click();
  }

  await page.route('**/AboutScreen-*.js', (route) => route.abort(), { times: 1 });
  await openAbout();
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeFocused();
  await enlargeText(page);
  await expectAccessible(page);
  await expectSoundLayout(page);

  await page.getByRole('button', { name: 'Back to Today' }).click();
  await openAbout();
  await expect(page.getByRole('heading', { name: 'About and privacy' })).toBeVisible();
  expect(requested.filter((url) => /sentry/i.test(url))).toEqual([]);
});
