import { z } from 'zod';
import { type DateString, addDays, mondayOf } from '../time/dates';
import { HOUR_MS } from '../time/durations';
import { dayStateOf } from '../training/days';
import type { Facts, Moment } from '../training/facts';
import type { Ledger } from '../training/ledger';
import { standingOf } from '../training/standing';
import { freeDaysOf, weekOf, weekSchema } from '../training/weeks';

export const SKIPS_PER_WEEK = 2;
export const SKIP_DAYS_AHEAD = 7;
export const SKIP_REMINDER_BEFORE_MS = 3 * HOUR_MS;

export const SKIP_STATUSES = ['pending', 'approved', 'declined', 'expired', 'withdrawn'] as const;
export type SkipStatus = (typeof SKIP_STATUSES)[number];

export const WITHDRAWAL_CAUSES = ['requester', 'trained', 'holiday', 'partnership-ended'] as const;
export type WithdrawalCause = (typeof WITHDRAWAL_CAUSES)[number];

/** Why a date cannot be asked for: a label for the picker, and a sentence for a refusal. */
export const SKIP_OBSTACLES = {
  'out-of-range': {
    label: 'Out of range',
    message: `Pick a day from today to ${SKIP_DAYS_AHEAD} days ahead.`,
  },
  'week-closed': { label: 'Week closed', message: 'That week has already closed.' },
  done: { label: 'Already trained', message: 'You already trained that day.' },
  excused: { label: 'Already excused', message: 'That day is already excused.' },
  holiday: { label: 'On holiday', message: 'A holiday already covers that day.' },
  paused: { label: 'Routine paused', message: 'Your routine is paused that day.' },
  pending: { label: 'Already asked', message: 'You are already waiting for an answer about that day.' },
  'no-skips-left': {
    label: 'No skips left',
    message: `That week already has ${SKIPS_PER_WEEK} approved skips.`,
  },
} as const;
export type SkipObstacle = keyof typeof SKIP_OBSTACLES;

/** A request expires by the clock, whether or not anything has recorded that yet. */
export function skipStatusAt(stored: SkipStatus, expiresAtMs: number, nowMs: number): SkipStatus {
  return stored === 'pending' && expiresAtMs <= nowMs ? 'expired' : stored;
}

/** In the week of `date`, across all partners. */
export function skipsLeft({ excusedDates }: Facts, date: DateString): number {
  const monday = mondayOf(date);
  return Math.max(0, SKIPS_PER_WEEK - excusedDates.filter((excused) => mondayOf(excused) === monday).length);
}

export function skipObstacleOf(facts: Facts, date: DateString, moment: Moment): SkipObstacle | null {
  if (date < moment.today || date > addDays(moment.today, SKIP_DAYS_AHEAD)) return 'out-of-range';
  if (date < moment.openFrom) return 'week-closed';
  const state = dayStateOf(facts, date, moment);
  if (state === 'done' || state === 'excused' || state === 'holiday' || state === 'paused') return state;
  if (facts.unansweredSkips.some((skip) => skip.date === date && skip.expiresAtMs > moment.nowMs))
    return 'pending';
  return skipsLeft(facts, date) === 0 ? 'no-skips-left' : null;
}

/** The first day left in this week that a partner could excuse. */
export function firstSkippableDate(facts: Facts, moment: Moment): DateString | undefined {
  const week = weekOf(facts, mondayOf(moment.today), moment);
  return freeDaysOf(week, moment.today).find(({ date }) => !skipObstacleOf(facts, date, moment))?.date;
}

/** The week of the requested date and the streak, as they are and as approval would leave them. */
export const skipOutlookSchema = z.object({
  week: weekSchema,
  weekIfApproved: weekSchema,
  streak: z.number(),
  streakIfApproved: z.number(),
  /** The date is in a week after the requester's current one, so the streak cannot move yet. */
  laterWeek: z.boolean(),
  skipsLeft: z.number(),
});
export type SkipOutlook = z.infer<typeof skipOutlookSchema>;

export function skipOutlookOf(ledger: Ledger, date: DateString, moment: Moment): SkipOutlook {
  const { facts } = ledger;
  const approved = { ...facts, excusedDates: [...facts.excusedDates, date] };
  const monday = mondayOf(date);
  return {
    week: weekOf(facts, monday, moment),
    weekIfApproved: weekOf(approved, monday, moment),
    streak: standingOf(ledger, moment).streak.current,
    streakIfApproved: standingOf({ ...ledger, facts: approved }, moment).streak.current,
    laterWeek: monday > moment.today,
    skipsLeft: skipsLeft(facts, date),
  };
}
