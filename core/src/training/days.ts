import { type DateString, weekdayOf } from '../time/dates';
import type { Facts, Moment, RoutineHistory } from './facts';

export const DAY_STATES = ['done', 'excused', 'holiday', 'paused', 'missed', 'upcoming', 'rest'] as const;
export type DayState = (typeof DAY_STATES)[number];

function isTrainingDay(routine: RoutineHistory, date: DateString): boolean {
  const schedule = routine.schedules.findLast(({ from }) => from <= date);
  return schedule?.trainingDays.includes(weekdayOf(date)) ?? false;
}

function isPausedOn(routine: RoutineHistory, date: DateString): boolean {
  return routine.pauses.some(
    ({ start, liftedOn }) => start <= date && (liftedOn === null || date < liftedOn),
  );
}

function hasExpiredSkip(facts: Facts, date: DateString, nowMs: number): boolean {
  return facts.unansweredSkips.some((skip) => skip.date === date && skip.expiresAtMs <= nowMs);
}

export function dayStateOf(facts: Facts, date: DateString, { today, nowMs }: Moment): DayState {
  if (facts.sessions.some((session) => session.date === date)) return 'done';
  if (facts.excusedDates.includes(date)) return 'excused';
  if (facts.holidays.some(({ start, end }) => start <= date && date <= end)) return 'holiday';

  const { routine } = facts;
  if (!routine || date < routine.startedOn) return 'rest';
  if (isPausedOn(routine, date) || facts.heldDates?.includes(date)) return 'paused';
  if (date >= today) return isTrainingDay(routine, date) ? 'upcoming' : 'rest';
  return isTrainingDay(routine, date) || hasExpiredSkip(facts, date, nowMs) ? 'missed' : 'rest';
}

/** Such a day already stands in for a session, so training on it leaves the week needing as much as before. */
export function isCovered(state: DayState): boolean {
  return state === 'excused' || state === 'holiday';
}
