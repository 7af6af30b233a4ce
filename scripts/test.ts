import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import which from 'which';
import { ensureChromium } from './lib/chromium';
import { MOBILE_DIR } from './lib/paths';
import { expoExport, run, runScript, say, writeRouteTypes } from './lib/run';
import { runSteps } from './lib/run-steps';
import { chosenSteps } from './lib/steps';
import { WEBKIT_LEFT_OUT, ensureWebKit, hasWebKit } from './lib/webkit';

// The server's own tests cover PostgreSQL, and a SQLite file is quicker to set up for the app's.
const ON_SQLITE = { TEST_DATABASE_URL: '' };

// TypeScript 7 is several times faster. It has an alias because ESLint and Expo need the API of version 6.
const NATIVE_TSC = 'node_modules/typescript-native/bin/tsc';

// These have no timeouts, so they can do with the processor time that the tests leave. They start after `build`,
// because two Metro runs at once would overwrite each other's NativeWind styles.
const IN_BACKGROUND = ['lint', 'bundles'];

const STEPS: Record<string, () => Promise<unknown>> = {
  async types() {
    await writeRouteTypes();
    await Promise.all(
      ['core', 'server', 'mobile', '.'].map((project) => run`node ${NATIVE_TSC} --project ${project}`),
    );
  },

  build: () => run`tsx scripts/build.ts`,

  async lint() {
    // The rules on promises need types, which take ESLint several times as long to work out.
    await run`oxlint --type-aware server mobile`;
    await run`eslint . --max-warnings 0`;
  },

  async bundles() {
    const folder = await mkdtemp(join(tmpdir(), 'fitness-bundles-'));
    // Hermes's compiler is not shipped for every processor, and minifying would show nothing more.
    const args = [
      '--platform',
      'ios',
      '--platform',
      'android',
      '--no-bytecode',
      '--no-minify',
      '--output-dir',
      folder,
    ];
    await expoExport(args).finally(() => rm(folder, { recursive: true, force: true }));
  },

  server: () => run`vitest run --project !durability`,

  app: () => run({ cwd: MOBILE_DIR, env: ON_SQLITE })`jest --maxWorkers 100%`,

  durability: () => run`vitest run --project durability`,

  async browser() {
    await ensureChromium();
    await ensureWebKit();
    await run({ env: ON_SQLITE })`playwright test`;
  },
};

// A shell's NODE_ENV=production would give the tests React's production build, which cannot run them.
delete process.env.NODE_ENV;

await runScript(async () => {
  const timings = await runSteps(chosenSteps(STEPS), IN_BACKGROUND);
  say(`\nPassed: ${timings.join(', ')}.`);
  if (!hasWebKit()) say(WEBKIT_LEFT_OUT);
  if (!which.sync('caddy', { nothrow: true })) say('The proxy was left out. Install Caddy to test it too.');
  const { TEST_DATABASE_URL, TEST_S3_URL } = process.env;
  if (!TEST_DATABASE_URL) say('PostgreSQL was left out. Set TEST_DATABASE_URL to test on it too.');
  if (!TEST_DATABASE_URL || !TEST_S3_URL)
    say('Two servers with a shared photo store were left out. They need TEST_DATABASE_URL and TEST_S3_URL.');
});
