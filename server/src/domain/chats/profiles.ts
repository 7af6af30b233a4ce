import type { Db, Tables } from '../../platform/database/tables';
import type { Tx } from '../../platform/transaction';
import { lockUser } from '../training/users';
import { advanceChat, announceProfile } from './members';

/** Every chat that shows something of a user, those that they have left too. In the order in which to lock them. */
export async function readChatsShowing(db: Db, userId: string): Promise<string[]> {
  const chatsWith = (table: 'reactions' | 'questions') =>
    db
      .selectFrom(table)
      .innerJoin('messages', 'messages.id', 'messageId')
      .select('chatId')
      .where('userId', '=', userId);
  const chats = await db
    .selectFrom('chatMembers')
    .select('chatId')
    .where('userId', '=', userId)
    .union(db.selectFrom('messages').select('chatId').where('senderId', '=', userId))
    .union(chatsWith('reactions'))
    .union(chatsWith('questions'))
    .union(
      db
        .selectFrom('finalRows')
        .innerJoin('groups', 'groups.id', 'groupId')
        .select('chatId')
        .where('userId', '=', userId),
    )
    .orderBy('chatId')
    .execute();
  return chats.map(({ chatId }) => chatId);
}

/** The one way to change a name or picture. Cached pages and tables show both, so their chats take a new number. */
export async function changeProfile(
  tx: Tx,
  userId: string,
  change: Partial<Pick<Tables['users'], 'displayName' | 'avatarUrl'>>,
): Promise<void> {
  const user = await lockUser(tx, userId);
  const { displayName = user.displayName, avatarUrl = user.avatarUrl } = change;
  if (displayName === user.displayName && avatarUrl === user.avatarUrl) return;

  await tx.db.updateTable('users').set({ displayName, avatarUrl }).where('id', '=', userId).execute();
  for (const chatId of await readChatsShowing(tx.db, userId)) await advanceChat(tx.db, chatId);
  await announceProfile(tx, userId);
}
