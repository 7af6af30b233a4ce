import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Db, Tables } from '../../platform/database/tables';
import { settleAlert } from '../notifications/inbox';

export const requestAlertKey = (fromId: string): string => `partner-requested:${fromId}`;

/** Their alerts stop asking for an answer too. */
export async function dropRequests(
  db: Db,
  which: ExpressionOrFactory<Tables, 'partnerRequests', SqlBool>,
): Promise<void> {
  const dropped = await db.deleteFrom('partnerRequests').where(which).returning(['fromId', 'toId']).execute();
  for (const { fromId, toId } of dropped)
    await settleAlert(db, {
      userId: toId,
      key: requestAlertKey(fromId),
      body: 'That request is no longer open.',
    });
}

export function dropRequestsBetween(db: Db, userId: string, otherId: string): Promise<void> {
  return dropRequests(db, (row) =>
    row.or([row.and({ fromId: userId, toId: otherId }), row.and({ fromId: otherId, toId: userId })]),
  );
}
