import { schedule } from '../../platform/jobs';
import type { Tx } from '../../platform/transaction';

export const DAILY_REVIEW = 'daily-review';

/** For changes that can put a user at risk, or give them someone new to tell, after today's review has run. */
export function reviewAgain({ db, nowMs }: Tx, userIds: string[]): Promise<void> {
  return schedule(db, DAILY_REVIEW, userIds, nowMs);
}
