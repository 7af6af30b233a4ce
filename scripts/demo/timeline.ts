import { HOUR_MS } from '@fitness/core';
import type { MovableClock, TestServer } from '../../server/src/testing';

/** Jobs catch up, so running them every minute, as a live server does, would only be slower. */
const JOBS_EVERY_MS = 3 * HOUR_MS;

export interface Happening {
  atMs: number;
  /** Returns what follows from it, if anything. */
  act(): Promise<Happening | void>;
}

/** Moves the server's clock through the happenings in order. Those after `untilMs` never happen. */
export async function play(
  server: TestServer<MovableClock>,
  happenings: Happening[],
  untilMs: number,
): Promise<void> {
  const waiting = happenings.toSorted((first, second) => second.atMs - first.atMs);
  let jobsRanAtMs = 0;
  for (let next = waiting.pop(); next && next.atMs <= untilMs; next = waiting.pop()) {
    server.clock.set(next.atMs);
    if (next.atMs - jobsRanAtMs >= JOBS_EVERY_MS) {
      await server.runJobs();
      jobsRanAtMs = next.atMs;
    }
    const sequel = await next.act();
    if (sequel) waiting.splice(waiting.findLastIndex(({ atMs }) => atMs > sequel.atMs) + 1, 0, sequel);
  }
  server.clock.set(untilMs);
  await server.runJobs();
}
