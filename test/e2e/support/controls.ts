import type { Page } from '@playwright/test';
import { expect } from './test';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

export const button = (page: Page, name: Name) => page.getByRole('button', { name, exact: true });
export const heading = (page: Page, name: Name) => page.getByRole('heading', { name, exact: true });
export const field = (page: Page, name: Name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });
export const visible = (page: Page, text: Name) => page.getByText(text).filter({ visible: true });

export async function openFromMore(page: Page, row: Name) {
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, row).click();
}

/** What a person does, by accessible names alone. A dialog comes last in the page, so it wins. */
export function handsOn(page: Page) {
  const control = (name: Name, role: Role = 'button') =>
    page.getByRole(role, { name, exact: true }).last();
  return {
    control,
    press: (name: Name, role?: Role) => control(name, role).click(),
    fill: (label: Name, text: string) => field(page, label).last().fill(text),
    async see(...texts: Name[]) {
      for (const text of texts) {
        const shown = page.getByText(text, { exact: true }).filter({ visible: true });
        await expect(shown.first()).toBeVisible();
      }
    },
  };
}
