import { HOUR_MS, MINUTE_MS } from '@fitness/core';
import { nextMinuteMs } from './clock';
import type { Job } from './jobs';
import type { ReadContext } from './transaction';

/** How long after its end an outage still counts. */
const OUTAGE_KEPT_MS = 48 * HOUR_MS;
/** Signs of life are a minute apart, so even a process that starts beside a running one finds a short gap. */
const SHORTEST_OUTAGE_MS = 3 * MINUTE_MS;

/** Ends an outage, if no other process was running. */
export async function recordStart({ db, nowMs }: ReadContext): Promise<void> {
  await db
    .insertInto('uptimes')
    .values({ fromMs: nowMs, untilMs: nowMs })
    .onConflict((row) => row.doNothing())
    .execute();
  const oldestNeeded = db
    .selectFrom('uptimes')
    .select((row) => row.fn.max('fromMs').as('fromMs'))
    .where('fromMs', '<', nowMs - OUTAGE_KEPT_MS);
  await db.deleteFrom('uptimes').where('fromMs', '<', oldestNeeded).execute();
}

export async function recordSignOfLife({ db, nowMs }: ReadContext): Promise<void> {
  const latest = db.selectFrom('uptimes').select((row) => row.fn.max('fromMs').as('fromMs'));
  await db
    .updateTable('uptimes')
    .set({ untilMs: nowMs })
    .where('fromMs', '=', latest)
    .where('untilMs', '<', nowMs)
    .execute();
}

export const signOfLifeJob: Job = {
  kind: 'sign-of-life',
  perpetual: true,
  async run(tx) {
    await recordSignOfLife(tx);
    return nextMinuteMs(tx.nowMs);
  },
};

/** For how much of a span no server process ran, by the outages that still count. */
export async function downtimeMs(
  { db, nowMs }: ReadContext,
  startMs: number,
  endMs: number,
): Promise<number> {
  const uptimes = await db.selectFrom('uptimes').selectAll().orderBy('fromMs').execute();
  return uptimes
    .map(({ fromMs }, index) => ({ downAtMs: uptimes[index - 1]?.untilMs ?? fromMs, backAtMs: fromMs }))
    .filter(
      ({ downAtMs, backAtMs }) =>
        backAtMs - downAtMs >= SHORTEST_OUTAGE_MS && nowMs - backAtMs <= OUTAGE_KEPT_MS,
    )
    .map(({ downAtMs, backAtMs }) => Math.max(0, Math.min(backAtMs, endMs) - Math.max(downAtMs, startMs)))
    .reduce((totalMs, overlapMs) => totalMs + overlapMs, 0);
}
