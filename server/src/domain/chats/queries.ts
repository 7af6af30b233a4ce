import { type Chat, type ChatPreview, DELETED_USER, type Message, type RouteResponse } from '@fitness/core';
import { type Expression, type ExpressionBuilder, type ExpressionWrapper, type SqlBool, sql } from 'kysely';
import { idList } from '../../platform/database/lists';
import { type Param, prepared } from '../../platform/database/prepared';
import type { Db, Tables } from '../../platform/database/tables';
import type { CachedContext, ReadContext } from '../../platform/transaction';
import { hasBlocked } from '../blocks/queries';
import { type Viewer, isOpenChat, noSuchChat, readMembers, readViewer } from './members';
import {
  type MessageRow,
  excerptOf,
  maySee,
  seenBy,
  selectMessages,
  selectMessagesById,
  withAttachments,
} from './views';

const CHANGES_PER_ANSWER = 200;
const UNREAD_COUNTED = 100;

export async function readChat(db: Db, chatId: string, viewerId: string): Promise<Chat> {
  const members = (await readMembers(db, [chatId]))
    .sort((first, second) => first.joinedSeq - second.joinedSeq)
    .map(({ userId, displayName, avatarUrl }) => ({ userId, displayName, avatarUrl }));
  if (!members.some(({ userId }) => userId === viewerId)) throw noSuchChat();
  const group = await db
    .selectFrom('groups')
    .select(['id', 'name'])
    .where('chatId', '=', chatId)
    .executeTakeFirst();
  const partner = members.find(({ userId }) => userId !== viewerId);
  return {
    id: chatId,
    groupId: group?.id ?? null,
    title: group?.name ?? partner?.displayName ?? DELETED_USER,
    members,
  };
}

export async function shownTo(context: ReadContext, viewer: Viewer, rows: MessageRow[]): Promise<Message[]> {
  const messages = await withAttachments(
    context,
    rows.filter((row) => maySee(viewer, row)),
  );
  return messages.map((message) => seenBy(viewer, message));
}

function isUnblockedFor(viewerId: string | Expression<string>): Expression<SqlBool> {
  const senderId = sql.ref<string>('messages.senderId');
  return sql`(not ${hasBlocked(viewerId, senderId)}
    and not ("messages"."type" = 'checkin' and ${hasBlocked(senderId, viewerId)}))`;
}

interface PageBounds {
  before: number;
  limit: number;
}

// It takes the blocks that are in the page's version. Reading them again could find one made since.
const selectPage = prepared(
  (db, page: Param<Pick<Viewer, 'chatId' | 'blockedIds' | 'blockerIds'> & PageBounds>) =>
    selectMessages(db)
      .where('chatId', '=', page.chatId)
      .where('seq', '<', page.before)
      .where((row) =>
        row('senderId', 'is', null).or(
          row('senderId', 'not in', page.blockedIds).and(
            row('type', '!=', 'checkin').or('senderId', 'not in', page.blockerIds),
          ),
        ),
      )
      .orderBy('seq', 'desc')
      .limit(page.limit),
);

// Both readers take the chat's number first, so that catching up from it can repeat a change but never miss one.

export async function readPage(
  context: CachedContext,
  chatId: string,
  userId: string,
  { limit, before }: PageBounds,
): Promise<RouteResponse<'listMessages'>> {
  const viewer = await readViewer(context.db, chatId, userId);
  const { changeSeq, readSeq, joinedSeq, blockedIds, blockerIds } = viewer;
  // Members with the same blocks share a page, whenever they joined. Each then gets their part of it.
  const version = JSON.stringify([changeSeq, before, limit, blockedIds, blockerIds]);
  const page = await context.cached(`page:${chatId}`, version, async () => {
    const rows = await selectPage(context.db, {
      chatId,
      blockedIds: idList(blockedIds),
      blockerIds: idList(blockerIds),
      before,
      limit: limit + 1,
    });
    const messages = await withAttachments(context, rows.slice(0, limit).reverse());
    return { messages, olderSeq: rows[limit]?.seq ?? 0 };
  });
  return {
    messages: page.messages.filter((each) => maySee(viewer, each)).map((each) => seenBy(viewer, each)),
    hasOlder: page.olderSeq > joinedSeq,
    changeSeq,
    readSeq,
  };
}

const selectChanges = prepared((db, { chatId, after }: Param<{ chatId: string; after: number }>) =>
  selectMessages(db)
    .where('chatId', '=', chatId)
    .where('changeSeq', '>', after)
    .orderBy('changeSeq')
    .limit(CHANGES_PER_ANSWER),
);

export async function readChanges(
  context: ReadContext,
  chatId: string,
  userId: string,
  after: number,
): Promise<RouteResponse<'listChatChanges'>> {
  const viewer = await readViewer(context.db, chatId, userId);
  const isUnchanged = after >= viewer.changeSeq;
  const rows = isUnchanged
    ? []
    : await selectChanges(context.db, { chatId, after: Math.max(after, viewer.joinedSeq) });
  const lastOfFullAnswer = rows[CHANGES_PER_ANSWER - 1];
  return {
    messages: await shownTo(context, viewer, rows),
    erased: after < viewer.erasedSeq,
    hasMore: lastOfFullAnswer !== undefined,
    changeSeq: lastOfFullAnswer?.changeSeq ?? viewer.changeSeq,
    readSeq: viewer.readSeq,
  };
}

type MembersMessages = 'messages' | 'chatMembers';

/** `maySee`, for a query that has both tables at hand. */
export function isVisibleToMember(
  row: ExpressionBuilder<Tables, MembersMessages>,
): ExpressionWrapper<Tables, MembersMessages, SqlBool> {
  return row.and([
    row('messages.chatId', '=', row.ref('chatMembers.chatId')),
    row('messages.seq', '>', row.ref('chatMembers.joinedSeq')),
    isUnblockedFor(row.ref('chatMembers.userId')),
  ]);
}

const selectPreviews = prepared((db, userId: Param<string>) =>
  db
    .selectFrom('chatMembers')
    .select((chat) => {
      const visible = chat.selectFrom('messages').select('messages.id').where(isVisibleToMember);
      const unread = visible
        .whereRef('messages.seq', '>', 'chatMembers.readSeq')
        .where('messages.senderId', 'is distinct from', userId)
        .where('messages.type', '!=', 'line')
        // Unordered, PostgreSQL may scan every chat's messages in the hope of filling the limit early.
        .orderBy('messages.seq')
        .limit(UNREAD_COUNTED);
      return [
        'chatId',
        visible.orderBy('messages.seq', 'desc').limit(1).as('lastId'),
        chat
          .selectFrom(unread.as('unread'))
          .select((row) => row.fn.countAll<number>().as('count'))
          .as('unread'),
      ];
    })
    .where('userId', '=', userId),
);

/** Returns a lookup of the user's chats by id. */
export async function readPreviews(db: Db, userId: string): Promise<(chatId: string) => ChatPreview> {
  const chats = await selectPreviews(db, userId);
  const lastIds = chats.flatMap(({ lastId }) => lastId ?? []);
  const lastMessages = await selectMessagesById(db, idList(lastIds));

  return (chatId) => {
    const last = lastMessages.find((message) => message.chatId === chatId);
    const unread = chats.find((chat) => chat.chatId === chatId)?.unread ?? 0;
    return { chatId, unread, lastMessage: last ? excerptOf(last) : null };
  };
}

export async function readClosedChatIds(db: Db, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('chatMembers')
    .select('chatId')
    .where('userId', '=', userId)
    .where((row) => row.not(isOpenChat(row.ref('chatMembers.chatId'))))
    .orderBy('chatId')
    .execute();
  return rows.map(({ chatId }) => chatId);
}

export function byLatestMessage(first: ChatPreview, second: ChatPreview): number {
  return (second.lastMessage?.createdAt ?? '').localeCompare(first.lastMessage?.createdAt ?? '');
}
