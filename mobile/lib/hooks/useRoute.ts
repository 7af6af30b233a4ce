import type { RouteName, RouteRequest, RouteResponse } from '@fitness/core';
import { type UseMutationResult, type UseQueryResult, useMutation, useQuery } from '@tanstack/react-query';
import { callApi } from '@/lib/api/client';
import { cacheKeys, refresh } from '@/lib/query/client';

/** Reads one route: from the stored cache first, then from the server. */
export function useRouteQuery<Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name>,
  options: { enabled?: boolean; staleTime?: number } = {},
): UseQueryResult<RouteResponse<Name>> {
  return useQuery({
    queryKey: cacheKeys.one(name, request),
    queryFn: () => callApi(name, request),
    ...options,
  });
}

/** For a call that is no use without its answer, such as signing in. Other writes go through `useWrite`. */
export function useRouteCall<Name extends RouteName>(
  name: Name,
  outdates: readonly RouteName[] = [],
): UseMutationResult<RouteResponse<Name>, Error, RouteRequest<Name>> {
  return useMutation({
    mutationFn: (request: RouteRequest<Name>) => callApi(name, request),
    onSuccess: () => refresh(outdates),
  });
}
