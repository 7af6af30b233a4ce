import { z } from 'zod';
import { type DateString, datesOfWeek, sundayOf, weekIdOf } from '../time/dates';
import { DAY_STATES, type DayState, dayStateOf } from './days';
import type { Facts, Moment, RoutineHistory } from './facts';

export const daySchema = z.object({ date: z.string(), state: z.enum(DAY_STATES) });

export const weekSchema = z.object({
  id: z.string(),
  monday: z.string(),
  days: z.array(daySchema),
  sessions: z.number(),
  excused: z.number(),
  holidays: z.number(),
  pausedDays: z.number(),
  /** The routine's figure for this week, before holidays. 0 with no routine. */
  sessionsPerWeek: z.number(),
  /** After holidays. */
  target: z.number(),
  /** Sessions still missing, never below 0. */
  shortfall: z.number(),
  outcome: z.enum(['qualified', 'paused', 'open', 'missed']),
  /** The routine's first week. */
  warmUp: z.boolean(),
});
export type Week = z.infer<typeof weekSchema>;

export function sessionsPerWeekIn(routine: RoutineHistory, monday: DateString): number {
  const target = routine.targets.findLast(({ from }) => from <= monday) ?? routine.targets[0];
  return target?.sessionsPerWeek ?? 0;
}

/** Such a week cannot add to the streak, however many sessions it has. */
export function isPausedThroughout({ routine }: Facts, monday: DateString): boolean {
  const sunday = sundayOf(monday);
  return (routine?.pauses ?? []).some(
    ({ start, liftedOn }) => start < monday && (liftedOn === null || liftedOn > sunday),
  );
}

export function weekOf(facts: Facts, monday: DateString, moment: Moment): Week {
  const { routine } = facts;
  const sunday = sundayOf(monday);
  const days = datesOfWeek(monday).map((date) => ({ date, state: dayStateOf(facts, date, moment) }));
  const count = (state: DayState): number => days.filter((day) => day.state === state).length;

  const sessions = count('done');
  const excused = count('excused');
  const holidays = count('holiday');
  const pausedDays = count('paused');
  const sessionsPerWeek = routine ? sessionsPerWeekIn(routine, monday) : 0;
  const target = Math.max(0, sessionsPerWeek - holidays);
  const shortfall = Math.max(0, target - sessions - excused);

  const outcomeOf = (): Week['outcome'] => {
    if (!routine || sunday < routine.startedOn) return 'open';
    if (isPausedThroughout(facts, monday)) return 'paused';
    if (shortfall === 0) return 'qualified';
    if (pausedDays >= shortfall) return 'paused';
    // Travelling west can put today back in a week that has closed.
    return moment.today <= sunday && monday >= moment.openFrom ? 'open' : 'missed';
  };

  return {
    id: weekIdOf(monday),
    monday,
    days,
    sessions,
    excused,
    holidays,
    pausedDays,
    sessionsPerWeek,
    target,
    shortfall,
    outcome: outcomeOf(),
    warmUp: routine !== null && monday <= routine.startedOn && routine.startedOn <= sunday,
  };
}

/** The sessions without which the week is missed. Paused days stand in for the rest, though with no gain. */
export function sessionsToHold({ shortfall, pausedDays }: Week): number {
  return Math.max(0, shortfall - pausedDays);
}

/** The days that a session, a skip, a holiday or a pause can still fill. Each is worth one, however it is filled. */
export function freeDaysOf({ days }: Week, today: DateString): Week['days'] {
  return days.filter(({ date, state }) => date >= today && (state === 'upcoming' || state === 'rest'));
}
