import { randomUUID } from 'node:crypto';
import { appPaths } from '@fitness/core';
import { spendDailyAllowance } from '../../platform/daily-limits';
import { Refusal, notFound } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { announceMembers } from '../../domain/chats/members';
import { postLine } from '../../domain/chats/posting';
import {
  type GroupMember,
  type GroupWithMembers,
  findMember,
  lockGroup,
  noSuchGroup,
} from '../../domain/groups/groups';
import { notify } from '../../domain/notifications/inbox';
import { replaceCode } from './codes';

export const notOwner = (deed: string): Refusal =>
  new Refusal(403, 'not-owner', `Only the group’s owner can ${deed}.`);

async function lockGroupAs(
  tx: Tx,
  groupId: string,
  callerId: string,
): Promise<{ group: GroupWithMembers; caller: GroupMember }> {
  const group = await lockGroup(tx, groupId);
  const caller = group && findMember(group, callerId);
  if (!caller) throw noSuchGroup();
  return { group, caller };
}

/** The group must be locked. */
export async function makeOwner(
  tx: Tx,
  { id, name, chatId }: GroupWithMembers,
  heir: GroupMember,
): Promise<void> {
  await tx.db.updateTable('groups').set({ ownerId: heir.id }).where('id', '=', id).execute();
  await postLine(tx, chatId, heir, 'is now the owner');
  await notify(tx, [heir.id], {
    kind: 'made-owner',
    topic: 'partners',
    key: `made-owner:${randomUUID()}`,
    aboutUserId: null,
    title: `You now own ${name}`,
    body: 'You can rename the group, change its code, remove members and hand it over.',
    path: appPaths.chat(chatId),
  });
}

export async function handOver(tx: Tx, callerId: string, groupId: string, userId: string): Promise<void> {
  const { group } = await lockGroupAs(tx, groupId, callerId);
  // First, so that the former owner can repeat a request whose answer was lost.
  if (group.ownerId === userId) return;
  if (group.ownerId !== callerId) throw notOwner('hand it over');
  const heir = findMember(group, userId);
  if (!heir) throw notFound('member');
  await makeOwner(tx, group, heir);
  await announceMembers(tx, group.chatId);
}

export async function renameGroup(tx: Tx, callerId: string, groupId: string, name: string): Promise<void> {
  const { group, caller } = await lockGroupAs(tx, groupId, callerId);
  if (group.ownerId !== callerId) throw notOwner('rename it');
  if (group.name === name) return;
  await spendDailyAllowance(tx, callerId, 'messages');
  await tx.db.updateTable('groups').set({ name }).where('id', '=', groupId).execute();
  await postLine(tx, group.chatId, caller, `renamed the group to “${name}”`);
  await announceMembers(tx, group.chatId);
}

export async function changeCode(tx: Tx, callerId: string, groupId: string): Promise<{ code: string }> {
  const { group } = await lockGroupAs(tx, groupId, callerId);
  if (group.ownerId !== callerId) throw notOwner('change its code');
  await announceMembers(tx, group.chatId);
  return { code: await replaceCode(tx.db, groupId) };
}
