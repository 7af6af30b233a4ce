import {
  type DateString,
  SKIP_DAYS_AHEAD,
  type SkipObstacle,
  addDays,
  datesBetween,
  dayStateOf,
  skipObstacleOf,
  skipsLeft,
} from '@fitness/core';
import { usePendingWrites } from '@/lib/hooks/outbox/usePendingWrites';
import type { Training } from '@/lib/training';

export interface SkipDay {
  date: DateString;
  obstacle: SkipObstacle | null;
  isRestDay: boolean;
  isToday: boolean;
  /** In this day's week. */
  skipsLeft: number;
}

/** Today and the week ahead. A request that is still in the outbox holds its day. */
export function useSkipDays({ ledger: { facts }, moment, today }: Training): SkipDay[] {
  const queuedDates = usePendingWrites().flatMap((write) =>
    write.kind === 'requestSkip' ? [write.request.body.date] : [],
  );
  return datesBetween(today, addDays(today, SKIP_DAYS_AHEAD)).map((date) => ({
    date,
    obstacle: skipObstacleOf(facts, date, moment) ?? (queuedDates.includes(date) ? 'pending' : null),
    isRestDay: dayStateOf(facts, date, moment) === 'rest',
    isToday: date === today,
    skipsLeft: skipsLeft(facts, date),
  }));
}
