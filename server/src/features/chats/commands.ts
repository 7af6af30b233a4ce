import { type Message, type ParsedRouteRequest, standardEmoji } from '@fitness/core';
import { conflict, idTaken } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { noSuchChat, readViewer } from '../../domain/chats/members';
import { changeMessage, destinationOf, postMessage } from '../../domain/chats/posting';
import {
  excerptOf,
  readVisibleMessage,
  seenBy,
  selectMessages,
  withAttachments,
} from '../../domain/chats/views';
import { spendMessageAllowance } from './allowance';

const MAX_REACTIONS_EACH = 10;

export async function sendMessage(
  tx: Tx,
  senderId: string,
  { id, chatId, body, replyToId }: ParsedRouteRequest<'sendMessage'>['body'],
): Promise<Message> {
  const destination = await destinationOf(tx, chatId);
  const sender = destination.members.find(({ userId }) => userId === senderId);
  if (!sender) throw noSuchChat();

  const replyTo = replyToId ? excerptOf(await readVisibleMessage(tx.db, sender, replyToId)) : null;
  const [posted] = await postMessage(
    tx,
    destination,
    { id, type: 'text', senderId, body, replyToId },
    { replyTo },
  );
  if (posted) {
    await spendMessageAllowance(tx, senderId);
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

export async function addReaction(tx: Tx, reaction: Reaction): Promise<Message> {
  const message = await changeMessage(tx, reaction.userId, reaction.messageId, (changeSeq) =>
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
  return changeMessage(tx, reaction.userId, reaction.messageId, async () => {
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
