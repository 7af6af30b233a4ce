import { setTimeout as sleep } from 'node:timers/promises';
import { onTestFinished } from 'vitest';
import { type BuiltServer, startBuiltServer } from '../scripts/lib/server-process';
import { type Environment, Refused } from '../server/src/testing';

const RETRY_MS = 20;
const LOST_CONNECTION = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE'];

export const POSTGRES_URL = process.env.TEST_DATABASE_URL ?? '';

/** The built server in a process of its own, which lasts for the running test at most. */
export async function processForTest(settings: Environment, nodeOptions?: string[]): Promise<BuiltServer> {
  const server = await startBuiltServer(settings, nodeOptions);
  onTestFinished(server.crash);
  return server;
}

/** Repeats a request as the app does: until it is answered, or refused for good. */
export async function untilAnswered<Answer>(send: () => Promise<Answer>): Promise<Answer> {
  for (;;) {
    try {
      return await send();
    } catch (error) {
      const isLost = LOST_CONNECTION.includes((error as NodeJS.ErrnoException).code ?? '');
      if (!(isLost || (error instanceof Refused && error.status === 503))) throw error;
      await sleep(RETRY_MS);
    }
  }
}
