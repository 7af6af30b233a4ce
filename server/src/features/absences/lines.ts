import { HOUR_MS, addDays, formatSpan, isOnHoliday, isPaused } from '@fitness/core';
import { flagOf } from '../../platform/database/tables';
import { type Job, schedule } from '../../platform/jobs';
import { trySpending } from '../../platform/rate-limits';
import type { Tx } from '../../platform/transaction';
import { instantIn } from '../../platform/zones';
import { postLine } from '../../domain/chats/posting';
import { readPairings } from '../../domain/partners/pairings';
import { type User, findUser, lockUser } from '../../domain/training/users';

/** Past this, partners hear only how things stand at the end of the hour. */
const CHANGES_TOLD_PER_HOUR = 4;

const ABSENCES = [
  { column: 'toldAway', begun: 'is on holiday', ended: 'is back from holiday' },
  { column: 'toldPaused', begun: 'has paused their routine', ended: 'has resumed their routine' },
] as const;

const markTold = ({ db }: Tx, { id: userId }: User) =>
  db
    .updateTable('holidays')
    .set({ untold: 0 })
    .where((row) => row.and({ userId, untold: 1 }));

/** For a holiday that was over before it could be told: it arrived late, its line had to wait, or the server was off. */
async function postMissedHolidays(tx: Tx, user: User): Promise<void> {
  const over = await markTold(tx, user)
    .where('end', '<', user.moment.today)
    .returning(['start', 'end'])
    .execute();
  for (const holiday of over) {
    for (const { chatId } of await readPairings(tx.db, user.id))
      await postLine(tx, chatId, user, `was on holiday, ${formatSpan(holiday)}`);
  }
}

/** Brings each partner's chat up to how things stand now. Returns false if that has to wait. */
async function postChanges(tx: Tx, user: User): Promise<boolean> {
  const { id, ledger, moment } = user;
  const now = {
    toldAway: flagOf(isOnHoliday(ledger, moment)),
    toldPaused: flagOf(isPaused(ledger.facts.routine)),
  };
  const behind = await tx.db
    .selectFrom('partners')
    .select(['chatId', 'toldAway', 'toldPaused'])
    .where('userId', '=', id)
    .where((row) => row.not(row.and(now)))
    .orderBy('chatId')
    .execute();
  if (behind.length === 0) return true;
  const budget = { key: `absence-lines:${id}`, limit: CHANGES_TOLD_PER_HOUR, windowMs: HOUR_MS };
  if (!(await trySpending(tx, [budget]))) return false;

  for (const told of behind) {
    for (const { column, begun, ended } of ABSENCES)
      if (told[column] !== now[column]) await postLine(tx, told.chatId, user, now[column] ? begun : ended);
  }
  await tx.db.updateTable('partners').set(now).where('userId', '=', id).execute();
  return true;
}

/** The user's next midnight at which a holiday begins or ends. */
function nextChangeMs({ ledger, moment, timezone }: User): number | undefined {
  const [date] = ledger.facts.holidays
    .flatMap(({ start, end }) => [start, addDays(end, 1)])
    .filter((each) => each > moment.today)
    .sort();
  return date === undefined ? undefined : instantIn(timezone, date, '00:00');
}

/**
 * Gives a locked user's partners a line for a holiday or a pause that has begun or ended. No line looks ahead,
 * since it would say when a home will be empty.
 */
export async function postAbsenceLines(tx: Tx, user: User): Promise<void> {
  if (user.ledger.facts.holidays.length > 0) await postMissedHolidays(tx, user);
  const nextHourMs = tx.nowMs - (tx.nowMs % HOUR_MS) + HOUR_MS;
  const isTold = await postChanges(tx, user);
  if (isTold && isOnHoliday(user.ledger, user.moment))
    await markTold(tx, user).where('start', '<=', user.moment.today).execute();
  const dueAtMs = isTold ? nextChangeMs(user) : nextHourMs;
  if (dueAtMs) await schedule(tx.db, absenceLinesJob.kind, [user.id], dueAtMs);
}

export const absenceLinesJob: Job = {
  kind: 'absence-lines',
  async run(tx, userId) {
    if (await findUser(tx, userId)) await postAbsenceLines(tx, await lockUser(tx, userId));
  },
};
