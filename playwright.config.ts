import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './e2e/support/browser';

// A page is gone before optimised code would repay its compiling.
const SHORT_LIVED_PAGES = '--js-flags=--no-maglev --no-turbofan --min-semi-space-size=32';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: process.env.E2E_OUTPUT_DIR ?? 'test-results',
  fullyParallel: true,
  // A journey often waits, for a retry or a toast, so two of them would not keep two cores busy.
  workers: Math.max(3, availableParallelism() - 1),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { ...LAUNCH_OPTIONS, args: [...LAUNCH_OPTIONS.args, SHORT_LIVED_PAGES] },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
