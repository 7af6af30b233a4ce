import { z } from 'zod';
import { daysBetween } from '../time/dates';
import { calendarDaySchema } from '../training/calendar';
import { ledgerSchema, streakSchema } from '../training/ledger';
import { ROUTINE_FIELDS } from '../training/routine';
import { streakMakeupSchema } from '../training/streak-makeup';
import { weekSchema } from '../training/weeks';
import { dateField, idField, integerBetween, madeOnField, queryInteger, timeField } from './fields';
import { LIMITS } from './limits';
import { bounded } from './lists';
import type { RouteTable } from './route';

/** More than seven, since a day that is repeated counts once. */
const MAX_LISTED_DAYS = 50;

export const routineInput = z.object({
  trainingDays: bounded(
    z
      .array(integerBetween('A training day', 0, 6), 'Pick your training days.')
      .min(1, 'Pick at least one training day.')
      .overwrite((days) => [...new Set(days)].sort()),
    MAX_LISTED_DAYS,
    'A week has at most seven training days.',
  ),
  sessionsPerWeek: integerBetween('Sessions per week', 1, 7),
  reminderTime: timeField,
  paused: z.boolean('Paused must be true or false.').default(false),
});

const changedFields = bounded(
  z.array(z.enum(ROUTINE_FIELDS, 'That is not a field of the routine.'), 'List the fields to change.'),
  ROUTINE_FIELDS.length,
  'List each field at most once.',
);

export const dateRangeQuery = z
  .object({ from: dateField, to: dateField })
  .refine(({ from, to }) => from <= to, 'The range ends before it starts.')
  .refine(
    ({ from, to }) => daysBetween(from, to) < LIMITS.calendarDays,
    `Ask for at most ${LIMITS.calendarDays} days at a time.`,
  );

const homeSchema = z.object({
  today: z.string(),
  atRisk: z.boolean(),
  streak: streakSchema,
  week: weekSchema,
  // The rest lets the app work out the same standing later, offline or for a preview.
  ledger: ledgerSchema,
  openFrom: z.string(),
  timezone: z.string(),
  offsets: z.array(z.object({ fromMs: z.number(), minutes: z.number() })),
});
export type Home = z.infer<typeof homeSchema>;

export const trainingRoutes = {
  getRoutine: {
    method: 'GET',
    path: '/routine',
    summary: 'Read my routine as last saved',
    response: z.object({ routine: routineInput.nullable() }),
  },
  saveRoutine: {
    method: 'PUT',
    path: '/routine',
    summary: 'Set, change or pause my routine',
    body: routineInput.extend({ madeOn: madeOnField, only: changedFields.optional() }),
    /** `changedOn` is null if nothing changed. The latest target applies from the Monday `targetFrom`. */
    response: z.object({ changedOn: z.string().nullable(), targetFrom: z.string() }),
  },
  getHome: { method: 'GET', path: '/home', summary: 'Read my streak and this week', response: homeSchema },
  getCalendar: {
    method: 'GET',
    path: '/calendar',
    summary: 'Read the state of each day in a range',
    query: dateRangeQuery,
    response: z.object({ days: z.array(calendarDaySchema) }),
  },
  getStreakMakeup: {
    method: 'GET',
    path: '/streaks/:userId',
    summary: "Read what my streak, or a partner's, is made of",
    params: z.object({ userId: idField }),
    response: streakMakeupSchema,
  },
  listWeeks: {
    method: 'GET',
    path: '/weeks',
    summary: 'List my finished weeks, newest first',
    query: z.object({ before: dateField.optional(), limit: queryInteger('The limit', 1, 52).default(26) }),
    response: z.object({ weeks: z.array(weekSchema), nextBefore: z.string().nullable() }),
  },
} as const satisfies RouteTable;
