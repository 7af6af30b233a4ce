import { UTCDateMini } from '@date-fns/utc/date/mini';
import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import { memoized } from '../memoized';
import { DAY_MS } from './durations';

/** `YYYY-MM-DD`. Such strings sort in date order, so they are compared directly. */
export type DateString = string;
/** An ISO week, `YYYY-Www`. */
export type WeekId = string;

export const DAYS_IN_WEEK = 7;
export const SUNDAY = 0;

// Dates are labels with no zone. Stepping them on the UTC line is exact, since UTC has no short or long days.
// A leaderboard converts the same twenty dates a thousand times, so the conversions are remembered.
const dayNumberOf = memoized((date: DateString) => Date.parse(date) / DAY_MS);
const dateOfDay = memoized((dayNumber: number) => new Date(dayNumber * DAY_MS).toISOString().slice(0, 10));

export function utcDateOf(instantMs: number): DateString {
  return dateOfDay(Math.floor(instantMs / DAY_MS));
}

export function addDays(date: DateString, days: number): DateString {
  return dateOfDay(dayNumberOf(date) + days);
}

export function addWeeks(date: DateString, weeks: number): DateString {
  return addDays(date, weeks * DAYS_IN_WEEK);
}

export function daysBetween(from: DateString, to: DateString): number {
  return dayNumberOf(to) - dayNumberOf(from);
}

/** Both ends included. */
export function datesBetween(from: DateString, to: DateString): DateString[] {
  const dates: DateString[] = [];
  for (let day = dayNumberOf(from), last = dayNumberOf(to); day <= last; day += 1) dates.push(dateOfDay(day));
  return dates;
}

/** The seven dates from a Monday on. */
export const datesOfWeek = memoized((monday: DateString): readonly DateString[] =>
  datesBetween(monday, addDays(monday, DAYS_IN_WEEK - 1)),
);

/** 0 for Sunday to 6 for Saturday. */
export const weekdayOf = memoized((date: DateString): number => new Date(date).getUTCDay());

export const mondayOf = memoized((date: DateString): DateString =>
  addDays(date, -((weekdayOf(date) + 6) % DAYS_IN_WEEK)),
);

export function sundayOf(date: DateString): DateString {
  return addDays(mondayOf(date), DAYS_IN_WEEK - 1);
}

export const weekIdOf = memoized((date: DateString): WeekId => {
  const day = new UTCDateMini(date);
  return `${getISOWeekYear(day)}-W${String(getISOWeek(day)).padStart(2, '0')}`;
});

export function mondayOfWeek(week: WeekId): DateString {
  // 4 January is always in week 1.
  return addWeeks(mondayOf(`${week.slice(0, 4)}-01-04`), Number(week.slice(6)) - 1);
}

export function laterOf(first: DateString, second: DateString): DateString {
  return first > second ? first : second;
}
