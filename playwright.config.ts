import { defineConfig } from '@playwright/test';

import { launchOptions } from './dev/browser';

export default defineConfig({
  projects: ['browser', 'release'].map((name) => ({ name, testDir: `test/${name}` })),
  outputDir: '.cache/playwright',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
