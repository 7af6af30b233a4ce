import { z } from 'zod';
import { addWeeks, datesOfWeek, mondayOf } from '../time/dates';
import type { Facts, Moment } from './facts';
import { type Week, weekOf } from './weeks';

/** The weeks of the current streak, by what each needed to count. They add up to the streak. */
export const streakMakeupSchema = z.object({
  /** Sessions alone met the routine's whole target. */
  trained: z.number(),
  /** Sessions and excused days met it. */
  withSkips: z.number(),
  /** It needed holiday days, and had a session too. */
  partlyOnHoliday: z.number(),
  onHoliday: z.number(),
});
export type StreakMakeup = z.infer<typeof streakMakeupSchema>;

function kindOf({ sessions, excused, sessionsPerWeek }: Week): keyof StreakMakeup {
  if (sessions >= sessionsPerWeek) return 'trained';
  if (sessions + excused >= sessionsPerWeek) return 'withSkips';
  return sessions > 0 ? 'partlyOnHoliday' : 'onHoliday';
}

/** The facts must be complete: a ledger does not keep how its settled weeks counted. */
export function streakMakeupOf(facts: Facts, moment: Moment): StreakMakeup {
  const makeup = { trained: 0, withSkips: 0, partlyOnHoliday: 0, onHoliday: 0 };
  const firstMonday = mondayOf(facts.routine?.startedOn ?? moment.today);
  // Each day searches the sessions that it is given, so all of them for every week would be quadratic.
  const sessionsByDate = new Map(facts.sessions.map((session) => [session.date, session]));
  for (let monday = mondayOf(moment.today); monday >= firstMonday; monday = addWeeks(monday, -1)) {
    const sessions = datesOfWeek(monday).flatMap((date) => sessionsByDate.get(date) ?? []);
    const week = weekOf({ ...facts, sessions }, monday, moment);
    if (week.outcome === 'missed') break;
    if (week.outcome === 'qualified') makeup[kindOf(week)] += 1;
  }
  return makeup;
}
