import type { Db } from '../../platform/database/tables';
import type { Tx } from '../../platform/transaction';

/** Links that someone may still hold must not undo a break-up or a removal. They go on serving anyone else. */
export async function barFromOpenInvites(
  { db, nowMs }: Tx,
  userId: string,
  to: { inviterId: string } | { groupId: string },
): Promise<void> {
  const open = db
    .selectFrom('invites')
    .select((row) => ['tokenHash', row.val(userId).as('userId')])
    .where((row) => row.and({ groupId: null, ...to }))
    .where('usedBy', 'is', null)
    .where('expiresAtMs', '>', nowMs);
  await db
    .insertInto('inviteBars')
    .columns(['tokenHash', 'userId'])
    .expression(open)
    .onConflict((row) => row.doNothing())
    .execute();
}

export async function isBarred(db: Db, tokenHash: string, userId: string): Promise<boolean> {
  const bars = await db
    .selectFrom('inviteBars')
    .select('userId')
    .where((row) => row.and({ tokenHash, userId }))
    .execute();
  return bars.length > 0;
}
