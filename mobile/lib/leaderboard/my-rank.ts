import { type GroupSummary, type Score, type Standing, ordinal, rankContenders } from '@fitness/core';
import { myOutlook } from '@/lib/wording/leaderboard';

export interface MyRank {
  /** Null on 0. */
  myRank: number | null;
  /** "2nd · 1 more takes 1st". */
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
  if (!scores.some(({ userId }) => userId === myId))
    return { myRank: null, myStanding: 'Your scoring starts on Monday' };

  const table = rankContenders(
    scores.map(({ userId, checkIns, lastCapturedAtMs }) => ({
      userId,
      ...(userId === myId ? myScore : { checkIns, lastCapturedAtMs }),
      joinOrder: members.findIndex((member) => member.userId === userId),
    })),
  );
  const myRank = table.find(({ userId }) => userId === myId)?.rank ?? null;
  if (members.length === 1) return { myRank, myStanding: 'Only you so far' };

  const days = week.days.map(({ state }) => state);
  const outlook = myOutlook({ rank: myRank, checkIns: myScore.checkIns, days }, table, today);
  return { myRank, myStanding: myRank ? `${ordinal(myRank)} · ${outlook}` : outlook };
}
