import { type RouteName, type RouteSpec, routes } from '@fitness/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydrateOptions } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { ONBOARDING_KEY, queryClient } from './client';
import { fromFormat1 } from './format-1';

/** Raise it when an answer's shape changes: an answer that `deserialize` does not convert is then dropped. */
const CACHE_FORMAT = '2';
// Android reads at most about 2 MB from one entry, and a character may take three bytes.
const MAX_CHARACTERS = 600_000;
const SAVE_EVERY_MS = 250;

/** Keeps the most recently fetched answers that fit. */
function serialize(client: PersistedClient): string {
  let room = MAX_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      // Whatever comes back from storage is shown at once, and fetched again.
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function fitsContract({ queryKey, state }: PersistedClient['clientState']['queries'][number]): boolean {
  const { response }: Partial<RouteSpec> = routes[queryKey[0] as RouteName] ?? {};
  const pages = (state.data as { pages?: unknown[] } | null)?.pages ?? [state.data];
  return pages.every((page) => response?.safeParse(page).success);
}

/** Of another format, it keeps what the user typed and the answers that still fit, so that an update opens offline. */
function deserialize(json: string): PersistedClient {
  const client = JSON.parse(json) as PersistedClient;
  if (client.buster === CACHE_FORMAT) return client;
  const stored = client.clientState.queries;
  const queries = (client.buster === '1' ? stored.map(fromFormat1) : stored).filter(
    (query) => query.queryKey[0] === ONBOARDING_KEY[0] || fitsContract(query),
  );
  return { ...client, buster: CACHE_FORMAT, clientState: { mutations: [], queries } };
}

// By default a query whose last fetch failed is dropped, which would empty the cache just when offline.
const dehydrateOptions: DehydrateOptions = { shouldDehydrateQuery: ({ state }) => state.data !== undefined };

let saveAtOnce: (() => Promise<void>) | undefined;

/** Without the usual short wait, in which the app may be closed. */
export async function storeCacheNow(): Promise<void> {
  await saveAtOnce?.();
}

/** Loads one account's answers and keeps them stored. The function that it returns erases them. */
export async function openStoredCache(userId: string): Promise<() => Promise<void>> {
  let open = true;
  const savingEvery = (throttleTime: number) => ({
    queryClient,
    buster: CACHE_FORMAT,
    dehydrateOptions,
    persister: createAsyncStoragePersister({
      key: `cache:${userId}`,
      throttleTime,
      serialize,
      deserialize,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        // A throttled save may come due after sign-out.
        setItem: async (key, value) => (open ? AsyncStorage.setItem(key, value) : undefined),
        removeItem: (key) => AsyncStorage.removeItem(key),
      },
    }),
  });
  const options = savingEvery(SAVE_EVERY_MS);

  // An unreadable cache is dropped by the library, and the app starts without one.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);
  const unsubscribe = persistQueryClientSubscribe(options);
  saveAtOnce = () => persistQueryClientSave(savingEvery(0));

  return async () => {
    open = false;
    unsubscribe();
    queryClient.clear();
    await options.persister.removeClient();
  };
}
