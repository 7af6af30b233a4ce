import { type DateString, type Group, type GroupSummary, mondayOf, standingOf } from '@fitness/core';
import type { Reading } from '../../platform/transaction';
import { byLatestMessage, readPreviews } from '../chats/queries';
import { countWins, readFinalTable } from '../leaderboard/final-rows';
import { rankCrew } from '../leaderboard/table';
import { personOf } from '../training/trainee';
import { type Crew, type CrewMember, findMember, readCrewAs, readCrewsOf } from './crews';

function withStreak(member: CrewMember): GroupSummary['members'][number] {
  return { ...personOf(member), streak: standingOf(member.ledger, member.moment).streak.current };
}

/** Someone who joins from further west, or flies there, can find their current week already final. */
async function readScores({ db }: Reading, crew: Crew, monday: DateString): Promise<GroupSummary['scores']> {
  const rows =
    monday < crew.openFrom
      ? await readFinalTable(db, crew.id, monday)
      : rankCrew(crew.members, monday).map((row) => ({ ...row, userId: row.member.id }));
  return rows.map(({ userId, rank, checkIns, lastCapturedAtMs }) => ({
    userId,
    rank,
    checkIns,
    lastCapturedAtMs,
  }));
}

function byName(first: GroupSummary, second: GroupSummary): number {
  return first.name.localeCompare(second.name, 'en') || first.id.localeCompare(second.id, 'en');
}

export async function readGroups(source: Reading, userId: string): Promise<GroupSummary[]> {
  const crews = await readCrewsOf(source, userId);
  const viewer = crews[0] && findMember(crews[0], userId);
  if (!viewer) return [];

  const previewOf = await readPreviews(source.db, userId);
  const summaries = crews.map(async (crew) => ({
    id: crew.id,
    name: crew.name,
    members: crew.members.map(withStreak),
    scores: await readScores(source, crew, mondayOf(viewer.moment.today)),
    ...previewOf(crew.chatId),
  }));
  return (await Promise.all(summaries)).sort(
    (first, second) => byLatestMessage(first, second) || byName(first, second),
  );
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
