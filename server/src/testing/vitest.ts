import { onTestFinished } from 'vitest';
import { MovableClock } from './clock';
import { type Environment, TestServer } from './server';

export const MONDAY_NOON = '2027-01-04T12:00:00Z';

/** A server that lasts for the running test, with its clock at `MONDAY_NOON`. */
export async function serverForTest(settings?: Environment): Promise<TestServer<MovableClock>> {
  const server = await TestServer.start(new MovableClock(MONDAY_NOON), settings);
  onTestFinished(() => server.dispose());
  return server;
}

export function runJobsAt(server: TestServer<MovableClock>, instant: string | number): Promise<void> {
  server.clock.set(instant);
  return server.runJobs();
}
