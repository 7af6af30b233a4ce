import { type Facts, type Moment, counted, daysBetween, formatDate, mondaysIn, weekOf } from '@fitness/core';
import type { HolidaySpan } from '@/stores/write-requests';
import { weekDates } from './days';

export function lengthOf({ start, end }: HolidaySpan): string {
  return counted(daysBetween(start, end) + 1, 'day');
}

/** A line for each week that a new holiday touches. */
export function targetChanges(facts: Facts, span: HolidaySpan, moment: Moment): string {
  const booked = { ...facts, holidays: [...facts.holidays, span] };
  return mondaysIn({ from: span.start, to: span.end })
    .map((monday) => {
      const before = weekOf(facts, monday, moment).target;
      const after = weekOf(booked, monday, moment).target;
      const change = after === before ? `stays at ${before}` : `goes from ${before} to ${after}`;
      return `${weekDates(monday, moment.today)}: your target ${change}.`;
    })
    .join('\n');
}

/** A line for each pending skip request that a new holiday withdraws. */
export function withdrawnRequests(
  { unansweredSkips }: Facts,
  { start, end }: HolidaySpan,
  { nowMs }: Moment,
): string[] {
  return unansweredSkips
    .filter(({ date, expiresAtMs }) => start <= date && date <= end && expiresAtMs > nowMs)
    .map(({ date }) => `This withdraws your skip request for ${formatDate(date)}.`);
}
