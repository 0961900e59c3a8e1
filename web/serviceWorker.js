// Keeps one whole version of the app for offline use. A newer version is fetched beside it and
// waits, so an open page goes on getting the chunks of the version that it started with.
import { clientsClaim } from 'workbox-core';
import { addRoute, createHandlerBoundToURL, precache } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';

const TAKE_OVER = 'take-over';

precache(self.__WB_MANIFEST);
const keptPage = createHandlerBoundToURL('index.html');
const pagePaths = ['./', 'index.html'].map((path) => new URL(path, location.href).pathname);

// A reload does not let a waiting version in by itself, because the old page is still open while
// the new one is fetched. When that page is the only one, nothing is left to interrupt.
registerRoute(
  ({ request, url }) => request.mode === 'navigate' && pagePaths.includes(url.pathname),
  async (options) => {
    const { waiting } = registration;
    const isReload = options.request.isReloadNavigation ?? options.request.cache === 'no-cache';
    if (waiting && isReload && (await clients.matchAll()).length <= 1) {
      waiting.postMessage(TAKE_OVER);
      return new Response('', { headers: { 'Content-Type': 'text/html', Refresh: '0' } });
    }
    return keptPage(options);
  },
);
addRoute();

addEventListener('message', (event) => {
  if (event.data === TAKE_OVER) skipWaiting();
});

// The first visit works offline too, without a reload.
clientsClaim();

// Reminders are shown through this worker, so their taps arrive here. Only a page can act on one.
async function passOnTap({ action, notification }) {
  const windows = await clients.matchAll({ type: 'window', includeUncontrolled: true });
  const pages = windows.filter(({ url }) => url.startsWith(registration.scope));
  const tap = { action, id: notification.tag, deliveredAt: notification.timestamp };
  for (const page of pages) page.postMessage({ type: 'notificationclick', ...tap });
  if (pages.length === 0) await clients.openWindow(registration.scope);
  else if (!action) await pages[0].focus();
}

addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(passOnTap(event));
});
