import { latestRoutine } from '@fitness/core';
import type { Handlers } from '../../platform/http/handlers';
import { readContext, transact } from '../../platform/transaction';
import { readRoutineHistory } from '../../domain/training/facts';
import { saveRoutine } from './commands';
import { readCalendar, readHome, readPastWeeks, readStreakMakeup } from './queries';

export const trainingHandlers = {
  async getRoutine({ userId }, { db }) {
    const history = await readRoutineHistory(db, userId);
    return { routine: history && latestRoutine(history) };
  },

  saveRoutine: ({ userId, body }, services) => transact(services, (tx) => saveRoutine(tx, userId, body)),

  getHome: ({ userId }, services) => readHome(readContext(services), userId),

  getCalendar: async ({ userId, query }, services) => ({
    days: await readCalendar(readContext(services), userId, query),
  }),

  getStreakMakeup: ({ userId, params }, services) =>
    readStreakMakeup(readContext(services), userId, params.userId),

  listWeeks: ({ userId, query }, services) => readPastWeeks(readContext(services), userId, query),
} satisfies Partial<Handlers>;
