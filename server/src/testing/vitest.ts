import { sql } from 'kysely';
import { TestRunner, onTestFinished } from 'vitest';
import { MovableClock } from './clock';
import { type IdentityProvider, startIdentityProvider } from './identity-provider';
import { type Environment, TestServer } from './server';
import { createStorage } from './storage';

export const MONDAY_NOON = '2027-01-04T12:00:00Z';

/**
 * A test's options, for races, sockets, jobs and photos: on PostgreSQL its requests go to two servers in turn,
 * which share a bucket. Other tests get one server and a folder of photos, which is quicker.
 */
export const TWO_SERVERS = { tags: 'two-servers' };

/** A server that lasts for the running test, with its clock at `MONDAY_NOON`. */
export async function serverForTest(
  settings?: Environment,
  clock = new MovableClock(MONDAY_NOON),
): Promise<TestServer<MovableClock>> {
  const wantsTwo = TestRunner.getCurrentTest()?.tags?.includes(TWO_SERVERS.tags);
  const server = await TestServer.start(clock, { ...(!wantsTwo && { S3_URL: '' }), ...settings });
  onTestFinished(() => server.dispose());
  // No test here cuts the power, so none has to wait for the disk.
  if (!server.services.settings.DATABASE_URL) await sql`pragma synchronous = off`.execute(server.services.db);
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
  return { server: await serverForTest({ ...provider.settings, ...settings }, clock), provider };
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
