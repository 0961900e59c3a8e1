import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findChromium } from '../../../scripts/lib/chromium.cjs';

/** Not the port of `npm start`, so that tests can run beside a diary in use. */
export const testPort: string = process.env.PORT ?? '8643';

export const launchOptions: LaunchOptions = { executablePath: findChromium() };

/** The device that tests, the benchmark and the screenshots share. */
export const phone = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'UTC',
  serviceWorkers: 'block',
} satisfies BrowserContextOptions;
