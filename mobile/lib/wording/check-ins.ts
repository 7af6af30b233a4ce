import { type CheckIn, formatDate } from '@fitness/core';
import { format } from 'date-fns/format';

type Timed = Pick<CheckIn, 'date' | 'localTime' | 'capturedAt'>;

function isOnThisClock({ date, localTime, capturedAt }: Timed): boolean {
  return format(capturedAt, 'yyyy-MM-dd HH:mm') === `${date} ${localTime}`;
}

/** On its author's clock, and says so where the reader's clock showed another time. */
export function checkInTime(checkIn: Timed): string {
  const { date, localTime } = checkIn;
  return isOnThisClock(checkIn) ? localTime : `${formatDate(date, 'EEE')} ${localTime}, local time`;
}

/** The same, with the whole date. */
export function checkInDateAndTime(checkIn: Timed): string {
  return `${formatDate(checkIn.date)}, ${checkIn.localTime}${isOnThisClock(checkIn) ? '' : ' local time'}`;
}
