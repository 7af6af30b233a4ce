import type { RouteRequest, RouteResponse } from '@fitness/core';
import { lateHolidayNote, lateRoutineNote } from '@/lib/wording/outbox';

type Correction<Request> = { request: Request; problem: string } | undefined;

export function lateRoutineCorrection(
  { body }: RouteRequest<'saveRoutine'>,
  { changedOn, targetFrom }: RouteResponse<'saveRoutine'>,
): Correction<RouteRequest<'saveRoutine'>> {
  if (!body.madeOn || !changedOn || changedOn <= body.madeOn) return undefined;
  return {
    request: { body: { ...body, madeOn: changedOn } },
    problem: lateRoutineNote(body, changedOn, targetFrom),
  };
}

export function lateHolidayCorrection(
  { body }: RouteRequest<'bookHoliday'>,
  booked: RouteResponse<'bookHoliday'>,
): Correction<RouteRequest<'bookHoliday'>> {
  if (booked.start === body.start) return undefined;
  return { request: { body: booked }, problem: lateHolidayNote(booked) };
}
