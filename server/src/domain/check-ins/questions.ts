import { idList } from '../../platform/database/lists';
import { type Param, prepared } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/tables';

const selectQuestions = prepared((db, messageIds: Param<string[]>) =>
  db
    .selectFrom('questions')
    .select(['messageId', 'userId'])
    .where('messageId', 'in', messageIds)
    .orderBy('changeSeq'),
);

/** Who has questioned each card, in the order that they asked. */
export async function readQuestions(
  db: Db,
  messageIds: string[],
): Promise<{ id: string; askerIds: string[] }[]> {
  const rows = await selectQuestions(db, idList(messageIds));
  return messageIds.map((id) => ({
    id,
    askerIds: rows.filter(({ messageId }) => messageId === id).map(({ userId }) => userId),
  }));
}
