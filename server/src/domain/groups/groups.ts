import { type Param, prepared } from '../../platform/database/prepared';
import type { Db, Tables } from '../../platform/database/tables';
import { notFound } from '../../platform/refusal';
import type { ReadContext, Tx } from '../../platform/transaction';
import { selectChatIdsOf } from '../companions/current';
import { USER_COLUMNS, type User, userOf } from '../training/users';

export type GroupMember = User & { joinedSeq: number; joinedOn: string };

/** A group with its members, in joining order. */
export type GroupWithMembers = Tables['groups'] & { members: GroupMember[] };

// The same answer whether a group is missing or someone else's.
export const noSuchGroup = (): Error => notFound('group');

export const MEMBER_COLUMNS = [...USER_COLUMNS, 'joinedSeq', 'joinedOn'] as const;

/** One query, since each member's ledger is in their row. */
const selectGroups = (db: Db) =>
  db
    .selectFrom('groups')
    .innerJoin('chatMembers', 'chatMembers.chatId', 'groups.chatId')
    .innerJoin('users', 'users.id', 'chatMembers.userId')
    .select(MEMBER_COLUMNS)
    .select(['groups.id as groupId', 'groups.openFrom as groupOpenFrom', 'groups.chatId'])
    .select(['name', 'code', 'ownerId', 'firstMonday'])
    .orderBy('joinedSeq');

const selectGroup = prepared((db, groupId: Param<string>) =>
  selectGroups(db).where('groups.id', '=', groupId),
);

const selectGroupsOf = prepared((db, userId: Param<string>) =>
  selectGroups(db).where('groups.chatId', 'in', selectChatIdsOf(db, userId)),
);

const selectMembers = prepared((db, chatId: Param<string>) =>
  db
    .selectFrom('chatMembers')
    .innerJoin('users', 'users.id', 'chatMembers.userId')
    .select(MEMBER_COLUMNS)
    .where('chatId', '=', chatId)
    .orderBy('joinedSeq'),
);

export function memberOf(row: Awaited<ReturnType<typeof selectMembers>>[number], nowMs: number): GroupMember {
  return Object.assign(userOf(row, nowMs), { joinedSeq: row.joinedSeq, joinedOn: row.joinedOn });
}

/** For a caller that has the group's own row already, and so need not be sent it again with each member. */
export async function readGroupMembers({ db, nowMs }: ReadContext, chatId: string): Promise<GroupMember[]> {
  return (await selectMembers(db, chatId)).map((row) => memberOf(row, nowMs));
}

function groupsIn(rows: Awaited<ReturnType<typeof selectGroup>>, nowMs: number): GroupWithMembers[] {
  const groups = new Map<string, GroupWithMembers>();
  for (const row of rows) {
    const { groupId: id, groupOpenFrom: openFrom, name, code, ownerId, chatId, firstMonday } = row;
    const group = groups.get(id) ?? { id, name, code, ownerId, chatId, firstMonday, openFrom, members: [] };
    group.members.push(memberOf(row, nowMs));
    groups.set(id, group);
  }
  return [...groups.values()];
}

export async function findGroup(
  { db, nowMs }: ReadContext,
  groupId: string,
): Promise<GroupWithMembers | undefined> {
  return groupsIn(await selectGroup(db, groupId), nowMs)[0];
}

export async function readGroupsOf({ db, nowMs }: ReadContext, userId: string): Promise<GroupWithMembers[]> {
  return groupsIn(await selectGroupsOf(db, userId), nowMs);
}

export function findMember(group: GroupWithMembers, userId: string): GroupMember | undefined {
  return group.members.find(({ id }) => id === userId);
}

/** A group is locked through its chat, which each member's check-in locks too. */
export async function lockGroup(tx: Tx, groupId: string): Promise<GroupWithMembers | undefined> {
  const chatId = tx.db.selectFrom('groups').select('chatId').where('id', '=', groupId);
  await tx.db.selectFrom('chats').select('id').where('id', '=', chatId).forNoKeyUpdate().execute();
  return findGroup(tx, groupId);
}
