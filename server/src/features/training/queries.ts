import {
  type CalendarDay,
  type DateRange,
  type DateString,
  type Home,
  type RouteResponse,
  type StreakMakeup,
  type Week,
  addDays,
  addWeeks,
  calendarDaysOf,
  isWithin,
  laterOf,
  mondayOf,
  mondaysIn,
  standingOf,
  streakMakeupOf,
  weekOf,
  wholeWeeksOf,
} from '@fitness/core';
import { notFound } from '../../platform/refusal';
import type { ReadContext } from '../../platform/transaction';
import { offsetsAround } from '../../platform/zones';
import { findPairing } from '../../domain/partners/pairings';
import { readAllFacts, readFacts, readRoutineHistory } from '../../domain/training/facts';
import { type User, readUser } from '../../domain/training/users';

export async function readHome(context: ReadContext, userId: string): Promise<Home> {
  const { ledger, moment, timezone } = await readUser(context, userId);
  const { today, streak, week, risk } = standingOf(ledger, moment);
  return {
    today,
    atRisk: risk !== null,
    streak,
    week,
    ledger,
    openFrom: moment.openFrom,
    timezone,
    offsets: offsetsAround(timezone, context.nowMs),
  };
}

/** The whole weeks that a range touches, oldest first. */
async function readWeeks({ db }: ReadContext, { id, moment }: User, range: DateRange): Promise<Week[]> {
  const facts = await readFacts(db, id, await readRoutineHistory(db, id), wholeWeeksOf(range));
  return mondaysIn(range).map((monday) => weekOf(facts, monday, moment));
}

export async function readCalendar(
  context: ReadContext,
  userId: string,
  range: DateRange,
): Promise<CalendarDay[]> {
  const weeks = await readWeeks(context, await readUser(context, userId), range);
  return weeks.flatMap(calendarDaysOf).filter(({ date }) => isWithin(date, range));
}

export async function readPastWeeks(
  context: ReadContext,
  userId: string,
  { before, limit }: { before?: DateString; limit: number },
): Promise<RouteResponse<'listWeeks'>> {
  const user = await readUser(context, userId);
  const { today } = user.moment;
  const endMonday = mondayOf(before && before < today ? before : today);
  const firstMonday = mondayOf(user.ledger.facts.routine?.startedOn ?? today);
  const from = laterOf(firstMonday, addWeeks(endMonday, -limit));
  if (from >= endMonday) return { weeks: [], nextBefore: null };

  const weeks = await readWeeks(context, user, { from, to: addDays(endMonday, -1) });
  return { weeks: weeks.reverse(), nextBefore: from > firstMonday ? from : null };
}

export async function readStreakMakeup(
  context: ReadContext,
  viewerId: string,
  userId: string,
): Promise<StreakMakeup> {
  const { db } = context;
  const noSuchPartner = (): Error => notFound('partner');
  if (userId !== viewerId && !(await findPairing(db, viewerId, userId))) throw noSuchPartner();
  const { moment } = await readUser(context, userId, noSuchPartner);
  return streakMakeupOf(await readAllFacts(db, userId), moment);
}
