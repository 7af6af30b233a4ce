import {
  ACTIVE_WITHIN_WEEKS,
  type DateString,
  addWeeks,
  challengeGoalFor,
  mondayOf,
  reachedGoalOf,
  sundayOf,
} from '@fitness/core';
import type { Db } from '../../platform/database/tables';

const SETTLED_COMMUNITY_PEOPLE = 20;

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
    // Dates are indexed under their user. Without this, every check-in ever made would be read.
    .where('userId', 'in', db.selectFrom('users').select('id'))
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
export async function goalOf(db: Db, monday: DateString): Promise<number> {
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

/** Call before a check-in stops counting, since a replay without it could miss that the goal was reached. */
export async function keepReachedGoal(db: Db, date: DateString): Promise<void> {
  await goalOf(db, mondayOf(date));
}

export async function setGoal(db: Db, monday: DateString, goal: number): Promise<void> {
  await db
    .insertInto('challenges')
    .values({ monday, goal })
    .onConflict((row) => row.column('monday').doUpdateSet({ goal }))
    .execute();
}
