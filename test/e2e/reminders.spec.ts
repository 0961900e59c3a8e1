import type { BrowserContext, Page } from '@playwright/test';
import { expectAccessible } from './support/axe';
import { button, visible, selectTab } from './support/controls';
import { openFreshDiary } from './support/diary';
import { enlargeText, expectSoundLayout } from './support/layout';
import { expect, test } from './support/test';

const DOSE = 'Time for your scheduled dose';

async function addTwiceDaily(page: Page) {
  await page.clock.install({ time: '2027-04-15T07:30Z' });
  await openFreshDiary(page);
  await button(page, 'Add medication').click();
  await page.getByLabel('Name', { exact: true }).fill('Buspirone');
  await button(page, 'Add time').click();
  await button(page, 'Save medication').click();
  await expect(page.getByText('28 doses in the next 14 days')).toBeVisible();
  await button(page, 'Back').click();
}

async function openNotifications(page: Page) {
  await selectTab(page, 'More');
  await button(page, /^Notifications/).click();
}

const onShow = (page: Page) =>
  page.evaluate(async () => {
    const shown = await (await navigator.serviceWorker.ready).getNotifications();
    return shown.map(({ title, body }) => title + body);
  });

/** Playwright cannot reach the system's tray, so the worker is given the event that it would send. */
async function pressOnNotification(context: BrowserContext, action: string) {
  const [worker] = context.serviceWorkers();
  await worker?.evaluate(`registration.getNotifications().then(([notification]) => {
    const click = new NotificationEvent('notificationclick', { notification, action: '${action}' });
    dispatchEvent(Object.assign(click, { waitUntil() {} }));
  })`);
}

test.describe('with notifications allowed', () => {
  test.use({ permissions: ['notifications'], serviceWorkers: 'allow' });

  test('check 6: the next 08:00 is reminded with no name, snoozed and taken', async ({
    page,
    context,
  }) => {
    await addTwiceDaily(page);
    await openNotifications(page);
    await expect(page.getByText('Today at 08:00 · Dose')).toBeVisible();
    await expect(page.getByText(/only while the diary is open/)).toBeVisible();
    await expectAccessible(page);
    expect(await onShow(page)).toEqual([]);

    await page.clock.fastForward('31:00');
    await expect.poll(() => onShow(page)).toEqual([DOSE]);
    await pressOnNotification(context, 'snooze');
    await expect(page.getByText(/Snoozed dose/)).toBeVisible();
    await expect.poll(() => onShow(page)).toEqual([]);

    await page.clock.fastForward('16:00');
    await expect.poll(() => onShow(page)).toEqual([DOSE]);
    await pressOnNotification(context, 'taken');
    await expect(page.getByText('Your answer is saved')).toBeVisible();
    await button(page, 'Send a test reminder').click();
    await expect(page.getByText('Test reminder sent')).toBeVisible();
    await expect.poll(() => onShow(page)).toEqual(['This is a test reminder']);

    await button(page, 'Back').click();
    await selectTab(page, 'Today');
    await expect(button(page, /^Taken 08:\d\d, Buspirone, today at 08:00/)).toBeVisible();
  });
});

test('check 8: with permission denied, Meds and Today say so and a dose can still be taken', async ({
  page,
  context,
}) => {
  // Granting some permissions denies all the others.
  await context.grantPermissions([]);
  await addTwiceDaily(page);
  await selectTab(page, 'Meds');
  await expect(page.getByText(/^Active/)).toBeVisible();
  await expect(visible(page, /site settings/).last()).toBeInViewport();
  await selectTab(page, 'Today');
  await expect(visible(page, 'Notifications are off').first()).toBeInViewport();
  await button(page, 'Taken, Buspirone, today at 08:00').click();
  await expect(button(page, /^Taken 07:3\d/)).toBeVisible();

  await openNotifications(page);
  await expect(page.getByText('Turned off', { exact: true })).toBeVisible();
  await page.getByRole('switch', { name: 'Daily check-in reminder' }).click();
  // The early answer has turned a repeat into singles, which take every place.
  await expect(page.getByText(/^These are on hold for now/)).toBeVisible();
  await expectAccessible(page);
  await enlargeText(page);
  await expectSoundLayout(page);
});
