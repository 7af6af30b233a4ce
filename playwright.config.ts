import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './e2e/support/browser';

// A worker keeps a browser and a server busy.
const CORES_PER_WORKER = 2;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: process.env.E2E_OUTPUT_DIR ?? 'test-results',
  fullyParallel: true,
  workers: Math.max(1, Math.floor(availableParallelism() / CORES_PER_WORKER)),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
