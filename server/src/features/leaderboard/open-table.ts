import {
  DELETED_USER,
  type DateString,
  type GroupSummary,
  type LeaderboardRow,
  rankContenders,
} from '@fitness/core';
import type { ReadContext, Tx } from '../../platform/transaction';
import { withMarks } from '../../domain/check-ins/marks';
import type { GroupMember, GroupWithMembers } from '../../domain/groups/groups';
import { withFactsOfWeek } from '../../domain/training/facts';
import { contendersIn, mayHaveKeptRows } from './contenders';
import { rankGroup, tableOf } from './table';

type ScoreRow = GroupSummary['scores'][number];

/** Ranks the contenders' rows together with those that deleted accounts left behind. */
async function withDeletedRows<Row extends ScoreRow>(
  { db, nowMs }: ReadContext,
  week: { groupId: string; monday: DateString },
  contenders: GroupMember[],
  rows: Row[],
): Promise<(Row | LeaderboardRow)[]> {
  if (!mayHaveKeptRows(week.monday, nowMs)) return rows;
  const kept = await db
    .selectFrom('keptRows')
    .select(['joinedSeq', 'figures'])
    .where((row) => row.and(week))
    .execute();
  const entries = [
    ...rows.map((row) => ({
      row,
      joinOrder: contenders.find(({ id }) => id === row.userId)?.joinedSeq ?? 0,
    })),
    ...kept.flatMap(({ joinedSeq, figures }) =>
      figures ? { row: JSON.parse(figures) as LeaderboardRow, joinOrder: joinedSeq } : [],
    ),
  ].map(({ row, joinOrder }) => ({
    row,
    joinOrder,
    checkIns: row.checkIns,
    lastCapturedAtMs: row.lastCapturedAtMs,
  }));
  return rankContenders(entries).map(({ row, rank, lostTieBy }) => ({ ...row, rank, lostTieBy }));
}

/** The table of a week that is not yet final. */
export async function readOpenTable(
  context: ReadContext,
  group: GroupWithMembers,
  monday: DateString,
): Promise<LeaderboardRow[]> {
  const contenders = await contendersIn(context, group, monday);
  const members = await Promise.all(contenders.map((member) => withFactsOfWeek(context.db, member, monday)));
  const rows = await withMarks(context.db, group.chatId, monday, tableOf(members, monday));
  return withDeletedRows(context, { groupId: group.id, monday }, contenders, rows);
}

/** Only its ranks and scores, which cost far less. */
export async function readOpenScores(
  context: ReadContext,
  group: GroupWithMembers,
  monday: DateString,
): Promise<ScoreRow[]> {
  const contenders = await contendersIn(context, group, monday);
  const rows = rankGroup(contenders, monday).map((row) => ({ userId: row.member.id, ...row }));
  return withDeletedRows(context, { groupId: group.id, monday }, contenders, rows);
}

/** Leaves only the figures of the row that a user has kept in the group's oldest open week. */
export async function anonymiseKeptRow(tx: Tx, group: GroupWithMembers, userId: string): Promise<void> {
  const { id: groupId, openFrom: monday } = group;
  const row = (await readOpenTable(tx, group, monday)).find((each) => each.userId === userId);
  if (!row) return;
  const figures = JSON.stringify({ ...row, userId: null, displayName: DELETED_USER, avatarUrl: null });
  await tx.db
    .updateTable('keptRows')
    .set({ userId: null, figures })
    .where((kept) => kept.and({ groupId, monday, userId }))
    .execute();
}
