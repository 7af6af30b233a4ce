import type { RouteName, RouteResponse } from '@fitness/core';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { callApi } from '@/lib/api/client';
import { type Write, useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';
import { cacheKeys, queryClient, refresh } from '@/lib/query/client';
import { INVALIDATED_BY_EVENT } from '@/lib/query/invalidated';

type Blocked = RouteResponse<'listBlocked'>;

const BLOCKED_KEY = cacheKeys.one('listBlocked', {});
const BLOCKABLE_ROUTES: readonly RouteName[] = ['listMessages', 'listMemberCheckIns', 'listStories'];

/** A block changes which old messages the server shows, and catching up would not notice. */
function dropBlockableAnswers(): void {
  for (const name of BLOCKABLE_ROUTES) void queryClient.resetQueries({ queryKey: cacheKeys.all(name) });
}

const idsOf = ({ blocked }: Blocked): string =>
  blocked
    .map(({ userId }) => userId)
    .sort()
    .join();

/** Reading the list also applies blocks that were made or lifted on another device. */
export function useBlocked(): UseQueryResult<Blocked> {
  return useQuery({
    queryKey: BLOCKED_KEY,
    async queryFn() {
      const answer = await callApi('listBlocked', {});
      const known = queryClient.getQueryData<Blocked>(BLOCKED_KEY);
      if (known && idsOf(known) !== idsOf(answer)) dropBlockableAnswers();
      return answer;
    },
  });
}

/** Needs a connection: a block that only waited on this phone would protect nobody. */
export function useBlockChange(change: 'blockUser' | 'unblockUser', userId: string): Write {
  return useOnlineWrite(() => callApi(change, { params: { userId } }), {
    onSuccess() {
      dropBlockableAnswers();
      void queryClient.resetQueries({ queryKey: BLOCKED_KEY });
      void refresh(INVALIDATED_BY_EVENT['members:changed']);
    },
  });
}
