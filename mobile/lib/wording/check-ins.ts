import { type CheckIn, formatDate } from '@fitness/core';
import { format } from 'date-fns/format';

/** On its author's clock, and says so where the reader's clock showed another time. */
export function checkInTime({
  date,
  localTime,
  capturedAt,
}: Pick<CheckIn, 'date' | 'localTime' | 'capturedAt'>): string {
  const isOnThisClock = format(capturedAt, 'yyyy-MM-dd HH:mm') === `${date} ${localTime}`;
  return isOnThisClock ? localTime : `${formatDate(date, 'EEE')} ${localTime}, local time`;
}
