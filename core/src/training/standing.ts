import { SUNDAY, mondayOf, weekdayOf } from '../time/dates';
import type { Moment } from './facts';
import { type Ledger, type Streak, streakIncluding } from './ledger';
import { isPaused } from './routine';
import { type Week, weekOf } from './weeks';

/** How much room is left: a spare day, exactly enough days, or too few. */
export type Risk = 'add-a-day' | 'last-chance' | 'out-of-reach';

export interface Standing {
  today: string;
  streak: Streak;
  week: Week;
  paused: boolean;
  risk: Risk | null;
}

function riskOf({ days, outcome, shortfall }: Week, { today, openFrom }: Moment): Risk | null {
  if (outcome !== 'open' || shortfall === 0 || today < openFrom) return null;
  const trainingDaysLeft = days.filter(({ state }) => state === 'upcoming').length;
  if (trainingDaysLeft >= shortfall && weekdayOf(today) !== SUNDAY) return null;

  const spareDaysLeft = days.filter(({ date, state }) => state === 'rest' && date >= today).length;
  const freeDays = trainingDaysLeft + spareDaysLeft;
  if (freeDays < shortfall) return 'out-of-reach';
  return freeDays === shortfall ? 'last-chance' : 'add-a-day';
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
    risk: paused ? null : riskOf(week, moment),
  };
}
