import { type Message, appPaths, formatDate, isInOpenWeek } from '@fitness/core';
import { firstOrThrow } from '../../platform/database/prepared';
import type { Tables } from '../../platform/database/tables';
import { emitAfterCommit } from '../../platform/realtime';
import { conflict, notFound } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { type Member, readMembers } from '../../domain/chats/members';
import { changeMessage } from '../../domain/chats/posting';
import { type MessageRow, maySee } from '../../domain/chats/views';
import { readCheckIns } from '../../domain/check-ins/views';
import { notifyOrReopen, settleAlert } from '../../domain/notifications/inbox';
import { readUser } from '../../domain/training/users';
import { finaliseGroupsOf } from '../leaderboard/finals';

type Subject = Pick<Tables['checkIns'], 'id' | 'userId'>;

const alertKey = (checkInId: string): string => `questioned:${checkInId}`;

async function refuseUnlessQuestionable(tx: Tx, askerId: string, card: MessageRow): Promise<void> {
  if (card.type !== 'checkin' || !card.subjectId)
    throw conflict('cannot-question', 'Only a check-in can be questioned.');
  if (card.senderId === askerId)
    throw conflict('cannot-question', 'You cannot question your own check-in, but you can withdraw it.');
  const checkIn = firstOrThrow(await readCheckIns(tx.db, [card.subjectId]), () => notFound('check-in'));
  if (checkIn.verdict !== 'counted')
    throw conflict('cannot-question', 'That check-in does not count, so there is nothing to question.');
  const { moment } = await readUser(tx, checkIn.userId);
  // By either clock, or the author could close their week early by changing zone.
  const isOpen = isInOpenWeek(checkIn, tx.nowMs) || checkIn.date >= moment.openFrom;
  const finalTable = tx.db
    .selectFrom('groups')
    .select('id')
    .where('chatId', '=', card.chatId)
    .where('openFrom', '>', checkIn.date);
  if (!isOpen || (await finalTable.executeTakeFirst()))
    throw conflict('week-closed', 'That week has closed, so its check-ins can no longer be questioned.');
}

/** Has open tables fetch the author's row again. Only this chat hears of it. */
function announceMarks(tx: Tx, members: Member[], { userId }: Subject): void {
  const memberIds = members.map((member) => member.userId);
  emitAfterCommit(tx, memberIds, 'standing:changed', { userId });
}

export async function questionCheckIn(tx: Tx, userId: string, messageId: string): Promise<Message> {
  let isNew = false;
  const message = await changeMessage(tx, userId, messageId, async (changeSeq, card) => {
    const added = await tx.db
      .insertInto('questions')
      .values({ messageId, userId, changeSeq })
      .onConflict((row) => row.doNothing())
      .returning('userId')
      .execute();
    isNew = added.length > 0;
    if (isNew) await refuseUnlessQuestionable(tx, userId, card);
  });
  const { checkIn, chatId } = message;
  if (!isNew || !checkIn) return message;
  const members = await readMembers(tx.db, [chatId]);
  announceMarks(tx, members, checkIn);
  // An author who has left the chat hears nothing from it, and could not answer.
  if (members.some((member) => member.userId === checkIn.userId && maySee(member, message))) {
    await notifyOrReopen(tx, checkIn.userId, {
      kind: 'questioned',
      topic: 'questions',
      key: alertKey(checkIn.id),
      aboutUserId: userId,
      title: `${(await readUser(tx, userId)).displayName} has a question about your check-in`,
      body: `The one on ${formatDate(checkIn.date, 'EEEE d MMMM')}. It still counts. You can reply, or withdraw it.`,
      path: appPaths.message(chatId, messageId),
    });
  }
  return message;
}

export async function takeBackQuestion(tx: Tx, userId: string, messageId: string): Promise<Message> {
  await finaliseGroupsOf(tx, userId);
  const message = await changeMessage(tx, userId, messageId, () =>
    tx.db
      .deleteFrom('questions')
      .where((row) => row.and({ messageId, userId }))
      .execute(),
  );
  const { checkIn, chatId } = message;
  if (!checkIn) return message;
  announceMarks(tx, await readMembers(tx.db, [chatId]), checkIn);
  if (checkIn.verdict === 'counted' && !(await isQuestioned(tx, checkIn)))
    await settleQuestions(tx, checkIn, 'The question was taken back.');
  return message;
}

/** In any chat. */
async function isQuestioned({ db }: Tx, { id }: Subject): Promise<boolean> {
  const question = await db
    .selectFrom('questions')
    .innerJoin('messages', 'messages.id', 'messageId')
    .select('userId')
    .where('subjectId', '=', id)
    .executeTakeFirst();
  return question !== undefined;
}

/** Stops the author's alert from asking for an answer. */
export async function settleQuestions({ db }: Tx, { id, userId }: Subject, body: string): Promise<void> {
  await settleAlert(db, { userId, key: alertKey(id), body });
}
