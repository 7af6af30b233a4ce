import type { AlertTopic } from '@fitness/core';
import type { Db } from '../../platform/database/tables';

export async function switchTopic(
  db: Db,
  userId: string,
  topic: AlertTopic,
  enabled: boolean,
): Promise<void> {
  const query = enabled
    ? db.deleteFrom('mutedTopics').where((row) => row.and({ userId, topic }))
    : db
        .insertInto('mutedTopics')
        .values({ userId, topic })
        .onConflict((row) => row.doNothing());
  await query.execute();
}
