import { isDeepStrictEqual } from 'node:util';
import {
  type ParsedRouteRequest,
  type RouteResponse,
  type RoutineHistory,
  changeRoutine,
  startedBy,
} from '@fitness/core';
import { invalid } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { findZoneName } from '../../platform/zones';
import { announceStanding } from '../chats/members';
import { finaliseCrewsOf } from '../leaderboard/finals';
import { awardMedals } from '../medals/medals';
import { readRoutineHistory, refreshLedger } from './facts';
import { planWeeklyReview, reviewAgain } from './reviews';
import { type Trainee, lockTrainee, momentIn, momentOfChangeBy } from './trainee';

/** All that follows from a stored change to a locked trainee's routine, zone or holidays. */
export async function applyPlanChange(tx: Tx, trainee: Trainee): Promise<void> {
  await awardMedals(tx, await refreshLedger(tx, trainee));
  await reviewAgain(tx, [trainee.id]);
  await announceStanding(tx, trainee.id);
}

async function storeRoutine(tx: Tx, trainee: Trainee, routine: RoutineHistory): Promise<void> {
  await tx.db
    .updateTable('users')
    .set({ routine: JSON.stringify(routine) })
    .where('id', '=', trainee.id)
    .execute();
  const { ledger } = trainee;
  await applyPlanChange(tx, { ...trainee, ledger: { ...ledger, facts: { ...ledger.facts, routine } } });
  await planWeeklyReview(tx, trainee.id);
}

export async function saveRoutine(
  tx: Tx,
  userId: string,
  { madeOn, ...routine }: ParsedRouteRequest<'saveRoutine'>['body'],
): Promise<RouteResponse<'saveRoutine'>> {
  const trainee = await lockTrainee(tx, userId);
  const facts = { ...trainee.ledger.facts, routine: await readRoutineHistory(tx.db, userId) };
  const moment = momentOfChangeBy(trainee, madeOn);
  const history = changeRoutine(facts, routine, moment);
  await storeRoutine(tx, trainee, history);
  return { changedOn: isDeepStrictEqual(history, facts.routine) ? null : moment.today };
}

export async function changeZone(tx: Tx, userId: string, typedZone: string): Promise<void> {
  const timezone = findZoneName(typedZone);
  if (!timezone)
    throw invalid('unknown-timezone', 'That is not a time zone. Use a name such as Europe/Berlin.');

  const trainee = await lockTrainee(tx, userId);
  await finaliseCrewsOf(tx, userId);
  const routine = await readRoutineHistory(tx.db, userId);
  // Weeks that closed in the old zone stay closed. Before a routine is set, there are none.
  const openFrom = routine && trainee.moment.openFrom;
  await tx.db.updateTable('users').set({ timezone, openFrom }).where('id', '=', userId).execute();
  if (!routine) return;

  const moment = momentIn(timezone, openFrom, tx.nowMs);
  const isTodayOpen = moment.today >= moment.openFrom;
  await storeRoutine(
    tx,
    { ...trainee, timezone, moment },
    isTodayOpen ? startedBy(routine, moment.today) : routine,
  );
}
