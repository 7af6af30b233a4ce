import type { Handlers } from '../../platform/http/handlers';
import { announceRead } from '../../platform/realtime';
import { transact } from '../../platform/transaction';
import { readInbox } from '../../domain/notifications/inbox';
import { findMailbox } from '../../domain/notifications/mailboxes';
import { switchTopic } from '../../domain/notifications/topics';
import { switchReminderMail } from '../mail/reminders';

export const notificationHandlers = {
  listNotifications: ({ userId, query }, { db }) => readInbox(db, userId, query.before),

  markNotificationsRead: ({ userId, tokenHash, body }, services) =>
    transact(services, async (tx) => {
      await tx.db
        .updateTable('notifications')
        .set({ read: 1 })
        .where((row) => row.and({ userId, read: 0 }))
        .where('position', '<=', body.position)
        .execute();
      announceRead(tx, { userId, tokenHash });
    }),

  async markNotificationSeen({ userId, body: { position } }, { db }) {
    const shown = db
      .selectFrom('notifications')
      .select('key')
      .where((row) => row.and({ userId, position }));
    await db.deleteFrom('mailQueue').where('userId', '=', userId).where('key', 'in', shown).execute();
  },

  async listMutedTopics({ userId }, { db, mailer }) {
    const rows = await db.selectFrom('mutedTopics').select('topic').where('userId', '=', userId).execute();
    const user = await db.selectFrom('users').select('email').where('id', '=', userId).executeTakeFirst();
    const withMailServer = user?.email ? 'available' : 'no-address';
    return {
      muted: rows.map(({ topic }) => topic),
      mail: mailer ? withMailServer : 'no-mail-server',
      reminderMail: (await findMailbox(db, userId))?.wantsReminders === 1,
    };
  },

  switchTopic: ({ userId, params: { topic }, body: { enabled } }, services) =>
    topic === 'reminder-mail'
      ? transact(services, (tx) => switchReminderMail(tx, userId, enabled))
      : switchTopic(services.db, userId, topic, enabled),
} satisfies Partial<Handlers>;
