import { randomUUID } from 'node:crypto';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { idList } from '../../platform/database/lists';
import { type Param, firstOrThrow, prepared } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/tables';
import { emitAfterCommit } from '../../platform/realtime';
import { notFound } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { blockedIdsOf, blockerIdsOf, withBlockLists } from '../blocks/queries';
import { selectChatIdsOf, selectCompanionIds } from '../companions/current';
import type { User } from '../training/users';

/** A member sees only the messages numbered after `joinedSeq`. */
export interface Viewer {
  chatId: string;
  userId: string;
  joinedSeq: number;
  /** Those whose messages are hidden from this member. */
  blockedIds: string[];
  /** Those whose check-ins are hidden from this member. */
  blockerIds: string[];
}

export function hides({ blockedIds }: Viewer, userId: string | null): boolean {
  return userId !== null && blockedIds.includes(userId);
}

export function hidesCheckInsOf(viewer: Viewer, userId: string | null): boolean {
  return hides(viewer, userId) || viewer.blockerIds.some((id) => id === userId);
}

export type Member = Viewer & { displayName: string; avatarUrl: string | null };

// The same answer whether a chat is missing or someone else's.
export const noSuchChat = (): Error => notFound('chat');

/** A chat is closed once it is neither a group's nor a partnership's, since the partner deleted their account. */
export function isOpenChat(chatId: Expression<string>): RawBuilder<boolean> {
  return sql`(exists (select 1 from "partners" where "partners"."chatId" = ${chatId})
    or exists (select 1 from "groups" where "groups"."chatId" = ${chatId}))`;
}

const selectMembers = (db: Db) =>
  db
    .selectFrom('chatMembers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['chatId', 'userId', 'joinedSeq', 'displayName', 'avatarUrl'])
    .select((row) => [
      blockedIdsOf(row.ref('chatMembers.userId')).as('blockedIds'),
      blockerIdsOf(row.ref('chatMembers.userId')).as('blockerIds'),
    ]);

const selectMembersIn = prepared((db, chatIds: Param<string[]>) =>
  selectMembers(db).where('chatId', 'in', chatIds),
);

const selectMembersInChatsOf = prepared((db, userId: Param<string>) =>
  selectMembers(db).where('chatId', 'in', selectChatIdsOf(db, userId)),
);

export async function readMembers(db: Db, chatIds: string[]): Promise<Member[]> {
  return (await selectMembersIn(db, idList(chatIds))).map(withBlockLists);
}

export async function readMembersInChatsOf(db: Db, userId: string): Promise<Member[]> {
  return (await selectMembersInChatsOf(db, userId)).map(withBlockLists);
}

const selectViewer = prepared((db, { chatId, userId }: Param<{ chatId: string; userId: string }>) =>
  db
    .selectFrom('chatMembers')
    .innerJoin('chats', 'chats.id', 'chatId')
    .select([
      'chatId',
      'userId',
      'joinedSeq',
      'changeSeq',
      'erasedSeq',
      'readSeq',
      blockedIdsOf(userId).as('blockedIds'),
      blockerIdsOf(userId).as('blockerIds'),
    ])
    .where((row) => row.and({ chatId, userId })),
);

export async function readViewer(
  db: Db,
  chatId: string,
  userId: string,
): Promise<Viewer & { changeSeq: number; erasedSeq: number; readSeq: number }> {
  return withBlockLists(firstOrThrow(await selectViewer(db, { chatId, userId }), noSuchChat));
}

export const advanceChat = prepared((db, chatId: Param<string>) =>
  db
    .updateTable('chats')
    .set((row) => ({ changeSeq: row('changeSeq', '+', 1) }))
    .where('id', '=', chatId)
    .returning('changeSeq'),
);

/** Takes a chat's next number, which also locks the chat until the commit: numbers follow commit order. */
export async function nextSeq({ db }: Tx, chatId: string): Promise<number> {
  return firstOrThrow(await advanceChat(db, chatId), noSuchChat).changeSeq;
}

/** The same for a user's chats, closed ones aside. They are locked in one order, so that two users cannot deadlock. */
export const nextSeqInChatsOf = prepared((db, userId: Param<string>) => {
  const locked = db
    .selectFrom('chats')
    .select('id')
    .where('id', 'in', selectChatIdsOf(db, userId))
    .where((row) => isOpenChat(row.ref('chats.id')))
    .orderBy('id')
    .forNoKeyUpdate();
  return db
    .updateTable('chats')
    .set((row) => ({ changeSeq: row('changeSeq', '+', 1) }))
    .where('id', 'in', locked)
    .returning(['id', 'changeSeq']);
});

export async function createChat({ db }: Tx): Promise<string> {
  const id = randomUUID();
  await db.insertInto('chats').values({ id, changeSeq: 0 }).execute();
  return id;
}

export async function announceMembers(tx: Tx, chatId: string): Promise<void> {
  const members = await readMembers(tx.db, [chatId]);
  emitAfterCommit(
    tx,
    members.map(({ userId }) => userId),
    'members:changed',
    { chatId },
  );
}

export async function addMember(tx: Tx, chatId: string, { id: userId, moment }: User): Promise<void> {
  const joinedSeq = await nextSeq(tx, chatId);
  await tx.db
    .insertInto('chatMembers')
    .values({ chatId, userId, joinedSeq, joinedOn: moment.today, readSeq: joinedSeq })
    .execute();
}

const selectCompanions = prepared((db, userId: Param<string>) => selectCompanionIds(db, userId));

/** Tells a user's other devices, and everyone who shares a chat with them. */
async function announce(
  tx: Tx,
  userId: string,
  event: 'standing:changed' | 'profile:changed',
): Promise<void> {
  const companions = await selectCompanions(tx.db, userId);
  emitAfterCommit(tx, [userId, ...companions.map((companion) => companion.userId)], event, { userId });
}

export const announceStanding = (tx: Tx, userId: string): Promise<void> =>
  announce(tx, userId, 'standing:changed');

export const announceProfile = (tx: Tx, userId: string): Promise<void> =>
  announce(tx, userId, 'profile:changed');
