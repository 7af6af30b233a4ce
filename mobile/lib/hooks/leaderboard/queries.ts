import type { WeekId } from '@fitness/core';
import { useEffect } from 'react';
import { type ApiQuery, useApiQuery } from '@/lib/hooks/api/useApiQuery';
import { readAhead } from '@/lib/query/routes';

export function useMemberCheckIns(
  groupId: string,
  userId: string,
  week: WeekId,
): ApiQuery<'listMemberCheckIns'> {
  return useApiQuery('listMemberCheckIns', { params: { id: groupId, userId }, query: { week } });
}

/** Fetches this week's table while its chat is being read, so that its tab opens without a wait. */
export function useTableAhead(groupId: string | null | undefined): void {
  useEffect(() => {
    if (groupId) readAhead('getLeaderboard', { params: { id: groupId }, query: {} });
  }, [groupId]);
}
