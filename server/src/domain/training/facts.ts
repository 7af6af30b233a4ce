import { type DateRange, type DateString, type Facts, type RoutineHistory, settle } from '@fitness/core';
import { sql } from 'kysely';
import { type Param, prepared } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/tables';
import type { Tx } from '../../platform/transaction';
import type { User } from './users';

interface FactRow {
  kind: 'session' | 'excused' | 'unanswered' | 'holiday' | 'held';
  date: DateString;
  atMs: number;
  detail: string;
}

const ALL_TIME: DateRange = { from: '0000-01-01', to: '9999-12-31' };

export async function readRoutineHistory(db: Db, userId: string): Promise<RoutineHistory | null> {
  const row = await db.selectFrom('users').select('routine').where('id', '=', userId).executeTakeFirst();
  return row?.routine ? (JSON.parse(row.routine) as RoutineHistory) : null;
}

// One round trip for every kind of fact: this is on the path of each check-in.
const selectFacts = prepared(
  (_, { userId, from, to }: Param<DateRange & { userId: string }>) => sql<FactRow>`
    select 'session' as "kind", "date", "capturedAtMs" as "atMs", "timezone" as "detail" from "checkIns"
      where "userId" = ${userId} and "verdict" = 'counted' and "date" between ${from} and ${to}
    union all
    select case "status" when 'approved' then 'excused' else 'unanswered' end, "date", "expiresAtMs", '' from "skipRequests"
      where "userId" = ${userId} and "status" in ('approved', 'pending', 'expired') and "date" between ${from} and ${to}
    union all
    select 'holiday', "start", 0, "end" from "holidays"
      where "userId" = ${userId} and "end" >= ${from} and "start" <= ${to}
    union all
    select 'held', "date", 0, '' from "heldDays" where "userId" = ${userId} and "date" between ${from} and ${to}
  `,
);

export async function readFacts(
  db: Db,
  userId: string,
  routine: RoutineHistory | null,
  { from, to }: DateRange,
): Promise<Facts> {
  const rows = await selectFacts(db, { userId, from, to });
  const all = (kind: FactRow['kind']): FactRow[] => rows.filter((row) => row.kind === kind);
  return {
    routine,
    sessions: all('session').map(({ date, atMs, detail }) => ({
      date,
      capturedAtMs: atMs,
      timezone: detail,
    })),
    excusedDates: all('excused').map(({ date }) => date),
    unansweredSkips: all('unanswered').map(({ date, atMs }) => ({ date, expiresAtMs: atMs })),
    holidays: all('holiday').map(({ date, detail }) => ({ start: date, end: detail })),
    heldDates: all('held').map(({ date }) => date),
  };
}

export async function readAllFacts(db: Db, userId: string): Promise<Facts> {
  return readFacts(db, userId, await readRoutineHistory(db, userId), ALL_TIME);
}

/** The user with a ledger that has the facts of `monday`'s week, even if that week is long settled. */
export async function withFactsOfWeek<Each extends User>(
  db: Db,
  user: Each,
  monday: DateString,
): Promise<Each> {
  if ((user.ledger.settled?.before ?? monday) <= monday) return user;
  return { ...user, ledger: { settled: null, facts: await readAllFacts(db, user.id) } };
}

const storeLedger = prepared((db, { id, ledger }: Param<{ id: string; ledger: string }>) =>
  db.updateTable('users').set({ ledger }).where('id', '=', id),
);

/** Works a locked user's ledger out again from the tables, keeping the weeks that are already settled. */
export async function refreshLedger({ db }: Tx, user: User): Promise<User> {
  const { settled, facts } = user.ledger;
  const range = { ...ALL_TIME, from: settled?.before ?? ALL_TIME.from };
  const ledger = settle({ settled, facts: await readFacts(db, user.id, facts.routine, range) }, user.moment);
  await storeLedger(db, { id: user.id, ledger: JSON.stringify(ledger) });
  return { ...user, ledger };
}
