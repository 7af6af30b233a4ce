import { type Message, type ParsedRouteRequest, standardEmoji } from '@fitness/core';
import { spendDailyAllowance } from '../../platform/daily-limits';
import { conflict, idTaken, notFound } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { type Viewer, nextSeq, noSuchChat, readViewer } from '../../domain/chats/members';
import { destinationOf, postMessage, republish } from '../../domain/chats/posting';
import {
  type MessageRow,
  excerptOf,
  maySee,
  seenBy,
  selectMessages,
  withAttachments,
} from '../../domain/chats/views';

const MAX_REACTIONS_EACH = 10;

const noSuchMessage = (): Error => notFound('message');

async function readVisible({ db }: Tx, viewer: Viewer, id: string): Promise<MessageRow> {
  const row = await selectMessages(db).where('id', '=', id).executeTakeFirst();
  if (row?.chatId !== viewer.chatId || !maySee(viewer, row)) throw noSuchMessage();
  return row;
}

export async function sendMessage(
  tx: Tx,
  senderId: string,
  { id, chatId, body, replyToId }: ParsedRouteRequest<'sendMessage'>['body'],
): Promise<Message> {
  const destination = await destinationOf(tx, chatId);
  const sender = destination.members.find(({ userId }) => userId === senderId);
  if (!sender) throw noSuchChat();

  const replyTo = replyToId ? excerptOf(await readVisible(tx, sender, replyToId)) : null;
  const [posted] = await postMessage(
    tx,
    destination,
    { id, type: 'text', senderId, body, replyToId },
    { replyTo },
  );
  if (posted) {
    await spendDailyAllowance(tx, senderId, 'messages');
    return posted;
  }

  const repeated = await selectMessages(tx.db)
    .where((row) => row.and({ id, chatId, senderId }))
    .execute();
  const [first] = await withAttachments(tx, repeated);
  if (!first) throw idTaken();
  return seenBy(sender, first);
}

type Reaction = ParsedRouteRequest<'addReaction'>['body'] & { userId: string };

async function changeReactions(
  tx: Tx,
  { messageId, userId }: Reaction,
  change: (changeSeq: number) => Promise<unknown>,
): Promise<Message> {
  const { chatId } = await tx.db
    .selectFrom('messages')
    .innerJoin('chatMembers', 'chatMembers.chatId', 'messages.chatId')
    .select('messages.chatId')
    .where((row) => row.and({ id: messageId, userId }))
    .executeTakeFirstOrThrow(noSuchMessage);
  const changeSeq = await nextSeq(tx, chatId);
  const viewer = await readViewer(tx.db, chatId, userId);
  const row = await readVisible(tx, viewer, messageId);
  await change(changeSeq);
  return seenBy(viewer, await republish(tx, row, changeSeq));
}

export async function addReaction(tx: Tx, reaction: Reaction): Promise<Message> {
  const message = await changeReactions(tx, reaction, (changeSeq) =>
    tx.db
      .insertInto('reactions')
      .values({ ...reaction, changeSeq })
      .onConflict((row) => row.doNothing())
      .execute(),
  );
  if (message.reactions.filter(({ userId }) => userId === reaction.userId).length > MAX_REACTIONS_EACH) {
    throw conflict(
      'too-many-reactions',
      `You can add at most ${MAX_REACTIONS_EACH} reactions to one message.`,
    );
  }
  return message;
}

export function removeReaction(tx: Tx, reaction: Reaction): Promise<Message> {
  const mine = { messageId: reaction.messageId, userId: reaction.userId };
  return changeReactions(tx, reaction, async () => {
    const stored = await tx.db
      .selectFrom('reactions')
      .select('emoji')
      .where((row) => row.and(mine))
      .execute();
    const spellings = stored
      .map(({ emoji }) => emoji)
      .filter((emoji) => standardEmoji(emoji) === reaction.emoji);
    if (spellings.length === 0) return;
    await tx.db
      .deleteFrom('reactions')
      .where((row) => row.and(mine))
      .where('emoji', 'in', spellings)
      .execute();
  });
}

export async function markRead({ db }: Tx, chatId: string, userId: string, seq: number): Promise<void> {
  const readSeq = Math.min(seq, (await readViewer(db, chatId, userId)).changeSeq);
  await db
    .updateTable('chatMembers')
    .set({ readSeq })
    .where((row) => row.and({ chatId, userId }))
    .where('readSeq', '<', readSeq)
    .execute();
}
