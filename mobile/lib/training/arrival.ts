import {
  type Basis,
  type DateString,
  type Moment,
  type Vacancy,
  momentOfChange,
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
