import {
  type CheckIn,
  type DateString,
  type Group,
  type GroupSummary,
  mondayOf,
  standingOf,
} from '@fitness/core';
import type { CachedContext, ReadContext } from '../../platform/transaction';
import { instantIn } from '../../platform/zones';
import { byLatestMessage, readPreviews } from '../../domain/chats/queries';
import { type PhotoCard, readPhotoCards } from '../../domain/chats/recent-photos';
import { readGroupAs, readGroupsAs } from '../../domain/groups/cached';
import { type GroupMember, type GroupWithMembers, findMember } from '../../domain/groups/groups';
import { countWins, readFinalTable } from '../../domain/leaderboard/final-rows';
import { personOf } from '../../domain/training/users';
import { readOpenScores } from '../leaderboard/open-table';
import { sealOf } from './links';

function withStreak(member: GroupMember): GroupSummary['members'][number] {
  return { ...personOf(member), streak: standingOf(member.ledger, member.moment).streak.current };
}

/** Someone who joins from further west, or flies there, can find their current week already final. */
async function readScores(
  context: ReadContext,
  group: GroupWithMembers,
  monday: DateString,
): Promise<GroupSummary['scores']> {
  const rows =
    monday < group.openFrom
      ? await readFinalTable(context.db, group.id, monday)
      : await readOpenScores(context, group, monday);
  return rows.map(({ userId, rank, checkIns, lastCapturedAtMs }) => ({
    userId,
    rank,
    checkIns,
    lastCapturedAtMs,
  }));
}

function latestOfEachAuthor(newestFirst: PhotoCard[], group: GroupWithMembers): CheckIn[] {
  return newestFirst
    .filter(({ chatId, checkIn }) => chatId === group.chatId && findMember(group, checkIn.userId))
    .map(({ checkIn }) => checkIn)
    .filter((checkIn, _, all) => checkIn === all.find(({ userId }) => userId === checkIn.userId));
}

function byName(first: GroupSummary, second: GroupSummary): number {
  return first.name.localeCompare(second.name, 'en') || first.id.localeCompare(second.id, 'en');
}

export async function readGroups(context: CachedContext, userId: string): Promise<GroupSummary[]> {
  const groups = await readGroupsAs(context, userId);
  const viewer = groups[0]?.viewer;
  if (!viewer) return [];

  const previewOf = await readPreviews(context.db, userId);
  const memberIds = groups.flatMap(({ group }) => group.members.map(({ id }) => id));
  const endOfYesterdayMs = instantIn(viewer.timezone, viewer.moment.today, '00:00') - 1;
  const photoCards = await readPhotoCards(context.db, userId, memberIds, endOfYesterdayMs);
  const summaries = groups.map(async ({ group }) => ({
    id: group.id,
    name: group.name,
    members: group.members.map(withStreak),
    scores: await readScores(context, group, mondayOf(viewer.moment.today)),
    todaysCheckIns: latestOfEachAuthor(photoCards, group),
    ...previewOf(group.chatId),
  }));
  return (await Promise.all(summaries)).sort(
    (first, second) => byLatestMessage(first, second) || byName(first, second),
  );
}

export async function readGroup(context: CachedContext, groupId: string, userId: string): Promise<Group> {
  const { id, name, code, chatId, ownerId, members, openFrom } = (await readGroupAs(context, groupId, userId))
    .group;
  const wins = await countWins(context.db, id, openFrom);
  return {
    id,
    name,
    code,
    seal: await sealOf(context.db, code),
    chatId,
    ownerId,
    members: members.map((member) => ({ ...withStreak(member), wins: wins.get(member.id) ?? 0 })),
  };
}
