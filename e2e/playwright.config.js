import { defineConfig } from '@playwright/test';
import { launchOptions } from '../scripts/chromium.js';

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: {
    launchOptions,
    actionTimeout: 20000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Tokyo',
  },
});
