import type { SelectQueryBuilder } from 'kysely';
import type { Param } from '../../platform/database/prepared';
import type { Db, Tables } from '../../platform/database/tables';

type UserId = string | Param<string>;

export function selectChatIdsOf(
  db: Db,
  userId: UserId,
): SelectQueryBuilder<Tables, 'chatMembers', { chatId: string }> {
  return db.selectFrom('chatMembers').select('chatId').where('userId', '=', userId);
}

/** Everyone who shares a chat with a user, the user included, once for each such chat. */
export function selectCompanionIds(
  db: Db,
  userId: UserId,
): SelectQueryBuilder<Tables, 'chatMembers', { userId: string }> {
  return db.selectFrom('chatMembers').select('userId').where('chatId', 'in', selectChatIdsOf(db, userId));
}
