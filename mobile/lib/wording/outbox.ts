import { MINUTE_MS, formatDate, formatSpan } from '@fitness/core';
import { type QueuedWrite, isUnsent } from '@/stores/outbox';
import { type WriteKind, sendDeadlineMs } from '@/stores/write-requests';
import { formatDuration } from './measures';

const TITLES: Record<WriteKind, string> = {
  updateMe: 'Profile change',
  saveRoutine: 'Routine change',
  createPlace: 'New place',
  updatePlace: 'Place change',
  deletePlace: 'Place removal',
  switchTopic: 'Notification switch',
  bookHoliday: 'Holiday',
  endHoliday: 'Holiday change',
  deleteHoliday: 'Holiday removal',
  requestSkip: 'Skip request',
  decideSkip: 'Skip decision',
  withdrawSkip: 'Skip withdrawal',
  sendTicket: 'Help message',
  reportUser: 'Report',
  sendMessage: 'Message',
  addReaction: 'Reaction',
  removeReaction: 'Reaction removal',
  createCheckIn: 'Check-in',
};

const STATES: Record<QueuedWrite['status'], string> = {
  waiting: 'waiting to send',
  stalled: 'not sent yet',
  refused: 'not accepted',
  sent: 'ended differently',
};

/** "Check-in waiting to send". */
export function headlineOf({ kind, status }: QueuedWrite): string {
  return `${TITLES[kind]} ${STATES[status]}`;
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
