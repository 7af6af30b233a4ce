import {
  type DateString,
  type Holiday,
  type ParsedRouteRequest,
  type RouteResponse,
  firstChangeableDate,
  holidayProblemOf,
  standingOf,
  stillBookable,
} from '@fitness/core';
import type { Db } from '../../platform/database/tables';
import { conflict, idTaken, invalid, notFound } from '../../platform/refusal';
import type { ReadContext, Tx } from '../../platform/transaction';
import { withFactsOfWeek } from '../../domain/training/facts';
import { lockUser, momentOfChangeBy, readUser } from '../../domain/training/users';
import { withdrawForHoliday } from '../skips/withdrawals';
import { applyPlanChange } from '../training/commands';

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

export async function bookHoliday(
  tx: Tx,
  userId: string,
  { madeOn, ...asked }: ParsedRouteRequest<'bookHoliday'>['body'],
): Promise<Holiday> {
  const user = await lockUser(tx, userId);
  const earlier = await findHoliday(tx.db, userId, asked.id);
  if (earlier) return earlier;
  const moment = momentOfChangeBy(user, madeOn);
  const holiday = stillBookable(asked, moment, madeOn);
  const problem = holidayProblemOf(holiday, user.ledger.facts.holidays, moment);
  if (problem) throw invalid(problem.code, problem.message);

  await tx.db
    .insertInto('holidays')
    .values({ ...holiday, userId, untold: 1 })
    .onConflict((row) => row.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(idTaken);
  await withdrawForHoliday(tx, userId, holiday);
  await applyPlanChange(tx, user);
  return holiday;
}

/** `on` is the day on which the user ended it, for a request that waited on a phone with no connection. */
export async function endHoliday(tx: Tx, userId: string, id: string, on?: DateString): Promise<void> {
  const user = await lockUser(tx, userId);
  const holiday = await findHoliday(tx.db, userId, id);
  if (!holiday) throw notFound('holiday');
  const today = firstChangeableDate(user.moment);
  const end = on && on < today ? on : today;
  if (holiday.start > today)
    throw conflict('holiday-not-begun', 'That holiday has not begun. Delete it instead.');
  // Its booking arrived late too, and kept only days that the user has since given up.
  if (holiday.start > end) return deleteHoliday(tx, userId, id);
  if (holiday.end <= end) return;

  await tx.db.updateTable('holidays').set({ end }).where('id', '=', id).execute();
  await applyPlanChange(tx, await withFactsOfWeek(tx.db, user, end));
}

export async function deleteHoliday(tx: Tx, userId: string, id: string): Promise<void> {
  const user = await lockUser(tx, userId);
  const holiday = await findHoliday(tx.db, userId, id);
  if (!holiday) return;
  await tx.db.deleteFrom('holidays').where('id', '=', id).execute();
  // Only this and a late ending can reach into settled weeks.
  await applyPlanChange(tx, await withFactsOfWeek(tx.db, user, holiday.start));
}

export async function previewRemoval(
  context: ReadContext,
  userId: string,
  id: string,
): Promise<RouteResponse<'previewHolidayRemoval'>> {
  const holiday = await findHoliday(context.db, userId, id);
  if (!holiday) throw notFound('holiday');
  const { ledger, moment } = await withFactsOfWeek(
    context.db,
    await readUser(context, userId),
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
