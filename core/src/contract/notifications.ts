import { z } from 'zod';
import type { AppPath } from '../social/links';
import { integerBetween, queryInteger } from './fields';
import type { RouteTable } from './route';

/** What a user can switch off. The app raises reminders itself, and alerts for what is posted in chats. */
export const ALERT_TOPICS = [
  'own-risk',
  'partner-risk',
  'nudges',
  'skips',
  'partners',
  'messages',
  'check-ins',
  'questions',
  'leaderboard',
  'progress',
  'reminders',
  'mail',
] as const;
export type AlertTopic = (typeof ALERT_TOPICS)[number];

/** Training reminders by e-mail are the one switch that starts off. */
export type AlertSwitch = AlertTopic | 'reminder-mail';

/** `skip-mail` is an earlier name of `mail`, and may be waiting in a phone's outbox. */
export const alertSwitchField = z
  .enum([...ALERT_TOPICS, 'reminder-mail', 'skip-mail'])
  .transform((name): AlertSwitch => (name === 'skip-mail' ? 'mail' : name));

const NOTIFICATION_KINDS = [
  'at-risk',
  'nudge',
  'skip-requested',
  'skip-reminder',
  'skip-decided',
  'skip-expired',
  'partner-joined',
  'partner-left',
  'removed-from-group',
  'made-owner',
  'overtaken',
  'week-won',
  'partner-requested',
  'day-held',
  'questioned',
  'medal',
  'wrap',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const notificationSchema = z.object({
  /** Rises with time, and identifies it within one inbox. */
  position: z.number(),
  kind: z.enum(NOTIFICATION_KINDS),
  aboutUserId: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  /** Where in the app it leads. */
  path: z.string() as z.ZodType<AppPath>,
  createdAt: z.string(),
  read: z.boolean(),
});
export type InboxItem = z.infer<typeof notificationSchema>;

const byPosition = z.object({ position: integerBetween('The position', 0, Number.MAX_SAFE_INTEGER) });

export const notificationRoutes = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'Read my inbox, newest first',
    query: z.object({ before: queryInteger('The cursor', 0, Number.MAX_SAFE_INTEGER).optional() }),
    response: z.object({
      notifications: z.array(notificationSchema),
      nextBefore: z.number().nullable(),
      /** In the whole inbox, not only this page. */
      unread: z.number(),
    }),
  },
  markNotificationsRead: {
    method: 'PUT',
    path: '/notifications/read',
    summary: 'Mark my inbox read up to a position',
    body: byPosition,
  },
  markNotificationSeen: {
    method: 'PUT',
    path: '/notifications/seen',
    summary: 'Record that the app showed me one notification, so that it is not mailed. It stays unread',
    body: byPosition,
  },
  listMutedTopics: {
    method: 'GET',
    path: '/notifications/topics',
    summary: 'List the kinds of alert that I have switched off, and say what can be mailed to me',
    response: z.object({
      muted: z.array(z.enum(ALERT_TOPICS)),
      mail: z.enum(['available', 'no-mail-server', 'no-address']),
      reminderMail: z.boolean(),
    }),
  },
  switchTopic: {
    method: 'PUT',
    path: '/notifications/topics/:topic',
    summary: 'Switch a kind of alert on or off',
    params: z.object({ topic: alertSwitchField }),
    body: z.object({ enabled: z.boolean('Enabled must be true or false.') }),
  },
} as const satisfies RouteTable;
