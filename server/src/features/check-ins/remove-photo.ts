import type { Db, Tables } from '../../platform/database/tables';
import { notFound } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { reviseGrantsOfCheckIn } from '../../domain/chats/grants';
import { announceStanding } from '../../domain/chats/members';
import { republishCards } from '../../domain/chats/posting';
import { lockUser } from '../../domain/training/users';
import { finaliseGroupsOf } from '../leaderboard/finals';
import { erasePhotos } from '../photos/files';

export function readOwnCheckIn(db: Db, userId: string, id: string): Promise<Tables['checkIns']> {
  return db
    .selectFrom('checkIns')
    .selectAll()
    .where((row) => row.and({ id, userId }))
    .executeTakeFirstOrThrow(() => notFound('check-in'));
}

/** Erases the photo and its caption, and sends the cards out again. */
export async function takeDownPhoto(tx: Tx, { id, photoKey }: Tables['checkIns']): Promise<void> {
  await tx.db.updateTable('checkIns').set({ photoKey: null, caption: null }).where('id', '=', id).execute();
  if (photoKey) await erasePhotos(tx, [photoKey]);
  await republishCards(tx, 'checkin', id);
  await reviseGrantsOfCheckIn(tx, id);
}

/** The check-in itself stays, and still counts. */
export async function removePhoto(tx: Tx, userId: string, id: string): Promise<void> {
  await lockUser(tx, userId);
  const row = await readOwnCheckIn(tx.db, userId, id);
  if (!row.photoKey) return;
  await finaliseGroupsOf(tx, userId);
  await takeDownPhoto(tx, row);
  await announceStanding(tx, userId);
}
