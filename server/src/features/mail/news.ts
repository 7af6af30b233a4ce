import {
  type AlertTopic,
  type AppPath,
  DAY_MS,
  type MailedKind,
  type SkipRequest,
  type Wording,
  appPaths,
  dayStateOf,
  describeOwnRisk,
  describePartnerRisk,
  describeReminder,
  isAway,
  isMailed,
  nudgeStateOf,
  standingOf,
} from '@fitness/core';
import type { Tables } from '../../platform/database/tables';
import type { ReadContext } from '../../platform/transaction';
import { wallClockIn } from '../../platform/zones';
import { listeningTo } from '../../domain/notifications/inbox';
import { type Mailbox, findMailbox } from '../../domain/notifications/mailboxes';
import { readSkipRequests } from '../../domain/skips/views';
import { type User, findUser } from '../../domain/training/users';
import { reminderKey } from './reminders';

type Notification = Tables['notifications'];

/** One thing that a mail tells. */
export interface News extends Wording {
  key: string;
  topic: AlertTopic;
  path: AppPath;
}

/** A notification's words as they stand now, or nothing once it is no longer true. */
type Recheck = (context: ReadContext, notification: Notification, reader: User) => Promise<Wording | false>;

const subjectOf = ({ key }: Notification): string => key.split(':')[1] ?? '';

const isFromToday = ({ createdAtMs }: Notification, { timezone, moment }: User): boolean =>
  wallClockIn(timezone, createdAtMs).date === moment.today;

async function requestOf(context: ReadContext, notification: Notification): Promise<SkipRequest | undefined> {
  return (await readSkipRequests(context, [subjectOf(notification)]))[0];
}

async function isCardUnread({ db }: ReadContext, notification: Notification): Promise<boolean> {
  const unread = await db
    .selectFrom('messages')
    .innerJoin('chatMembers', 'chatMembers.chatId', 'messages.chatId')
    .select('seq')
    .where((row) =>
      row.and({ subjectId: subjectOf(notification), type: 'skip', userId: notification.userId }),
    )
    .whereRef('readSeq', '<', 'seq')
    .executeTakeFirst();
  return unread !== undefined;
}

const whilePending: Recheck = async (context, notification) =>
  (await requestOf(context, notification))?.status === 'pending' && notification;

const RECHECKS: Record<MailedKind, Recheck> = {
  'skip-requested': async (context, notification, reader) =>
    (await isCardUnread(context, notification)) && whilePending(context, notification, reader),

  'skip-reminder': whilePending,

  async 'skip-decided'(context, notification) {
    const request = await requestOf(context, notification);
    if (!request || request.status === 'withdrawn') return false;
    // An answer given just before midnight is still news on the day after.
    return context.nowMs < Date.parse(request.expiresAt) + DAY_MS && notification;
  },

  nudge: async (_context, notification, reader) =>
    isFromToday(notification, reader) &&
    nudgeStateOf(reader.ledger.facts, reader.moment, null) === 'ready' &&
    notification,

  async questioned({ db }, notification, reader) {
    const inOpenWeek = await db
      .selectFrom('checkIns')
      .select('id')
      .where((row) => row.and({ id: subjectOf(notification), verdict: 'counted' }))
      .where('date', '>=', reader.moment.openFrom)
      .executeTakeFirst();
    return inOpenWeek !== undefined && notification;
  },

  async 'at-risk'(context, notification, reader) {
    const user = await findUser(context, subjectOf(notification));
    const mailbox = user && (await findMailbox(context.db, user.id));
    if (!mailbox || isAway(mailbox.openedAtMs, context.nowMs) || !isFromToday(notification, user))
      return false;
    const standing = standingOf(user.ledger, user.moment);
    if (!standing.risk) return false;
    return user.id === reader.id
      ? describeOwnRisk(standing.risk, standing)
      : describePartnerRisk(standing.risk, standing.week, user.displayName);
  },
};

function reminderFor({ ledger, moment }: User, key: string): News | undefined {
  if (key !== reminderKey(moment.today) || dayStateOf(ledger.facts, moment.today, moment) !== 'upcoming')
    return undefined;
  return { key, topic: 'reminders', path: appPaths.home, ...describeReminder(standingOf(ledger, moment)) };
}

/** What a queued item has to tell, if it is still wanted, unseen and true. */
export async function newsOf(
  context: ReadContext,
  { userId, key, topic, aboutUserId }: Tables['mailQueue'],
  reader: User,
  mailbox: Mailbox,
): Promise<News | undefined> {
  const { db, nowMs } = context;
  const notification = await db
    .selectFrom('notifications')
    .selectAll()
    .where((row) => row.and({ userId, key, read: 0 }))
    .executeTakeFirst();
  if (isAway(mailbox.openedAtMs, nowMs) && notification?.kind !== 'skip-requested') return undefined;
  if ((await listeningTo(db, topic, [userId], aboutUserId)).length === 0) return undefined;

  if (topic === 'reminders') return mailbox.wantsReminders ? reminderFor(reader, key) : undefined;
  if (!notification || !isMailed(notification.kind)) return undefined;
  const wording = await RECHECKS[notification.kind](context, notification, reader);
  return wording
    ? { key, topic, path: notification.path, title: wording.title, body: wording.body }
    : undefined;
}
