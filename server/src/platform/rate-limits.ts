import { HOUR_MS, MINUTE_MS } from '@fitness/core';
import ipaddr from 'ipaddr.js';
import { type Param, prepared } from './database/prepared';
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

/** What counts as one caller: an IPv4 address, or the /64 that an IPv6 subscriber has all of. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Counted in the database, so it holds across processes and restarts. Windows are fixed, and start from 1970 in UTC. */
export interface Budget {
  key: string;
  limit: number;
  windowMs: number;
}

export type Refund = () => Promise<unknown>;

const raiseCount = prepared(
  (
    db,
    {
      key,
      cost,
      fullAbove,
      windowEndsMs,
    }: Param<{ key: string; cost: number; fullAbove: number; windowEndsMs: number }>,
  ) =>
    db
      .insertInto('attempts')
      .values({ key, count: cost, windowEndsMs })
      .onConflict((row) =>
        row
          .column('key')
          .doUpdateSet((eb) => ({ count: eb('attempts.count', '+', cost) }))
          .where('attempts.count', '<=', fullAbove),
      )
      .returning('count'),
);

async function take({ db, nowMs }: ReadContext, budget: Budget, cost: number): Promise<Refund | undefined> {
  if (cost > budget.limit) return undefined;
  const window = Math.floor(nowMs / budget.windowMs);
  const key = sha256(`${window}:${budget.key}`);
  const windowEndsMs = (window + 1) * budget.windowMs;
  const [taken] = await raiseCount(db, { key, cost, fullAbove: budget.limit - cost, windowEndsMs });
  if (!taken) return undefined;
  return () =>
    db
      .updateTable('attempts')
      .set((row) => ({ count: row('count', '-', cost) }))
      .where('key', '=', key)
      .execute();
}

/**
 * Takes the cost from every budget, and returns a way to give it back. If one has no room, it takes nothing.
 * For guesses, call it outside the command's transaction, or a refused one would be rolled back and go uncounted.
 */
export async function trySpending(
  context: ReadContext,
  budgets: Budget[],
  cost = 1,
): Promise<Refund | undefined> {
  const refunds: Refund[] = [];
  const refundAll: Refund = () => Promise.all(refunds.map((refund) => refund()));
  for (const budget of budgets) {
    const refund = await take(context, budget, cost);
    if (!refund) return void (await refundAll());
    refunds.push(refund);
  }
  return refundAll;
}

export interface Allowance {
  key: string;
  perHour: number;
  message: string;
}

/** Spends one attempt of an hourly budget, or refuses with the message. */
export async function spendAttempt(
  context: ReadContext,
  { key, perHour, message }: Allowance,
): Promise<Refund> {
  const refund = await trySpending(context, [{ key, limit: perHour, windowMs: HOUR_MS }]);
  if (!refund) throw tooMany(message);
  return refund;
}

export const forgetAttemptsJob: Job = {
  kind: 'forget-attempts',
  perpetual: true,
  async run({ db, nowMs }) {
    await db.deleteFrom('attempts').where('windowEndsMs', '<=', nowMs).execute();
    return nowMs + HOUR_MS;
  },
};
