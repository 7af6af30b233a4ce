import { type RouteRequest, type RouteResponse, formatDate, formatSpan } from '@fitness/core';

type Correction<Request> = { request: Request; problem: string } | undefined;

const TOO_LATE = 'It reached the server too late for the day that you made it';

export function lateRoutineCorrection(
  request: RouteRequest<'saveRoutine'>,
  { changedOn }: RouteResponse<'saveRoutine'>,
): Correction<RouteRequest<'saveRoutine'>> {
  const { madeOn } = request.body;
  if (!madeOn || !changedOn || changedOn <= madeOn) return undefined;
  return { request, problem: `${TOO_LATE}, so it applies from ${formatDate(changedOn)}.` };
}

export function lateHolidayCorrection(
  { body }: RouteRequest<'bookHoliday'>,
  booked: RouteResponse<'bookHoliday'>,
): Correction<RouteRequest<'bookHoliday'>> {
  if (booked.start === body.start) return undefined;
  return { request: { body: booked }, problem: `${TOO_LATE}, so it covers ${formatSpan(booked)}.` };
}
