import type { CheckIn, DateRange } from '@fitness/core';
import type { ExpressionBuilder, ExpressionWrapper, SqlBool } from 'kysely';
import { type Param, prepared } from '../../platform/database/prepared';
import type { Db, Tables } from '../../platform/database/tables';
import { SHARED_CHECK_IN_COLUMNS, checkInOf } from '../check-ins/views';
import { isVisibleToMember } from './queries';

type CheckInFilter = (
  row: ExpressionBuilder<Tables, 'checkIns'>,
) => ExpressionWrapper<Tables, 'checkIns', SqlBool>;

/** A check-in is seen by its author, and by current members of a chat that it was posted in since they joined. */
export function isVisibleTo(viewerId: string | Param<string>): CheckInFilter {
  return (row) =>
    row.or([
      row('checkIns.userId', '=', viewerId),
      row.exists(
        row
          .selectFrom('messages')
          .innerJoin('chatMembers', (join) => join.on(isVisibleToMember))
          .select('messages.id')
          .whereRef('subjectId', '=', 'checkIns.id')
          .where('type', '=', 'checkin')
          .where('chatMembers.userId', '=', viewerId),
      ),
    ]);
}

const selectVisible = prepared(
  (db, { viewerId, authorId, from, to }: Param<DateRange & { viewerId: string; authorId: string }>) =>
    db
      .selectFrom('checkIns')
      .select(SHARED_CHECK_IN_COLUMNS)
      .where('userId', '=', authorId)
      .where((row) => row.between('date', from, to))
      .where(isVisibleTo(viewerId))
      .orderBy('capturedAtMs')
      .orderBy('id'),
);

/** Oldest first. */
export async function readVisibleCheckIns(
  db: Db,
  viewerId: string,
  authorId: string,
  { from, to }: DateRange,
): Promise<CheckIn[]> {
  return (await selectVisible(db, { viewerId, authorId, from, to })).map(checkInOf);
}
