import type { Locator, Page } from '@playwright/test';
import { expect } from './test';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

export const button = (page: Page, name: Name) => page.getByRole('button', { name, exact: true });
export const heading = (page: Page, name: Name) => page.getByRole('heading', { name, exact: true });
export const field = (page: Page, name: Name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });
export const visible = (page: Page, text: Name) => page.getByText(text).filter({ visible: true });

const withoutPointer = new WeakSet<Page>();

/** From now on, `handsOn` reaches each control of this page with the Tab key. */
export const putPointerAway = (page: Page) => void withoutPointer.add(page);

const MOST_TABS = 150;

async function tabTo(target: Locator) {
  await expect(target).toBeEnabled();
  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`The Tab key does not reach ${target}`);
}

/** What a person does, by accessible names alone. A dialog comes last in the page, so it wins. */
export function handsOn(page: Page) {
  const control = (name: Name, role: Role = 'button') =>
    page.getByRole(role, { name, exact: true }).last();
  return {
    control,
    async press(name: Name, role?: Role) {
      if (withoutPointer.has(page)) {
        await tabTo(control(name, role));
        await page.keyboard.press(role ? 'Space' : 'Enter');
      } else {
        await control(name, role).click();
      }
      // A control shows its press first, and acts after that frame.
      await page.evaluate(
        'new Promise((done) => requestAnimationFrame(() => setTimeout(done, 5)))',
      );
    },
    async fill(label: Name, text: string) {
      if (withoutPointer.has(page)) await tabTo(field(page, label).last());
      await field(page, label).last().fill(text);
    },
    async see(...texts: Name[]) {
      for (const text of texts) {
        const shown = page.getByText(text, { exact: true }).filter({ visible: true });
        await expect(shown.first()).toBeVisible();
      }
    },
  };
}

export async function openFromMore(page: Page, row: Name) {
  const { press } = handsOn(page);
  await press('More', 'tab');
  await press(row);
}

/** Navigation runs one frame after the click. Until then, locators match the previous screen. */
export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
  await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
}
