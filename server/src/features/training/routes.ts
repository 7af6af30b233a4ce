import { latestRoutine } from '@fitness/core';
import type { Handlers } from '../../platform/http/handlers';
import { reading, transact } from '../../platform/transaction';
import { saveRoutine } from './commands';
import { readRoutineHistory } from './facts';
import { readCalendar, readHome, readPastWeeks } from './queries';

export const trainingHandlers = {
  async getRoutine({ userId }, { db }) {
    const history = await readRoutineHistory(db, userId);
    return { routine: history && latestRoutine(history) };
  },

  saveRoutine: ({ userId, body }, services) => transact(services, (tx) => saveRoutine(tx, userId, body)),

  getHome: ({ userId }, services) => readHome(reading(services), userId),

  getCalendar: async ({ userId, query }, services) => ({
    days: await readCalendar(reading(services), userId, query),
  }),

  listWeeks: ({ userId, query }, services) => readPastWeeks(reading(services), userId, query),
} satisfies Partial<Handlers>;
