import { addWeeks, laterOf } from '../time/dates';
import { type ZoneOffsets, instantAt } from '../time/wall-clock';
import type { Moment } from './facts';
import type { Ledger } from './ledger';
import { type Standing, isWeekLost, standingOf } from './standing';
import { sessionsToHold, weekOf } from './weeks';

/** All that a user's standing, now and later, is worked out from. */
export interface Basis {
  ledger: Ledger;
  moment: Moment;
  offsets: ZoneOffsets;
}

export type ChangeCost =
  | { kind: 'lowers-streak'; from: number; to: number }
  /** `standing` is the week in which the change is made, as the change leaves it. */
  | { kind: 'loses-week' | 'endangers-week' | 'shortens-week'; standing: Standing };

function needsAnExtraDay({ week }: Standing): boolean {
  return week.days.filter(({ state }) => state === 'upcoming').length < sessionsToHold(week);
}

function isEndangered(was: Standing, now: Standing): boolean {
  if (was.week.outcome === 'open') return now.risk === 'last-chance' && was.risk !== 'last-chance';
  return now.risk === 'last-chance' || (now.risk !== null && needsAnExtraDay(now));
}

/** The worst that a change of plan does to the streak or to this week, or null if it is harmless. */
export function costOfChange(before: Basis, after: Basis): ChangeCost | null {
  const was = standingOf(before.ledger, before.moment);
  const { monday, outcome } = was.week;
  // A zone further west only puts this week off for some hours.
  const moment = { ...after.moment, today: laterOf(after.moment.today, monday) };
  const standing = { ...standingOf(after.ledger, moment), week: weekOf(after.ledger.facts, monday, moment) };

  const [from, to] = [was.streak.current, standing.streak.current];
  // A week that is lost but not yet over takes the whole streak with it, which is worse than today's figure.
  const losesWeek = isWeekLost(standing) && !isWeekLost(was);
  if (to < from && !(losesWeek && to > 0)) return { kind: 'lowers-streak', from, to };

  const hasNothingToLose = isWeekLost(was) || (outcome === 'paused' && from === 0);
  if (hasNothingToLose) return null;
  if (losesWeek) return { kind: 'loses-week', standing };
  if (isEndangered(was, standing)) return { kind: 'endangers-week', standing };

  const endMsIn = ({ offsets }: Basis): number => instantAt(offsets, addWeeks(monday, 1), '00:00');
  const hasLessTime = standing.risk === 'last-chance' && endMsIn(after) < endMsIn(before);
  return hasLessTime ? { kind: 'shortens-week', standing } : null;
}
