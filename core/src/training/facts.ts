import { z } from 'zod';

const date = z.string();

/** Everything that the routine has ever been. Lists are oldest first, and changes only append. */
const routineHistorySchema = z.object({
  startedOn: date,
  reminderTime: z.string(),
  schedules: z.array(z.object({ from: date, trainingDays: z.array(z.number()) })),
  /** Each `from` is a Monday. */
  targets: z.array(z.object({ from: date, sessionsPerWeek: z.number() })),
  pauses: z.array(z.object({ start: date, liftedOn: date.nullable() })),
});
export type RoutineHistory = z.infer<typeof routineHistorySchema>;

/** A counted check-in. */
export const sessionSchema = z.object({ date, capturedAtMs: z.number(), timezone: z.string() });
export type Session = z.infer<typeof sessionSchema>;

/** What happened. Day states, week outcomes and the streak are all worked out from this. */
export const factsSchema = z.object({
  routine: routineHistorySchema.nullable(),
  sessions: z.array(sessionSchema),
  /** Dates with an approved skip request. */
  excusedDates: z.array(date),
  /** Skip requests with no answer: pending until `expiresAtMs`, and expired from then on. */
  unansweredSkips: z.array(z.object({ date, expiresAtMs: z.number() })),
  holidays: z.array(z.object({ start: date, end: date })),
  /** Dates whose check-in was lost to the server's own outage. Stored ledgers may lack it. */
  heldDates: z.array(date).optional(),
});
export type Facts = z.infer<typeof factsSchema>;

export const NO_FACTS: Facts = {
  routine: null,
  sessions: [],
  excusedDates: [],
  unansweredSkips: [],
  holidays: [],
};

/** When a question is asked, for one user. */
export interface Moment {
  today: string;
  nowMs: number;
  /** The Monday of the earliest week that can still change. It never moves back with the zone. */
  openFrom: string;
}
