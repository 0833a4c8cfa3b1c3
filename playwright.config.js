import { defineConfig } from '@playwright/test';

import { EXTERNAL_PREVIEW_URL, findChromium } from './e2e/support/settings';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildPreview.js',
  fullyParallel: true,
  // Each worker runs its own API, and an external preview proxies to only one.
  workers: EXTERNAL_PREVIEW_URL ? 1 : '50%',
  forbidOnly: Boolean(process.env.CI),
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
