import {
  type DateRange,
  type DateString,
  type LeaderboardRow,
  NEW_PLACE_VISITS,
  sundayOf,
} from '@fitness/core';
import { idList } from '../../platform/database/lists';
import { type Param, prepared } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/tables';

const selectMarks = prepared(
  (db, { chatId, userIds, from, to }: Param<DateRange & { chatId: string; userIds: string[] }>) =>
    db
      .selectFrom('checkIns')
      .select((row) => {
        const sessions = row.fn.countAll<number>();
        const questions = row
          .selectFrom('messages')
          .innerJoin('questions', 'messageId', 'messages.id')
          .select('messageId')
          .whereRef('subjectId', '=', 'checkIns.id')
          .where('chatId', '=', chatId);
        return [
          'userId',
          sessions.filterWhere(row.exists(questions)).as('questioned'),
          sessions.filterWhere('photoKey', 'is', null).as('photosRemoved'),
          sessions.filterWhere('visit', '<=', NEW_PLACE_VISITS).as('atNewPlace'),
          sessions.filterWhere('placeId', 'is', null).as('unregistered'),
        ];
      })
      .where('userId', 'in', userIds)
      .where('verdict', '=', 'counted')
      .where((row) => row.between('date', from, to))
      .groupBy('userId'),
);

/** Adds what stands out about the check-ins behind each row. Only questions from this group's chat are among them. */
export async function withMarks<Row extends Pick<LeaderboardRow, 'userId' | 'marks'>>(
  db: Db,
  chatId: string,
  monday: DateString,
  rows: Row[],
): Promise<Row[]> {
  const userIds = idList(rows.flatMap(({ userId }) => userId ?? []));
  const found = await selectMarks(db, { chatId, userIds, from: monday, to: sundayOf(monday) });
  const marksOf = new Map<string | null, Row['marks']>(found.map(({ userId, ...marks }) => [userId, marks]));
  return rows.map((row) => ({ marks: marksOf.get(row.userId), ...row }));
}
