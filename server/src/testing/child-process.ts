// Runs a test server for a parent process that cannot load it, as Jest cannot under React Native's presets.
import { systemClock } from '../platform/clock';
import { startIdentityProvider } from './identity-provider';
import { TestServer } from './server';

let aheadMs = 0;
const clock = { nowMs: () => systemClock.nowMs() + aheadMs };
const provider = process.argv.includes('--social') ? await startIdentityProvider(clock) : undefined;
const server = await TestServer.start(clock, provider?.settings);

const commands = {
  setClockAhead: (ms: number) => void (aheadMs = ms),
  runJobs: () => server.runJobs(),
  rowsOf: (table: 'users' | 'contactHashes') => server.services.db.selectFrom(table).selectAll().execute(),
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
