import { DAY_MS } from '@fitness/core';
import { countTowardLimit, overDailyLimit } from '../../platform/daily-limits';
import type { Tx } from '../../platform/transaction';

export const COUNTED_AT_ONCE = 20;

/** By user, the messages that the database has counted today and this process has yet to take. */
let prepaid = { day: 0, left: new Map<string, number>() };

/** Counts ahead, since a statement for each message took over a tenth of its time. A restart forfeits what is left. */
export async function spendMessageAllowance(tx: Tx, userId: string): Promise<void> {
  const day = Math.floor(tx.nowMs / DAY_MS);
  if (prepaid.day !== day) prepaid = { day, left: new Map() };
  const { left } = prepaid;
  const add = (count: number): void => void left.set(userId, (left.get(userId) ?? 0) + count);
  if (left.get(userId)) return add(-1);

  if (!(await countTowardLimit(tx, userId, 'messages', COUNTED_AT_ONCE)))
    throw overDailyLimit(tx, 'messages');
  tx.afterCommit(() => add(COUNTED_AT_ONCE - 1));
}
