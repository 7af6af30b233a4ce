import {
  type DateString,
  addDays,
  counted,
  formatSpan,
  mondayOf,
  sundayOf,
  utcDateOf,
  weekIdOf,
} from '@fitness/core';
import { Command } from 'commander';
import { setGoal } from '../features/challenge/goal';
import { systemClock } from '../platform/clock';
import { typedCount, typedDate } from './fields';
import { operate, parsedBy } from './terminal';

const todayInUtc = (): DateString => utcDateOf(systemClock.nowMs());

// It is still yesterday in the west.
const dayOfLiveWeek = typedDate.refine(
  (date) => sundayOf(date) >= addDays(todayInUtc(), -1),
  'That week is over.',
);

export const challengeCommand = new Command('challenge').description('steer the weekly community challenge');

challengeCommand
  .command('goal')
  .description("set one week's goal; other weeks follow the size of the community")
  .argument('<n>', 'check-ins by all users together', parsedBy(typedCount('The goal')))
  .option('--week <date>', 'any day of that week (default: today in UTC)', parsedBy(dayOfLiveWeek))
  .action((goal: number, { week = todayInUtc() }: { week?: DateString }) =>
    operate(async (db) => {
      const span = { start: mondayOf(week), end: sundayOf(week) };
      await setGoal(db, span.start, goal);
      return [`The goal for ${weekIdOf(week)}, ${formatSpan(span)}, is ${counted(goal, 'check-in')}.`];
    }),
  );
