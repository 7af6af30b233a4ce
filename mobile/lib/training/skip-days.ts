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
import type { Training } from '@/lib/training';

export interface SkipDay {
  date: DateString;
  obstacle: SkipObstacle | null;
  isRestDay: boolean;
  isToday: boolean;
  /** In this day's week. */
  skipsLeft: number;
}

/** Today and the week ahead. */
export function skipDaysOf({ ledger: { facts }, moment, today }: Training): SkipDay[] {
  return datesBetween(today, addDays(today, SKIP_DAYS_AHEAD)).map((date) => ({
    date,
    obstacle: skipObstacleOf(facts, date, moment),
    isRestDay: dayStateOf(facts, date, moment) === 'rest',
    isToday: date === today,
    skipsLeft: skipsLeft(facts, date),
  }));
}
