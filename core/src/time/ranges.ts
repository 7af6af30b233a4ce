import { DAYS_IN_WEEK, type DateString, addDays, addWeeks, daysBetween, mondayOf, sundayOf } from './dates';

const LONGEST_MONTH_DAYS = 31;

export type CalendarSpan = 'week' | 'month';

/** Both ends included. */
export interface DateRange {
  from: DateString;
  to: DateString;
}

const firstOfMonth = (date: DateString): DateString => `${date.slice(0, 7)}-01`;

/** The week or the month that holds a date. */
export function periodOf(date: DateString, span: CalendarSpan): DateRange {
  if (span === 'week') return { from: mondayOf(date), to: sundayOf(date) };
  const from = firstOfMonth(date);
  return { from, to: addDays(firstOfMonth(addDays(from, LONGEST_MONTH_DAYS)), -1) };
}

/** The first day of the period before or after the one that holds a date. */
export function stepPeriod(date: DateString, span: CalendarSpan, step: 1 | -1): DateString {
  const { from, to } = periodOf(date, span);
  return periodOf(addDays(step === 1 ? to : from, step), span).from;
}

export function wholeWeeksOf({ from, to }: DateRange): DateRange {
  return { from: mondayOf(from), to: sundayOf(to) };
}

/** The Monday of each week that a range touches. */
export function mondaysIn(range: DateRange): DateString[] {
  const { from, to } = wholeWeeksOf(range);
  const length = (daysBetween(from, to) + 1) / DAYS_IN_WEEK;
  return Array.from({ length }, (_, index) => addWeeks(from, index));
}

export function isWithin(date: DateString, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}
