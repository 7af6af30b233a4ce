import {
  type ParsedRouteRequest,
  SKIPS_PER_WEEK,
  SKIP_OBSTACLES,
  type SkipRequest,
  addDays,
  skipObstacleOf,
  skipsLeft,
} from '@fitness/core';
import { nextPosition } from '../../platform/database/lists';
import { lockThenRead } from '../../platform/database/lock-then-read';
import { Refusal, conflict, idTaken } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { instantIn } from '../../platform/zones';
import { announceStanding } from '../../domain/chats/members';
import { destinationOf, postMessage } from '../../domain/chats/posting';
import { findPairing } from '../../domain/partners/pairings';
import { noSuchRequest, readOwnSkipRequest, readSkipRequests } from '../../domain/skips/views';
import { refreshLedger } from '../../domain/training/facts';
import { lockUser } from '../../domain/training/users';
import { awardMedals } from '../medals/medals';
import { scheduleFollowUps } from './follow-ups';
import { alertAbout, dayOf, moveRequest } from './transitions';

// A request changes only under its requester's lock, so racing commands take turns and the later one
// is told what the earlier one did.

const notYours = (message: string): Refusal => new Refusal(403, 'not-yours', message);

function whatHappenedTo(request: SkipRequest, viewerId: string): string {
  const isRequester = viewerId === request.userId;
  const requester = isRequester ? 'You' : request.userName;
  if (request.status === 'expired') return `This request expired when ${dayOf(request)} ended.`;
  if (request.withdrawnBy === 'trained')
    return `${requester} trained that day after all, so no skip is needed.`;
  if (request.withdrawnBy === 'holiday')
    return `${requester} booked a holiday over that day, so no skip is needed.`;
  if (request.withdrawnBy === 'partnership-ended')
    return 'This request was withdrawn when the partnership ended.';
  if (request.withdrawnBy === 'requester') return `${requester} withdrew this request.`;
  return `${isRequester ? request.partnerName : 'You'} already ${request.status} this request.`;
}

function refuseUnlessPending(request: SkipRequest, viewerId: string): void {
  if (request.status !== 'pending')
    throw conflict(`skip-${request.status}`, whatHappenedTo(request, viewerId));
}

export async function requestSkip(
  tx: Tx,
  userId: string,
  { id, partnerId, date, reason }: ParsedRouteRequest<'requestSkip'>['body'],
): Promise<SkipRequest> {
  const requester = await lockUser(tx, userId);
  const [earlier] = await readSkipRequests(tx, [id]);
  if (earlier?.userId === userId) return earlier;
  if (earlier) throw idTaken();

  const pairing = await findPairing(tx.db, userId, partnerId);
  if (!pairing) throw conflict('not-a-partner', 'You can only ask someone who is your partner.');
  const obstacle = skipObstacleOf(requester.ledger.facts, date, requester.moment);
  if (obstacle) throw conflict(`skip-${obstacle}`, SKIP_OBSTACLES[obstacle].message);

  await tx.db
    .insertInto('skipRequests')
    .values({
      id,
      userId,
      ...pairing,
      date,
      status: 'pending',
      reason: reason || null,
      position: nextPosition(tx.nowMs),
      createdAtMs: tx.nowMs,
      expiresAtMs: instantIn(requester.timezone, addDays(date, 1), '00:00'),
    })
    .execute();
  await refreshLedger(tx, requester);

  const request = await readOwnSkipRequest(tx, id, userId);
  const card = { type: 'skip', senderId: userId, subjectId: id } as const;
  await postMessage(tx, await destinationOf(tx, pairing.chatId), card, { skipRequest: request });
  await scheduleFollowUps(tx, request);
  await alertAbout(tx, request, 'partner', {
    kind: 'skip-requested',
    title: `${request.userName} asks to skip a day`,
    body: `Approve or decline ${dayOf(request)}.`,
  });
  return request;
}

export async function decideSkip(
  tx: Tx,
  deciderId: string,
  id: string,
  { decision, note }: ParsedRouteRequest<'decideSkip'>['body'],
): Promise<SkipRequest> {
  const { userId } = await readOwnSkipRequest(tx, id, deciderId);
  if (userId === deciderId) throw notYours('Only the partner whom you asked can decide.');
  const [requester, request] = await lockThenRead(
    tx,
    () => lockUser(tx, userId, noSuchRequest),
    () => readOwnSkipRequest(tx, id, deciderId),
  );
  if (request.status === decision) return request;
  refuseUnlessPending(request, deciderId);

  const approves = decision === 'approved';
  if (approves && skipsLeft(requester.ledger.facts, request.date) === 0) {
    throw conflict(
      'skip-no-skips-left',
      `${request.userName} already has ${SKIPS_PER_WEEK} approved skips that week.`,
    );
  }
  const decided = await moveRequest(tx, request, { status: decision, note: note || null });
  const refreshed = await refreshLedger(tx, requester);
  if (approves) {
    await awardMedals(tx, refreshed);
    await announceStanding(tx, userId);
  }
  await alertAbout(tx, decided, 'requester', {
    kind: 'skip-decided',
    title: `${request.partnerName} ${decision} your skip`,
    body: approves ? `${dayOf(request)} is excused.` : `${dayOf(request)} is not excused. You can ask again.`,
  });
  return decided;
}

export async function withdrawSkip(tx: Tx, userId: string, id: string): Promise<SkipRequest> {
  const requester = await lockUser(tx, userId);
  const request = await readOwnSkipRequest(tx, id, userId);
  if (request.userId !== userId) throw notYours('Only the person who asked can withdraw a request.');
  if (request.status === 'withdrawn') return request;
  refuseUnlessPending(request, userId);

  const withdrawn = await moveRequest(tx, request, { status: 'withdrawn', withdrawnBy: 'requester' });
  await refreshLedger(tx, requester);
  return withdrawn;
}
