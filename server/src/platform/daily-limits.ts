import { DAILY_LIMITS, DAY_MS, HOUR_MS } from '@fitness/core';
import { trySpending } from './rate-limits';
import { type Refusal, conflict } from './refusal';
import type { Tx } from './transaction';

type Kind = keyof typeof DAILY_LIMITS;

const DOING: Record<Kind, [verb: string, things: string]> = {
  checkIns: ['make', 'check-ins'],
  photos: ['upload', 'photos'],
  messages: ['send', 'messages'],
  invites: ['make', 'invite links'],
  tickets: ['send', 'reports and help requests'],
};

/**
 * Counts more in this UTC day, or returns false at the limit. The count is part of the command, so a
 * refused one costs nothing, and deleting what was stored gives nothing back.
 */
export async function countToday(tx: Tx, key: string, limit: number, count = 1): Promise<boolean> {
  return (await trySpending(tx, [{ key, limit, windowMs: DAY_MS }], count)) !== undefined;
}

export function countTowardLimit(tx: Tx, userId: string, kind: Kind, count = 1): Promise<boolean> {
  return countToday(tx, `${kind}:${userId}`, DAILY_LIMITS[kind], count);
}

/** Not a 429, which the app would keep sending while it held up the writes behind it. */
export function overDailyLimit({ nowMs }: Tx, kind: Kind): Refusal {
  const [verb, things] = DOING[kind];
  const hoursLeft = Math.ceil((DAY_MS - (nowMs % DAY_MS)) / HOUR_MS);
  return conflict(
    'daily-limit',
    `You can ${verb} at most ${DAILY_LIMITS[kind].toLocaleString('en')} ${things} a day. ` +
      `Try again in ${hoursLeft === 1 ? 'an hour' : `${hoursLeft} hours`}.`,
  );
}

export async function spendDailyAllowance(tx: Tx, userId: string, kind: Kind): Promise<void> {
  if (!(await countTowardLimit(tx, userId, kind))) throw overDailyLimit(tx, kind);
}
