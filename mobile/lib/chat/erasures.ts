import type { RouteName } from '@fitness/core';
import { clearPhotoCaches } from '@/lib/photos/caches';
import { cacheKeys, queryClient, refresh } from '@/lib/query/client';
import { onServerEvent } from '@/lib/realtime/events';
import { checkGrants } from './grants';

const PHOTO_ROUTES: readonly RouteName[] = [
  'listCheckIns',
  'listMemberCheckIns',
  'listStories',
  'listMessages',
];

/** Takes a removed photo and its caption out of every stored answer, on screen or not, and out of the image caches. */
export function forgetPhoto(checkInId: string): void {
  let wasStored = false;
  function withoutPhoto(_key: string, value: { id?: unknown; photoKey?: unknown } | null): unknown {
    if (value?.id !== checkInId || !value.photoKey) return value;
    wasStored = true;
    return { ...value, photoKey: null, caption: null };
  }

  for (const name of PHOTO_ROUTES) {
    for (const [queryKey, data] of queryClient.getQueriesData({ queryKey: cacheKeys.all(name) })) {
      const json = JSON.stringify(data ?? null);
      const changed = JSON.stringify(data ?? null, withoutPhoto);
      if (changed !== json) queryClient.setQueryData(queryKey, JSON.parse(changed));
    }
  }
  if (!wasStored) return;
  // Writing an answer marks it fresh, which it may not be.
  void Promise.allSettled([refresh(PHOTO_ROUTES), clearPhotoCaches()]);
}

/** Erases what others take back, also from screens that are not open. Returns a function that stops it. */
export function watchErasures(): () => void {
  const stops = [
    onServerEvent(
      'message:updated',
      ({ checkIn }) => checkIn && !checkIn.photoKey && forgetPhoto(checkIn.id),
    ),
    onServerEvent('members:changed', () => void checkGrants()),
    onServerEvent('profile:changed', () => void checkGrants()),
  ];
  return () => stops.forEach((stop) => stop());
}
