import type { Handlers } from '../../platform/http/handlers';
import { type Tx, transact } from '../../platform/transaction';
import { hasMet } from '../../domain/blocks/queries';
import { forgetAlertsAbout } from '../../domain/notifications/inbox';
import { dropRequestsBetween } from '../../domain/partners/pairings';
import { endPartnership, lockBoth, noSuchPerson } from '../partners/commands';

async function block(tx: Tx, userId: string, blockedId: string): Promise<void> {
  if (!(await hasMet(tx.db, userId, blockedId))) throw noSuchPerson();
  await lockBoth(tx, userId, blockedId);
  await tx.db
    .insertInto('blocks')
    .values({ userId, blockedId })
    .onConflict((row) => row.doNothing())
    .execute();
  await endPartnership(tx, userId, blockedId);
  await dropRequestsBetween(tx.db, userId, blockedId);
  await forgetAlertsAbout(tx, userId, blockedId);
}

export const blockHandlers = {
  listBlocked: async ({ userId }, { db }) => ({
    blocked: await db
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blockedId')
      .select(['users.id as userId', 'displayName', 'avatarUrl'])
      .where('blocks.userId', '=', userId)
      .orderBy('displayName')
      .orderBy('users.id')
      .execute(),
  }),

  blockUser: ({ userId, params }, services) => transact(services, (tx) => block(tx, userId, params.userId)),

  async unblockUser({ userId, params }, { db }) {
    await db
      .deleteFrom('blocks')
      .where((row) => row.and({ userId, blockedId: params.userId }))
      .execute();
  },
} satisfies Partial<Handlers>;
