import { schedule } from '../../platform/jobs';
import type { Tx } from '../../platform/transaction';

// The two jobs that look at each user by their own clock. Each works out for itself when it is next due.
export const DAILY_REVIEW = 'daily-review';
export const WEEKLY_REVIEW = 'weekly-review';

/** For changes that can put a user at risk, or give them someone new to tell, after today's review has run. */
export function reviewAgain({ db, nowMs }: Tx, userIds: string[]): Promise<void> {
  return schedule(db, DAILY_REVIEW, userIds, nowMs);
}

/** For a first routine or a new zone, which set when the user's Monday morning is. */
export function planWeeklyReview({ db, nowMs }: Tx, userId: string): Promise<void> {
  return schedule(db, WEEKLY_REVIEW, [userId], nowMs);
}
