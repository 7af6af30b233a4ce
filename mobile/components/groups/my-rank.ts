import { type GroupSummary, type Score, rankContenders } from '@fitness/core';

/** My score comes from the phone, which knows of check-ins that the server has not yet been sent. */
export function rankWith(
  { members, scores }: Pick<GroupSummary, 'members' | 'scores'>,
  myId: string,
  myScore: Score,
): number | null {
  const table = rankContenders(
    scores.map((score) => ({
      ...score,
      ...(score.userId === myId && myScore),
      joinOrder: members.findIndex(({ userId }) => userId === score.userId),
    })),
  );
  return table.find(({ userId }) => userId === myId)?.rank ?? null;
}
