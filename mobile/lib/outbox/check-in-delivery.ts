import {
  type CheckIn,
  type CheckInInput,
  type RouteResponse,
  SEND_WINDOW_MS,
  VERDICT_EXPLANATIONS,
  formatDate,
} from '@fitness/core';
import { callApi } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import { serverNowMs } from '@/stores/clock';
import { photoFile } from './photo-files';

export interface QueuedCheckIn {
  /** Its photo is stored under the check-in's id. `photoKey` is filled in once that is uploaded. */
  body: Omit<CheckInInput, 'photoKey'> & { photoKey?: string };
  /** What the app worked out, to show until the server has decided. */
  expected: CheckIn;
}

/** On the server's clock. */
export function sendDeadlineMs({ body }: QueuedCheckIn): number {
  return Date.parse(body.capturedAt) + SEND_WINDOW_MS;
}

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

/** The photo goes first. `amend` stores its key, so that a later attempt does not upload it again. */
export async function deliverCheckIn(
  { body, expected }: QueuedCheckIn,
  token: string,
  amend: (checkIn: QueuedCheckIn) => Promise<void>,
): Promise<RouteResponse<'createCheckIn'>> {
  let { photoKey } = body;
  if (!photoKey) {
    await refuseIfExpired({ body, expected });
    ({ photoKey } = await callApi('uploadPhoto', {}, { token, file: await photoFile(body.id) }));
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
