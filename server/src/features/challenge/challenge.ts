import {
  ACTIVE_WITHIN_WEEKS,
  type DateString,
  type RouteResponse,
  addWeeks,
  challengeGoalFor,
  mondayOf,
  reachedGoalOf,
  standingOf,
  sundayOf,
} from '@fitness/core';
import { sql } from 'kysely';
import { type Param, prepared } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/tables';
import type { ReadContext } from '../../platform/transaction';
import { readUser } from '../../domain/training/users';

const SETTLED_COMMUNITY_PEOPLE = 20;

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

/** Call while the check-in still counts: a goal that it helped to reach is fixed first, so that it is never raised. */
export async function untallyCheckIn(db: Db, userId: string, date: DateString): Promise<void> {
  await goalOf(db, mondayOf(date));
  await lowerTallies(db, userId).where('date', '=', date).execute();
}

export async function untallyCheckInsOf(db: Db, userId: string): Promise<void> {
  await lowerTallies(db, userId)
    .where(
      'date',
      'in',
      db
        .selectFrom('checkIns')
        .select('date')
        .where((row) => row.and({ userId, verdict: 'counted' })),
    )
    .execute();
}

/** The community of a week. Someone arrives by signing up or, after a long absence, by checking in. */
function selectActivePeople(db: Db, monday: DateString) {
  const since = addWeeks(monday, -ACTIVE_WITHIN_WEEKS);
  const everyone = db.selectFrom('users').select((user) => [
    'createdAtMs',
    user
      .case()
      .when('createdAtMs', '>=', Date.parse(since))
      .then(user.ref('createdAtMs'))
      .else(
        user
          .selectFrom('checkIns')
          .select((row) => row.fn.min('receivedAtMs').as('first'))
          .whereRef('userId', '=', 'users.id')
          .where('date', '>=', since),
      )
      .end()
      .$castTo<number>()
      .as('arrivedAtMs'),
  ]);
  return db.selectFrom(everyone.as('people')).where('arrivedAtMs', 'is not', null);
}

function countActivePeople(db: Db, monday: DateString): Promise<{ all: number; joinedEarlier: number }> {
  return selectActivePeople(db, monday)
    .select((row) => [
      row.fn.countAll<number>().as('all'),
      row.fn.countAll<number>().filterWhere('createdAtMs', '<', Date.parse(monday)).as('joinedEarlier'),
    ])
    .executeTakeFirstOrThrow();
}

/** Replays the week, since nobody need have looked at the challenge while its goal was met. */
async function findReachedGoal(db: Db, monday: DateString): Promise<number | undefined> {
  const checkIns = await db
    .selectFrom('checkIns')
    .select('receivedAtMs')
    .where('verdict', '=', 'counted')
    .where((row) => row.between('date', monday, sundayOf(monday)))
    .orderBy('receivedAtMs')
    .execute();
  // With as many people as check-ins the goal is out of reach, so later arrivals do not matter.
  const people = await selectActivePeople(db, monday)
    .select('arrivedAtMs')
    .orderBy('arrivedAtMs')
    .limit(checkIns.length)
    .execute();
  return reachedGoalOf(
    people.map(({ arrivedAtMs }) => arrivedAtMs),
    checkIns.map(({ receivedAtMs }) => receivedAtMs),
  );
}

/**
 * A week's goal is fixed when someone first looks at it, so that it does not run away during the week. In a new
 * or small community the week's newcomers may be most of it, so there the goal grows with them until it is reached.
 */
async function goalOf(db: Db, monday: DateString): Promise<number> {
  const stored = await db
    .selectFrom('challenges')
    .select('goal')
    .where('monday', '=', monday)
    .executeTakeFirst();
  if (stored) return stored.goal;
  const people = await countActivePeople(db, monday);
  const growing = challengeGoalFor(people.all);
  const goal = people.joinedEarlier < SETTLED_COMMUNITY_PEOPLE ? await findReachedGoal(db, monday) : growing;
  if (goal === undefined) return growing;
  await db
    .insertInto('challenges')
    .values({ monday, goal })
    .onConflict((row) => row.doNothing())
    .execute();
  return goalOf(db, monday);
}

export async function setGoal(db: Db, monday: DateString, goal: number): Promise<void> {
  await db
    .insertInto('challenges')
    .values({ monday, goal })
    .onConflict((row) => row.column('monday').doUpdateSet({ goal }))
    .execute();
}

export async function readChallenge(
  context: ReadContext,
  userId: string,
): Promise<RouteResponse<'getChallenge'>> {
  const { db } = context;
  const { ledger, moment } = await readUser(context, userId);
  const { id, monday, sessions } = standingOf(ledger, moment).week;
  const { progress } = await db
    .selectFrom('checkInTallies')
    .select(sql<number>`coalesce(sum("count"), 0)`.as('progress'))
    .where((row) => row.between('date', monday, sundayOf(monday)))
    .executeTakeFirstOrThrow();
  return { week: id, goal: await goalOf(db, monday), progress, contribution: sessions };
}
