import type { RouteName } from '@fitness/core';
import { clearPhotoCaches } from '@/lib/photos/caches';
import { queryClient, refresh } from '@/lib/query/client';
import { onServerEvent } from '@/lib/realtime/events';
import { checkGrants } from './grants';

/** Takes a removed photo and its caption out of every stored answer, on screen or not, and out of the image caches. */
export function forgetPhoto(checkInId: string): void {
  const withoutPhoto = (_key: string, value: { id?: unknown; photoKey?: unknown } | null): unknown =>
    value?.id === checkInId && value.photoKey ? { ...value, photoKey: null, caption: null } : value;

  const changedRoutes = new Set<RouteName>();
  for (const [queryKey, data = null] of queryClient.getQueriesData({})) {
    const json = JSON.stringify(data);
    const changed = json.includes(checkInId) ? JSON.stringify(data, withoutPhoto) : json;
    if (changed === json) continue;
    queryClient.setQueryData(queryKey, JSON.parse(changed));
    changedRoutes.add(queryKey[0] as RouteName);
  }
  // Writing an answer marks it fresh, which it may not be.
  if (changedRoutes.size > 0) void Promise.allSettled([refresh([...changedRoutes]), clearPhotoCaches()]);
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
