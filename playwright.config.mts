import { defineConfig } from '@playwright/test';
import { chromiumPath } from './dev/server/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: chromiumPath() },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Far from the test company's New York, so that a date which follows the device shows up as wrong.
    timezoneId: 'Asia/Riyadh',
  },
});
