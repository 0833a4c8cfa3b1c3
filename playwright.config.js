import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/settings';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildPreview.js',
  // Vite runs one preview server for a project, and a test may reset the database behind it.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'Asia/Shanghai',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
