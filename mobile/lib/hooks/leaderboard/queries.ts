import type { WeekId } from '@fitness/core';
import { type ApiQuery, useApiQuery } from '@/lib/hooks/api/useApiQuery';

export function useMemberCheckIns(
  groupId: string,
  userId: string,
  week: WeekId,
): ApiQuery<'listMemberCheckIns'> {
  return useApiQuery('listMemberCheckIns', { params: { id: groupId, userId }, query: { week } });
}
