import { type RouteResponse, UNKNOWN_PLACE, wallClockWithOffset } from '@fitness/core';
import { callApi } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import { otherVerdictNote } from '@/lib/wording/outbox';
import { serverNowMs, useClock } from '@/stores/clock';
import type { QueuedCheckIn } from '@/stores/write-requests';
import { photoFile } from './photo-files';

/** The phone's clock was put forward while offline. The server's answer has just shown by how much. */
function withClockCorrected({ body, expected, skewMs: skewAtStampMs }: QueuedCheckIn): QueuedCheckIn {
  const { skewMs } = useClock.getState();
  const stampedMs = Date.parse(body.capturedAt);
  // A clock that has since been put right shows no difference, and then now is the best guess.
  const errorMs = Math.max((skewAtStampMs ?? skewMs) - skewMs, stampedMs - serverNowMs());
  const capturedAt = new Date(stampedMs - errorMs).toISOString();
  const { date, time } = wallClockWithOffset(
    Date.parse(`${expected.date}T${expected.localTime}Z`) - errorMs,
    0,
  );
  return {
    body: { ...body, capturedAt },
    expected: { ...expected, capturedAt, date, localTime: time },
    skewMs,
  };
}

async function photoToSend(checkInId: string): Promise<Blob> {
  const file = await photoFile(checkInId);
  if (file) return file;
  throw new ApiError(400, {
    code: 'bad-photo',
    message: 'Its photo is no longer on this device. Check in again.',
  });
}

/**
 * The photo goes first. `amend` stores its key, so that a later attempt does not upload it again.
 * A lapsed check-in is sent too: after an outage of its own, the server holds that day.
 */
export async function deliverCheckIn(
  queued: QueuedCheckIn,
  token: string,
  amend: (checkIn: QueuedCheckIn) => Promise<void>,
): Promise<RouteResponse<'createCheckIn'>> {
  const photoKey =
    queued.body.photoKey ??
    (await callApi('uploadPhoto', {}, { token, file: await photoToSend(queued.body.id) })).photoKey;

  async function post(checkIn: QueuedCheckIn): Promise<RouteResponse<'createCheckIn'>> {
    const body = { ...checkIn.body, photoKey };
    await amend({ ...checkIn, body });
    return callApi('createCheckIn', { body }, { token });
  }

  return post(queued).catch((error: unknown) => {
    if (error instanceof ApiError && error.code === 'captured-in-future')
      return post(withClockCorrected(queued));
    // An upload from before a long outage has been swept up.
    if (error instanceof ApiError && error.code === 'photo-unavailable' && queued.body.photoKey)
      return deliverCheckIn({ ...queued, body: { ...queued.body, photoKey: undefined } }, token, amend);
    throw error;
  });
}

export function correctionOf(
  { body, expected }: QueuedCheckIn,
  { verdict, date }: RouteResponse<'createCheckIn'>,
): { request: QueuedCheckIn; problem: string } | undefined {
  if (verdict === expected.verdict && date === expected.date) return undefined;
  const place = verdict === 'outside-places' && {
    atSavedPlace: false,
    placeName: body.placeName ?? UNKNOWN_PLACE,
  };
  return {
    request: { body, expected: { ...expected, ...place, verdict, date } },
    problem: otherVerdictNote({ verdict, date }),
  };
}
