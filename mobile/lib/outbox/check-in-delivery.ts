import { type RouteResponse, VERDICT_EXPLANATIONS, formatDate } from '@fitness/core';
import { callApi } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import { serverNowMs } from '@/stores/clock';
import { type QueuedCheckIn, sendDeadlineMs } from '@/stores/write-requests';
import { photoFile } from './photo-files';

/** Without this, a photo that can never be uploaded would block its lane for good. */
async function refuseIfExpired(checkIn: QueuedCheckIn): Promise<void> {
  const hasExpired = (): boolean => serverNowMs() > sendDeadlineMs(checkIn);
  if (!hasExpired()) return;
  // The phone's clock may have been changed since the server last answered.
  await callApi('getHealth', {});
  if (!hasExpired()) return;
  throw new ApiError(400, {
    code: 'too-late',
    message: 'That check-in is more than six hours old, so it can no longer be sent.',
  });
}

async function photoToSend(checkInId: string): Promise<Blob> {
  const file = await photoFile(checkInId);
  if (file) return file;
  throw new ApiError(400, {
    code: 'bad-photo',
    message: 'Its photo is no longer on this device. Check in again.',
  });
}

/** The photo goes first. `amend` stores its key, so that a later attempt does not upload it again. */
export async function deliverCheckIn(
  { body, expected }: QueuedCheckIn,
  token: string,
  amend: (checkIn: QueuedCheckIn) => Promise<void>,
): Promise<RouteResponse<'createCheckIn'>> {
  let { photoKey } = body;
  if (!photoKey) {
    await refuseIfExpired({ body, expected });
    ({ photoKey } = await callApi('uploadPhoto', {}, { token, file: await photoToSend(body.id) }));
    await amend({ body: { ...body, photoKey }, expected });
  }
  return callApi('createCheckIn', { body: { ...body, photoKey } }, { token });
}

export function correctionOf(
  { body, expected }: QueuedCheckIn,
  { verdict, date, counted }: RouteResponse<'createCheckIn'>,
): { request: QueuedCheckIn; problem: string } | undefined {
  if (verdict === expected.verdict && date === expected.date) return undefined;
  return {
    request: { body, expected: { ...expected, verdict, date } },
    problem: counted
      ? `It counted for ${formatDate(date)}, which is not what the app first showed.`
      : `It did not count. ${VERDICT_EXPLANATIONS[verdict]}`,
  };
}
