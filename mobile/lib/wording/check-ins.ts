import { type CheckIn, counted, formatDate } from '@fitness/core';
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

/** Why to save the spot as a place. Empty where there is no reason to. */
export function placeAdvice({ verdict, atSavedPlace }: CheckIn): string {
  if (verdict === 'outside-places') return ' If you train here, save this place and it will count.';
  if (atSavedPlace || verdict === 'mocked') return '';
  return ' Save this place, and your check-ins are verified against it.';
}

const MAX_NAMED = 3;

function abridged(names: string[], noun: string): string[] {
  if (names.length <= MAX_NAMED) return names;
  return [...names.slice(0, MAX_NAMED), counted(names.length - MAX_NAMED, noun)];
}

export function audienceOf(partners: string[] | undefined, groups: string[] | undefined): string {
  if (!partners || !groups) return 'Any partners and groups you have';
  const parts = [...abridged(partners, 'other'), ...abridged(groups, 'other group')];
  if (parts.length === 0) return 'Only you';
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}
