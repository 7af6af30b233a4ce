import { type Group, type GroupSummary, mondayOf, standingOf } from '@fitness/core';
import type { Reading } from '../../platform/transaction';
import { byLatestMessage, readPreviews } from '../chats/queries';
import { countWins } from '../leaderboard/final-rows';
import { rankCrew } from '../leaderboard/table';
import { personOf } from '../training/trainee';
import { type CrewMember, findMember, readCrewAs, readCrewsOf } from './crews';

function withStreak(member: CrewMember): GroupSummary['members'][number] {
  return { ...personOf(member), streak: standingOf(member.ledger, member.moment).streak.current };
}

export async function readGroups(source: Reading, userId: string): Promise<GroupSummary[]> {
  const crews = await readCrewsOf(source, userId);
  const viewer = crews[0] && findMember(crews[0], userId);
  if (!viewer) return [];

  const previewOf = await readPreviews(source.db, userId);
  return crews
    .map(({ id, name, chatId, members }) => ({
      id,
      name,
      members: members.map(withStreak),
      scores: rankCrew(members, mondayOf(viewer.moment.today)).map(
        ({ member, rank, checkIns, lastCapturedAtMs }) => ({
          userId: member.id,
          rank,
          checkIns,
          lastCapturedAtMs,
        }),
      ),
      ...previewOf(chatId),
    }))
    .sort(byLatestMessage);
}

export async function readGroup(source: Reading, groupId: string, userId: string): Promise<Group> {
  const { id, name, code, chatId, ownerId, members } = (await readCrewAs(source, groupId, userId)).crew;
  const wins = await countWins(source.db, id);
  return {
    id,
    name,
    code,
    chatId,
    ownerId,
    members: members.map((member) => ({ ...withStreak(member), wins: wins.get(member.id) ?? 0 })),
  };
}
