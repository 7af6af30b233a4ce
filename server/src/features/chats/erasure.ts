import { notFound } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { announceMembers, nextSeq, readMembers } from '../../domain/chats/members';
import { readChatsShowing } from '../../domain/chats/profiles';
import { readClosedChatIds } from '../../domain/chats/queries';

/** Empties all that a user wrote, in chats that they have left too, and tells each chat's apps to reload it. */
export async function eraseFromChats(tx: Tx, userId: string): Promise<void> {
  const { db } = tx;
  for (const chatId of await readChatsShowing(db, userId)) {
    const erasedSeq = await nextSeq(tx, chatId);
    const hasOthers = (await readMembers(db, [chatId])).some((member) => member.userId !== userId);
    await announceMembers(tx, chatId);
    const chat = hasOthers
      ? db.updateTable('chats').set({ erasedSeq }).where('id', '=', chatId)
      : db.deleteFrom('chats').where('id', '=', chatId);
    await chat.execute();
  }
  const ownMessages = db.selectFrom('messages').select('id').where('senderId', '=', userId);
  await db.deleteFrom('questions').where('messageId', 'in', ownMessages).execute();
  // A line is about them and not by them, so it leaves no empty entry.
  await db.deleteFrom('messages').where('senderId', '=', userId).where('type', '=', 'line').execute();
  await db
    .updateTable('messages')
    .set({ body: null, subjectId: null, replyToId: null })
    .where('senderId', '=', userId)
    .execute();
}

export async function deleteClosedChat({ db }: Tx, userId: string, chatId: string): Promise<void> {
  if (!(await readClosedChatIds(db, userId)).includes(chatId)) throw notFound('closed chat');
  await db.deleteFrom('chats').where('id', '=', chatId).execute();
}
