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
import { announceStanding } from '../../domain/chats/members';
import { readRoutineHistory, refreshLedger } from '../../domain/training/facts';
import { planWeeklyReview, reviewAgain } from '../../domain/training/reviews';
import { type User, lockUser, momentIn, momentOfChangeBy } from '../../domain/training/users';
import { postAbsenceLines } from '../absences/lines';
import { finaliseGroupsOf } from '../leaderboard/finals';
import { planReminderMail } from '../mail/reminders';
import { awardMedals } from '../medals/medals';

/** All that follows from a stored change to a locked user's routine, zone or holidays. */
export async function applyPlanChange(tx: Tx, user: User): Promise<void> {
  const changed = await refreshLedger(tx, user);
  await awardMedals(tx, changed);
  await postAbsenceLines(tx, changed);
  await reviewAgain(tx, [user.id]);
  await announceStanding(tx, user.id);
}

async function storeRoutine(tx: Tx, user: User, routine: RoutineHistory): Promise<void> {
  await tx.db
    .updateTable('users')
    .set({ routine: JSON.stringify(routine) })
    .where('id', '=', user.id)
    .execute();
  const { ledger } = user;
  const changed = { ...user, ledger: { ...ledger, facts: { ...ledger.facts, routine } } };
  await applyPlanChange(tx, changed);
  await planReminderMail(tx, changed);
  await planWeeklyReview(tx, user.id);
}

export async function saveRoutine(
  tx: Tx,
  userId: string,
  { madeOn, ...routine }: ParsedRouteRequest<'saveRoutine'>['body'],
): Promise<RouteResponse<'saveRoutine'>> {
  const user = await lockUser(tx, userId);
  const facts = { ...user.ledger.facts, routine: await readRoutineHistory(tx.db, userId) };
  const moment = momentOfChangeBy(user, madeOn);
  const history = changeRoutine(facts, routine, moment);
  await storeRoutine(tx, user, history);
  return {
    changedOn: isDeepStrictEqual(history, facts.routine) ? null : moment.today,
    targetFrom: history.targets.at(-1)?.from ?? history.startedOn,
  };
}

export async function changeZone(tx: Tx, userId: string, typedZone: string): Promise<void> {
  const timezone = findZoneName(typedZone);
  if (!timezone)
    throw invalid('unknown-timezone', 'That is not a time zone. Use a name such as Europe/Berlin.');

  const user = await lockUser(tx, userId);
  await finaliseGroupsOf(tx, userId);
  const routine = await readRoutineHistory(tx.db, userId);
  // Weeks that closed in the old zone stay closed. Before a routine is set, there are none.
  const openFrom = routine && user.moment.openFrom;
  await tx.db.updateTable('users').set({ timezone, openFrom }).where('id', '=', userId).execute();
  if (!routine) return;

  const moment = momentIn(timezone, openFrom, tx.nowMs);
  await storeRoutine(tx, { ...user, timezone, moment }, startedBy(routine, moment));
}
