import { type Vacancy, addDays, isVerified, withoutSession } from '@fitness/core';
import { idList } from '../../platform/database/lists';
import type { Db, Tables } from '../../platform/database/tables';
import type { ReadContext, Tx } from '../../platform/transaction';
import { republishCards } from '../../domain/chats/posting';
import { type User, lockUser, readUser } from '../../domain/training/users';
import { untallyCheckIn } from '../challenge/challenge';
import { keepReachedGoal } from '../challenge/goal';
import { moveRequest } from '../skips/transitions';
import { findDisplacedSkip } from '../skips/withdrawals';
import { applyPlanChange } from '../training/commands';
import { refuseClosedWeek } from './open-week';
import { settleQuestions } from './questions';
import { readOwnCheckIn, takeDownPhoto } from './remove-photo';
import { countVisitsBefore, renumberVisitsAfter } from './visits';

type CheckInRow = Tables['checkIns'];

/** What could take the place of a counted check-in. */
async function readStandIns(context: ReadContext, { id, userId, date }: CheckInRow) {
  const sameDate = await context.db
    .selectFrom('checkIns')
    .select(['id', 'verdict', 'capturedAtMs', 'timezone'])
    .where((row) => row.and({ userId, date }))
    .where('id', '!=', id)
    .orderBy('capturedAtMs')
    .orderBy('receivedAtMs')
    .execute();
  const checkIns = sameDate.filter(({ verdict }) => isVerified(verdict));
  const skip = await findDisplacedSkip(context, userId, date);
  const others = checkIns.map(({ capturedAtMs, timezone }) => ({ date, capturedAtMs, timezone }));
  return { checkIns, skip, vacancy: { date, others, displacedSkip: skip !== undefined } };
}

/** Null for a check-in that does not count, whose withdrawal changes no day. */
export async function readVacancy(context: ReadContext, userId: string, id: string): Promise<Vacancy | null> {
  const row = await readOwnCheckIn(context.db, userId, id);
  await refuseClosedWeek(context.db, await readUser(context, userId), row.date);
  return row.verdict === 'counted' ? (await readStandIns(context, row)).vacancy : null;
}

/** The author's groups, so that no table goes final meanwhile, and every chat with a card. In a check-in's order. */
async function lockChatsAround(db: Db, { id, userId }: CheckInRow): Promise<void> {
  const chats = await db
    .selectFrom('chatMembers')
    .select('chatId')
    .where('userId', '=', userId)
    .union(db.selectFrom('messages').select('chatId').where('subjectId', '=', id))
    .execute();
  await db
    .selectFrom('chats')
    .select('id')
    .where('id', 'in', idList(chats.map(({ chatId }) => chatId)))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Stores what `withoutSession` makes of the date. */
async function vacate(tx: Tx, { ledger, moment }: User, row: CheckInRow): Promise<void> {
  const { checkIns, skip, vacancy } = await readStandIns(tx, row);
  const { sessions, excusedDates } = withoutSession(ledger.facts, vacancy, moment);
  const session = sessions.find(({ date }) => date === row.date);
  const successor = checkIns.find(
    ({ capturedAtMs, timezone }) => capturedAtMs === session?.capturedAtMs && timezone === session.timezone,
  );

  await keepReachedGoal(tx.db, row.date);
  if (!successor) await untallyCheckIn(tx.db, row.userId, row.date);
  await markWithdrawn(tx, row);
  if (successor) {
    await tx.db.updateTable('checkIns').set({ verdict: 'counted' }).where('id', '=', successor.id).execute();
    await republishCards(tx, 'checkin', successor.id);
  } else if (skip && excusedDates.includes(row.date)) {
    await moveRequest(tx, skip, { status: 'approved', withdrawnBy: null });
  }
}

async function markWithdrawn(tx: Tx, row: CheckInRow): Promise<void> {
  await tx.db
    .updateTable('checkIns')
    .set({ verdict: 'withdrawn', visit: null })
    .where('id', '=', row.id)
    .execute();
  await takeDownPhoto(tx, row);
  await settleQuestions(tx, row, 'You withdrew that check-in.');
  if (!row.placeId) return;
  const nextDay = { ...row, date: addDays(row.date, 1) };
  await renumberVisitsAfter(tx, row, await countVisitsBefore(tx.db, nextDay));
}

/** The row stays, so that its cards can say what happened and a repeat of its id adds nothing. */
export async function withdrawCheckIn(tx: Tx, userId: string, id: string): Promise<void> {
  const user = await lockUser(tx, userId);
  const row = await readOwnCheckIn(tx.db, userId, id);
  if (row.verdict === 'withdrawn') return;
  await lockChatsAround(tx.db, row);
  await refuseClosedWeek(tx.db, user, row.date);

  await (row.verdict === 'counted' ? vacate(tx, user, row) : markWithdrawn(tx, row));
  await applyPlanChange(tx, user);
}
