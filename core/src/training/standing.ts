import { SUNDAY, addWeeks, mondayOf, weekdayOf } from '../time/dates';
import type { Moment } from './facts';
import { type Ledger, type Streak, streakBefore, streakIncluding } from './ledger';
import { isPaused } from './routine';
import { type Week, freeDaysOf, isPausedThroughout, sessionsToHold, weekOf } from './weeks';

/** How much room is left to hold the streak: a spare day, exactly enough days, or too few. */
export type Risk = 'add-a-day' | 'last-chance' | 'out-of-reach';

export interface Standing {
  today: string;
  streak: Streak;
  week: Week;
  paused: boolean;
  /** A pause from before this week keeps it from counting. */
  pausedThroughout: boolean;
  risk: Risk | null;
}

function riskOf(week: Week, { today, openFrom }: Moment): Risk | null {
  const { days, outcome, shortfall } = week;
  if (outcome !== 'open' || shortfall === 0 || today < openFrom) return null;
  const trainingDaysLeft = days.filter(({ state }) => state === 'upcoming').length;
  if (trainingDaysLeft >= shortfall && weekdayOf(today) !== SUNDAY) return null;

  const spareDays = freeDaysOf(week, today).length - sessionsToHold(week);
  if (spareDays < 0) return 'out-of-reach';
  return spareDays === 0 ? 'last-chance' : 'add-a-day';
}

/** Where a user stands. The server answers with this, and the app previews with it. */
export function standingOf(ledger: Ledger, moment: Moment): Standing {
  const { today } = moment;
  const week = weekOf(ledger.facts, mondayOf(today), moment);
  const paused = isPaused(ledger.facts.routine);
  return {
    today,
    streak: streakIncluding(ledger, week, moment),
    week,
    paused,
    pausedThroughout: isPausedThroughout(ledger.facts, week.monday),
    risk: paused ? null : riskOf(week, moment),
  };
}

/** Nothing that the user does can keep this week from being missed. */
export function isWeekLost({ week, today }: Standing): boolean {
  if (week.outcome !== 'open') return week.outcome === 'missed';
  return freeDaysOf(week, today).length < sessionsToHold(week);
}

/** At risk, with enough days left for sessions, skips, a holiday or a pause to help. */
export function isSavable(risk: Risk | null): boolean {
  return risk === 'add-a-day' || risk === 'last-chance';
}

/** The length of the streak that last week ended, or 0. */
export function streakLostLastWeek(ledger: Ledger, moment: Moment): number {
  const monday = mondayOf(moment.today);
  if (streakBefore(ledger, monday, moment).current > 0) return 0;
  return streakBefore(ledger, addWeeks(monday, -1), moment).current;
}
