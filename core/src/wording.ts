import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import type { DateString } from './time/dates';

/** Spells a date string with a date-fns pattern, the same in every zone. */
export function formatDate(date: DateString, pattern = 'EEE d MMM'): string {
  return format(new UTCDateMini(date), pattern);
}

/** "1 session", "2 sessions". */
export function counted(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

/** "1st", "12th". */
export function ordinal(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return `${rank}${(!isTeen && ORDINAL_SUFFIXES[rank % 10]) || 'th'}`;
}
