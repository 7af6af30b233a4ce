import type { CheckIn } from '@fitness/core';
import { lockThenRead } from '../../platform/database/lock-then-read';
import { emitAfterCommit } from '../../platform/realtime';
import type { Tx } from '../../platform/transaction';
import { hidesCheckInsOf, nextSeqInChatsOf, readMembersInChatsOf } from '../../domain/chats/members';
import { postMessage } from '../../domain/chats/posting';

/** Posts a card in every chat that its author is in. */
export async function shareCheckIn(tx: Tx, checkIn: CheckIn): Promise<void> {
  const { id: subjectId, userId: senderId } = checkIn;
  // Membership is read after the locks, since the author may have been removed while waiting for them.
  const [locked, everyone] = await lockThenRead(
    tx,
    () => nextSeqInChatsOf(tx.db, senderId),
    () => readMembersInChatsOf(tx.db, senderId),
  );
  const chats = locked.filter(({ id }) => everyone.some(({ chatId }) => chatId === id));
  const members = everyone.filter(({ chatId }) => chats.some(({ id }) => id === chatId));

  if (chats.length > 0)
    await postMessage(tx, { chats, members }, { type: 'checkin', senderId, subjectId }, { checkIn });
  const audience = members.filter((member) => !hidesCheckInsOf(member, senderId));
  emitAfterCommit(tx, [senderId, ...audience.map(({ userId }) => userId)], 'checkin:posted', checkIn);
}
