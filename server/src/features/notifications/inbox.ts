import { type AlertTopic, type InboxItem, type RouteResponse, appPaths } from '@fitness/core';
import { isoOf } from '../../platform/clock';
import { PAGE_SIZE, idList, nextPosition, pageOf } from '../../platform/database/lists';
import { prepared } from '../../platform/database/prepared';
import type { Db, Tables } from '../../platform/database/tables';
import { tell } from '../../platform/realtime';
import type { Tx } from '../../platform/transaction';

type Row = Tables['notifications'];

export type Alert = Pick<Row, 'kind' | 'aboutUserId' | 'title' | 'body' | 'path'> & {
  topic: AlertTopic;
  /** An inbox takes each key once, however often it is sent. */
  key: string;
};

function itemOf({ position, kind, aboutUserId, title, body, path, createdAtMs, read }: Row): InboxItem {
  return { position, kind, aboutUserId, title, body, path, createdAt: isoOf(createdAtMs), read: read === 1 };
}

/** Those of the users who have neither switched the topic off nor blocked the person whom it is about. */
export async function listeningTo(
  db: Db,
  topic: AlertTopic,
  userIds: string[],
  aboutUserId: string | null,
): Promise<string[]> {
  const muted = await db
    .selectFrom('mutedTopics')
    .select('userId')
    .where('userId', 'in', idList(userIds))
    .where('topic', '=', topic)
    .unionAll(db.selectFrom('blocks').select('userId').where('blockedId', '=', aboutUserId))
    .execute();
  return userIds.filter((id) => !muted.some(({ userId }) => userId === id));
}

const insertAlert = prepared((db, row: Row) =>
  db
    .insertInto('notifications')
    .values(row)
    .onConflict((existing) => existing.doNothing())
    .returning('key'),
);

export async function notify(tx: Tx, userIds: string[], { topic, ...alert }: Alert): Promise<void> {
  if (userIds.length === 0) return;
  for (const userId of await listeningTo(tx.db, topic, userIds, alert.aboutUserId)) {
    const row = {
      ...alert,
      userId,
      position: nextPosition(tx.nowMs),
      read: 0,
      createdAtMs: tx.nowMs,
    } as const;
    if ((await insertAlert(tx.db, row)).length > 0) tell(tx, [userId], 'notification:new', itemOf(row));
  }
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
