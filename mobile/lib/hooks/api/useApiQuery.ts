import type { RouteName, RouteRequest, RouteResponse } from '@fitness/core';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { routeQuery } from '@/lib/query/routes';

export type ApiQuery<Name extends RouteName> = UseQueryResult<RouteResponse<Name>>;

/** Reads one route: from the stored cache first, then from the server. */
export function useApiQuery<Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name>,
  options: { enabled?: boolean; staleTime?: number } = {},
): ApiQuery<Name> {
  return useQuery({ ...routeQuery(name, request), ...options });
}
