import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './test/e2e/support/browser.js';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: '.cache/e2e/results',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(4, availableParallelism()),
  timeout: 180000,
  expect: { timeout: 20000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
  },
});
