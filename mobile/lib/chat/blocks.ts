import type { RouteName, RouteResponse } from '@fitness/core';
import { type UseMutationResult, type UseQueryResult, useMutation, useQuery } from '@tanstack/react-query';
import { callApi } from '@/lib/api/client';
import { cacheKeys, queryClient, refresh } from '@/lib/query/client';
import { OUTDATED_BY_EVENT } from '@/lib/query/outdated';

type Blocked = RouteResponse<'listBlocked'>;

const BLOCKED_KEY = cacheKeys.one('listBlocked', {});
const POST_ROUTES: readonly RouteName[] = ['listMessages', 'listMemberCheckIns', 'listStories'];

/** A block changes which old posts the server shows, and catching up would not notice. */
function dropStoredPosts(): void {
  for (const name of POST_ROUTES) void queryClient.resetQueries({ queryKey: cacheKeys.all(name) });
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
      if (known && idsOf(known) !== idsOf(answer)) dropStoredPosts();
      return answer;
    },
  });
}

/** Needs a connection: a block that only waited on this phone would protect nobody. */
export function useBlockChange(
  change: 'blockUser' | 'unblockUser',
  userId: string,
): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => callApi(change, { params: { userId } }),
    onSuccess() {
      dropStoredPosts();
      void queryClient.resetQueries({ queryKey: BLOCKED_KEY });
      void refresh(OUTDATED_BY_EVENT['members:changed']);
    },
  });
}
