import type { Handlers } from '../../platform/http/handlers';
import { type Tx, transact } from '../../platform/transaction';
import { hasMet, readPastCompanions } from '../../domain/companions/past';
import { readGrants, reviseGrantsOfBlock } from '../../domain/chats/grants';
import { forgetAlertsAbout } from '../../domain/notifications/inbox';
import { dropRequestsBetween } from '../../domain/partners/requests';
import { NO_AVATAR } from '../../domain/profile-photos/queries';
import { endPartnership, lockBoth, noSuchPerson } from '../partners/commands';

async function block(tx: Tx, userId: string, blockedId: string): Promise<void> {
  if (!(await hasMet(tx.db, userId, blockedId))) throw noSuchPerson();
  await lockBoth(tx, userId, blockedId);
  const added = await tx.db
    .insertInto('blocks')
    .values({ userId, blockedId })
    .onConflict((row) => row.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (!added) return;
  await endPartnership(tx, userId, blockedId, { quietly: true });
  await dropRequestsBetween(tx.db, userId, blockedId);
  await forgetAlertsAbout(tx, userId, blockedId);
  await reviseGrantsOfBlock(tx, userId, blockedId);
}

async function unblock(tx: Tx, userId: string, blockedId: string): Promise<void> {
  const lifted = await tx.db
    .deleteFrom('blocks')
    .where((row) => row.and({ userId, blockedId }))
    .returning('userId')
    .executeTakeFirst();
  if (lifted) await reviseGrantsOfBlock(tx, userId, blockedId);
}

export const blockHandlers = {
  listBlocked: async ({ userId }, { db }) => ({
    blocked: await db
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blockedId')
      .select(['users.id as userId', 'displayName', NO_AVATAR])
      .where('blocks.userId', '=', userId)
      .orderBy('displayName')
      .orderBy('users.id')
      .execute(),
  }),

  blockUser: ({ userId, params }, services) => transact(services, (tx) => block(tx, userId, params.userId)),

  unblockUser: ({ userId, params }, services) =>
    transact(services, (tx) => unblock(tx, userId, params.userId)),

  listPastCompanions: async ({ userId }, { db }) => ({ people: await readPastCompanions(db, userId) }),

  listGrants: async ({ userId }, { db }) => ({ grants: await readGrants(db, userId) }),
} satisfies Partial<Handlers>;
