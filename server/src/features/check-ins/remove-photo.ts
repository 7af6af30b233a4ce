import { notFound } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { reviseGrantsOfCheckIn } from '../../domain/chats/grants';
import { announceStanding } from '../../domain/chats/members';
import { republishCards } from '../../domain/chats/posting';
import { erasePhotos } from '../photos/photos';

/** The check-in itself stays, and still counts. */
export async function removePhoto(tx: Tx, userId: string, id: string): Promise<void> {
  const { photoKey } = await tx.db
    .selectFrom('checkIns')
    .select('photoKey')
    .where((row) => row.and({ id, userId }))
    .executeTakeFirstOrThrow(() => notFound('check-in'));
  if (!photoKey) return;

  await tx.db.updateTable('checkIns').set({ photoKey: null }).where('id', '=', id).execute();
  await erasePhotos(tx, [photoKey]);
  await republishCards(tx, 'checkin', id);
  await reviseGrantsOfCheckIn(tx, id);
  await announceStanding(tx, userId);
}
