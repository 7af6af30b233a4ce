import type { DateString, Holiday, SkipRequest } from '@fitness/core';
import type { ReadContext, Tx } from '../../platform/transaction';
import { selectSkips, skipRequestOf } from '../../domain/skips/views';
import { refreshLedger } from '../../domain/training/facts';
import type { User } from '../../domain/training/users';
import { moveRequest } from './transitions';

const selectPending = ({ db, nowMs }: Tx, userId: string) =>
  selectSkips(db)
    .where((row) => row.and({ userId, status: 'pending' }))
    .where('expiresAtMs', '>', nowMs);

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

/** Approving a day that a holiday covers would waste one of the week's skips. The caller refreshes the ledger. */
export async function withdrawForHoliday(tx: Tx, userId: string, { start, end }: Holiday): Promise<void> {
  const rows = await selectPending(tx, userId)
    .where((row) => row.between('date', start, end))
    .execute();
  for (const row of rows)
    await moveRequest(tx, skipRequestOf(row, tx.nowMs), { status: 'withdrawn', withdrawnBy: 'holiday' });
}

export async function withdrawPendingBetween(tx: Tx, requester: User, partnerId: string): Promise<void> {
  const rows = await selectPending(tx, requester.id).where('partnerId', '=', partnerId).execute();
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
