import { defineConfig } from '@playwright/test';
import { launchOptions, phone, testPort } from './test/e2e/support/browser';

const baseURL = `http://127.0.0.1:${testPort}/`;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { ...phone, baseURL, launchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
  webServer: { command: 'node bin/mental-care-diary.mjs', env: { PORT: testPort }, url: baseURL },
});
