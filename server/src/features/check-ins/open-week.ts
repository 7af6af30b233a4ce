import { type DateString, mondayOf } from '@fitness/core';
import type { Db } from '../../platform/database/tables';
import { conflict } from '../../platform/refusal';
import type { User } from '../../domain/training/users';

/**
 * A command that began just before 06:00 may get its chat's lock only after the table was stored. So call this with
 * the lock held: a week is also closed once a final table has scored its author.
 */
export async function refuseClosedWeek(db: Db, author: User, date: DateString): Promise<void> {
  const finalRow = db
    .selectFrom('finalRows')
    .select('groupId')
    .where((row) => row.and({ userId: author.id, monday: mondayOf(date) }));
  if (date < author.moment.openFrom || (await finalRow.executeTakeFirst()))
    throw conflict('week-closed', 'That week has closed, so its check-ins can no longer be withdrawn.');
}
