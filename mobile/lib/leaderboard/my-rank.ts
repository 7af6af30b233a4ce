import { type GroupSummary, type Score, rankContenders } from '@fitness/core';

/** My score comes from the phone, which knows of check-ins that the server has not yet been sent. */
export function rankWith(
  { members, scores }: Pick<GroupSummary, 'members' | 'scores'>,
  myId: string,
  myScore: Score,
): number | null {
  const table = rankContenders(
    scores.map(({ userId, checkIns, lastCapturedAtMs }) => ({
      userId,
      ...(userId === myId ? myScore : { checkIns, lastCapturedAtMs }),
      joinOrder: members.findIndex((member) => member.userId === userId),
    })),
  );
  return table.find(({ userId }) => userId === myId)?.rank ?? null;
}
