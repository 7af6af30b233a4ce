import { z } from 'zod';
import { type DateString, addWeeks, mondayOf } from '../time/dates';
import { type Facts, type Moment, NO_FACTS, type RoutineHistory, factsSchema } from './facts';
import { type Week, weekOf } from './weeks';

export const streakSchema = z.object({ current: z.number(), best: z.number() });
export type Streak = z.infer<typeof streakSchema>;

/**
 * A user's history folded down to a constant size: the streak as it stood before one Monday, and the facts
 * from that Monday on. With `settled` null, the facts are complete.
 */
export const ledgerSchema = z.object({
  settled: z.object({ before: z.string(), streak: streakSchema }).nullable(),
  facts: factsSchema,
});
export type Ledger = z.infer<typeof ledgerSchema>;

export const EMPTY_LEDGER: Ledger = { settled: null, facts: NO_FACTS };

const NO_STREAK: Streak = { current: 0, best: 0 };

function streakAfter(streak: Streak, { outcome }: Week): Streak {
  if (outcome === 'missed') return { current: 0, best: streak.best };
  if (outcome !== 'qualified') return streak;
  return { current: streak.current + 1, best: Math.max(streak.best, streak.current + 1) };
}

/** The streak over all weeks before `endMonday`. */
export function streakBefore({ settled, facts }: Ledger, endMonday: DateString, moment: Moment): Streak {
  if (!facts.routine) return NO_STREAK;
  let streak = settled?.streak ?? NO_STREAK;
  const firstMonday = settled?.before ?? mondayOf(facts.routine.startedOn);
  for (let monday = firstMonday; monday < endMonday; monday = addWeeks(monday, 1)) {
    streak = streakAfter(streak, weekOf(facts, monday, moment));
  }
  return streak;
}

export function streakIncluding(ledger: Ledger, week: Week, moment: Moment): Streak {
  return streakAfter(streakBefore(ledger, week.monday, moment), week);
}

function inForceFrom<Version extends { from: DateString }>(versions: Version[], date: DateString): Version[] {
  const inForce = versions.findLastIndex(({ from }) => from <= date);
  return versions.slice(Math.max(0, inForce));
}

function routineFrom(routine: RoutineHistory, date: DateString): RoutineHistory {
  return {
    ...routine,
    schedules: inForceFrom(routine.schedules, date),
    targets: inForceFrom(routine.targets, date),
    pauses: routine.pauses.filter(({ liftedOn }) => liftedOn === null || liftedOn > date),
  };
}

function factsFrom(facts: Facts, from: DateString): Facts {
  return {
    routine: facts.routine && routineFrom(facts.routine, from),
    sessions: facts.sessions.filter(({ date }) => date >= from),
    excusedDates: facts.excusedDates.filter((date) => date >= from),
    unansweredSkips: facts.unansweredSkips.filter(({ date }) => date >= from),
    holidays: facts.holidays.filter(({ end }) => end >= from),
    heldDates: facts.heldDates?.filter((date) => date >= from),
  };
}

/**
 * Folds closed weeks into the settled streak. The last closed week stays unfolded, because it is still the
 * current week in zones further west, where the user may travel and their partners may live.
 */
export function settle(ledger: Ledger, moment: Moment): Ledger {
  const before = addWeeks(moment.openFrom, -1);
  const settled =
    ledger.settled && ledger.settled.before >= before
      ? ledger.settled
      : { before, streak: streakBefore(ledger, before, moment) };
  return { settled, facts: factsFrom(ledger.facts, settled.before) };
}
