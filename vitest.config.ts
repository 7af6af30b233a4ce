import { type TestProjectInlineConfiguration, defineConfig } from 'vitest/config';

// Generous, because each server test starts a real server and CI machines are slow.
const TIMEOUT_MS = 60_000;

const { TEST_DATABASE_URL, TEST_S3_URL } = process.env;

const serverTests = (name: string, databaseUrl: string, s3Url = ''): TestProjectInlineConfiguration => ({
  test: {
    name,
    include: ['server/src/**/*.test.ts'],
    env: { TEST_DATABASE_URL: databaseUrl, TEST_S3_URL: s3Url },
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
  },
});

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/src/**/*.test.ts'], testTimeout: TIMEOUT_MS } },
      { test: { name: 'tools', include: ['{scripts,bench}/**/*.test.ts'], testTimeout: 2 * TIMEOUT_MS } },
      { test: { name: 'durability', include: ['durability/*.test.ts'], testTimeout: 5 * TIMEOUT_MS } },
      serverTests('server-sqlite', ''),
      ...(TEST_DATABASE_URL ? [serverTests('server-postgres', TEST_DATABASE_URL)] : []),
      ...(TEST_DATABASE_URL && TEST_S3_URL
        ? [serverTests('server-cluster', TEST_DATABASE_URL, TEST_S3_URL)]
        : []),
    ],
  },
});
