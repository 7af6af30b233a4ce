import type { Handlers } from '../../platform/http/handlers';
import { readInbox } from '../../domain/notifications/inbox';

export const notificationHandlers = {
  listNotifications: ({ userId, query }, { db }) => readInbox(db, userId, query.before),

  async markNotificationsRead({ userId, body }, { db }) {
    await db
      .updateTable('notifications')
      .set({ read: 1 })
      .where((row) => row.and({ userId, read: 0 }))
      .where('position', '<=', body.position)
      .execute();
  },

  async listMutedTopics({ userId }, { db }) {
    const rows = await db.selectFrom('mutedTopics').select('topic').where('userId', '=', userId).execute();
    return { muted: rows.map(({ topic }) => topic) };
  },

  async switchTopic({ userId, params: { topic }, body }, { db }) {
    const query = body.enabled
      ? db.deleteFrom('mutedTopics').where((row) => row.and({ userId, topic }))
      : db
          .insertInto('mutedTopics')
          .values({ userId, topic })
          .onConflict((row) => row.doNothing());
    await query.execute();
  },
} satisfies Partial<Handlers>;
