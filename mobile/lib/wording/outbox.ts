import {
  type Basis,
  type CheckIn,
  DAY_MS,
  type DateString,
  MINUTE_MS,
  VERDICT_EXPLANATIONS,
  WEEK_CLOSES_AT,
  type ZoneOffsets,
  addDays,
  formatDate,
  formatSpan,
  instantAt,
  wallClockAt,
} from '@fitness/core';
import { type QueuedWrite, isUnsent } from '@/stores/outbox';
import {
  type Change,
  type HolidaySpan,
  type WriteKind,
  type WriteRequests,
  sendDeadlineMs,
} from '@/stores/write-requests';
import { formatDuration } from './measures';
import { cityOf } from './zones';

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
    case 'updateMe':
      return write.request.body.timezone && `Time zone: ${cityOf(write.request.body.timezone)}`;
    case 'saveRoutine':
      return write.request.body.paused ? 'Pause' : undefined;
    case 'requestSkip':
      return formatDate(write.request.body.date);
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

/** For a change of routine or a holiday that has not been sent. */
export function arrivalNote(madeOn: DateString): string {
  const [day, nextDay] = [madeOn, addDays(madeOn, 1)].map((date) => formatDate(date, 'EEEE'));
  return `To count from ${day}, it must reach the server by ${WEEK_CLOSES_AT} on ${nextDay}.`;
}

const TOO_LATE = 'It reached the server too late for the day that you made it';

export function lateRoutineNote(
  { only, sessionsPerWeek }: WriteRequests['saveRoutine']['body'],
  changedOn: DateString,
  targetFrom: DateString,
): string {
  const applies = `${TOO_LATE}, so it applies from ${formatDate(changedOn)}.`;
  if (!only?.includes('sessionsPerWeek') || targetFrom <= changedOn) return applies;
  const target = `Your target of ${sessionsPerWeek} starts on ${formatDate(targetFrom)}.`;
  return only.length > 1 ? `${applies} ${target}` : `${TOO_LATE}. ${target}`;
}

export function lateHolidayNote(booked: HolidaySpan): string {
  return `${TOO_LATE}, so it covers ${formatSpan(booked)}.`;
}

/** For a check-in that the server judged otherwise than the app had. */
export function otherVerdictNote({ verdict, date }: Pick<CheckIn, 'verdict' | 'date'>): string {
  return verdict === 'counted'
    ? `It counted for ${formatDate(date)}, which is not what the app first showed.`
    : `It did not count. ${VERDICT_EXPLANATIONS[verdict]}`;
}

/** When a write must arrive to do what the app has shown. */
export function deadlineOf(change: Change, offsets: ZoneOffsets): { atMs: number; note: string } | undefined {
  const toCountFrom = (date: DateString) => ({
    atMs: instantAt(offsets, addDays(date, 1), WEEK_CLOSES_AT),
    note: arrivalNote(date),
  });
  const beforeEndOf = (date: DateString) => ({
    atMs: instantAt(offsets, addDays(date, 1), '00:00'),
    note: `It must reach the server by the end of ${formatDate(date)}.`,
  });
  switch (change.kind) {
    case 'createCheckIn': {
      const atMs = sendDeadlineMs(change.request);
      return { atMs, note: `To count, it must reach the server by ${wallClockAt(offsets, atMs).time}.` };
    }
    case 'saveRoutine':
      return change.request.body.madeOn ? toCountFrom(change.request.body.madeOn) : undefined;
    case 'bookHoliday': {
      const { start, madeOn } = change.request.body;
      return start === madeOn ? toCountFrom(start) : beforeEndOf(start);
    }
    case 'requestSkip':
      return beforeEndOf(change.request.body.date);
    default:
      return undefined;
  }
}

/** "5 h 12 min left", for a write that is still to be sent and has under two days to go. */
export function timeLeftOf(write: QueuedWrite, { offsets, moment }: Basis): string | undefined {
  const leftMs = (deadlineOf(write, offsets)?.atMs ?? Infinity) - moment.nowMs;
  if (!isUnsent(write) || leftMs > 2 * DAY_MS) return undefined;
  if (leftMs <= 0) return 'Time ran out';
  return leftMs < MINUTE_MS ? 'Under 1 min left' : `${formatDuration(leftMs)} left`;
}
