import { type DateString, type Facts, type RoutineHistory, settle } from '@fitness/core';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/tables';
import type { Tx } from '../../platform/transaction';
import type { Trainee } from './trainee';

export interface DateRange {
  from: DateString;
  to: DateString;
}

const ALL_TIME: DateRange = { from: '0000-01-01', to: '9999-12-31' };

export async function readRoutineHistory(db: Db, userId: string): Promise<RoutineHistory | null> {
  const row = await db.selectFrom('users').select('routine').where('id', '=', userId).executeTakeFirst();
  return row?.routine ? (JSON.parse(row.routine) as RoutineHistory) : null;
}

export async function readFacts(
  db: Db,
  userId: string,
  routine: RoutineHistory | null,
  { from, to }: DateRange,
): Promise<Facts> {
  const sessions = await db
    .selectFrom('checkIns')
    .select(['date', 'capturedAtMs', 'timezone'])
    .where('userId', '=', userId)
    .where('verdict', '=', sql.lit('counted'))
    .where((row) => row.between('date', from, to))
    .execute();
  return { routine, sessions, excusedDates: [], unansweredSkips: [], holidays: [] };
}

/** Works a locked trainee's ledger out again from the tables, keeping the weeks that are already settled. */
export async function refreshLedger({ db }: Tx, trainee: Trainee): Promise<Trainee> {
  const { settled, facts } = trainee.ledger;
  const range = { ...ALL_TIME, from: settled?.before ?? ALL_TIME.from };
  const ledger = settle(
    { settled, facts: await readFacts(db, trainee.id, facts.routine, range) },
    trainee.moment,
  );
  await db
    .updateTable('users')
    .set({ ledger: JSON.stringify(ledger) })
    .where('id', '=', trainee.id)
    .execute();
  return { ...trainee, ledger };
}
