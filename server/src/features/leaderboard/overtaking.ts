import { type DateString, appPaths, mondayOf, ordinal, weekIdOf } from '@fitness/core';
import type { Tx } from '../../platform/transaction';
import { type GroupMember, findMember, readGroupsOf } from '../../domain/groups/groups';
import { notifyEach } from '../../domain/notifications/inbox';
import type { User } from '../../domain/training/users';
import { contendersIn } from './contenders';
import { type RankedMember, rankGroup } from './table';

function overtakenBy(members: GroupMember[], before: User, monday: DateString): RankedMember[] {
  const isMover = ({ member }: RankedMember): boolean => member.id === before.id;
  const oldTable = rankGroup(
    members.map((each) => (each.id === before.id ? { ...each, ledger: before.ledger } : each)),
    monday,
  );
  const newTable = rankGroup(members, monday);
  // Only the mover changes places, so those whom they passed now fill the rows from theirs down to their old one.
  return newTable
    .slice(newTable.findIndex(isMover) + 1, oldTable.findIndex(isMover) + 1)
    .filter(({ rank }) => rank !== null);
}

/** Call once a counted check-in is stored, with its author as they were before it. */
export async function alertOvertaken(tx: Tx, before: User, date: DateString): Promise<void> {
  const monday = mondayOf(date);
  for (const group of await readGroupsOf(tx, before.id)) {
    if (monday < group.openFrom) continue;
    const overtaken = overtakenBy(await contendersIn(tx, group, monday), before, monday).filter(
      ({ member }) => findMember(group, member.id),
    );
    await notifyEach(
      tx,
      {
        kind: 'overtaken',
        topic: 'leaderboard',
        aboutUserId: before.id,
        path: appPaths.leaderboard(group.chatId, weekIdOf(monday)),
      },
      overtaken.map(({ member, rank }) => ({
        userId: member.id,
        key: `overtaken:${group.id}:${member.moment.today}`,
        title: `${before.displayName} overtook you`,
        body: `You are now ${ordinal(rank ?? 0)} in ${group.name}.`,
      })),
    );
  }
}
