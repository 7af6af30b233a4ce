import type { ImageSource } from 'expo-image';
import { useEffect } from 'react';
import { create } from 'zustand';
import { SERVER_URL } from '@/lib/api/address';
import { untilReadsMayGo } from '@/lib/query/client';
import { isOnline, useConnection } from '@/stores/connection';
import { useLogin } from '@/stores/login';
import { usePhotoCaches } from '@/stores/photo-caches';

interface Fetched {
  askedFor: Set<string>;
  sources: Record<string, { uri: string }>;
}

const nothingFetched = (): Fetched => ({ askedFor: new Set(), sources: {} });
const useFetched = create(nothingFetched);

function forgetAll(): void {
  Object.values(useFetched.getState().sources).forEach(({ uri }) => URL.revokeObjectURL(uri));
  useFetched.setState(nothingFetched());
}
usePhotoCaches.subscribe(forgetAll);
useLogin.subscribe(({ login }, before) => login !== before.login && forgetAll());

async function fetchOnce(path: string, token: string, askedFor: Set<string>): Promise<void> {
  if (askedFor.has(path)) return;
  askedFor.add(path);
  // Photos that went first would take every connection that the browser allows.
  await untilReadsMayGo();
  const photo = await fetch(SERVER_URL + path, { headers: { authorization: `Bearer ${token}` } })
    .then((response) => (response.ok ? response.blob() : null))
    .catch(() => null);
  if (!photo) askedFor.delete(path);
  else if (askedFor === useFetched.getState().askedFor)
    useFetched.setState(({ sources }) => ({
      sources: { ...sources, [path]: { uri: URL.createObjectURL(photo) } },
    }));
}

/** One request serves every row that shows the photo, where a browser's expo-image would make one for each. */
export function useServedPhoto(path: string | null): ImageSource | null {
  const token = useLogin((state) => state.login?.token);
  const online = useConnection(isOnline);
  const askedFor = useFetched((state) => state.askedFor);
  useEffect(() => {
    if (path && token && online) void fetchOnce(path, token, askedFor);
  }, [path, token, online, askedFor]);
  return useFetched(({ sources }) => (path && sources[path]) || null);
}
