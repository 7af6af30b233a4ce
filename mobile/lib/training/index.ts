import {
  type Facts,
  type Home,
  type Ledger,
  type Moment,
  type Standing,
  type TimeString,
  type ZoneOffsets,
  changeRoutine,
  firstOpenMonday,
  laterOf,
  momentOfChange,
  routineInput,
  standingOf,
  wallClockAt,
  withSession,
} from '@fitness/core';
import type { QueuedWrite } from '@/stores/outbox';
import { holidaysAfter } from './holidays';

/** The user's own standing, and what is needed to preview a change to it. */
export interface Training extends Standing {
  ledger: Ledger;
  moment: Moment;
  timezone: string;
  offsets: ZoneOffsets;
}

/** Applying a write that the facts already hold changes nothing. */
function withWrite(
  facts: Facts,
  write: QueuedWrite,
  moment: Moment,
  timezone: string,
  localTime: TimeString,
): Facts {
  switch (write.kind) {
    case 'saveRoutine': {
      const { body } = write.request;
      const made = momentOfChange(moment, localTime, body.madeOn);
      return { ...facts, routine: changeRoutine(facts, routineInput.parse(body), made) };
    }
    case 'createCheckIn': {
      const { verdict, date, capturedAt } = write.request.expected;
      if (verdict !== 'counted') return facts;
      return withSession(facts, { date, capturedAtMs: Date.parse(capturedAt), timezone });
    }
    case 'bookHoliday':
    case 'endHoliday':
    case 'deleteHoliday':
      return { ...facts, holidays: holidaysAfter(facts.holidays, write) };
    default:
      return facts;
  }
}

/** The last Home from the server, brought up to `nowMs` and with the outbox applied. */
export function trainingAt(home: Home, pending: QueuedWrite[], nowMs: number): Training {
  const { timezone, offsets } = home;
  const wallClock = wallClockAt(offsets, nowMs);
  const moment = {
    today: wallClock.date,
    nowMs,
    openFrom: laterOf(home.openFrom, firstOpenMonday(wallClock)),
  };
  const facts = pending.reduce(
    (soFar, write) => withWrite(soFar, write, moment, timezone, wallClock.time),
    home.ledger.facts,
  );
  const ledger = { ...home.ledger, facts };
  return { ...standingOf(ledger, moment), ledger, moment, timezone, offsets };
}

/** Where the user would stand with other facts. */
export function standingWith({ ledger, moment }: Training, facts: Facts): Standing {
  return standingOf({ ...ledger, facts }, moment);
}
