import { randomUUID } from 'node:crypto';
import { idList } from '../../platform/database/lists';
import type { Db } from '../../platform/database/tables';
import { tell } from '../../platform/realtime';
import { notFound } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { blockedIdsOf } from '../blocks/queries';
import type { Trainee } from '../training/trainee';

/** A member sees only the messages numbered after `joinedSeq`. */
export interface Viewer {
  chatId: string;
  userId: string;
  joinedSeq: number;
  /** Those whose posts are hidden from this member, joined by commas. */
  blockedIds: string | null;
}

export function hides({ blockedIds }: Viewer, userId: string | null): boolean {
  return blockedIds !== null && userId !== null && blockedIds.includes(userId);
}

export type Member = Viewer & { displayName: string; avatarUrl: string | null };

// The same answer whether a chat is missing or someone else's.
export const noSuchChat = (): Error => notFound('chat');

export function readMembers(db: Db, chatIds: string[]): Promise<Member[]> {
  return db
    .selectFrom('chatMembers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['chatId', 'userId', 'joinedSeq', 'displayName', 'avatarUrl'])
    .select((row) => blockedIdsOf(row.ref('chatMembers.userId')).as('blockedIds'))
    .where('chatId', 'in', idList(chatIds))
    .execute();
}

export function readViewer(
  db: Db,
  chatId: string,
  userId: string,
): Promise<Viewer & { changeSeq: number; erasedSeq: number }> {
  return db
    .selectFrom('chatMembers')
    .innerJoin('chats', 'chats.id', 'chatId')
    .select([
      'chatId',
      'userId',
      'joinedSeq',
      'changeSeq',
      'erasedSeq',
      blockedIdsOf(userId).as('blockedIds'),
    ])
    .where((row) => row.and({ chatId, userId }))
    .executeTakeFirstOrThrow(noSuchChat);
}

/** Takes a chat's next number, which also locks the chat until the commit: numbers follow commit order. */
export async function nextSeq({ db }: Tx, chatId: string): Promise<number> {
  const { changeSeq } = await db
    .updateTable('chats')
    .set((row) => ({ changeSeq: row('changeSeq', '+', 1) }))
    .where('id', '=', chatId)
    .returning('changeSeq')
    .executeTakeFirstOrThrow(noSuchChat);
  return changeSeq;
}

/** The same for every chat that a user is in. They are locked in one order, so that two users cannot deadlock. */
export function nextSeqInChatsOf({ db }: Tx, userId: string): Promise<{ id: string; changeSeq: number }[]> {
  const memberships = db.selectFrom('chatMembers').select('chatId').where('userId', '=', userId);
  const locked = db
    .selectFrom('chats')
    .select('id')
    .where('id', 'in', memberships)
    .orderBy('id')
    .forNoKeyUpdate();
  return db
    .updateTable('chats')
    .set((row) => ({ changeSeq: row('changeSeq', '+', 1) }))
    .where('id', 'in', locked)
    .returning(['id', 'changeSeq'])
    .execute();
}

export async function createChat({ db }: Tx): Promise<string> {
  const id = randomUUID();
  await db.insertInto('chats').values({ id, changeSeq: 0 }).execute();
  return id;
}

export async function announceMembers(tx: Tx, chatId: string): Promise<void> {
  const members = await readMembers(tx.db, [chatId]);
  tell(
    tx,
    members.map(({ userId }) => userId),
    'members:changed',
    { chatId },
  );
}

export async function addMember(tx: Tx, chatId: string, { id: userId, moment }: Trainee): Promise<void> {
  const joinedSeq = await nextSeq(tx, chatId);
  await tx.db
    .insertInto('chatMembers')
    .values({ chatId, userId, joinedSeq, joinedOn: moment.today, readSeq: joinedSeq })
    .execute();
}

/** Tells a user's other devices, and everyone who shares a chat with them, that their standing changed. */
export async function announceStanding(tx: Tx, userId: string): Promise<void> {
  const companions = await tx.db
    .selectFrom('chatMembers as mine')
    .innerJoin('chatMembers as theirs', 'theirs.chatId', 'mine.chatId')
    .select('theirs.userId')
    .where('mine.userId', '=', userId)
    .execute();
  tell(tx, [userId, ...companions.map((companion) => companion.userId)], 'standing:changed', { userId });
}
