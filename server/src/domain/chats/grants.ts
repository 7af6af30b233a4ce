import type { Db } from '../../platform/database/tables';
import { emitAfterCommit } from '../../platform/realtime';
import type { Tx } from '../../platform/transaction';
import { selectVisibleProfilePhotos } from '../profile-photos/queries';

/**
 * By the id of each of the user's chats and groups, a version that changes whenever they lose sight of part of it.
 * The key of each profile photo is there for as long as they may see it.
 */
export async function readGrants(db: Db, userId: string): Promise<Record<string, string>> {
  const rows = await db
    .selectFrom('chatMembers')
    .innerJoin('chats', 'chats.id', 'chatMembers.chatId')
    .leftJoin('groups', 'groups.chatId', 'chats.id')
    .select(['chats.id as chatId', 'groups.id as groupId', 'joinedSeq', 'erasedSeq', 'revision'])
    .where('userId', '=', userId)
    .execute();
  const grants: Record<string, string> = {};
  for (const { chatId, groupId, joinedSeq, erasedSeq, revision } of rows) {
    grants[chatId] = `${joinedSeq}.${erasedSeq}.${revision}`;
    if (groupId) grants[groupId] = grants[chatId];
  }
  for (const { photoKey } of await selectVisibleProfilePhotos(db, userId).execute()) grants[photoKey] = '1';
  return grants;
}

const reviseMembers = (db: Db) =>
  db.updateTable('chatMembers').set((row) => ({ revision: row('revision', '+', 1) }));

const selectChatsOfCards = (db: Db, cards: { senderId: string } | { subjectId: string }) =>
  db
    .selectFrom('messages')
    .select('chatId')
    .where((row) => row.and({ type: 'checkin', ...cards }));

/** Call after taking something off a check-in's cards, so that apps which miss the event drop it too. */
export async function reviseGrantsOfCheckIn({ db }: Tx, checkInId: string): Promise<void> {
  await reviseMembers(db)
    .where('chatId', 'in', selectChatsOfCards(db, { subjectId: checkInId }))
    .execute();
}

/** Call after making or lifting a block. The other person hears only where they would notice anyway. */
export async function reviseGrantsOfBlock(tx: Tx, userId: string, blockedId: string): Promise<void> {
  const withPhotos = selectChatsOfCards(tx.db, { senderId: userId }).union(
    tx.db
      .selectFrom('chatMembers as blocker')
      .innerJoin('profilePhotos', 'profilePhotos.userId', 'blocker.userId')
      .select('chatId')
      .where('blocker.userId', '=', userId),
  );
  const revised = await reviseMembers(tx.db)
    .where((row) =>
      row.or([row('userId', '=', userId), row('userId', '=', blockedId).and('chatId', 'in', withPhotos)]),
    )
    .returning(['userId', 'chatId'])
    .execute();
  // One event is enough for an app to check all its grants.
  for (const [memberId, chatId] of new Map(revised.map((member) => [member.userId, member.chatId])))
    emitAfterCommit(tx, [memberId], 'members:changed', { chatId });
}
