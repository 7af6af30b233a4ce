import { type DateString, addWeeks, firstChangeableDate } from '@fitness/core';
import type { Db } from '../../platform/database/tables';
import type { ReadContext } from '../../platform/transaction';
import { wallClockIn } from '../../platform/zones';
import {
  type GroupMember,
  type GroupWithMembers,
  MEMBER_COLUMNS,
  memberOf,
} from '../../domain/groups/groups';

/** No Sunday ends sooner than here. */
const EARLIEST_ZONE = 'Pacific/Kiritimati';

export const mayHaveKeptRows = (monday: DateString, nowMs: number): boolean =>
  wallClockIn(EARLIEST_ZONE, nowMs).date >= addWeeks(monday, 1);

/** Call as a member goes, with the group's due weeks finalised. A week that they saw out keeps their row. */
export async function keepRow(
  db: Db,
  { id: groupId, openFrom: monday }: GroupWithMembers,
  { id: userId, moment, joinedSeq, joinedOn }: GroupMember,
): Promise<void> {
  const nextMonday = addWeeks(monday, 1);
  if (joinedOn >= nextMonday || firstChangeableDate(moment) < nextMonday) return;
  await db
    .insertInto('keptRows')
    .values({ groupId, monday, userId, joinedSeq, joinedOn })
    .onConflict((row) => row.doNothing())
    .execute();
}

/**
 * Whom a week that is not yet final ranks: the members, and those whose row was kept. A kept row follows its user's
 * ledger, so a check-in from Sunday that arrives after their removal still scores.
 */
export async function contendersIn(
  { db, nowMs }: ReadContext,
  { id: groupId, members }: GroupWithMembers,
  monday: DateString,
): Promise<GroupMember[]> {
  if (!mayHaveKeptRows(monday, nowMs)) return members;
  const rows = await db
    .selectFrom('keptRows')
    .innerJoin('users', 'users.id', 'userId')
    .select(MEMBER_COLUMNS)
    .where((row) => row.and({ groupId, monday }))
    .execute();
  const kept = rows.map((row) => memberOf(row, nowMs));
  // Someone who has come back is ranked as they first joined.
  return [...kept, ...members.filter((member) => !kept.some(({ id }) => id === member.id))];
}

/** The week that has just become final keeps its own, for a reader who found it still open a moment ago. */
export async function forgetRowsKeptBefore(db: Db, groupId: string, monday: DateString): Promise<void> {
  await db.deleteFrom('keptRows').where('groupId', '=', groupId).where('monday', '<', monday).execute();
}
