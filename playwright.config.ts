import { defineConfig } from '@playwright/test';
import { launchOptions, phone } from './test/e2e/support/browser';

// Not the port of `npm start`, so that tests can run beside a diary in use.
const port = process.env.PORT ?? '8643';
const baseURL = `http://127.0.0.1:${port}/`;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { ...phone, baseURL, launchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
  webServer: { command: 'node bin/mental-care-diary.mjs', env: { PORT: port }, url: baseURL },
});
