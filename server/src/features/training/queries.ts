import {
  type CalendarDay,
  type DateRange,
  type DateString,
  type Home,
  type RouteResponse,
  type Week,
  addDays,
  addWeeks,
  calendarDaysOf,
  isWithin,
  laterOf,
  mondayOf,
  mondaysIn,
  standingOf,
  weekOf,
  wholeWeeksOf,
} from '@fitness/core';
import type { Reading } from '../../platform/transaction';
import { offsetsAround } from '../../platform/zones';
import { readFacts, readRoutineHistory } from './facts';
import { type Trainee, readTrainee } from './trainee';

export async function readHome(source: Reading, userId: string): Promise<Home> {
  const { ledger, moment, timezone } = await readTrainee(source, userId);
  const { today, streak, week, risk } = standingOf(ledger, moment);
  return {
    today,
    atRisk: risk !== null,
    streak,
    week,
    ledger,
    openFrom: moment.openFrom,
    timezone,
    offsets: offsetsAround(timezone, source.nowMs),
  };
}

/** The whole weeks that a range touches, oldest first. */
async function readWeeks({ db }: Reading, { id, moment }: Trainee, range: DateRange): Promise<Week[]> {
  const facts = await readFacts(db, id, await readRoutineHistory(db, id), wholeWeeksOf(range));
  return mondaysIn(range).map((monday) => weekOf(facts, monday, moment));
}

export async function readCalendar(
  source: Reading,
  userId: string,
  range: DateRange,
): Promise<CalendarDay[]> {
  const weeks = await readWeeks(source, await readTrainee(source, userId), range);
  return weeks.flatMap(calendarDaysOf).filter(({ date }) => isWithin(date, range));
}

export async function readPastWeeks(
  source: Reading,
  userId: string,
  { before, limit }: { before?: DateString; limit: number },
): Promise<RouteResponse<'listWeeks'>> {
  const trainee = await readTrainee(source, userId);
  const { today } = trainee.moment;
  const endMonday = mondayOf(before && before < today ? before : today);
  const firstMonday = mondayOf(trainee.ledger.facts.routine?.startedOn ?? today);
  const from = laterOf(firstMonday, addWeeks(endMonday, -limit));
  if (from >= endMonday) return { weeks: [], nextBefore: null };

  const weeks = await readWeeks(source, trainee, { from, to: addDays(endMonday, -1) });
  return { weeks: weeks.reverse(), nextBefore: from > firstMonday ? from : null };
}
