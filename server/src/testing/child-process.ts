// Runs a test server for a parent process that cannot load it, as Jest cannot under React Native's presets.
import { systemClock } from '../platform/clock';
import { startIdentityProvider } from './identity-provider';
import type { Tables } from '../platform/database/tables';
import { readManifest, unpackSample } from './samples';
import { TestServer } from './server';

let aheadMs = 0;
const clock = { nowMs: () => systemClock.nowMs() + aheadMs };
const provider = process.argv.includes('--social') ? await startIdentityProvider(clock) : undefined;
// A sample is a SQLite installation.
delete process.env.TEST_DATABASE_URL;
const server = await TestServer.start(clock, provider?.settings);

const commands = {
  setClockAhead: (ms: number) => void (aheadMs = ms),
  runJobs: () => server.runJobs(),
  async openSample(format: string) {
    const { DATA_DIR } = server.services.settings;
    await server.halt();
    await unpackSample(format, DATA_DIR);
    aheadMs = (await readManifest(format)).nowMs - systemClock.nowMs();
    await server.restart();
    return DATA_DIR;
  },
  rowsOf: (table: keyof Tables) => server.services.db.selectFrom(table).selectAll().execute(),
  idToken: provider?.idToken,
  authorizationCode: provider?.authorizationCode,
  appleTokensIssued: () => provider?.refreshTokens.size,
};

process.on('message', ({ name, args }: { name: keyof typeof commands; args: unknown[] }) => {
  const command = commands[name] as (...args: unknown[]) => unknown;
  void Promise.resolve(command(...args)).then((result) => process.send?.({ result }));
});
process.once('disconnect', () => void Promise.all([server.dispose(), provider?.stop()]));
process.send?.(server.url);
