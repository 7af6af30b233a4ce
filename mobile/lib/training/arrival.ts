import {
  type Basis,
  type DateString,
  type Moment,
  type Vacancy,
  momentOfChange,
  mondayOf,
  wallClockAt,
} from '@fitness/core';
import type { QueuedWrite } from '@/stores/outbox';
import type { Change } from '@/stores/write-requests';

/** A write for the outbox, or a withdrawal, which needs a connection. */
export type PlanChange = Change | { kind: 'withdrawCheckIn'; vacancy: Vacancy | null };

/** The server has decided a `sent` change. Any other is taken as if it arrived now. */
export type AppliedChange = PlanChange & Partial<Pick<QueuedWrite, 'status'>>;

export function momentOnArrival({ moment, offsets }: Basis, madeOn: DateString | undefined): Moment {
  return momentOfChange(moment, wallClockAt(offsets, moment.nowMs).time, madeOn);
}

/** The day that the server gave a change, however long Home's answer has lagged behind since. */
export function momentAsAccepted({ moment }: Basis, madeOn: DateString | undefined): Moment {
  return madeOn && madeOn < moment.today ? { ...moment, today: madeOn, openFrom: mondayOf(madeOn) } : moment;
}
