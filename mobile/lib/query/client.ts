import { type RouteName, SECOND_MS } from '@fitness/core';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { isRefusal } from '@/lib/api/errors';

const retryOnce = (failures: number, error: Error): boolean => failures < 1 && !isRefusal(error);

// "always": with no network a request should fail and say so, not wait unseen. `lib/sync` refetches.
const SHARED = { retry: retryOnce, retryDelay: SECOND_MS, networkMode: 'always' } as const;

let hold: Promise<unknown> | undefined;

/** Resolves when reads may be sent. */
export async function untilReadsMayGo(): Promise<void> {
  await hold;
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // A stored answer outlives a failure, but not the server's word that it is no longer mine to see.
    onError(error, query) {
      if (isRefusal(error) && error.code === 'not-found') query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    queries: {
      ...SHARED,
      staleTime: 30 * SECOND_MS,
      gcTime: Infinity,
      refetchOnWindowFocus: false,
      // The library's one hook around every query's function.
      persister: (read, context) => (hold ? hold.then(() => read(context)) : read(context)),
    },
    mutations: { ...SHARED, gcTime: 0 },
  },
});

/** Every key starts with the name of the route that fills it, so that a write can name what it invalidates. */
export const cacheKeys = {
  all: (name: RouteName) => [name] as const,
  one: (name: RouteName, request: object) => [name, request] as const,
  pages: (name: RouteName, request: object) => [name, request, 'pages'] as const,
};

/** Keeps new reads back until then, unless the app has nothing stored to show meanwhile. */
export function holdReadsUntil(moment: Promise<unknown>): void {
  if (!queryClient.getQueryData(cacheKeys.one('getHome', {}))) return;
  hold = moment;
  void moment.then(() => {
    if (hold === moment) hold = undefined;
  });
}

/** The one entry that no route fills: the answers of an unfinished onboarding. */
export const ONBOARDING_KEY = ['onboarding'] as const;

const refreshes = new Set<Promise<unknown>>();

/** Refetches what is on screen from these routes, and marks the rest stale. */
export async function refresh(names: readonly RouteName[]): Promise<void> {
  const fetched = Promise.all(
    names.map(async (name) => {
      const filter = { queryKey: cacheKeys.all(name) };
      // A first load in flight would be joined, not restarted, and it may have been answered before the change.
      await queryClient.cancelQueries(filter);
      await queryClient.invalidateQueries(filter);
    }),
  );
  refreshes.add(fetched);
  await fetched.finally(() => refreshes.delete(fetched));
}

/** A refresh that a later one has restarted ends before its answers are in. This waits for them. */
export async function untilRefreshed(): Promise<void> {
  while (refreshes.size > 0) await Promise.allSettled([...refreshes]);
}

/** False while a screen holds an answer from before `refresh`, and when there is no screen to fetch a new one. */
export function showsFreshAnswers(names: readonly RouteName[]): boolean {
  const shown = queryClient.getQueryCache().findAll({ type: 'active' });
  const invalidated = shown.filter(
    ({ queryKey, state }) =>
      names.includes(queryKey[0] as RouteName) && state.isInvalidated && !isRefusal(state.error),
  );
  return shown.length > 0 && invalidated.length === 0;
}
