import { type GroupSummary, type Score, type Standing, rankContenders } from '@fitness/core';
import { NOT_YET_SCORING, NO_RIVALS, myStanding } from '@/lib/wording/leaderboard';

export interface MyRank {
  /** Null on 0. */
  myRank: number | null;
  myStanding: string;
}

/** My score comes from the phone, which knows of check-ins that the server has not yet been sent. */
export function rankWith(
  { members, scores }: Pick<GroupSummary, 'members' | 'scores'>,
  myId: string,
  myScore: Score,
  { week, today }: Pick<Standing, 'week' | 'today'>,
): MyRank {
  // Someone who joins from further west can find the group already in their next week.
  if (!scores.some(({ userId }) => userId === myId)) return { myRank: null, myStanding: NOT_YET_SCORING };

  const table = rankContenders(
    scores.map(({ userId, checkIns, lastCapturedAtMs }) => ({
      userId,
      ...(userId === myId ? myScore : { checkIns, lastCapturedAtMs }),
      joinOrder: members.findIndex((member) => member.userId === userId),
    })),
  );
  const myRank = table.find(({ userId }) => userId === myId)?.rank ?? null;
  if (members.length === 1) return { myRank, myStanding: NO_RIVALS };

  const days = week.days.map(({ state }) => state);
  return { myRank, myStanding: myStanding({ rank: myRank, checkIns: myScore.checkIns, days }, table, today) };
}
