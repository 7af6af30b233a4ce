import type { RouteName, RouteRequest, RouteResponse } from '@fitness/core';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { callApi } from '@/lib/api/client';
import { cacheKeys, queryClient } from '@/lib/query/client';

export type ApiQuery<Name extends RouteName> = UseQueryResult<RouteResponse<Name>>;

/** Reads one route: from the stored cache first, then from the server. */
export function useApiQuery<Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name>,
  options: { enabled?: boolean; staleTime?: number } = {},
): ApiQuery<Name> {
  return useQuery({
    queryKey: cacheKeys.one(name, request),
    queryFn: () => callApi(name, request),
    ...options,
  });
}

/** Fills the cache for a screen that is likely to open next. */
export function readAhead<Name extends RouteName>(name: Name, request: RouteRequest<Name>): void {
  void queryClient.prefetchQuery({
    queryKey: cacheKeys.one(name, request),
    queryFn: () => callApi(name, request),
  });
}
