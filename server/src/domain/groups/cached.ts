import { type Param, firstOrThrow, prepared } from '../../platform/database/prepared';
import type { Db, Tables } from '../../platform/database/tables';
import type { CachedContext } from '../../platform/transaction';
import { type GroupMember, type GroupWithMembers, findMember, noSuchGroup, readGroupMembers } from './groups';

export interface ViewedGroup {
  group: GroupWithMembers;
  viewer: GroupMember;
  /** Changes with anything that the group's tables show. */
  version: string;
}

// The chat's number covers who is in it, profiles and questions. The users' counts cover their facts and check-ins.
const selectVersions = (db: Db, viewerId: Param<string>) =>
  db
    .selectFrom('groups')
    .innerJoin('chats', 'chats.id', 'groups.chatId')
    .innerJoin('chatMembers as viewer', 'viewer.chatId', 'groups.chatId')
    .select(['groups.id', 'groups.chatId', 'name', 'code', 'ownerId', 'firstMonday', 'openFrom', 'changeSeq'])
    .select(({ selectFrom }) => [
      selectFrom('chatMembers')
        .innerJoin('users', 'users.id', 'chatMembers.userId')
        .select(({ fn }) => fn.sum('changeCount').as('sum'))
        .whereRef('chatMembers.chatId', '=', 'groups.chatId')
        .as('memberChanges'),
      selectFrom('keptRows')
        .innerJoin('users', 'users.id', 'keptRows.userId')
        .select(({ fn }) => fn.sum('changeCount').as('sum'))
        .whereRef('keptRows.groupId', '=', 'groups.id')
        .as('keptRowChanges'),
    ])
    .where('viewer.userId', '=', viewerId);

const selectEveryVersion = prepared(selectVersions);
const selectVersion = prepared((db, { groupId, viewerId }: Param<{ groupId: string; viewerId: string }>) =>
  selectVersions(db, viewerId).where('groups.id', '=', groupId),
);

async function groupsAt(
  context: CachedContext,
  versions: Tables['groups'][],
  viewerId: string,
): Promise<ViewedGroup[]> {
  const groups = versions.map(async (row) => {
    const version = JSON.stringify(row);
    const group = await context.cached(`group:${row.id}`, version, async () => ({
      members: await readGroupMembers(context, row.chatId),
      ...row,
    }));
    const viewer = findMember(group, viewerId);
    return viewer ? [{ group, viewer, version }] : [];
  });
  return (await Promise.all(groups)).flat();
}

export async function readGroupsAs(context: CachedContext, viewerId: string): Promise<ViewedGroup[]> {
  return groupsAt(context, await selectEveryVersion(context.db, viewerId), viewerId);
}

/** Refuses anyone who is not a member. */
export async function readGroupAs(
  context: CachedContext,
  groupId: string,
  viewerId: string,
): Promise<ViewedGroup> {
  const versions = await selectVersion(context.db, { groupId, viewerId });
  return firstOrThrow(await groupsAt(context, versions, viewerId), noSuchGroup);
}
