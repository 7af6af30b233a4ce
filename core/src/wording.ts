import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import type { DateString } from './time/dates';

/** Spells a date string with a date-fns pattern, the same in every zone. */
export function formatDate(date: DateString, pattern = 'EEE d MMM'): string {
  return format(new UTCDate(date), pattern);
}

/** "1 session", "2 sessions". */
export function counted(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
