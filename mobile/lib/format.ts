import { type DateString, HOUR_MS, MINUTE_MS } from '@fitness/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Spells a date string with a date-fns pattern. Noon keeps it on its day in any zone that the phone is in. */
export function formatDate(date: DateString, pattern = 'EEE d MMM'): string {
  return format(parseISO(`${date}T12:00`), pattern);
}

/** "1 session", "2 sessions". */
export function counted(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "5 h 12 min", "12 min". */
export function formatDuration(durationMs: number): string {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  return hours > 0 ? `${hours} h ${minutes} min` : `${minutes} min`;
}
