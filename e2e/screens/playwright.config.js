import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: 'capture.js',
  globalSetup: '../support/buildPreview.js',
  outputDir: '../../test-results',
  timeout: 0,
  use: {
    deviceScaleFactor: Number(process.env.SCALE ?? 1),
    // Linux hints glyphs to whole pixels, which spaces letters unevenly. A phone does not.
    launchOptions: { ...baseConfig.use.launchOptions, args: ['--font-render-hinting=none'] },
  },
});
