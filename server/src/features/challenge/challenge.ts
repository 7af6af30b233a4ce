import {
  type DateString,
  type RouteResponse,
  datesOfWeek,
  mondayOf,
  standingOf,
  sundayOf,
} from '@fitness/core';
import { sql } from 'kysely';
import { type Param, prepared } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/tables';
import type { ReadContext } from '../../platform/transaction';
import { type User, readUser } from '../../domain/training/users';
import { goalOf } from './goal';

// A running count keeps the challenge as cheap for a million users as for ten. It is split by the first
// character of the user's id, so that everyone's check-ins do not queue for one row.
const shardOf = (userId: string): string => userId.charAt(0);

const raiseTally = prepared((db, { date, shard }: Param<{ date: DateString; shard: string }>) =>
  db
    .insertInto('checkInTallies')
    .values({ date, shard, count: 1 })
    .onConflict((row) =>
      row.columns(['date', 'shard']).doUpdateSet((eb) => ({ count: eb('checkInTallies.count', '+', 1) })),
    ),
);

export async function tallyCheckIn(db: Db, userId: string, date: DateString): Promise<void> {
  await raiseTally(db, { date, shard: shardOf(userId) });
}

const lowerTallies = (db: Db, userId: string) =>
  db
    .updateTable('checkInTallies')
    .set((row) => ({ count: row('count', '-', 1) }))
    .where('shard', '=', shardOf(userId));

export async function untallyCheckIn(db: Db, userId: string, date: DateString): Promise<void> {
  await lowerTallies(db, userId).where('date', '=', date).execute();
}

async function readProgress(db: Db, monday: DateString): Promise<{ goal: number; progress: number }> {
  const { progress } = await db
    .selectFrom('checkInTallies')
    .select(sql<number>`coalesce(sum("count"), 0)`.as('progress'))
    .where((row) => row.between('date', monday, sundayOf(monday)))
    .executeTakeFirstOrThrow();
  return { goal: await goalOf(db, monday), progress };
}

/** For a deleted account. A recent week that has reached its goal keeps its total, which names nobody. */
export async function untallyCheckInsOf(db: Db, { id: userId, ledger }: User): Promise<void> {
  let dates = db
    .selectFrom('checkIns')
    .select('date')
    .where((row) => row.and({ userId, verdict: 'counted' }));
  for (const monday of new Set(ledger.facts.sessions.map(({ date }) => mondayOf(date)))) {
    const { goal, progress } = await readProgress(db, monday);
    if (progress >= goal) dates = dates.where('date', 'not in', datesOfWeek(monday));
  }
  await lowerTallies(db, userId).where('date', 'in', dates).execute();
}

export async function readChallenge(
  context: ReadContext,
  userId: string,
): Promise<RouteResponse<'getChallenge'>> {
  const { ledger, moment } = await readUser(context, userId);
  const { id, monday, sessions } = standingOf(ledger, moment).week;
  return { week: id, ...(await readProgress(context.db, monday)), contribution: sessions };
}
