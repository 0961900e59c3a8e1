import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const GROUNDS = [
  ['dark', 'rgb(19, 26, 28)'],
  ['light', 'rgb(247, 245, 240)'],
] as const;

/** Fails if axe finds a WCAG 2.2 AA violation on the page as it stands, in light or in dark. */
export async function expectAccessible(page: Page): Promise<void> {
  const found: string[] = [];
  for (const [colorScheme, ground] of GROUNDS) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('main').filter({ visible: true }).last()).toHaveCSS(
      'background-color',
      ground,
    );
    // The PDF preview's frame runs no script, so axe cannot enter it.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ iframes: false })
      .withTags(WCAG_22_AA)
      .analyze();
    for (const { id, nodes } of violations) {
      for (const { html, failureSummary } of nodes) {
        found.push(`${colorScheme}, ${id}: ${html.slice(0, 200)}\n${failureSummary}`);
      }
    }
  }
  expect.soft(found).toEqual([]);
}
