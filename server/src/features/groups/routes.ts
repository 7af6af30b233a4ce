import type { Handlers } from '../../platform/http/handlers';
import { type Allowance, spendAttempt } from '../../platform/rate-limits';
import { readContext, transact } from '../../platform/transaction';
import { findGroupByCode } from './codes';
import { createGroup, joinByCode, removeMember, wrongCode } from './membership';
import { changeCode, handOver, renameGroup } from './ownership';
import { readLinkState } from './links';
import { readGroup, readGroups } from './queries';

// By account, not by address, so that one person's guessing locks nobody else at their gym out.
const wrongCodesAllowed = (userId: string): Allowance => ({
  key: `group-code:${userId}`,
  perHour: 10,
  message: 'Too many wrong codes. Try again in an hour, or ask for an invite link.',
});

export const groupHandlers = {
  listGroups: async ({ userId }, services) => ({ groups: await readGroups(readContext(services), userId) }),

  createGroup: ({ userId, body }, services) => transact(services, (tx) => createGroup(tx, userId, body)),

  async joinGroup({ userId, body: { code } }, services) {
    // Spent first and given back after, so that guesses made at once are all counted.
    const refund = await spendAttempt(readContext(services), wrongCodesAllowed(userId));
    const group = await findGroupByCode(services.db, code);
    if (!group) throw wrongCode();
    await refund();
    return transact(services, (tx) => joinByCode(tx, userId, group.id, code));
  },

  checkGroupLink: async ({ body }, { db }) => ({ state: await readLinkState(db, body.code, body.seal) }),

  getGroup: ({ userId, params }, services) => readGroup(readContext(services), params.id, userId),

  renameGroup: ({ userId, params, body }, services) =>
    transact(services, (tx) => renameGroup(tx, userId, params.id, body.name)),

  handOverGroup: ({ userId, params, body }, services) =>
    transact(services, (tx) => handOver(tx, userId, params.id, body.userId)),

  changeGroupCode: ({ userId, params }, services) =>
    transact(services, (tx) => changeCode(tx, userId, params.id)),

  removeGroupMember: ({ userId, params }, services) =>
    transact(services, (tx) => removeMember(tx, userId, params.id, params.userId)),
} satisfies Partial<Handlers>;
