import {
  type CheckInInput,
  FUTURE_TOLERANCE_MS,
  type RouteResponse,
  SEND_WINDOW_MS,
  UNKNOWN_PLACE,
  isVerified,
  judgeCheckIn,
} from '@fitness/core';
import { countToday, countTowardLimit, overDailyLimit } from '../../platform/daily-limits';
import { lockThenRead } from '../../platform/database/lock-then-read';
import { type Param, firstOrThrow, prepared } from '../../platform/database/prepared';
import { type Tables, flagOf } from '../../platform/database/tables';
import { idTaken, invalid } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { wallClockIn } from '../../platform/zones';
import { republishCards } from '../../domain/chats/posting';
import { checkInOf } from '../../domain/check-ins/views';
import { refreshLedger } from '../../domain/training/facts';
import { type User, lockUser } from '../../domain/training/users';
import { tallyCheckIn } from '../challenge/challenge';
import { keepReachedGoal } from '../challenge/goal';
import { alertOvertaken } from '../leaderboard/overtaking';
import { awardMedals } from '../medals/medals';
import { claimPhoto } from '../photos/uploads';
import { type SavedPlace, readPlaces } from '../places/places';
import { withdrawForTraining } from '../skips/withdrawals';
import { shareCheckIn } from './sharing';
import { countVisitsBefore, renumberVisitsAfter } from './visits';

type CheckInRow = Tables['checkIns'];
type Answer = RouteResponse<'createCheckIn'>;

function answerOf({ id, date, firstVerdict }: Pick<CheckInRow, 'id' | 'date' | 'firstVerdict'>): Answer {
  return {
    id,
    date,
    verified: isVerified(firstVerdict),
    counted: firstVerdict === 'counted',
    verdict: firstVerdict,
  };
}

function refuseUntimely(capturedAtMs: number, nowMs: number): void {
  if (capturedAtMs > nowMs + FUTURE_TOLERANCE_MS) {
    throw invalid('captured-in-future', 'That check-in is dated in the future.');
  }
  if (capturedAtMs < nowMs - SEND_WINDOW_MS) {
    throw invalid('too-late', 'That check-in is more than six hours old, so it can no longer be sent.');
  }
}

function judgedRow(user: User, places: SavedPlace[], input: CheckInInput): Omit<CheckInRow, 'visit'> {
  const { timezone, ledger, moment } = user;
  const capturedAtMs = Date.parse(input.capturedAt);
  refuseUntimely(capturedAtMs, moment.nowMs);

  const { date, time } = wallClockIn(timezone, capturedAtMs);
  const { verdict, place } = judgeCheckIn(
    { ...input, date, capturedAtMs, timezone },
    places,
    ledger.facts,
    moment,
  );
  return {
    id: input.id,
    userId: user.id,
    photoKey: input.photoKey,
    lat: input.lat,
    lng: input.lng,
    accuracyM: input.accuracyM,
    placeId: place?.id ?? null,
    placeName: place?.name ?? (input.placeName || UNKNOWN_PLACE),
    placeVersion: place?.drawnAtMs ?? null,
    caption: input.caption || null,
    date,
    localTime: time,
    timezone,
    capturedAtMs,
    receivedAtMs: moment.nowMs,
    verdict,
    firstVerdict: verdict,
    fromBrowser: flagOf(input.fromBrowser),
  };
}

/** The earliest capture of a date is the one that counts, even when it arrives last. */
async function displaceLaterCapture(tx: Tx, userId: string, date: string): Promise<void> {
  await keepReachedGoal(tx.db, date);
  const displaced = await tx.db
    .updateTable('checkIns')
    .set({ verdict: 'already-counted' })
    .where((row) => row.and({ userId, date, verdict: 'counted' }))
    .returning('id')
    .executeTakeFirstOrThrow();
  await republishCards(tx, 'checkin', displaced.id);
}

/** So that the limit never costs a session, each date has room for one more check-in that counts. */
async function refuseOverDailyLimit(tx: Tx, { userId, date, verdict }: CheckInRow): Promise<void> {
  if (await countTowardLimit(tx, userId, 'checkIns')) return;
  if (verdict === 'counted' && (await countToday(tx, `spare-check-in:${userId}:${date}`, 1))) return;
  throw overDailyLimit(tx, 'checkIns');
}

const selectOwn = prepared((db, own: Param<{ id: string; userId: string }>) =>
  db
    .selectFrom('checkIns')
    .select(['id', 'date', 'firstVerdict'])
    .where((row) => row.and(own)),
);

const insertCheckIn = prepared((db, row: Param<CheckInRow>) =>
  db
    .insertInto('checkIns')
    .values(row)
    .onConflict((existing) => existing.column('id').doNothing())
    .returning('id'),
);

export async function checkIn(tx: Tx, userId: string, input: CheckInInput): Promise<Answer> {
  const [user, [[earlier], places]] = await lockThenRead(
    tx,
    () => lockUser(tx, userId),
    () => Promise.all([selectOwn(tx.db, { id: input.id, userId }), readPlaces(tx.db, userId)]),
  );
  if (earlier) return answerOf(earlier);

  const judged = judgedRow(user, places, input);
  const isVisit = judged.placeId !== null && isVerified(judged.verdict);
  const row = { visit: isVisit ? (await countVisitsBefore(tx.db, judged)) + 1 : null, ...judged };
  const counts = row.verdict === 'counted';
  const displaces = counts && user.ledger.facts.sessions.some(({ date }) => date === row.date);
  await refuseOverDailyLimit(tx, row);
  await claimPhoto(tx, userId, input.photoKey);
  if (displaces) await displaceLaterCapture(tx, userId, row.date);
  firstOrThrow(await insertCheckIn(tx.db, row), idTaken);
  if (counts) {
    await withdrawForTraining(tx, user, row.date);
    await awardMedals(tx, await refreshLedger(tx, user));
  }
  await shareCheckIn(tx, checkInOf(row));
  if (row.visit) await renumberVisitsAfter(tx, row, row.visit);
  if (counts) await alertOvertaken(tx, user, row.date);
  if (counts && !displaces) await tallyCheckIn(tx.db, userId, row.date);
  return answerOf(row);
}
