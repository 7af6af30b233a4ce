import {
  type Basis,
  type DateString,
  type Facts,
  type Home,
  type Moment,
  type Standing,
  type ZoneOffsets,
  addDays,
  changeRoutine,
  firstOpenMonday,
  instantAt,
  isVerified,
  judgeCheckIn,
  laterOf,
  skipObstacleOf,
  standingOf,
  startedBy,
  wallClockAt,
  withSession,
  withoutSession,
} from '@fitness/core';
import { type QueuedWrite, pendingAt } from '@/stores/outbox';
import type { QueuedCheckIn, WriteRequests } from '@/stores/write-requests';
import { type AppliedChange, type PlanChange, momentAsAccepted, momentOnArrival } from './arrival';
import { holidaysAfter } from './holidays';

interface ZonedBasis extends Basis {
  timezone: string;
}

/** The user's own standing, and what is needed to preview a change to it. */
export interface Training extends Standing, ZonedBasis {}

function momentAt(offsets: ZoneOffsets, nowMs: number, closedBefore: DateString): Moment {
  const wallClock = wallClockAt(offsets, nowMs);
  return { today: wallClock.date, nowMs, openFrom: laterOf(closedBefore, firstOpenMonday(wallClock)) };
}

function inNewZone(basis: ZonedBasis, { body, offsetMinutes }: WriteRequests['updateMe']): ZonedBasis {
  const { timezone = basis.timezone } = body;
  if (timezone === basis.timezone || offsetMinutes === undefined) return basis;
  const offsets = [{ fromMs: 0, minutes: offsetMinutes }];
  return {
    ...basis,
    timezone,
    offsets,
    moment: momentAt(offsets, basis.moment.nowMs, basis.moment.openFrom),
  };
}

function withCheckIn(basis: ZonedBasis, { body, expected }: QueuedCheckIn, isDecided: boolean): Facts {
  const {
    ledger: { facts },
    moment,
    offsets,
    timezone,
  } = basis;
  if (!isVerified(expected.verdict)) return facts;
  const capturedAtMs = Date.parse(body.capturedAt);
  const date = isDecided ? expected.date : wallClockAt(offsets, capturedAtMs).date;
  const attempt = { ...body, date, capturedAtMs, timezone };
  // Its place is settled, but whether it counts is not: one queued before it may have lapsed.
  const { verdict } = isDecided ? expected : judgeCheckIn(attempt, [], facts, moment);
  return verdict === 'counted' ? withSession(facts, attempt) : facts;
}

/** Applying a change that the facts already hold changes nothing. */
function factsAfter(basis: ZonedBasis, change: AppliedChange): Facts {
  const {
    ledger: { facts },
    moment,
    offsets,
  } = basis;
  switch (change.kind) {
    case 'updateMe':
      return { ...facts, routine: facts.routine && startedBy(facts.routine, moment) };
    case 'saveRoutine': {
      const { body } = change.request;
      const made = (change.status === 'sent' ? momentAsAccepted : momentOnArrival)(basis, body.madeOn);
      // Not parsed: the editor previews a routine while it is still being typed.
      const routine = { ...body, trainingDays: [...body.trainingDays].sort(), paused: body.paused ?? false };
      return { ...facts, routine: changeRoutine(facts, routine, made) };
    }
    case 'createCheckIn':
      return withCheckIn(basis, change.request, change.status === 'sent');
    case 'withdrawCheckIn':
      return change.vacancy ? withoutSession(facts, change.vacancy, moment) : facts;
    case 'requestSkip': {
      const { date } = change.request.body;
      if (skipObstacleOf(facts, date, moment)) return facts;
      const expiresAtMs = instantAt(offsets, addDays(date, 1), '00:00');
      return { ...facts, unansweredSkips: [...facts.unansweredSkips, { date, expiresAtMs }] };
    }
    case 'bookHoliday':
    case 'endHoliday':
    case 'deleteHoliday':
      return { ...facts, holidays: holidaysAfter(facts.holidays, change, basis) };
    default:
      return facts;
  }
}

function withChange(before: ZonedBasis, change: AppliedChange): ZonedBasis {
  const basis = change.kind === 'updateMe' ? inNewZone(before, change.request) : before;
  return { ...basis, ledger: { ...basis.ledger, facts: factsAfter(basis, change) } };
}

function trainingOf(basis: ZonedBasis): Training {
  return { ...basis, ...standingOf(basis.ledger, basis.moment) };
}

/**
 * The week as the user should see it: the last Home from the server, brought up to `nowMs`, with the queued writes
 * that can still arrive. Every score, badge and sentence is drawn from this.
 */
export function trainingAt(home: Home, writes: QueuedWrite[], nowMs: number): Training {
  const { ledger, timezone, offsets } = home;
  const basis = { ledger, timezone, offsets, moment: momentAt(offsets, nowMs, home.openFrom) };
  return trainingOf(pendingAt(writes, nowMs).reduce<ZonedBasis>(withChange, basis));
}

/** Where the user would stand after one more change. */
export function trainingAfter(training: Training, change: PlanChange): Training {
  return trainingOf(withChange(training, change));
}
