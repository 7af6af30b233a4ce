import { type TestProjectInlineConfiguration, defineConfig } from 'vitest/config';

// Generous, because each server test starts a real server and CI machines are slow.
const TIMEOUT_MS = 60_000;

const { TEST_DATABASE_URL, TEST_S3_URL = '' } = process.env;

function project(
  name: string,
  include: string | string[],
  timeoutMs: number,
  env = {},
): TestProjectInlineConfiguration {
  // No test replaces a module, so a worker loads the server once for all its files.
  return {
    test: {
      name,
      include: [include].flat(),
      env,
      isolate: false,
      testTimeout: timeoutMs,
      hookTimeout: timeoutMs,
    },
  };
}

const SHARED_BUCKET = { SHARED_BUCKET_URL: TEST_S3_URL };

const SERVER_TESTS = 'server/src/**/*.test.ts';
// What these test is the same on both databases, so they run once.
const RUN_ONCE =
  'server/src/{cli/usage,platform/{clock,settings,zones,write-ahead-log,http/{app-links,defaults,draining},photos/*}}.test.ts';

export default defineConfig({
  test: {
    globalSetup: ['scripts/lib/test-executable.ts', 'server/src/testing/template.ts'],
    tags: [{ name: 'two-servers' }],
    // The default would leave one of two cores idle.
    maxWorkers: '100%',
    projects: [
      project('core', 'core/src/**/*.test.ts', TIMEOUT_MS),
      project('tools', '{scripts,bench}/**/*.test.ts', 2 * TIMEOUT_MS),
      project('durability', 'durability/*.test.ts', 5 * TIMEOUT_MS, SHARED_BUCKET),
      project('server-sqlite', SERVER_TESTS, TIMEOUT_MS, { TEST_DATABASE_URL: '' }),
      ...(TEST_DATABASE_URL
        ? [project('server-postgres', [SERVER_TESTS, `!${RUN_ONCE}`], TIMEOUT_MS, SHARED_BUCKET)]
        : []),
    ],
  },
});
