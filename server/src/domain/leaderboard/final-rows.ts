import { randomUUID } from 'node:crypto';
import { DELETED_USER, type DateString, type LeaderboardRow, type Winner, weekIdOf } from '@fitness/core';
import type { SelectQueryBuilder } from 'kysely';
import { idList } from '../../platform/database/lists';
import { type Param, prepared } from '../../platform/database/prepared';
import type { Db, Tables } from '../../platform/database/tables';

type Figures = Omit<LeaderboardRow, 'userId' | 'displayName' | 'avatarUrl'>;
type FinalRow = Tables['finalRows'] & { displayName: string | null; avatarUrl: string | null };

// Names are joined in when read, so that a deleted account leaves its figures and nothing else.
function selectFinalRows(db: Db): SelectQueryBuilder<Tables, 'finalRows', FinalRow> {
  return db
    .selectFrom('finalRows')
    .leftJoin('users', 'users.id', 'userId')
    .selectAll('finalRows')
    .select(['displayName', 'avatarUrl']);
}

function rowOf({ userId, displayName, avatarUrl, figures }: FinalRow): LeaderboardRow {
  return { userId, displayName: displayName ?? DELETED_USER, avatarUrl, ...(JSON.parse(figures) as Figures) };
}

/** Returns the id of the win, or null for a week in which nobody scored. */
export async function storeFinalTable(
  db: Db,
  groupId: string,
  monday: DateString,
  table: LeaderboardRow[],
): Promise<string | null> {
  const rows = table.map(({ userId, displayName: _name, avatarUrl: _avatar, ...figures }, position) => ({
    groupId,
    monday,
    position,
    userId,
    winId: figures.rank === 1 ? randomUUID() : null,
    figures: JSON.stringify(figures),
  }));
  if (rows.length > 0) await db.insertInto('finalRows').values(rows).execute();
  return rows[0]?.winId ?? null;
}

export async function readFinalTable(db: Db, groupId: string, monday: DateString): Promise<LeaderboardRow[]> {
  const rows = await selectFinalRows(db)
    .where((row) => row.and({ groupId, monday }))
    .orderBy('position')
    .execute();
  return rows.map(rowOf);
}

const selectWinners = prepared((db, winIds: Param<string[]>) =>
  selectFinalRows(db).where('winId', 'in', winIds),
);

export async function readWinners(db: Db, winIds: string[]): Promise<Winner[]> {
  const rows = await selectWinners(db, idList(winIds));
  return rows.map((row) => {
    const { userId, displayName, checkIns, marks } = rowOf(row);
    return { id: row.winId ?? '', week: weekIdOf(row.monday), userId, displayName, checkIns, marks };
  });
}

const selectWins = prepared((db, { groupId, monday }: Param<{ groupId: string; monday: DateString }>) =>
  db
    .selectFrom('finalRows')
    .select((row) => ['userId', row.fn.countAll<number>().as('wins')])
    .where('groupId', '=', groupId)
    .where('winId', 'is not', null)
    .where('monday', '<=', monday)
    .groupBy('userId'),
);

/** By user, up to and including the week of `monday`. */
export async function countWins(
  db: Db,
  groupId: string,
  monday: DateString,
): Promise<Map<string | null, number>> {
  const rows = await selectWins(db, { groupId, monday });
  return new Map(rows.map(({ userId, wins }) => [userId, wins]));
}
