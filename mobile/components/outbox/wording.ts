import { MINUTE_MS, formatDate, formatSpan } from '@fitness/core';
import { formatDuration } from '@/lib/wording/measures';
import { sendDeadlineMs } from '@/lib/outbox/check-in-delivery';
import { WRITE_POLICIES } from '@/lib/outbox/kinds';
import { type QueuedWrite, isUnsent } from '@/stores/outbox';

const STATES: Record<QueuedWrite['status'], string> = {
  waiting: 'waiting to send',
  stalled: 'not sent yet',
  refused: 'not accepted',
  sent: 'ended differently',
};

/** "Check-in waiting to send". */
export function headlineOf({ kind, status }: QueuedWrite): string {
  return `${WRITE_POLICIES[kind].title} ${STATES[status]}`;
}

/** Tells one write from another of its kind. */
export function subjectOf(write: QueuedWrite): string | undefined {
  switch (write.kind) {
    case 'createCheckIn': {
      const { placeName, date, localTime } = write.request.expected;
      return `${placeName} · ${formatDate(date)}, ${localTime}`;
    }
    case 'bookHoliday':
      return formatSpan(write.request.body);
    case 'endHoliday':
    case 'deleteHoliday':
      return formatSpan(write.request.span);
    case 'createPlace':
    case 'updatePlace':
      return write.request.body.name;
    case 'sendMessage':
      return write.request.body.body;
    case 'sendTicket':
    case 'reportUser':
      return write.request.body.text;
    default:
      return undefined;
  }
}

/** "5 h 12 min left", for a check-in that is still to be sent. */
export function timeLeftOf(write: QueuedWrite, nowMs: number): string | undefined {
  if (write.kind !== 'createCheckIn' || !isUnsent(write)) return undefined;
  const leftMs = sendDeadlineMs(write.request) - nowMs;
  if (leftMs <= 0) return 'Time ran out';
  return leftMs < MINUTE_MS ? 'Under 1 min left' : `${formatDuration(leftMs)} left`;
}
