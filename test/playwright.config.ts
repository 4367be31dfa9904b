import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './journeys/support/browser';

// The workers inherit it. Concurrent runs would otherwise clear each other's output.
process.env.JOURNEY_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'journeys',
  testMatch: '*.spec.ts',
  // Playwright completes a file extension for a mapped path, but not for a package's subpath.
  tsconfig: './playwright.tsconfig.json',
  outputDir: `test-results/${process.env.JOURNEY_RUN_ID}`,
  globalSetup: './journeys/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
