import type { Handlers } from '../../platform/http/handlers';
import { transact } from '../../platform/transaction';
import { checkIn } from './check-in';
import { readVisibleCheckIns } from './visibility';

export const checkInHandlers = {
  createCheckIn: ({ userId, body }, services) => transact(services, (tx) => checkIn(tx, userId, body)),

  listCheckIns: async ({ userId, query }, { db }) => ({
    checkIns: await readVisibleCheckIns(db, userId, userId, query),
  }),
} satisfies Partial<Handlers>;
