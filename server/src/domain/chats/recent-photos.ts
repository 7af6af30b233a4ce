import { type CheckIn, addDays, utcDateOf } from '@fitness/core';
import { idList } from '../../platform/database/lists';
import { type Param, prepared } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/tables';
import { SHARED_CHECK_IN_COLUMNS, checkInOf } from '../check-ins/views';
import { isVisibleToMember } from './queries';

export interface PhotoCard {
  messageId: string;
  chatId: string;
  checkIn: CheckIn;
}

const selectPhotoCards = prepared(
  (
    db,
    {
      viewerId,
      authorIds,
      from,
      afterMs,
    }: Param<{ viewerId: string; authorIds: string[]; from: string; afterMs: number }>,
  ) =>
    db
      .selectFrom('checkIns')
      .innerJoin('messages', 'messages.subjectId', 'checkIns.id')
      .select(['messages.id as messageId', 'messages.chatId'])
      .select(SHARED_CHECK_IN_COLUMNS.map((column) => `checkIns.${column}` as const))
      .where('checkIns.userId', 'in', authorIds)
      .where('date', '>=', from)
      .where('capturedAtMs', '>', afterMs)
      .where('photoKey', 'is not', null)
      .where('type', '=', 'checkin')
      .where(({ exists, selectFrom }) =>
        exists(
          selectFrom('chatMembers')
            .select('chatMembers.chatId')
            .where('chatMembers.userId', '=', viewerId)
            .where(isVisibleToMember),
        ),
      )
      .orderBy('capturedAtMs', 'desc')
      .orderBy('checkIns.id'),
);

/** These authors' cards that the viewer can see, with a photo taken after an instant. Newest first. */
export async function readPhotoCards(
  db: Db,
  viewerId: string,
  authorIds: string[],
  afterMs: number,
): Promise<PhotoCard[]> {
  if (authorIds.length === 0) return [];
  // Lets the index on dates do the work. No zone is more than a day behind UTC.
  const from = addDays(utcDateOf(afterMs), -1);
  const rows = await selectPhotoCards(db, {
    viewerId,
    authorIds: idList([...new Set(authorIds)]),
    from,
    afterMs,
  });
  return rows.map((row) => ({ messageId: row.messageId, chatId: row.chatId, checkIn: checkInOf(row) }));
}
