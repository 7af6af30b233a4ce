import { randomUUID } from 'node:crypto';
import type { Message } from '@fitness/core';
import { lockThenRead } from '../../platform/database/lock-then-read';
import { type Param, prepared } from '../../platform/database/prepared';
import type { Tables } from '../../platform/database/tables';
import { emitAfterCommit } from '../../platform/realtime';
import type { Tx } from '../../platform/transaction';
import type { User } from '../training/users';
import { type Member, type Viewer, nextSeq, readMembers, readViewer } from './members';
import {
  type Attachments,
  type MessageRow,
  maySee,
  messageOf,
  noSuchMessage,
  readVisibleMessage,
  seenBy,
  selectMessages,
  withAttachments,
} from './views';

/** Sends each member what they may see of a message. */
function broadcast(
  tx: Tx,
  event: 'message:new' | 'message:updated',
  message: Message,
  members: Viewer[],
): void {
  const audience = members.filter((member) => member.chatId === message.chatId && maySee(member, message));
  const seeingAll = audience.filter((member) => seenBy(member, message) === message);
  emitAfterCommit(
    tx,
    seeingAll.map(({ userId }) => userId),
    event,
    message,
  );
  for (const member of audience) {
    if (!seeingAll.includes(member)) emitAfterCommit(tx, [member.userId], event, seenBy(member, message));
  }
}

type Draft = Pick<Tables['messages'], 'type' | 'senderId'> &
  Partial<Pick<MessageRow, 'id' | 'body' | 'replyToId' | 'subjectId' | 'senderName'>>;

interface Destination {
  /** Each with the number just taken from it. */
  chats: { id: string; changeSeq: number }[];
  members: Member[];
}

export async function destinationOf(tx: Tx, chatId: string): Promise<Destination> {
  const [changeSeq, members] = await lockThenRead(
    tx,
    () => nextSeq(tx, chatId),
    () => readMembers(tx.db, [chatId]),
  );
  return { chats: [{ id: chatId, changeSeq }], members };
}

const insertMessages = prepared((db, rows: Param<Tables['messages'][]>) =>
  db
    .insertInto('messages')
    .values(rows)
    .onConflict((row) => row.column('id').doNothing())
    .returning('seq'),
);

/** The one way into a chat, for text and cards alike. An id that is already taken posts nothing. */
export async function postMessage(
  tx: Tx,
  { chats, members }: Destination,
  draft: Draft,
  attachments: Attachments,
): Promise<Message[]> {
  const rows = chats.map(({ id: chatId, changeSeq }) => ({
    id: draft.id ?? randomUUID(),
    chatId,
    seq: changeSeq,
    changeSeq,
    type: draft.type,
    senderId: draft.senderId,
    body: draft.body ?? null,
    replyToId: draft.replyToId ?? null,
    subjectId: draft.subjectId ?? null,
    createdAtMs: tx.nowMs,
  }));
  if ((await insertMessages(tx.db, rows)).length === 0) return [];

  const senderName =
    draft.senderName ?? members.find(({ userId }) => userId === draft.senderId)?.displayName ?? null;
  const messages = rows.map((row) => messageOf({ senderName, ...row }, attachments));
  for (const message of messages) broadcast(tx, 'message:new', message, members);
  return messages;
}

/** Says what someone did, in words that follow their name. They see it only if they are in the chat. */
export async function postLine(
  tx: Tx,
  chatId: string,
  { id: senderId, displayName: senderName }: User,
  body: string,
): Promise<void> {
  await postMessage(tx, await destinationOf(tx, chatId), { type: 'line', senderId, senderName, body }, {});
}

const renumber = prepared((db, { id, changeSeq }: Param<{ id: string; changeSeq: number }>) =>
  db.updateTable('messages').set({ changeSeq }).where('id', '=', id),
);

/** Renumbers a changed message, so that catching up finds it, and sends it out again. */
async function republish(tx: Tx, row: MessageRow, changeSeq: number): Promise<Message> {
  const [members, messages] = await Promise.all([
    readMembers(tx.db, [row.chatId]),
    withAttachments(tx, [{ ...row, changeSeq }]),
    renumber(tx.db, { id: row.id, changeSeq }),
  ]);
  const [message] = messages as [Message];
  broadcast(tx, 'message:updated', message, members);
  return message;
}

/** Lets a member change what is attached to a message that they can see, under its chat's lock. */
export async function changeMessage(
  tx: Tx,
  userId: string,
  messageId: string,
  change: (changeSeq: number, row: MessageRow) => Promise<unknown>,
): Promise<Message> {
  const { chatId } = await tx.db
    .selectFrom('messages')
    .innerJoin('chatMembers', 'chatMembers.chatId', 'messages.chatId')
    .select('messages.chatId')
    .where((row) => row.and({ id: messageId, userId }))
    .executeTakeFirstOrThrow(noSuchMessage);
  const changeSeq = await nextSeq(tx, chatId);
  const viewer = await readViewer(tx.db, chatId, userId);
  const row = await readVisibleMessage(tx.db, viewer, messageId);
  await change(changeSeq, row);
  return seenBy(viewer, await republish(tx, row, changeSeq));
}

const selectCards = prepared((db, subject: Param<{ type: Message['type']; subjectId: string }>) =>
  selectMessages(db)
    .where((row) => row.and(subject))
    .orderBy('chatId'),
);

/** Call after changing a check-in or a skip request that has cards. */
export async function republishCards(tx: Tx, type: Message['type'], subjectId: string): Promise<void> {
  const cards = await selectCards(tx.db, { type, subjectId });
  for (const card of cards) await republish(tx, card, await nextSeq(tx, card.chatId));
}
