import { HOUR_MS, MINUTE_MS } from '@fitness/core';
import { sha256 } from './hashing';
import type { Job } from './jobs';
import { tooMany } from './refusal';
import type { Clock } from './clock';
import type { ReadContext } from './transaction';

/** Counts each user's requests and socket events. It lives in memory, so each process counts its own. */
export function perMinuteLimiter(limit: number, clock: Clock): (userId: string) => void {
  const counts = new Map<string, number>();
  let countedMinute = 0;
  return (userId) => {
    const minute = Math.floor(clock.nowMs() / MINUTE_MS);
    if (minute !== countedMinute) counts.clear();
    countedMinute = minute;

    const count = (counts.get(userId) ?? 0) + 1;
    counts.set(userId, count);
    if (count > limit) throw tooMany('That was too many requests. Wait a minute and try again.');
  };
}

export interface Allowance {
  key: string;
  perHour: number;
  message: string;
}

/**
 * Counts one attempt at something guessable, across all processes, and refuses it past the allowance.
 * Call it outside the command's transaction, or a refused guess would be rolled back and go uncounted.
 * Returns a way to give the attempt back.
 */
export async function spendAttempt(
  { db, nowMs }: ReadContext,
  { key, perHour, message }: Allowance,
): Promise<() => Promise<unknown>> {
  const hour = Math.floor(nowMs / HOUR_MS);
  const hourKey = sha256(`${hour}:${key}`);
  const { count } = await db
    .insertInto('attempts')
    .values({ key: hourKey, count: 1, windowEndsMs: (hour + 1) * HOUR_MS })
    .onConflict((row) => row.column('key').doUpdateSet((eb) => ({ count: eb('attempts.count', '+', 1) })))
    .returning('count')
    .executeTakeFirstOrThrow();
  if (count > perHour) throw tooMany(message);
  return () =>
    db
      .updateTable('attempts')
      .set((row) => ({ count: row('count', '-', 1) }))
      .where('key', '=', hourKey)
      .execute();
}

export const forgetAttemptsJob: Job = {
  kind: 'forget-attempts',
  perpetual: true,
  async run({ db, nowMs }) {
    await db.deleteFrom('attempts').where('windowEndsMs', '<=', nowMs).execute();
    await db.deleteFrom('signInCodes').where('expiresAtMs', '<=', nowMs).execute();
    return nowMs + HOUR_MS;
  },
};
