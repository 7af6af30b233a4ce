import { onTestFinished } from 'vitest';
import { MovableClock } from './clock';
import { type IdentityProvider, startIdentityProvider } from './identity-provider';
import { type Environment, TestServer } from './server';
import { createStorage } from './storage';

export const MONDAY_NOON = '2027-01-04T12:00:00Z';

/** A server that lasts for the running test, with its clock at `MONDAY_NOON`. */
export async function serverForTest(settings?: Environment): Promise<TestServer<MovableClock>> {
  const server = await TestServer.start(new MovableClock(MONDAY_NOON), settings);
  onTestFinished(() => server.dispose());
  return server;
}

/** The same, with Apple's and Google's sign-in turned on and answered by a stand-in. */
export async function serverWithProviders(settings?: Environment): Promise<{
  server: TestServer<MovableClock>;
  provider: IdentityProvider;
}> {
  const clock = new MovableClock(MONDAY_NOON);
  const provider = await startIdentityProvider(clock);
  onTestFinished(provider.stop);
  const server = await TestServer.start(clock, { ...provider.settings, ...settings });
  onTestFinished(() => server.dispose());
  return { server, provider };
}

export function runJobsAt(server: TestServer<MovableClock>, instant: string | number): Promise<void> {
  server.clock.set(instant);
  return server.runJobs();
}

/** Empty storage that lasts for the running test. An empty address means SQLite. */
export async function storageForTest(postgresUrl?: string): Promise<Environment> {
  const storage = await createStorage(postgresUrl);
  onTestFinished(storage.remove);
  return storage.environment;
}
