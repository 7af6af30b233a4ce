import {
  type CheckInInput,
  type DateString,
  HOUR_MS,
  SEND_WINDOW_MS,
  appPaths,
  dayStateOf,
  formatDate,
  isVerified,
  judgeCheckIn,
  mondayOf,
} from '@fitness/core';
import { Refusal, invalid } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { type Tx, transact } from '../../platform/transaction';
import { downtimeMs } from '../../platform/uptime';
import { wallClockIn } from '../../platform/zones';
import { announceStanding } from '../../domain/chats/members';
import { notify } from '../../domain/notifications/inbox';
import { refreshLedger, withFactsOfWeek } from '../../domain/training/facts';
import { type User, lockUser } from '../../domain/training/users';
import { awardMedals } from '../medals/medals';
import { erasePhotos } from '../photos/files';
import { claimPhoto } from '../photos/uploads';
import { readPlaces } from '../places/places';

const DOWNTIME_THAT_HOLDS_MS = HOUR_MS;

const explanationFor = (date: DateString): string =>
  `The server was down, so your check-in arrived too late to count. ${formatDate(date)} is a paused day instead, so that session cannot cost your streak.`;

async function holdDay(tx: Tx, user: User, date: DateString): Promise<void> {
  await tx.db.insertInto('heldDays').values({ userId: user.id, date }).execute();
  await awardMedals(tx, await refreshLedger(tx, user));
  await announceStanding(tx, user.id);
}

/** Returns the late check-in's date, if an outage has made that a paused day. */
async function holdIfLostToOutage(tx: Tx, userId: string, input: CheckInInput): Promise<DateString | null> {
  const capturedAtMs = Date.parse(input.capturedAt);
  if ((await downtimeMs(tx, capturedAtMs, capturedAtMs + SEND_WINDOW_MS)) < DOWNTIME_THAT_HOLDS_MS)
    return null;

  const locked = await lockUser(tx, userId);
  const { timezone, moment } = locked;
  const { date } = wallClockIn(timezone, capturedAtMs);
  const user = await withFactsOfWeek(tx.db, locked, mondayOf(date));
  const { facts } = user.ledger;
  const places = await readPlaces(tx.db, userId);
  const { verdict } = judgeCheckIn({ ...input, date, capturedAtMs, timezone }, places, facts, moment);
  if (!isVerified(verdict)) return null;

  if (!facts.heldDates?.includes(date)) {
    await claimPhoto(tx, userId, input.photoKey);
    await erasePhotos(tx, [input.photoKey]);
    await holdDay(tx, user, date);
  }
  // A day that is done, excused or a holiday stays so.
  if (dayStateOf({ ...facts, heldDates: [date] }, date, moment) !== 'paused') return null;
  await notify(tx, [userId], {
    kind: 'day-held',
    topic: 'own-risk',
    key: `day-held:${date}`,
    aboutUserId: userId,
    title: `${formatDate(date)} is held for you`,
    body: explanationFor(date),
    path: appPaths.home,
  });
  return date;
}

/** Passes on a check-in's refusal, which rolled its transaction back. So a day is held in one of its own. */
export async function refuseAndHoldDay(
  services: Services,
  userId: string,
  input: CheckInInput,
  error: unknown,
): Promise<never> {
  const isLate = error instanceof Refusal && error.code === 'too-late';
  const date = isLate && (await transact(services, (tx) => holdIfLostToOutage(tx, userId, input)));
  throw date ? invalid('day-held', explanationFor(date)) : error;
}
