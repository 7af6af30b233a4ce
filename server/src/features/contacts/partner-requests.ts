import { type PartnerRequest, appPaths } from '@fitness/core';
import type { Db } from '../../platform/database/tables';
import { notFound } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { type GroupWithMembers, findMember, lockGroup, readGroupsOf } from '../../domain/groups/groups';
import { notifyOrReopen } from '../../domain/notifications/inbox';
import { findPairing } from '../../domain/partners/pairings';
import { requestAlertKey } from '../../domain/partners/requests';
import { NO_AVATAR } from '../../domain/profile-photos/queries';
import { lockBoth, noSuchPerson, pairUp, refuseIfBlocked } from '../partners/commands';
import { readMatches } from './matching';

export function readPartnerRequests(
  db: Db,
  userId: string,
  direction: 'sent' | 'received',
): Promise<PartnerRequest[]> {
  const [mine, theirs] = direction === 'sent' ? (['fromId', 'toId'] as const) : (['toId', 'fromId'] as const);
  return db
    .selectFrom('partnerRequests')
    .innerJoin('users', 'users.id', theirs)
    .leftJoin('groups', 'groups.id', 'groupId')
    .select(['users.id as userId', 'displayName', NO_AVATAR, 'groups.name as groupName'])
    .where(mine, '=', userId)
    .orderBy('partnerRequests.createdAtMs', 'desc')
    .orderBy('users.id')
    .execute();
}

async function hasAsked(db: Db, fromId: string, toId: string): Promise<boolean> {
  return (await readPartnerRequests(db, toId, 'received')).some(({ userId }) => userId === fromId);
}

/** Locked, so that a request cannot outlive a removal that happens at the same moment. */
async function lockSharedGroup(
  tx: Tx,
  userId: string,
  otherId: string,
): Promise<GroupWithMembers | undefined> {
  const hasBoth = (group: GroupWithMembers): boolean =>
    [userId, otherId].every((id) => findMember(group, id));
  const shared = (await readGroupsOf(tx, userId)).find(hasBoth);
  const locked = shared && (await lockGroup(tx, shared.id));
  return locked && hasBoth(locked) ? locked : undefined;
}

/** Two people who ask each other are partners at once. */
export async function requestPartnership(tx: Tx, fromId: string, toId: string): Promise<void> {
  if (fromId === toId) throw noSuchPerson();
  const [asker, asked] = await lockBoth(tx, fromId, toId);
  // Under the locks, so that no request slips past a block.
  const group = await lockSharedGroup(tx, fromId, toId);
  if (group) await refuseIfBlocked(tx, fromId, toId);
  else if (!(await readMatches(tx.db, fromId)).some(({ userId }) => userId === toId)) throw noSuchPerson();
  if (await findPairing(tx.db, fromId, toId)) return;
  if (await hasAsked(tx.db, toId, fromId)) return void (await pairUp(tx, asker, asked));

  await tx.db
    .insertInto('partnerRequests')
    .values({ fromId, toId, groupId: group?.id ?? null, createdAtMs: tx.nowMs })
    .onConflict((row) => row.doNothing())
    .execute();
  const link = group ? `You are both in ${group.name}.` : 'They have your number in their contacts.';
  await notifyOrReopen(tx, toId, {
    kind: 'partner-requested',
    topic: 'partners',
    key: requestAlertKey(fromId),
    aboutUserId: fromId,
    title: `${asker.displayName} wants to be your partner`,
    body: `${link} Nothing ${group ? 'more ' : ''}is shared unless you accept.`,
    path: appPaths.partners,
  });
}

export async function acceptPartnership(tx: Tx, userId: string, askerId: string): Promise<string> {
  const existing = await findPairing(tx.db, userId, askerId);
  if (existing) return existing.chatId;
  if (!(await hasAsked(tx.db, askerId, userId))) throw notFound('request');

  const [accepter, asker] = await lockBoth(tx, userId, askerId);
  // Whatever ended the request while this waited for the locks decides the answer.
  return (await hasAsked(tx.db, askerId, userId))
    ? pairUp(tx, accepter, asker)
    : acceptPartnership(tx, userId, askerId);
}
