import { LIMITS, type RouteResponse, appPaths, mondayOf } from '@fitness/core';
import { Refusal, conflict, idTaken } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { recordParting } from '../../domain/companions/past';
import { hasBlocked } from '../../domain/blocks/queries';
import { addMember, announceMembers, createChat } from '../../domain/chats/members';
import { postLine } from '../../domain/chats/posting';
import {
  type GroupMember,
  type GroupWithMembers,
  findGroup,
  findMember,
  noSuchGroup,
} from '../../domain/groups/groups';
import { barFromOpenInvites } from '../../domain/invites/bars';
import { forgetAlertsOfChat, notify } from '../../domain/notifications/inbox';
import { dropRequests } from '../../domain/partners/requests';
import { type User, lockUser } from '../../domain/training/users';
import { keepRow } from '../leaderboard/contenders';
import { checkFinalityAgain, lockFinalised } from '../leaderboard/finals';
import { replaceCode, unusedCode } from './codes';
import { makeOwner, notOwner } from './ownership';

async function admit(
  tx: Tx,
  { id, chatId }: Pick<GroupWithMembers, 'id' | 'chatId'>,
  newcomer: User,
): Promise<void> {
  const joined = await tx.db
    .selectFrom('chatMembers')
    .innerJoin('groups', 'groups.chatId', 'chatMembers.chatId')
    .select('groups.id')
    .where('userId', '=', newcomer.id)
    .execute();
  if (joined.length >= LIMITS.groups) {
    throw conflict('too-many-groups', `You can be in at most ${LIMITS.groups} groups. Leave one first.`);
  }
  await addMember(tx, chatId, newcomer);
  await announceMembers(tx, chatId);
  await checkFinalityAgain(tx, [id]);
}

export async function createGroup(
  tx: Tx,
  userId: string,
  { id, name }: { id: string; name: string },
): Promise<RouteResponse<'createGroup'>> {
  const founder = await lockUser(tx, userId);
  const earlier = await findGroup(tx, id);
  if (earlier && !findMember(earlier, userId)) throw idTaken();
  if (earlier) return { id, code: earlier.code, chatId: earlier.chatId };

  const group = { id, code: await unusedCode(tx.db), chatId: await createChat(tx) };
  const monday = mondayOf(founder.moment.today);
  await tx.db
    .insertInto('groups')
    .values({ ...group, name, ownerId: userId, firstMonday: monday, openFrom: monday })
    .onConflict((existing) => existing.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(idTaken);
  await admit(tx, group, founder);
  return group;
}

/** The newcomer must be locked, and the group too: that is what holds the cap when people join at once. */
export async function admitToGroup(tx: Tx, group: GroupWithMembers, newcomer: User): Promise<void> {
  const { blocked } = await tx.db
    .selectNoFrom(hasBlocked(group.ownerId, newcomer.id).as('blocked'))
    .executeTakeFirstOrThrow();
  if (blocked) throw conflict('cannot-join', 'You cannot join this group.');
  if (group.members.length >= LIMITS.groupMembers) {
    throw conflict('group-full', `This group is full: it has ${LIMITS.groupMembers} members.`);
  }
  await postLine(tx, group.chatId, newcomer, 'joined the group');
  await admit(tx, group, newcomer);
}

export const wrongCode = (): Refusal =>
  new Refusal(404, 'wrong-code', 'No group has that code. Check it and try again.');

export async function joinByCode(
  tx: Tx,
  userId: string,
  groupId: string,
  code: string,
): Promise<RouteResponse<'joinGroup'>> {
  const newcomer = await lockUser(tx, userId);
  const group = await lockFinalised(tx, groupId);
  if (group?.code !== code) throw wrongCode();
  if (!findMember(group, userId)) await admitToGroup(tx, group, newcomer);
  return { id: group.id, chatId: group.chatId };
}

/** The group must be locked. The others read `line` in the chat. The last member takes the group with them. */
export async function dropMember(
  tx: Tx,
  group: GroupWithMembers,
  member: GroupMember,
  line: string | null,
): Promise<void> {
  const { db } = tx;
  const userId = member.id;
  const { id: groupId, chatId } = group;
  await announceMembers(tx, chatId);
  await forgetAlertsOfChat(tx, userId, chatId);
  await recordParting(tx, chatId, userId);

  const longestStanding = group.members.find(({ id }) => id !== userId);
  if (!longestStanding) return void (await db.deleteFrom('chats').where('id', '=', chatId).execute());

  await db
    .deleteFrom('chatMembers')
    .where((row) => row.and({ chatId, userId }))
    .execute();
  // Their links must not let them, or anyone in their name, back in.
  await db
    .deleteFrom('invites')
    .where('groupId', '=', groupId)
    .where((row) =>
      row.or([row('usedBy', '=', userId), row('inviterId', '=', userId).and('usedBy', 'is', null)]),
    )
    .execute();
  await dropRequests(db, (row) => row.or({ fromId: userId, toId: userId }).and('groupId', '=', groupId));
  await keepRow(db, group, member);
  if (line) await postLine(tx, chatId, member, line);
  if (group.ownerId === userId) await makeOwner(tx, group, longestStanding);
  await checkFinalityAgain(tx, [groupId]);
}

export async function removeMember(tx: Tx, callerId: string, groupId: string, userId: string): Promise<void> {
  const group = await lockFinalised(tx, groupId);
  const isLeaving = callerId === userId;
  if (!group || !findMember(group, callerId)) {
    if (isLeaving) return;
    throw noSuchGroup();
  }
  if (!isLeaving && group.ownerId !== callerId) throw notOwner('remove a member');
  const member = findMember(group, userId);
  if (!member) return;
  if (isLeaving) return dropMember(tx, group, member, 'left the group');

  await dropMember(tx, group, member, 'was removed from the group');
  await barFromOpenInvites(tx, userId, { groupId });
  await replaceCode(tx.db, groupId);
  await notify(tx, [userId], {
    kind: 'removed-from-group',
    topic: 'partners',
    key: `removed-from-group:${groupId}:${member.joinedSeq}`,
    aboutUserId: null,
    title: `You were removed from ${group.name}`,
    body: 'Your check-ins are no longer posted there. You keep your streak.',
    path: appPaths.partners,
  });
}
