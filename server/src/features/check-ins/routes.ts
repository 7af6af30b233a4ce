import type { Handlers } from '../../platform/http/handlers';
import { transact } from '../../platform/transaction';
import { checkIn } from './check-in';
import { SHARED_CHECK_IN_COLUMNS, checkInOf } from './views';

export const checkInHandlers = {
  createCheckIn: ({ userId, body }, services) => transact(services, (tx) => checkIn(tx, userId, body)),

  async listCheckIns({ userId, query: { from, to } }, { db }) {
    const rows = await db
      .selectFrom('checkIns')
      .select(SHARED_CHECK_IN_COLUMNS)
      .where('userId', '=', userId)
      .where((row) => row.between('date', from, to))
      .orderBy('capturedAtMs')
      .execute();
    return { checkIns: rows.map(checkInOf) };
  },
} satisfies Partial<Handlers>;
