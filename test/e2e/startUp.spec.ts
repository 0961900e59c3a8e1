import { openFreshDiary } from './support/diary';
import { expect, test } from './support/test';

const SCRIPT_BUDGET = 1_350_000;

test('Today shows from the start-up scripts alone, and they fit the budget', async ({
  page,
  context,
  request,
}) => {
  await openFreshDiary(page);
  const startUpScripts = await page
    .locator('body > script, link[rel="prefetch"][href$=".js"]')
    .evaluateAll((tags) =>
      tags.map(
        (tag) =>
          new URL(tag.getAttribute('src') ?? tag.getAttribute('href') ?? '', document.baseURI).href,
      ),
    );

  // Any other script is left waiting for good, so Today cannot depend on one.
  await context.route(
    ({ href }) => href.endsWith('.js') && !startUpScripts.includes(href),
    () => undefined,
  );
  await page.reload({ waitUntil: 'commit' });
  await expect(page.getByRole('button', { name: 'Mood 1', exact: true })).toBeVisible();

  let bytes = 0;
  for (const script of startUpScripts) bytes += (await (await request.get(script)).body()).length;
  expect(bytes).toBeLessThanOrEqual(SCRIPT_BUDGET);
});
