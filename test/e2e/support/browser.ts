import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findChromium } from '../../../scripts/lib/chromium.cjs';

export const launchOptions: LaunchOptions = { executablePath: findChromium() };

/** The device that tests, the benchmark and the screenshots share. */
export const phone = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'UTC',
  serviceWorkers: 'block',
} satisfies BrowserContextOptions;
