import { expectAccessible } from './support/axe';
import { handsOn, putPointerAway } from './support/controls';
import { openFreshDiary } from './support/diary';
import { enlargeText, expectSoundLayout } from './support/layout';
import { expect, test } from './support/test';
import { TOURS } from './support/tours';

test.slow();

for (const [name, tour] of Object.entries(TOURS)) {
  test(`${name}: axe finds nothing, in light or dark`, ({ page }) =>
    tour(page, async (landmark) => {
      await handsOn(page).see(landmark);
      await test.step(String(landmark), () => expectAccessible(page));
    }));

  test(`${name}: the keyboard alone does every job`, ({ page }) => {
    putPointerAway(page);
    return tour(page, handsOn(page).see);
  });

  test(`${name}: nothing is cut off or covered on a small phone with large text`, async ({
    page,
  }) => {
    await enlargeText(page);
    await tour(page, async (landmark) => {
      await handsOn(page).see(landmark);
      await test.step(String(landmark), () => expectSoundLayout(page));
    });
  });
}

test('a dialog keeps the focus and gives it back, and errors and saves are announced', async ({
  page,
}) => {
  const { press, control } = handsOn(page);
  putPointerAway(page);
  await openFreshDiary(page);
  await press('Mood', 'tab');
  await press('Check in');
  await press('Save check-in');
  await expect(page.getByRole('alert')).toHaveText('Choose a score');
  await press('Mood', 'slider');
  await page.keyboard.press('ArrowLeft');

  await press('Close');
  const dialog = page.getByRole('dialog', { name: 'Leave without saving?' });
  await expect(dialog).toBeVisible();
  for (const key of [...Array(5).fill('Tab'), ...Array(5).fill('Shift+Tab')]) {
    await page.keyboard.press(key);
    await expect(dialog.locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(control('Close')).toBeFocused();

  await press('Save check-in');
  await expect(page.getByRole('status')).toHaveText('Check-in saved');
});

test('a tab that was hidden when the device turned dark comes back dark', async ({ page }) => {
  const { press, see } = handsOn(page);
  await openFreshDiary(page);
  await press('Visits', 'tab');
  await see('No visits yet');
  await page.emulateMedia({ colorScheme: 'dark' });
  await press('Today', 'tab');
  await expect(page.getByText('How is your mood today?')).toHaveCSS('color', 'rgb(231, 236, 234)');
});
