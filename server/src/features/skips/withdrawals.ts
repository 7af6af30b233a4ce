import type { DateString, SkipRequest } from '@fitness/core';
import type { ReadContext, Tx } from '../../platform/transaction';
import { selectSkips, skipRequestOf } from '../../domain/skips/views';
import { refreshLedger } from '../../domain/training/facts';
import type { User } from '../../domain/training/users';
import { moveRequest } from './transitions';

/** Training on a day frees its slot. The caller refreshes the ledger. */
export async function withdrawForTraining(
  tx: Tx,
  { id: userId, ledger }: User,
  date: DateString,
): Promise<void> {
  const { excusedDates, unansweredSkips } = ledger.facts;
  if (!excusedDates.includes(date) && !unansweredSkips.some((skip) => skip.date === date)) return;

  const rows = await selectSkips(tx.db)
    .where((row) => row.and({ userId, date }))
    .execute();
  for (const request of rows.map((row) => skipRequestOf(row, tx.nowMs))) {
    if (request.status === 'approved')
      await tx.db.updateTable('skipRequests').set({ wasApproved: 1 }).where('id', '=', request.id).execute();
    if (request.status === 'pending' || request.status === 'approved') {
      await moveRequest(tx, request, { status: 'withdrawn', withdrawnBy: 'trained' });
    }
  }
}

export async function withdrawPendingBetween(tx: Tx, requester: User, partnerId: string): Promise<void> {
  const rows = await selectSkips(tx.db)
    .where((row) => row.and({ userId: requester.id, partnerId, status: 'pending' }))
    .where('expiresAtMs', '>', tx.nowMs)
    .execute();
  for (const row of rows) {
    await moveRequest(tx, skipRequestOf(row, tx.nowMs), {
      status: 'withdrawn',
      withdrawnBy: 'partnership-ended',
    });
  }
  if (rows.length > 0) await refreshLedger(tx, requester);
}

/** The approved request that training on that date withdrew. */
export async function findDisplacedSkip(
  { db, nowMs }: ReadContext,
  userId: string,
  date: DateString,
): Promise<SkipRequest | undefined> {
  const row = await selectSkips(db)
    .where((each) => each.and({ userId, date, status: 'withdrawn', wasApproved: 1 }))
    .orderBy('position', 'desc')
    .executeTakeFirst();
  return row && skipRequestOf(row, nowMs);
}
