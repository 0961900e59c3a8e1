import { button, field, heading } from './support/controls';
import { openFreshDiary } from './support/diary';
import { expect, test } from './support/test';
import { checkIn, fillCheckIn } from './support/vault';

test('a second tab says so, and takes over when the first closes', async ({ page, context }) => {
  await openFreshDiary(page);
  const second = await context.newPage();
  await second.goto('./');
  await expect(heading(second, 'Your diary is open in another tab')).toBeVisible();
  await button(second, 'Help now').click();
  await expect(second.getByText('Samaritans').first()).toBeVisible();

  await checkIn(page, 'written in the first tab');
  await page.close();
  await expect(second.getByText('written in the first tab')).toBeVisible();
});

test('a diary without its key is explained, and no new key is made', async ({ page }) => {
  await openFreshDiary(page);
  await checkIn(page, 'without a key');
  await page.evaluate(
    () => new Promise((done) => (indexedDB.deleteDatabase('diary-keystore').onsuccess = done)),
  );

  const explanation = heading(page, 'This diary cannot be opened on this device');
  await page.reload();
  await button(page, 'Try again').click();
  await expect(explanation).toBeVisible();
  await page.reload();
  await expect(explanation).toBeVisible();
  await expect(button(page, 'Restore a backup')).toBeVisible();
  await expect(button(page, 'Delete all data')).toBeVisible();
});

test('a save past the storage quota is reported, and works once there is room', async ({
  page,
  context,
}) => {
  await openFreshDiary(page);
  // An open file keeps the room that it was already granted.
  const { origin } = new URL(page.url());
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await page.reload();

  await fillCheckIn(page, 'kept in the form');
  await button(page, 'Save check-in').click();
  await expect(heading(page, 'Could not save')).toBeVisible();
  await button(page, 'OK').click();
  await expect(field(page, 'Note (optional)')).toHaveValue('kept in the form');

  await session.send('Storage.overrideQuotaForOrigin', { origin });
  await button(page, 'Save check-in').click();
  await expect(button(page, /^Mood 7 of 10/)).toBeVisible();
  await page.reload();
  await expect(page.getByText('kept in the form')).toBeVisible();
});
