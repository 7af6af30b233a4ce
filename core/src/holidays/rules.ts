import { type DateString, daysBetween, laterOf } from '../time/dates';
import type { Facts, Moment } from '../training/facts';
import { firstChangeableDate } from '../training/routine';
import { formatDate } from '../wording';

export const MAX_HOLIDAY_DAYS = 30;
/** They are all in the ledger, which every leaderboard reads. */
export const MAX_HOLIDAYS_AHEAD = 1000;

type Span = Facts['holidays'][number];

export interface HolidayProblem {
  code:
    'holiday-backwards' | 'holiday-in-past' | 'holiday-too-long' | 'holiday-overlap' | 'too-many-holidays';
  message: string;
}

/** Why a holiday cannot be booked, or null. Both ends are included. */
export function holidayProblemOf(
  { start, end }: Span,
  booked: readonly Span[],
  moment: Moment,
): HolidayProblem | null {
  if (end < start) return { code: 'holiday-backwards', message: 'A holiday cannot end before it starts.' };
  if (start < firstChangeableDate(moment))
    return { code: 'holiday-in-past', message: 'A holiday cannot start in the past.' };
  if (daysBetween(start, end) >= MAX_HOLIDAY_DAYS) {
    return { code: 'holiday-too-long', message: `A holiday can last at most ${MAX_HOLIDAY_DAYS} days.` };
  }
  if (booked.filter((other) => other.end >= moment.today).length >= MAX_HOLIDAYS_AHEAD) {
    const message = `You can have at most ${MAX_HOLIDAYS_AHEAD.toLocaleString('en')} holidays ahead. Delete one first.`;
    return { code: 'too-many-holidays', message };
  }
  const clash = booked.find((other) => other.start <= end && start <= other.end);
  return clash
    ? { code: 'holiday-overlap', message: `That overlaps your holiday of ${formatSpan(clash)}.` }
    : null;
}

/** A booking that was in order on the day it was made, but arrives after its start, keeps the days that are left. */
export function stillBookable<Each extends Span>(holiday: Each, moment: Moment, madeOn?: DateString): Each {
  const start = laterOf(holiday.start, firstChangeableDate(moment));
  return madeOn && madeOn <= holiday.start && start <= holiday.end ? { ...holiday, start } : holiday;
}

export function formatSpan({ start, end }: Span): string {
  return start === end ? formatDate(start) : `${formatDate(start)} to ${formatDate(end)}`;
}
