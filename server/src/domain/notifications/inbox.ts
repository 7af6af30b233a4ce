import { type AlertTopic, type InboxItem, type RouteResponse, appPaths, isMailed } from '@fitness/core';
import { isoOf } from '../../platform/clock';
import { PAGE_SIZE, idList, nextPosition, pageOf } from '../../platform/database/lists';
import { type Param, prepared } from '../../platform/database/prepared';
import type { Db, Tables } from '../../platform/database/tables';
import { emitAfterCommit } from '../../platform/realtime';
import type { Tx } from '../../platform/transaction';
import { queueMail } from './mailboxes';

type Row = Tables['notifications'];

export type Alert = Pick<Row, 'kind' | 'aboutUserId' | 'title' | 'body' | 'path'> & {
  topic: AlertTopic;
  /** An inbox takes each key once, however often it is sent. A mailed kind's starts `<kind>:<id of its subject>`. */
  key: string;
  /** Keeps one of a mailed kind out of the mail. */
  inboxOnly?: boolean;
};

function itemOf({ position, kind, aboutUserId, title, body, path, createdAtMs, read }: Row): InboxItem {
  return { position, kind, aboutUserId, title, body, path, createdAt: isoOf(createdAtMs), read: read === 1 };
}

const selectMuted = prepared(
  (db, [topic, aboutUserId, ...userIds]: Param<[AlertTopic, string | null, ...string[]]>) =>
    db
      .selectFrom('mutedTopics')
      .select('userId')
      .where('userId', 'in', userIds)
      .where('topic', '=', topic)
      .unionAll(db.selectFrom('blocks').select('userId').where('blockedId', '=', aboutUserId)),
);

/** Those of the users who have neither switched the topic off nor blocked the person whom it is about. */
export async function listeningTo(
  db: Db,
  topic: AlertTopic,
  userIds: string[],
  aboutUserId: string | null,
): Promise<string[]> {
  const muted = await selectMuted(db, [topic, aboutUserId, ...idList(userIds)]);
  return userIds.filter((id) => !muted.some(({ userId }) => userId === id));
}

const insertAlerts = prepared((db, rows: Param<Row[]>) =>
  db
    .insertInto('notifications')
    .values(rows)
    .onConflict((existing) => existing.doNothing())
    .returning('userId'),
);

/** The same news, worded for each person. It takes two statements, however many they are. */
export async function notifyEach(
  tx: Tx,
  { topic, kind, aboutUserId, path, inboxOnly }: Omit<Alert, 'key' | 'title' | 'body'>,
  recipients: Pick<Row, 'userId' | 'key' | 'title' | 'body'>[],
): Promise<void> {
  if (recipients.length === 0) return;
  const listening = await listeningTo(
    tx.db,
    topic,
    recipients.map(({ userId }) => userId),
    aboutUserId,
  );
  const rows = recipients
    .filter(({ userId }) => listening.includes(userId))
    // In one order, so that two transactions with the same alerts cannot deadlock.
    .sort((first, second) => (first.userId < second.userId ? -1 : 1))
    .map(({ userId, key, title, body }): Row => {
      const position = nextPosition(tx.nowMs);
      return { userId, key, position, kind, aboutUserId, title, body, path, read: 0, createdAtMs: tx.nowMs };
    });
  if (rows.length === 0) return;
  const storedFor = new Set((await insertAlerts(tx.db, rows)).map(({ userId }) => userId));
  const stored = rows.filter(({ userId }) => storedFor.has(userId));
  for (const row of stored) emitAfterCommit(tx, [row.userId], 'notification:new', itemOf(row));
  if (inboxOnly || !isMailed(kind)) return;
  await queueMail(
    tx,
    stored.map(({ userId, key }) => ({ userId, key, topic, aboutUserId })),
  );
}

export function notify(tx: Tx, userIds: string[], alert: Alert): Promise<void> {
  const { key, title, body } = alert;
  return notifyEach(
    tx,
    alert,
    userIds.map((userId) => ({ userId, key, title, body })),
  );
}

/** For an alert that asked for something which can no longer be done. */
export const settleAlert = prepared(
  (db, { userId, key, body }: Param<Pick<Row, 'userId' | 'key' | 'body'>>) =>
    db
      .updateTable('notifications')
      .set({ body, read: 1 })
      .where((row) => row.and({ userId, key })),
);

/** For an alert that asks for something. If it was settled since it was first sent, it becomes unread again, with no new mail. */
export async function notifyOrReopen(tx: Tx, userId: string, alert: Alert): Promise<void> {
  const { key, topic, aboutUserId, title, body, path } = alert;
  if ((await listeningTo(tx.db, topic, [userId], aboutUserId)).length === 0) return;
  const reopened = await tx.db
    .updateTable('notifications')
    .set({ aboutUserId, title, body, path, read: 0 })
    .where((row) => row.and({ userId, key }))
    .where('body', '!=', body)
    .returningAll()
    .executeTakeFirst();
  if (reopened) emitAfterCommit(tx, [userId], 'notification:new', itemOf(reopened));
  else await notify(tx, [userId], alert);
}

export async function forgetAlertsAbout({ db }: Tx, userId: string, aboutUserId: string): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where((row) => row.and({ userId, aboutUserId }))
    .execute();
}

export async function forgetAlertsOfChat({ db }: Tx, userId: string, chatId: string): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where('userId', '=', userId)
    .where('path', 'like', `${appPaths.chat(chatId)}%`)
    .execute();
}

export async function readInbox(
  db: Db,
  userId: string,
  before = Number.MAX_SAFE_INTEGER,
): Promise<RouteResponse<'listNotifications'>> {
  const { page, nextBefore } = pageOf(
    await db
      .selectFrom('notifications')
      .selectAll()
      .where('userId', '=', userId)
      .where('position', '<', before)
      .orderBy('position', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute(),
  );
  const { unread } = await db
    .selectFrom('notifications')
    .select((row) => row.fn.countAll().as('unread'))
    .where('userId', '=', userId)
    // A literal, or the index of unread rows would not be used.
    .where((row) => row('read', '=', row.lit(0)))
    .executeTakeFirstOrThrow();
  return { notifications: page.map(itemOf), nextBefore, unread: Number(unread) };
}
