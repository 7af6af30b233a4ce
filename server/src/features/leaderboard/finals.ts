import { type DateString, WEEK_CLOSES_AT, addWeeks, appPaths, counted } from '@fitness/core';
import { type Job, schedule } from '../../platform/jobs';
import type { Tx } from '../../platform/transaction';
import { instantIn } from '../../platform/zones';
import { destinationOf, postMessage } from '../../domain/chats/posting';
import { type GroupWithMembers, lockGroup, readGroupsOf } from '../../domain/groups/groups';
import { readWinners, storeFinalTable } from '../../domain/leaderboard/final-rows';
import { notifyEach } from '../../domain/notifications/inbox';
import { forgetRowsKeptBefore } from './contenders';
import { anonymiseKeptRow, readOpenTable } from './open-table';

/** Monday 06:00 for the group's last member to get there. */
export function finalAtMs({ members }: GroupWithMembers, monday: DateString): number {
  const nextMonday = addWeeks(monday, 1);
  const zonesStillOpen = new Set(
    members.filter(({ moment }) => moment.openFrom <= monday).map((each) => each.timezone),
  );
  return Math.max(
    0,
    ...[...zonesStillOpen].map((timezone) => instantIn(timezone, nextMonday, WEEK_CLOSES_AT)),
  );
}

export function hasWeekToFinalise({ members, openFrom }: GroupWithMembers): boolean {
  return members.every(({ moment }) => moment.openFrom > openFrom);
}

async function announceWinner(tx: Tx, group: GroupWithMembers, winId: string): Promise<void> {
  for (const winner of await readWinners(tx.db, [winId])) {
    const card = { type: 'winner', senderId: null, subjectId: winId } as const;
    await postMessage(tx, await destinationOf(tx, group.chatId), card, { winner });
    await notifyEach(
      tx,
      {
        kind: 'week-won',
        topic: 'leaderboard',
        aboutUserId: winner.userId,
        path: appPaths.leaderboard(group.chatId, winner.week),
      },
      group.members.map(({ id }) => ({
        userId: id,
        key: `week-won:${winId}`,
        title: `${id === winner.userId ? 'You' : winner.displayName} won the week`,
        body: `First in ${group.name}, with ${counted(winner.checkIns, 'check-in')}.`,
      })),
    );
  }
}

async function finaliseOldestWeek(tx: Tx, group: GroupWithMembers): Promise<GroupWithMembers> {
  const monday = group.openFrom;
  const table = await readOpenTable(tx, group, monday);
  const winId = await storeFinalTable(tx.db, group.id, monday, table);
  if (winId) await announceWinner(tx, group, winId);
  await forgetRowsKeptBefore(tx.db, group.id, monday);

  const openFrom = addWeeks(monday, 1);
  await tx.db.updateTable('groups').set({ openFrom }).where('id', '=', group.id).execute();
  return { ...group, openFrom };
}

/**
 * Locks a group and stores every week that has become final. Whatever changes a group's members starts here,
 * so that a final table has the people who were in it at 06:00, whether or not the job has run since.
 */
export async function lockFinalised(tx: Tx, groupId: string): Promise<GroupWithMembers | undefined> {
  let group = await lockGroup(tx, groupId);
  while (group && hasWeekToFinalise(group)) group = await finaliseOldestWeek(tx, group);
  return group;
}

export const finaliseWeeksJob: Job = {
  kind: 'finalise-weeks',
  async run(tx, groupId) {
    const group = await lockFinalised(tx, groupId);
    return group && finalAtMs(group, group.openFrom);
  },
};

/** For a change of members or of their zones, which moves the moment when a week becomes final. */
export function checkFinalityAgain({ db, nowMs }: Tx, groupIds: string[]): Promise<void> {
  return schedule(db, finaliseWeeksJob.kind, groupIds, nowMs);
}

/** Call before a user changes their zone or a row's marks, so that the change cannot reach a table that is due. */
export async function finaliseGroupsOf(tx: Tx, userId: string): Promise<void> {
  const groups = await readGroupsOf(tx, userId);
  for (const group of groups.filter(hasWeekToFinalise)) await lockFinalised(tx, group.id);
  await checkFinalityAgain(
    tx,
    groups.map(({ id }) => id),
  );
}

/** For an account that is being deleted, once it has left its groups. A week that it saw out keeps its result. */
export async function anonymiseKeptRows(tx: Tx, userId: string): Promise<void> {
  const kept = await tx.db.selectFrom('keptRows').select('groupId').where('userId', '=', userId).execute();
  for (const { groupId } of kept) {
    const group = await lockFinalised(tx, groupId);
    if (group) await anonymiseKeptRow(tx, group, userId);
  }
}
