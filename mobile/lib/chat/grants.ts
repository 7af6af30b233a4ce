import type { RouteName, RouteResponse } from '@fitness/core';
import type { Query } from '@tanstack/react-query';
import { callApi } from '@/lib/api/client';
import { clearPhotoCaches } from '@/lib/photos/caches';
import { cacheKeys, queryClient, untilReadsMayGo } from '@/lib/query/client';
import { GRANTED_ROUTES } from '@/lib/query/invalidated';
import { useLogin } from '@/stores/login';
import { markHistoryStale } from './history';

type Answer = RouteResponse<'listGrants'>;

/** Stored with the answers that it vouches for. */
const GRANTS_KEY = cacheKeys.one('listGrants', {});
const LAUNCHED_AT_MS = Date.now();

const needsGrant = ({ queryKey }: Query): boolean => GRANTED_ROUTES.includes(queryKey[0] as RouteName);

const isFromEarlierLaunch = ({ state }: Query): boolean =>
  state.data !== undefined && state.dataUpdatedAt < LAUNCHED_AT_MS;

/** Drops or refetches every answer about other people, except those asked for by one of these ids. */
async function dropAllBut(intactIds: string[]): Promise<void> {
  const predicate = (query: Query): boolean =>
    needsGrant(query) && !intactIds.some((id) => query.queryHash.includes(id));
  await queryClient.cancelQueries({ predicate });
  void clearPhotoCaches();
  await Promise.all([
    queryClient.resetQueries({ predicate, type: 'inactive' }),
    queryClient.invalidateQueries({ predicate }),
  ]);
  const unreplaced = queryClient
    .getQueryCache()
    .findAll({ predicate })
    .find(({ state }) => state.data && state.error);
  if (unreplaced) throw unreplaced.state.error;
}

async function compareGrants(): Promise<void> {
  const { login } = useLogin.getState();
  const isSameLogin = (): boolean => useLogin.getState().login === login;
  if (!login) return;
  const answer = await callApi('listGrants', {});
  if (!isSameLogin()) return;

  const known = queryClient.getQueryData<Answer>(GRANTS_KEY)?.grants;
  const ids = Object.keys(answer.grants);
  const intactIds = ids.filter((id) => known?.[id] === answer.grants[id]);
  const hasLost = known
    ? intactIds.length < Object.keys(known).length
    : queryClient.getQueryCache().findAll({ predicate: needsGrant }).some(isFromEarlierLaunch);
  if (hasLost) {
    ids.filter((id) => !intactIds.includes(id)).forEach(markHistoryStale);
    await dropAllBut(intactIds);
  }
  if (isSameLogin()) queryClient.setQueryData(GRANTS_KEY, answer);
}

let lastCheck = Promise.resolve();
let isWaiting = false;

/** Takes off this device whatever the server no longer grants. After a failure, the next check does it all again. */
export function checkGrants(): Promise<void> {
  // A check that has not started yet will see this change too.
  if (isWaiting) return lastCheck;
  isWaiting = true;
  lastCheck = lastCheck.then(untilReadsMayGo).then(() => {
    isWaiting = false;
    return compareGrants().catch(() => undefined);
  });
  return lastCheck;
}
