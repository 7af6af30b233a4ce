import {
  type DateString,
  type Holiday,
  type RouteResponse,
  firstChangeableDate,
  holidayProblemOf,
  standingOf,
} from '@fitness/core';
import type { Db } from '../../platform/database/tables';
import { conflict, idTaken, invalid, notFound } from '../../platform/refusal';
import type { Reading, Tx } from '../../platform/transaction';
import { applyPlanChange } from '../training/commands';
import { reachingBackTo } from '../training/facts';
import { lockTrainee, readTrainee } from '../training/trainee';

export function readHolidays(db: Db, userId: string): Promise<Holiday[]> {
  return db
    .selectFrom('holidays')
    .select(['id', 'start', 'end'])
    .where('userId', '=', userId)
    .orderBy('end', 'desc')
    .execute();
}

function findHoliday(db: Db, userId: string, id: string): Promise<Holiday | undefined> {
  return db
    .selectFrom('holidays')
    .select(['id', 'start', 'end'])
    .where((row) => row.and({ id, userId }))
    .executeTakeFirst();
}

export async function bookHoliday(tx: Tx, userId: string, holiday: Holiday): Promise<void> {
  const trainee = await lockTrainee(tx, userId);
  if (await findHoliday(tx.db, userId, holiday.id)) return;
  const problem = holidayProblemOf(holiday, trainee.ledger.facts.holidays, trainee.moment);
  if (problem) throw invalid(problem.code, problem.message);

  await tx.db
    .insertInto('holidays')
    .values({ ...holiday, userId })
    .onConflict((row) => row.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(idTaken);
  await applyPlanChange(tx, trainee);
}

/** `on` is the day on which the user ended it, for a request that waited on a phone with no connection. */
export async function endHoliday(tx: Tx, userId: string, id: string, on?: DateString): Promise<void> {
  const trainee = await lockTrainee(tx, userId);
  const holiday = await findHoliday(tx.db, userId, id);
  if (!holiday) throw notFound('holiday');
  const today = firstChangeableDate(trainee.moment);
  const end = on && on < today ? on : today;
  if (holiday.start > end)
    throw conflict('holiday-not-begun', 'That holiday has not begun. Delete it instead.');
  if (holiday.end <= end) return;

  await tx.db.updateTable('holidays').set({ end }).where('id', '=', id).execute();
  await applyPlanChange(tx, await reachingBackTo(tx.db, trainee, end));
}

export async function deleteHoliday(tx: Tx, userId: string, id: string): Promise<void> {
  const trainee = await lockTrainee(tx, userId);
  const holiday = await findHoliday(tx.db, userId, id);
  if (!holiday) return;
  await tx.db.deleteFrom('holidays').where('id', '=', id).execute();
  // Only this and a late ending can reach into settled weeks.
  await applyPlanChange(tx, await reachingBackTo(tx.db, trainee, holiday.start));
}

export async function previewRemoval(
  source: Reading,
  userId: string,
  id: string,
): Promise<RouteResponse<'previewHolidayRemoval'>> {
  const holiday = await findHoliday(source.db, userId, id);
  if (!holiday) throw notFound('holiday');
  const { ledger, moment } = await reachingBackTo(
    source.db,
    await readTrainee(source, userId),
    holiday.start,
  );
  const facts = {
    ...ledger.facts,
    holidays: ledger.facts.holidays.filter(({ start }) => start !== holiday.start),
  };
  return {
    streak: standingOf(ledger, moment).streak.current,
    streakIfDeleted: standingOf({ ...ledger, facts }, moment).streak.current,
  };
}
