import type { RouteName, RouteRequest, RouteResponse } from '@fitness/core';
import { callApi } from '@/lib/api/client';
import { cacheKeys, queryClient } from './client';

/** React Query's options for one read of one route. */
export function routeQuery<Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name>,
): { queryKey: readonly unknown[]; queryFn: () => Promise<RouteResponse<Name>> } {
  return { queryKey: cacheKeys.one(name, request), queryFn: () => callApi(name, request) };
}

/** Fills the cache for a screen that is likely to open next. */
export function readAhead<Name extends RouteName>(name: Name, request: RouteRequest<Name>): void {
  void queryClient.prefetchQuery(routeQuery(name, request));
}
